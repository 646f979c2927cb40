import fc from "fast-check";
import { expect, test } from "vitest";
import {
  createNoiseSignal,
  createStringSignal,
  mixSignals,
  TEST_SAMPLE_RATE,
} from "@/dev/testing/test-signals";
import { PitchDetector } from "./pitch-detector";

function trackPitch(signal, { sampleRate = TEST_SAMPLE_RATE, blockLength = 1024 } = {}) {
  const detector = new PitchDetector(sampleRate);
  const readings = [];
  for (let offset = 0; offset < signal.length; offset += blockLength) {
    readings.push(detector.detectPitch(signal.subarray(offset, offset + blockLength)));
  }
  return readings;
}

const getErrorCents = (readings, expectedHz) =>
  Math.abs(1200 * Math.log2(readings.at(-1) / expectedHz));
const createHum = (frequencyHz) =>
  createStringSignal(frequencyHz, {
    startSec: 0,
    durationSec: 1.3,
    decaySec: Infinity,
    partialLevels: [0.008, 0.004, 0.003],
  });

test("reads a stiff string from 30 to 1500 Hz within half a cent", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1000 }), (position) => {
      const frequencyHz = 30 * 50 ** (position / 1000);
      const signal = createStringSignal(frequencyHz, { stiffness: 1e-4 });
      expect(getErrorCents(trackPitch(signal), frequencyHz)).toBeLessThan(0.5);
    }),
    { numRuns: 20, examples: [[0], [1000]] },
  );
});

test.each([8000, 11_025, 16_000, 22_050, 32_000, 44_100, 96_000])(
  "reads a low B sampled at %i Hz",
  (sampleRate) => {
    const signal = createStringSignal(30.87, { sampleRate });
    expect(getErrorCents(trackPitch(signal, { sampleRate }), 30.87)).toBeLessThan(1);
  },
);

test.each([1, 127, 4800])("gives the same reading for blocks of %i samples", (blockLength) => {
  const signal = createStringSignal(196);
  expect(trackPitch(signal, { blockLength }).at(-1)).toBe(trackPitch(signal).at(-1));
});

test("reads a note that has no energy at its fundamental", () => {
  const signal = createStringSignal(41.2, { partialLevels: [0, 0.05, 0.05, 0.03, 0.02] });
  expect(getErrorCents(trackPitch(signal), 41.2)).toBeLessThan(0.5);
});

test("reads a note that is already sounding when the stream starts", () => {
  const signal = createStringSignal(440, { startSec: 0, decaySec: Infinity, partialLevels: [0.3] });
  expect(getErrorCents(trackPitch(signal), 440)).toBeLessThan(0.1);
});

test("follows a new string while the previous one still rings", () => {
  const signal = mixSignals(
    createStringSignal(82.41, { durationSec: 2.7, decaySec: 1 }),
    createStringSignal(110, { startSec: 2.4, durationSec: 0.6 }),
  );
  expect(getErrorCents(trackPitch(signal), 110)).toBeLessThan(1);
});

test("gives no reading for noise", () => {
  expect(trackPitch(createNoiseSignal(3, 0.1)).filter(Boolean)).toEqual([]);
});

test.each([50, 60])("gives no reading for %i Hz mains hum", (frequencyHz) => {
  expect(trackPitch(createHum(frequencyHz)).filter(Boolean)).toEqual([]);
});

test("reads a bass A over 50 Hz hum", () => {
  expect(
    getErrorCents(trackPitch(mixSignals(createHum(50), createStringSignal(55))), 55),
  ).toBeLessThan(1);
});

test("reads a loud steady tone at a mains frequency", () => {
  const signal = createStringSignal(100, { startSec: 0, decaySec: Infinity, partialLevels: [0.2] });
  expect(getErrorCents(trackPitch(signal), 100)).toBeLessThan(1);
});
