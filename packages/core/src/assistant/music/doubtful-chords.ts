import type { Arrangement } from "../../chart/arrange-chart";
import { type Chord, formatChord } from "../../music/chord";
import { getChordNotes, getTriadQuality } from "../../music/chord-notes";
import { extractChords } from "../../music/chord-text";
import { detectKey } from "../../music/detect-key";
import { type MusicalKey, parseKey } from "../../music/key";
import { getSemitonesBetween } from "../../music/note";
import { listDiatonicChords, listScaleNotes } from "./scales";

export interface ChordDoubt {
  readonly chord: string;
  readonly key: MusicalKey;
  readonly reason: "outside-key" | "bass-clash";
  /** The nearest chord that fits, if there is one. */
  readonly suggestion: string | null;
}

/** Roots, in semitones above the tonic, of diatonic, borrowed and secondary dominant chords. */
const USUAL_ROOTS = {
  majorKey: { major: [0, 2, 3, 4, 5, 7, 8, 9, 10, 11], minor: [0, 2, 4, 5, 7, 9, 11] },
  minorKey: { major: [0, 1, 2, 3, 5, 7, 8, 10], minor: [0, 2, 5, 7, 10] },
};
/** A bass line that walks down from the root passes its sevenths and sixth. */
const PASSING_BASS_SEMITONES = [9, 10, 11];

function isSemitoneApart(left: string, right: string): boolean {
  return [1, 11].includes(getSemitonesBetween(left, right));
}

/** Returns why `chord` is probably a mistake in `key`, or null when it is an ordinary choice. */
export function findChordDoubt(chord: Chord, key: MusicalKey): ChordDoubt | null {
  const quality = getTriadQuality(chord.suffix);
  if (quality === "diminished" || quality === "augmented") return null;
  const doubt = { chord: formatChord(chord), key };

  const usualRoots = USUAL_ROOTS[key.isMinor ? "minorKey" : "majorKey"][quality];
  if (!usualRoots.includes(getSemitonesBetween(key.tonic, chord.root))) {
    const neighbors = listDiatonicChords(key).filter(
      ({ root, suffix }) =>
        getTriadQuality(suffix) === quality && isSemitoneApart(root, chord.root),
    );
    // A dropped or stray accidental is the likeliest slip, so the same letter is preferred.
    const nearest = neighbors.find(({ root }) => root[0] === chord.root[0]) ?? neighbors[0];
    const suggestion = nearest ? formatChord({ ...chord, root: nearest.root }) : null;
    return { ...doubt, reason: "outside-key", suggestion };
  }

  const { bass } = chord;
  if (!bass || PASSING_BASS_SEMITONES.includes(getSemitonesBetween(chord.root, bass))) return null;
  const chordNotes = getChordNotes(chord);
  if ([...chordNotes, ...listScaleNotes(key)].some((note) => getSemitonesBetween(note, bass) === 0))
    return null;
  const nearestBass = chordNotes.slice(1).find((note) => isSemitoneApart(note, bass));
  const suggestion = nearestBass ? formatChord({ ...chord, bass: nearestBass }) : null;
  return { ...doubt, reason: "bass-clash", suggestion };
}

export function removeRepeatedDoubts(doubts: readonly ChordDoubt[]): ChordDoubt[] {
  return [...new Map(doubts.map((doubt) => [doubt.chord, doubt])).values()];
}

/** Several doubtful chords that all fit one other key are a key change that the chart omits. */
function isUnmarkedModulation(chords: readonly Chord[], doubts: readonly ChordDoubt[]): boolean {
  const sectionKey = doubts.length > 1 && detectKey(chords);
  if (!sectionKey) return false;
  const diatonicChords = listDiatonicChords(sectionKey);
  return chords.every((chord) =>
    diatonicChords.some(({ root }) => getSemitonesBetween(root, chord.root) === 0),
  );
}

/** Checks the chords as displayed, following key changes. The result has one entry per section. */
export function findArrangementDoubts({ keys, view, sections }: Arrangement): ChordDoubt[][] {
  if (!keys) return sections.map(() => []);
  let key = view === "standard" ? keys.shapes : keys.sounding;
  return sections.map(({ lines }) => {
    const chords: Chord[] = [];
    const allDoubts: ChordDoubt[] = [];
    for (const line of lines) {
      if (line.type === "directive" && line.name === "key") key = parseKey(line.value) ?? key;
      if (line.type !== "lyric") continue;
      const lineChords = line.segments.flatMap(({ symbol }) => extractChords(symbol));
      chords.push(...lineChords);
      allDoubts.push(...lineChords.flatMap((chord) => findChordDoubt(chord, key) ?? []));
    }
    const doubts = removeRepeatedDoubts(allDoubts);
    return isUnmarkedModulation(chords, doubts) ? [] : doubts;
  });
}
