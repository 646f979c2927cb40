import type { Chord } from "../../music/chord";
import type { MusicalKey } from "../../music/key";
import { transposeNote } from "../../music/note";

const MAJOR_SCALE = {
  intervals: ["1P", "2M", "3M", "4P", "5P", "6M", "7M"],
  suffixes: ["", "m", "m", "", "", "m", "dim"],
};
const MINOR_SCALE = {
  intervals: ["1P", "2M", "3m", "4P", "5P", "6m", "7m"],
  suffixes: ["m", "dim", "", "m", "m", "", ""],
};

/** Scales by the word that names them, with their intervals above the tonic. */
const NAMED_SCALES = {
  harmonic: "1P 2M 3m 4P 5P 6m 7M",
  melodic: "1P 2M 3m 4P 5P 6M 7M",
  dorian: "1P 2M 3m 4P 5P 6M 7m",
  phrygian: "1P 2m 3m 4P 5P 6m 7m",
  lydian: "1P 2M 3M 4A 5P 6M 7M",
  mixolydian: "1P 2M 3M 4P 5P 6M 7m",
  aeolian: "1P 2M 3m 4P 5P 6m 7m",
  locrian: "1P 2m 3m 4P 5d 6m 7m",
  blues: "1P 3m 4P 5d 5P 7m",
};

/** Returns the first scale that one of `words` names, built on `tonic`. */
export function findNamedScale(
  tonic: string,
  words: readonly string[],
): { name: string; notes: string[] } | null {
  const [word, intervals] =
    Object.entries(NAMED_SCALES).find(([name]) => words.includes(name)) ?? [];
  if (!word || !intervals) return null;
  return {
    name: `${tonic} ${word}${word.endsWith("ic") ? " minor" : ""}`,
    notes: intervals.split(" ").map((interval) => transposeNote(tonic, interval)),
  };
}

/** Returns the major or natural minor scale of `key`. */
export function listScaleNotes({ tonic, isMinor }: MusicalKey): string[] {
  return (isMinor ? MINOR_SCALE : MAJOR_SCALE).intervals.map((interval) =>
    transposeNote(tonic, interval),
  );
}

/** Returns the triad on each degree of `key`. */
export function listDiatonicChords(key: MusicalKey): Chord[] {
  const { suffixes } = key.isMinor ? MINOR_SCALE : MAJOR_SCALE;
  return listScaleNotes(key).map((root, index) => ({ root, suffix: suffixes[index]!, bass: null }));
}
