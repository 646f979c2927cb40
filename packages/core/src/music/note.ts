import * as Note from "@tonaljs/note";

export const SEMITONES_PER_OCTAVE = 12;

/** Wraps a semitone count into 0..11. `wrapPitchClass(-1)` is 11. */
export function wrapPitchClass(semitones: number): number {
  return ((semitones % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

/** Returns the pitch class of a note name, with C as 0. `getPitchClass("Bb")` is 10. */
export function getPitchClass(note: string): number {
  return Note.chroma(note);
}

/** Returns the upward distance between two note names, 0..11 semitones. */
export function getSemitonesBetween(fromNote: string, toNote: string): number {
  return wrapPitchClass(getPitchClass(toNote) - getPitchClass(fromNote));
}

/** Respells a note that has a double accidental. `"F##"` becomes `"G"`; `"E#"` is unchanged. */
function removeDoubleAccidental(note: string): string {
  return note.length > 2 ? Note.simplify(note) : note;
}

/** Transposes a note name by a tonal interval name. `transposeNote("E#", "7m")` is `"D#"`. */
export function transposeNote(note: string, interval: string): string {
  return removeDoubleAccidental(Note.transpose(note, interval));
}

/** Converts a typed letter and accidental to a canonical note name. German `H` is B natural. */
export function normalizeNoteName(letter: string, accidental: string): string {
  const upperCaseLetter = letter.toUpperCase();
  const asciiAccidental = accidental.replace("♯", "#").replace("♭", "b");
  return (upperCaseLetter === "H" ? "B" : upperCaseLetter) + asciiAccidental;
}
