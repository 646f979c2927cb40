import type { AudioClip } from "../audio/audio-clip";
import {
  createSilentBeats,
  getBeatSampleIndex,
  type Meter,
  mixClicks,
  renderClicks,
} from "../audio/click-track";
import { createStrum } from "../audio/note-events";
import { renderNotes } from "../audio/synthesizer";
import { type Chord, formatChord } from "../music/chord";
import { getBackingNotes } from "../music/chord-shapes";

export interface PracticeLoop extends Meter {
  readonly chords: readonly Chord[];
  readonly beatsPerChord: number;
  /** Raises the backing from the written shapes to the sounding key. */
  readonly capoFret: number;
  readonly hasBacking: boolean;
  /** Starts each pass with one bar of clicks. */
  readonly hasCountIn: boolean;
}

/** Bounds the clip to about 14 MB. Chords beyond it are left out of the loop. */
const MAX_LOOP_DURATION_SEC = 300;
const MAX_CHORD_DURATION_SEC = 3;
const BACKING_STRUM_GAP_SEC = 0.008;
/** The click takes the rest of full scale, so the mix cannot clip. */
const BACKING_LEVEL = 0.6;

function getCountInBeats({ hasCountIn, beatsPerBar }: PracticeLoop): number {
  return hasCountIn ? beatsPerBar : 0;
}

export function listLoopedChords({ chords, beatsPerMinute, beatsPerChord }: PracticeLoop): Chord[] {
  return chords.slice(0, Math.floor((MAX_LOOP_DURATION_SEC * beatsPerMinute) / 60 / beatsPerChord));
}

/** Returns the index of the chord that sounds at `positionSec`, or -1 during the count-in. */
export function getChordIndexAt(loop: PracticeLoop, positionSec: number): number {
  const beat = (positionSec * loop.beatsPerMinute) / 60 - getCountInBeats(loop);
  return beat < 0
    ? -1
    : Math.min(listLoopedChords(loop).length - 1, Math.floor(beat / loop.beatsPerChord));
}

/** Renders one pass in whole bars. Each distinct chord is synthesised once and then copied. */
export function renderPracticeLoop(loop: PracticeLoop): AudioClip {
  const { beatsPerMinute, beatsPerBar, beatsPerChord, capoFret } = loop;
  const chords = listLoopedChords(loop);
  const countInBeats = getCountInBeats(loop);
  const beatCount =
    countInBeats + Math.ceil((chords.length * beatsPerChord) / beatsPerBar) * beatsPerBar;
  if (!loop.hasBacking) return renderClicks(loop, beatCount);

  const backing = createSilentBeats(loop, beatCount);
  const durationSec = Math.min(MAX_CHORD_DURATION_SEC, (60 * beatsPerChord) / beatsPerMinute);
  const samplesBySymbol = new Map<string, Int16Array>();
  for (const [index, chord] of chords.entries()) {
    const symbol = formatChord(chord);
    const notes = getBackingNotes(chord).map((note) => note + capoFret);
    const samples =
      samplesBySymbol.get(symbol) ??
      renderNotes(createStrum(notes, durationSec, BACKING_STRUM_GAP_SEC), {
        peakLevel: BACKING_LEVEL,
      }).samples;
    samplesBySymbol.set(symbol, samples);
    const offset = getBeatSampleIndex(loop, countInBeats + index * beatsPerChord);
    backing.samples.set(samples.subarray(0, backing.samples.length - offset), offset);
  }
  mixClicks(backing, loop, 1 - BACKING_LEVEL);
  return backing;
}
