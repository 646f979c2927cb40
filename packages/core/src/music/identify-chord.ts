import type { Chord } from "./chord";
import { getChordNotes, getChordSemitones, getTriadQuality } from "./chord-notes";
import { LIBRARY_SUFFIXES } from "./chord-shapes";
import { createKey } from "./key";
import { getPitchClass, wrapPitchClass } from "./note";

const PERFECT_FIFTH_SEMITONES = 7;
const IDENTIFIED_SUFFIXES = [...LIBRARY_SUFFIXES, "m9", "maj9", "madd9"];

function createPitchClassMask(notes: readonly number[]): number {
  return notes.reduce((mask, note) => mask | (1 << wrapPitchClass(note)), 0);
}

/** Returns the chord on `rootPitchClass`, with its root spelled as in the key of the same quality. */
export function createChord(rootPitchClass: number, suffix: string): Chord {
  const hasMinorThird = ["minor", "diminished"].includes(getTriadQuality(suffix));
  return { root: createKey(rootPitchClass, hasMinorThird).tonic, suffix, bass: null };
}

/** Returns whether `notes` are `chord` in any inversion. A seventh chord may omit its fifth. */
export function matchesChord(notes: readonly number[], chord: Chord): boolean {
  const playedMask = createPitchClassMask(notes.map((note) => note - getPitchClass(chord.root)));
  const optionalMask = /^(m|maj)?[79]$/.test(chord.suffix) ? 1 << PERFECT_FIFTH_SEMITONES : 0;
  return (playedMask | optionalMask) === createPitchClassMask(getChordSemitones(chord.suffix));
}

/** Names MIDI `notes`, preferring the lowest as the root. An inversion has a slash bass. */
export function identifyChord(notes: readonly number[]): Chord | null {
  const pitchClasses = [...notes].sort((left, right) => left - right).map(wrapPitchClass);
  const chord = [...new Set(pitchClasses)]
    .flatMap((pitchClass) => IDENTIFIED_SUFFIXES.map((suffix) => createChord(pitchClass, suffix)))
    .find((candidate) => matchesChord(notes, candidate));
  if (!chord) return null;
  const bass = getChordNotes(chord)
    .slice(1)
    .find((name) => getPitchClass(name) === pitchClasses[0]);
  return { ...chord, bass: bass ?? null };
}
