import { expect, it } from "vitest";
import { computeCompressorOutputDb, computeEqGainDb, computeGateOutputDb } from "./response-curves";

it.each([
  ["peq", 1000, 6],
  ["peq", 20, 0],
  ["lowShelf", 20, 6],
  ["lowShelf", 1000, 3],
  ["highShelf", 20_000, 6],
  ["lowCut", 1000, -3],
  ["highCut", 10_000, -40],
])("gives a 6 dB %s at 1 kHz a gain at %d Hz of %d dB", (type, atHz, expectedDb) => {
  expect(computeEqGainDb([{ type, frequencyHz: 1000, gainDb: 6, q: 2 }], atHz)).toBeCloseTo(
    expectedDb,
    1,
  );
});

it.each([
  [-40, -38],
  [0, -13],
])("compresses %d dB to %d dB", (inputDb, expectedDb) => {
  expect(
    computeCompressorOutputDb(inputDb, { thresholdDb: -20, ratio: 4, kneeDb: 4, gainDb: 2 }),
  ).toBe(expectedDb);
});

it.each([
  ["GATE", -75],
  ["EXP2", -50],
  ["DUCK", -45],
])("turns -45 dB in %s mode into %d dB", (mode, expectedDb) => {
  expect(computeGateOutputDb(-45, { thresholdDb: -40, rangeDb: 30, mode })).toBe(expectedDb);
});
