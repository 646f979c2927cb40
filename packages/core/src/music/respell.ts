import type { Chord } from "./chord";
import { getChordNotes, getTriadQuality } from "./chord-notes";
import type { MusicalKey } from "./key";
import { getPitchClass, getSemitonesBetween, transposeNote } from "./note";

/** The usual degree of a chord root by semitones above the tonic. The tritone has none. */
const ROOT_INTERVALS = ["1P", "2m", "2M", "3m", "3M", "4P", null, "5P", "6m", "6M", "7m", "7M"];
export const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const MINOR_SCALE_SEMITONES = [0, 2, 3, 5, 7, 8, 10, 11];

function respellNote(note: string, key: MusicalKey, includeChromatic: boolean): string {
  const semitones = getSemitonesBetween(key.tonic, note);
  const isDiatonic = (key.isMinor ? MINOR_SCALE_SEMITONES : MAJOR_SCALE_SEMITONES).includes(
    semitones,
  );
  const interval = ROOT_INTERVALS[semitones];
  return interval && (isDiatonic || includeChromatic) ? transposeNote(key.tonic, interval) : note;
}

/**
 * Corrects enharmonic slips, such as A# typed for the fourth of F, so that the chord transposes to
 * its real degree. Chromatic passing chords and bass notes keep the author's spelling.
 */
export function respellChordInKey(chord: Chord, key: MusicalKey): Chord {
  const root = respellNote(chord.root, key, getTriadQuality(chord.suffix) === "major");
  if (!chord.bass) return { ...chord, root };
  const bassPitchClass = getPitchClass(chord.bass);
  const chordTone = getChordNotes({ ...chord, root }).find(
    (note) => getPitchClass(note) === bassPitchClass,
  );
  return { ...chord, root, bass: respellNote(chordTone ?? chord.bass, key, false) };
}
