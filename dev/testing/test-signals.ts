import { convertMidiToHz } from "@worship/core/music/pitch";
import { createRandom } from "./seeded-random";

export const TEST_SAMPLE_RATE = 48_000;

interface StringOptions {
  readonly sampleRate?: number;
  readonly startSec?: number;
  readonly durationSec?: number;
  readonly decaySec?: number;
  /** The inharmonicity coefficient B of a stiff string. */
  readonly stiffness?: number;
  readonly partialLevels?: readonly number[];
}

/** Returns a plucked string whose first partial is `frequencyHz`, after `startSec` of silence. */
export function createStringSignal(
  frequencyHz: number,
  {
    sampleRate = TEST_SAMPLE_RATE,
    startSec = 0.3,
    durationSec = 1,
    decaySec = 1.5,
    stiffness = 0,
    partialLevels = [0.08, 0.05, 0.03, 0.02, 0.01, 0.005],
  }: StringOptions = {},
): Float32Array {
  return new Float32Array(Math.round((startSec + durationSec) * sampleRate)).map((_, index) => {
    const timeSec = index / sampleRate - startSec;
    if (timeSec < 0) return 0;
    const sample = partialLevels.reduce((sum, level, partialIndex) => {
      const harmonic = partialIndex + 1;
      const stretch = Math.sqrt((1 + stiffness * harmonic ** 2) / (1 + stiffness));
      return sum + level * Math.sin(2 * Math.PI * harmonic * stretch * frequencyHz * timeSec);
    }, 0);
    return sample * Math.exp(-timeSec / decaySec);
  });
}

export function mixSignals(...signals: Float32Array[]): Float32Array {
  const mix = new Float32Array(Math.max(...signals.map(({ length }) => length)));
  return mix.map((_, index) => signals.reduce((sum, signal) => sum + (signal[index] ?? 0), 0));
}

export function createNoiseSignal(durationSec: number, level: number): Float32Array {
  const random = createRandom(1);
  return new Float32Array(durationSec * TEST_SAMPLE_RATE).map(() => level * (2 * random() - 1));
}

/** Returns a loose strum of MIDI `notes`: 50 ms between strings, each up to 10 cents out of tune. */
export function createStrumSignal(notes: readonly number[], startSec: number = 0.3): Float32Array {
  const random = createRandom(2);
  return mixSignals(
    ...notes.map((note, index) =>
      createStringSignal(convertMidiToHz(note + 0.2 * (random() - 0.5)), {
        startSec: startSec + 0.05 * index,
        durationSec: 1.5 - 0.05 * index,
        stiffness: 5e-5,
      }),
    ),
  );
}
