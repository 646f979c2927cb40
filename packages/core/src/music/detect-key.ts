import type { Chord } from "./chord";
import { getTriadQuality } from "./chord-notes";
import { createKey, type MusicalKey } from "./key";
import { getPitchClass, SEMITONES_PER_OCTAVE, wrapPitchClass } from "./note";

/** Relative frequency of major and minor triads by semitones above a major key's tonic. */
const MAJOR_TRIAD_WEIGHTS = [30, 0.05, 1, 0.3, 0.7, 25, 0.05, 20, 0.4, 0.4, 1.5, 0.1];
const MINOR_TRIAD_WEIGHTS = [0.1, 0.05, 6, 0.05, 3, 0.4, 0.05, 0.3, 0.05, 14, 0.05, 0.2];
/** A dominant seventh stands on the fifth, or leads to another chord of the key. */
const SEVENTH_WEIGHTS = [5, 0.2, 5, 0.2, 4, 1, 0.2, 30, 0.2, 2, 0.5, 0.5];

/** Log-likelihood added when the chart starts or ends on the tonic. */
const BOUNDARY_TONIC_BONUS = 1.5;

interface Triad {
  readonly root: string;
  readonly pitchClass: number;
  readonly isMinor: boolean;
  readonly weights: readonly number[];
}

function isTonicTriad(triad: Triad | undefined, pitchClass: number, isMinor: boolean): boolean {
  return triad?.pitchClass === pitchClass && triad.isMinor === isMinor;
}

function countBoundaryTonics(
  triads: readonly Triad[],
  pitchClass: number,
  isMinor: boolean,
): number {
  return [triads[0], triads[triads.length - 1]].filter((triad) =>
    isTonicTriad(triad, pitchClass, isMinor),
  ).length;
}

function scoreMajorKey(triads: readonly Triad[], tonic: number): number {
  let score = BOUNDARY_TONIC_BONUS * countBoundaryTonics(triads, tonic, false);
  for (const { weights, pitchClass } of triads)
    score += Math.log(weights[wrapPitchClass(pitchClass - tonic)]!);
  return score;
}

function prefersRelativeMinor(triads: readonly Triad[], majorTonic: number): boolean {
  const minorTonic = wrapPitchClass(majorTonic - 3);
  const majorCount = triads.filter((triad) => isTonicTriad(triad, majorTonic, false)).length;
  const minorCount = triads.filter((triad) => isTonicTriad(triad, minorTonic, true)).length;
  const boundaryCount = countBoundaryTonics(triads, minorTonic, true);
  return boundaryCount === 2 ? minorCount >= majorCount : minorCount > 2 * majorCount;
}

/** Estimates the key of a chord sequence. Returns null when `chords` is empty. */
export function detectKey(chords: readonly Chord[]): MusicalKey | null {
  const triads = chords.flatMap(({ root, suffix }): Triad[] => {
    const quality = getTriadQuality(suffix);
    if (quality !== "major" && quality !== "minor") return [];
    const isMinor = quality === "minor";
    const majorWeights = suffix.startsWith("7") ? SEVENTH_WEIGHTS : MAJOR_TRIAD_WEIGHTS;
    const weights = isMinor ? MINOR_TRIAD_WEIGHTS : majorWeights;
    return [{ root, pitchClass: getPitchClass(root), isMinor, weights }];
  });
  if (triads.length === 0) return chords[0] ? { tonic: chords[0].root, isMinor: false } : null;

  const scores = Array.from({ length: SEMITONES_PER_OCTAVE }, (_, tonic) =>
    scoreMajorKey(triads, tonic),
  );
  const majorTonic = scores.indexOf(Math.max(...scores));
  const isMinor = prefersRelativeMinor(triads, majorTonic);
  const tonic = isMinor ? wrapPitchClass(majorTonic - 3) : majorTonic;
  // The chart's own spelling of the tonic keeps every chord on its scale degree.
  const tonicTriad = triads.find((triad) => isTonicTriad(triad, tonic, isMinor));
  return tonicTriad ? { tonic: tonicTriad.root, isMinor } : createKey(tonic, isMinor);
}
