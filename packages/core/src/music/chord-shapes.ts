import type { Chord } from "./chord";
import { getChordSemitones } from "./chord-notes";
import type { Voicing } from "./fingering";
import type { FrettedInstrument, Instrument } from "./instruments";
import { getPitchClass, SEMITONES_PER_OCTAVE, wrapPitchClass } from "./note";
import { MIDDLE_C } from "./pitch";
import { findFullVoicings, getVoicingNotes } from "./voicings";

/** One way to play a chord. */
interface ChordShape {
  /** The MIDI notes that sound. */
  readonly notes: readonly number[];
  /** Null on the piano. */
  readonly frets: Voicing | null;
}

/** The qualities of the chord library, most common first. */
// oxfmt-ignore
export const LIBRARY_SUFFIXES = [
  "", "m", "7", "m7", "maj7", "sus4", "sus2", "add9", "5", "6", "m6", "7sus4", "9", "dim", "dim7", "m7b5", "aug",
];

const MAX_SHAPE_COUNT = 4;
/** Shapes whose highest frets are closer than this are variants of one hand position. */
const MIN_POSITION_DISTANCE = 2;
const BACKING_RANGE = { lowestBassNote: 40, lowestChordNote: 57 };

function raiseToRange(pitchClass: number, lowestNote: number): number {
  return lowestNote + wrapPitchClass(pitchClass - lowestNote);
}

/** Returns the chord's notes in close position, at or above `lowestNote`. */
function stackChordNotes(chord: Chord, lowestNote: number): number[] {
  return getChordSemitones(chord.suffix)
    .map((semitones) => raiseToRange(getPitchClass(chord.root) + semitones, lowestNote))
    .sort((left, right) => left - right);
}

/** Returns root position and then the inversions, each above the slash bass if there is one. */
function listPianoShapes(chord: Chord): ChordShape[] {
  const bassNotes = chord.bass ? [MIDDLE_C - SEMITONES_PER_OCTAVE + getPitchClass(chord.bass)] : [];
  return getChordSemitones(chord.suffix).map((semitones) => {
    const lowestNote = raiseToRange(getPitchClass(chord.root) + semitones, MIDDLE_C);
    return { notes: [...bassNotes, ...stackChordNotes(chord, lowestNote)], frets: null };
  });
}

function listFrettedShapes(chord: Chord, instrument: FrettedInstrument): ChordShape[] {
  const selected: Voicing[] = [];
  const voicings = findFullVoicings(chord, instrument);
  for (const voicing of voicings) {
    const isNewPosition = selected.every(
      (other) => Math.abs(Math.max(...other) - Math.max(...voicing)) >= MIN_POSITION_DISTANCE,
    );
    // Higher up the neck, only movable shapes are worth learning.
    if (isNewPosition && (selected.length === 0 || !voicing.includes(0))) selected.push(voicing);
  }
  return (selected.length > 1 ? selected : voicings).map((frets) => ({
    frets,
    notes: getVoicingNotes(frets, instrument),
  }));
}

/** Returns up to four distinct ways to play `chord`, easiest first. A bass shape is an arpeggio. */
export function listChordShapes(chord: Chord, instrument: Instrument): ChordShape[] {
  const shapes =
    instrument === "piano" ? listPianoShapes(chord) : listFrettedShapes(chord, instrument);
  return shapes.slice(0, MAX_SHAPE_COUNT);
}

/** Returns a bass note and the chord within one fixed octave, so consecutive chords move little. */
export function getBackingNotes(chord: Chord): number[] {
  const bassNote = raiseToRange(
    getPitchClass(chord.bass ?? chord.root),
    BACKING_RANGE.lowestBassNote,
  );
  return [bassNote, ...stackChordNotes(chord, BACKING_RANGE.lowestChordNote)];
}
