import * as Note from "@tonaljs/note";
import { createKey } from "./key";
import { SEMITONES_PER_OCTAVE, wrapPitchClass } from "./note";

export const STANDARD_A4_HZ = 440;
export const MIDDLE_C = 60;
const A4_NOTE = 69;
export const WHITE_KEYS_PER_OCTAVE = 7;
const KEY_CENTERS = [0.5, 1, 1.5, 2, 2.5, 3.5, 4, 4.5, 5, 5.5, 6, 6.5];

/** Returns a fractional MIDI note number. */
export function convertHzToMidi(frequencyHz: number, a4Hz: number = STANDARD_A4_HZ): number {
  return A4_NOTE + SEMITONES_PER_OCTAVE * Math.log2(frequencyHz / a4Hz);
}

export function convertMidiToHz(note: number, a4Hz: number = STANDARD_A4_HZ): number {
  return a4Hz * 2 ** ((note - A4_NOTE) / SEMITONES_PER_OCTAVE);
}

/** Returns the name of a MIDI note without its octave, spelled as the tonic of a major key. */
export function getNoteName(note: number): string {
  return createKey(note, false).tonic;
}

/** Returns the octave in scientific pitch notation, in which middle C is C4. */
export function getOctave(note: number): number {
  return Math.floor(note / SEMITONES_PER_OCTAVE) - 1;
}

/** Returns the MIDI note of a name in scientific pitch notation, such as `"Eb2"`. */
export function parseMidiNote(name: string): number {
  const note = Note.midi(name);
  if (note === null) throw new RangeError(`name must be a note with an octave, got "${name}"`);
  return note;
}

/** Returns the centre of a piano key, in white-key widths from the left edge of MIDI note 0. */
export function getKeyCenter(note: number): number {
  return (
    WHITE_KEYS_PER_OCTAVE * Math.floor(note / SEMITONES_PER_OCTAVE) +
    KEY_CENTERS[wrapPitchClass(note)]!
  );
}

export function isBlackKey(note: number): boolean {
  return Number.isInteger(getKeyCenter(note));
}
