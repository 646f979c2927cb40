import type { Chord } from "./chord";
import { getTriadQuality } from "./chord-notes";
import { createKey, type MusicalKey } from "./key";
import { getPitchClass, SEMITONES_PER_OCTAVE, wrapPitchClass } from "./note";

type ChordType = "major" | "minor" | "seventh";

interface ModeProfile {
  readonly isMinor: boolean;
  /** Log-odds of the mode before any chord is seen. */
  readonly prior: number;
  /** Relative frequency of each type of chord, by semitones above the tonic. */
  readonly weights: Record<ChordType, readonly number[]>;
}

interface Triad {
  readonly root: string;
  readonly pitchClass: number;
  readonly type: ChordType;
}

const MODE_PROFILES: readonly ModeProfile[] = [
  {
    isMinor: false,
    prior: 0,
    weights: {
      major: [30, 0.05, 1, 0.3, 0.7, 25, 0.05, 20, 0.4, 0.4, 2.5, 0.1],
      minor: [0.1, 0.05, 6, 0.05, 3, 0.4, 0.05, 0.3, 0.05, 14, 0.05, 0.2],
      // A dominant seventh stands on the fifth, or leads to another chord of the key.
      seventh: [5, 0.2, 5, 0.2, 4, 1, 0.2, 30, 0.2, 2, 0.5, 0.5],
    },
  },
  {
    isMinor: true,
    prior: -3,
    weights: {
      // The fifth may be major, as in the harmonic minor scale.
      major: [0.5, 0.4, 0.5, 10, 0.05, 1.5, 0.05, 8, 15, 0.05, 16, 0.05],
      minor: [36, 0.05, 0.5, 0.05, 0.05, 12, 0.05, 6, 0.05, 0.05, 0.1, 0.05],
      seventh: [2, 0.2, 2, 2, 0.2, 1, 0.2, 30, 1, 0.2, 6, 0.2],
    },
  },
];

/** Log-likelihood added when the chart starts or ends on the tonic. */
const BOUNDARY_TONIC_BONUS = 1.5;
/** A song repeats its progressions, so a long chart is worth only this many independent chords. */
const MAX_EFFECTIVE_CHORD_COUNT = 12;

function isTonicTriad(triad: Triad | undefined, tonic: number, isMinor: boolean): boolean {
  return triad?.pitchClass === tonic && (triad.type === "minor") === isMinor;
}

function scoreKey(
  triads: readonly Triad[],
  tonic: number,
  { isMinor, prior, weights }: ModeProfile,
): number {
  let logLikelihood = 0;
  for (const { type, pitchClass } of triads)
    logLikelihood += Math.log(weights[type][wrapPitchClass(pitchClass - tonic)]!);
  const boundaryTonics = [triads[0], triads[triads.length - 1]].filter((triad) =>
    isTonicTriad(triad, tonic, isMinor),
  );
  return (
    prior +
    logLikelihood * Math.min(1, MAX_EFFECTIVE_CHORD_COUNT / triads.length) +
    BOUNDARY_TONIC_BONUS * boundaryTonics.length
  );
}

/** Estimates the key of a chord sequence. Returns null when `chords` is empty. */
export function detectKey(chords: readonly Chord[]): MusicalKey | null {
  const triads = chords.flatMap(({ root, suffix }): Triad[] => {
    const quality = getTriadQuality(suffix);
    if (quality !== "major" && quality !== "minor") return [];
    return [
      { root, pitchClass: getPitchClass(root), type: suffix.startsWith("7") ? "seventh" : quality },
    ];
  });
  if (triads.length === 0) return chords[0] ? { tonic: chords[0].root, isMinor: false } : null;

  const { tonic, isMinor } = MODE_PROFILES.flatMap((profile) =>
    Array.from({ length: SEMITONES_PER_OCTAVE }, (_, pitchClass) => ({
      tonic: pitchClass,
      isMinor: profile.isMinor,
      score: scoreKey(triads, pitchClass, profile),
    })),
  ).reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
  // The chart's own spelling of the tonic keeps every chord on its scale degree.
  const tonicTriad = triads.find((triad) => isTonicTriad(triad, tonic, isMinor));
  return tonicTriad ? { tonic: tonicTriad.root, isMinor } : createKey(tonic, isMinor);
}
