import { expect, test } from "vitest";
import { createRandom } from "@/dev/testing/seeded-random";
import { formatChord, parseChord } from "../music/chord";
import {
  advanceRound,
  isTargetPlayed,
  scoreRound,
  startRound,
  TRAINER_LEVELS,
} from "./chord-trainer";

const ROUND = { targets: [parseChord("G")], responseTimesMs: [], targetShownAtMs: 0 };

test.each(TRAINER_LEVELS)("a %s round has ten different chords", (level) => {
  expect(new Set(startRound(level, 0, createRandom(1)).targets.map(formatChord)).size).toBe(10);
});

test.each([
  ["accepts an inversion", [59, 62, 67], [59, 62, 67], true],
  ["accepts an arpeggio under the pedal", [62], [55, 59, 62], true],
  [
    "accepts the chord while the pedal still holds the previous one",
    [55, 59, 62],
    [60, 64, 55, 59, 62],
    true,
  ],
  ["rejects an extra key", [55, 59, 62, 65], [55, 59, 62, 65], false],
])("%s", (_, pressedNotes, soundingNotes, expected) => {
  expect(isTargetPlayed(ROUND, { pressedNotes, soundingNotes })).toBe(expected);
});

test.each([
  ["played", 1000, 100],
  ["played", 5750, 55],
  ["played", 60_000, 10],
  ["skipped", 1000, 0],
])("a chord %s after %i ms scores %i", (outcome, nowMs, expected) => {
  expect(scoreRound(advanceRound(ROUND, outcome, nowMs))).toBe(expected);
});
