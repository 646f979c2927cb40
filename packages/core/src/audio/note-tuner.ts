import { convertHzToMidi } from "../music/pitch";
import { PitchDetector } from "./pitch-detector";
import { FloatCell } from "./float-cell";

export const LOCK_TOLERANCE_CENTS = 3;
const LOCK_DURATION_SEC = 0.3;
/** The last reading stays for this long after its note ends, so the display does not flicker. */
const READING_HOLD_SEC = 0.6;
/** Half of a fifth, the widest interval between neighbouring strings. */
const MAX_STRING_DISTANCE_SEMITONES = 3.5;

export interface TunerReading {
  readonly frequencyHz: number;
  /** The MIDI note of the nearest string, or the nearest semitone when no string is near. */
  readonly targetNote: number;
  /** Negative when the sound is below `targetNote`. */
  readonly cents: number;
  readonly isLocked: boolean;
}

export interface TunerSettings {
  readonly a4Hz: number;
  /** MIDI notes of the open strings. Empty for a chromatic tuner. */
  readonly stringNotes: readonly number[];
}

function findTargetNote(pitch: number, stringNotes: readonly number[]): number {
  let targetNote = Math.round(pitch);
  let minDistance = MAX_STRING_DISTANCE_SEMITONES;
  for (let index = 0; index < stringNotes.length; index++) {
    const distance = Math.abs(pitch - stringNotes[index]!);
    if (distance > minDistance) continue;
    minDistance = distance;
    targetNote = stringNotes[index]!;
  }
  return targetNote;
}

/** Turns samples into tuner readings. It times the lock by sample count, not by the wall clock. */
export class NoteTuner {
  private readonly detector: PitchDetector;
  private targetNote = 0;
  private readonly frequencyHz = new FloatCell();
  private readonly cents = new FloatCell();
  private readonly inTuneSec = new FloatCell();
  private readonly silentSec = new FloatCell(Infinity);

  constructor(
    private readonly sampleRate: number,
    private readonly settings: TunerSettings,
  ) {
    this.detector = new PitchDetector(sampleRate);
  }

  /** Consumes a block of any length without allocating. */
  addSamples(samples: Float32Array): void {
    const durationSec = samples.length / this.sampleRate;
    const frequencyHz = this.detector.detectPitch(samples);
    if (frequencyHz === null) {
      this.silentSec.set(this.silentSec.get() + durationSec);
      return;
    }
    const pitch = convertHzToMidi(frequencyHz, this.settings.a4Hz);
    const targetNote = findTargetNote(pitch, this.settings.stringNotes);
    const cents = 100 * (pitch - targetNote);
    const wasInTune =
      this.silentSec.get() === 0 &&
      this.targetNote === targetNote &&
      Math.abs(this.cents.get()) < LOCK_TOLERANCE_CENTS;
    this.inTuneSec.set(
      wasInTune && Math.abs(cents) < LOCK_TOLERANCE_CENTS ? this.inTuneSec.get() + durationSec : 0,
    );
    this.silentSec.set(0);
    this.frequencyHz.set(frequencyHz);
    this.targetNote = targetNote;
    this.cents.set(cents);
  }

  /** Returns the current reading, or null when no note sounds. */
  getReading(): TunerReading | null {
    if (this.silentSec.get() >= READING_HOLD_SEC) return null;
    return {
      frequencyHz: this.frequencyHz.get(),
      targetNote: this.targetNote,
      cents: this.cents.get(),
      isLocked: this.inTuneSec.get() >= LOCK_DURATION_SEC,
    };
  }
}
