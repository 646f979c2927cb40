import { expect, test } from "vitest";
import { createStringSignal, TEST_SAMPLE_RATE } from "@/dev/testing/test-signals";
import { convertMidiToHz, parseMidiNote } from "../music/pitch";
import { NoteTuner } from "./note-tuner";
import { PitchDetector } from "./pitch-detector";
import { renderNotes } from "./synthesizer";
import { TUNINGS } from "./tunings";

const PHONE_BLOCK_LENGTH = TEST_SAMPLE_RATE / 10;

function collectReadings(frequencyHz, settings = {}) {
  const signal = createStringSignal(frequencyHz);
  const tuner = new NoteTuner(TEST_SAMPLE_RATE, { a4Hz: 440, stringNotes: [], ...settings });
  const readings = [];
  for (let offset = 0; offset < signal.length; offset += PHONE_BLOCK_LENGTH) {
    tuner.addSamples(signal.subarray(offset, offset + PHONE_BLOCK_LENGTH));
    readings.push(tuner.getReading());
  }
  return readings.filter(Boolean);
}

test("locks 300 ms after the first in-tune reading", () => {
  expect(collectReadings(440).findIndex(({ isLocked }) => isLocked)).toBe(3);
});

test.each([
  [2.7, true],
  [-2.7, true],
  [3.3, false],
  [-3.3, false],
])("an error of %f cents locks: %s", (cents, expected) => {
  expect(collectReadings(convertMidiToHz(69 + cents / 100)).some(({ isLocked }) => isLocked)).toBe(
    expected,
  );
});

test("measures against the chosen A4", () => {
  expect(collectReadings(432, { a4Hz: 432 }).at(-1)).toMatchObject({
    targetNote: 69,
    isLocked: true,
  });
});

test("a string that is a semitone flat targets that string and does not lock", () => {
  const reading = collectReadings(convertMidiToHz(39), { stringNotes: [40, 45] }).at(-1);
  expect(reading).toMatchObject({
    targetNote: 40,
    cents: expect.closeTo(-100, 0),
    isLocked: false,
  });
});

test("the reference tone of every string is within half a cent of its pitch", () => {
  const names = new Set(
    Object.values(TUNINGS)
      .flat()
      .flatMap(({ strings }) => strings),
  );
  for (const name of names) {
    const note = parseMidiNote(name);
    const { samples, sampleRate } = renderNotes([{ note, startSec: 0, durationSec: 1.2 }], {
      a4Hz: 442,
    });
    const signal = Float32Array.from(samples.subarray(0, sampleRate), (sample) => sample / 32768);
    const frequencyHz = new PitchDetector(sampleRate).detectPitch(signal);
    expect(1200 * Math.log2(frequencyHz / convertMidiToHz(note, 442)), name).toBeCloseTo(0, 0);
  }
});
