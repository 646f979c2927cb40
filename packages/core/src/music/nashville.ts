import * as Interval from "@tonaljs/interval";
import type { Chord } from "./chord";
import type { MusicalKey } from "./key";

/** Degree names by semitones above the tonic, for notes whose spelling has no usual degree. */
const CHROMATIC_DEGREES = ["1", "b2", "2", "b3", "3", "4", "#4", "5", "b6", "6", "b7", "7"];
const ALTERED_DEGREES = new Set(["#1", "b2", "#2", "b3", "#4", "b5", "#5", "b6", "b7"]);

/** Returns the degree of `note` in the major scale on the key's tonic. Bb in D is `"b6"`. */
function formatScaleDegree(note: string, key: MusicalKey): string {
  const { step, alt, chroma } = Interval.get(Interval.distance(key.tonic, note));
  const degree = (alt > 0 ? "#" : "b").repeat(Math.abs(alt)) + String(step + 1);
  return ALTERED_DEGREES.has(degree) ? degree : CHROMATIC_DEGREES[chroma]!;
}

/** Formats a Nashville number. A numeric suffix is parenthesised: D7/F# in G is `"5(7)/7"`. */
export function formatNashvilleChord(chord: Chord, key: MusicalKey): string {
  const suffix = chord.suffix.replace(/^\d[^(]*/, "($&)");
  const bass = chord.bass ? `/${formatScaleDegree(chord.bass, key)}` : "";
  return formatScaleDegree(chord.root, key) + suffix + bass;
}
