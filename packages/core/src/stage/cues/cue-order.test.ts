import { expect, it } from "vitest";
import { findNextCueIndex, moveCursorOffCue } from "./cue-order";

const CUES = [{ id: "first" }, { id: "second" }, { id: "third" }];

it.each([
  [null, 0],
  [{ cueId: "second", hasFired: false }, 1],
  [{ cueId: "second", hasFired: true }, 2],
  [{ cueId: "third", hasFired: true }, 3],
  [{ cueId: "another service's", hasFired: true }, 0],
])("finds the next cue from %j", (cursor, expectedIndex) => {
  expect(findNextCueIndex(CUES, cursor)).toBe(expectedIndex);
});

it("keeps the next cue when the fired one is deleted", () => {
  const cursor = moveCursorOffCue(CUES, { cueId: "second", hasFired: true }, "second");
  expect(cursor).toEqual({ cueId: "first", hasFired: true });
});
