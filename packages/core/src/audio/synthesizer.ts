import { convertMidiToHz, STANDARD_A4_HZ } from "../music/pitch";
import { type AudioClip, PCM_FULL_SCALE, SYNTHESIS_SAMPLE_RATE } from "./audio-clip";

export interface NoteEvent {
  /** A MIDI note number. */
  readonly note: number;
  readonly startSec: number;
  readonly durationSec: number;
}

interface SynthesisOptions {
  readonly a4Hz?: number;
  readonly decaySec?: number;
  /** Silence after the last note. */
  readonly tailSec?: number;
  /** The highest sample, as a fraction of full scale. */
  readonly peakLevel?: number;
}

/** One period of a mellow body, and of the brighter partials that fade soon after the attack. */
interface Wavetables {
  readonly body: Float32Array;
  readonly attack: Float32Array;
}

const TABLE_LENGTH = 4096;
const MAX_PARTIAL_HZ = 4000;
const PARTIAL_COUNTS = [20, 10, 5, 3];
const ATTACK_DECAY_SEC = 0.25;
const FADE_IN_SAMPLES = 0.005 * SYNTHESIS_SAMPLE_RATE;
const FADE_OUT_SAMPLES = 0.08 * SYNTHESIS_SAMPLE_RATE;

const wavetablesByPartialCount = new Map<number, Wavetables>();

function getWavetables(frequencyHz: number): Wavetables {
  const partialCount = PARTIAL_COUNTS.find((count) => count * frequencyHz <= MAX_PARTIAL_HZ) ?? 1;
  const cached = wavetablesByPartialCount.get(partialCount);
  if (cached) return cached;
  const body = new Float32Array(TABLE_LENGTH);
  const attack = new Float32Array(TABLE_LENGTH);
  // A phone's speaker cannot play a bass fundamental, so low notes keep stronger upper partials.
  const bodySlope = partialCount === PARTIAL_COUNTS[0] ? 1.3 : 2;
  for (let partial = 1; partial <= partialCount; partial++) {
    const bodyGain = partial ** -bodySlope;
    const attackGain = partial === 1 ? 0 : 0.6 * partial ** -1.3;
    for (let index = 0; index < TABLE_LENGTH; index++) {
      const sine = Math.sin((2 * Math.PI * partial * index) / TABLE_LENGTH);
      body[index]! += bodyGain * sine;
      attack[index]! += attackGain * sine;
    }
  }
  wavetablesByPartialCount.set(partialCount, { body, attack });
  return { body, attack };
}

function mixNote(output: Float32Array, frequencyHz: number, decaySec: number): void {
  const { body, attack } = getWavetables(frequencyHz);
  const phaseStep = (frequencyHz * TABLE_LENGTH) / SYNTHESIS_SAMPLE_RATE;
  const bodyDecay = Math.exp(-1 / (decaySec * SYNTHESIS_SAMPLE_RATE));
  const attackDecay = Math.exp(-1 / (ATTACK_DECAY_SEC * SYNTHESIS_SAMPLE_RATE));
  const { length } = output;
  const fadeOutIndex = length - FADE_OUT_SAMPLES;
  let bodyGain = 1;
  let attackGain = 1;
  for (let index = 0; index < length; index++) {
    const tableIndex = (index * phaseStep) & (TABLE_LENGTH - 1);
    let sample = bodyGain * body[tableIndex]! + attackGain * attack[tableIndex]!;
    if (index < FADE_IN_SAMPLES) sample *= index / FADE_IN_SAMPLES;
    if (index > fadeOutIndex) sample *= (length - index) / FADE_OUT_SAMPLES;
    output[index]! += sample;
    bodyGain *= bodyDecay;
    attackGain *= attackDecay;
  }
}

function normalizeToPcm(mix: Float32Array, peakLevel: number): Int16Array {
  const { length } = mix;
  let peakPower = 1;
  for (let index = 0; index < length; index++) {
    const sample = mix[index]!;
    if (sample * sample > peakPower) peakPower = sample * sample;
  }
  const gain = (peakLevel * PCM_FULL_SCALE) / Math.sqrt(peakPower);
  const samples = new Int16Array(length);
  for (let index = 0; index < length; index++) samples[index] = gain * mix[index]!;
  return samples;
}

/** Renders `events` with a soft electric-piano tone. */
export function renderNotes(
  events: readonly NoteEvent[],
  { a4Hz = STANDARD_A4_HZ, decaySec = 1.1, tailSec = 0, peakLevel = 0.85 }: SynthesisOptions = {},
): AudioClip {
  const toSampleIndex = (timeSec: number): number => Math.round(timeSec * SYNTHESIS_SAMPLE_RATE);
  const endSec = Math.max(0, ...events.map(({ startSec, durationSec }) => startSec + durationSec));
  const mix = new Float32Array(toSampleIndex(endSec + tailSec));
  for (const { note, startSec, durationSec } of events) {
    const output = mix.subarray(toSampleIndex(startSec), toSampleIndex(startSec + durationSec));
    mixNote(output, convertMidiToHz(note, a4Hz), decaySec);
  }
  return { samples: normalizeToPcm(mix, peakLevel), sampleRate: SYNTHESIS_SAMPLE_RATE };
}
