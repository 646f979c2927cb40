import type { Chord } from "./chord";
import { transposeNote } from "./note";

const DEGREE_INTERVALS = ["1P", "2M", "3M", "4P", "5P", "6M", "7M"];
const DEGREE_SUFFIXES = ["", "m", "m", "", "", "m", "dim"];

/** Returns the triad on `degree` (1..7) of the major key on `tonic`. Degree 6 of G is Em. */
export function getDiatonicChord(tonic: string, degree: number): Chord {
  return {
    root: transposeNote(tonic, DEGREE_INTERVALS[degree - 1]!),
    suffix: DEGREE_SUFFIXES[degree - 1]!,
    bass: null,
  };
}
