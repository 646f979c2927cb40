import { mapInTimeSlices } from "@worship/core/async/time-slicer";
import { afterEach, expect, test, vi } from "vitest";
import { IDLE_SCHEDULE } from "./idle-schedule";

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

test.each([
  [0, [2, 2, 2, 2, 2]],
  [5, [5, 5]],
  [50, [8, 2]],
])("with %i ms idle, ten items of 1 ms run in slices of %j", async (idleMs, expected) => {
  vi.useFakeTimers({ toFake: ["Date"] });
  const sliceLengths = [];
  vi.stubGlobal("requestIdleCallback", (callback) => {
    sliceLengths.push(0);
    callback({ timeRemaining: () => idleMs });
  });
  const processItem = (durationMs) => {
    vi.setSystemTime(Date.now() + durationMs);
    sliceLengths[sliceLengths.length - 1]++;
  };
  await mapInTimeSlices(Array(10).fill(1), processItem, IDLE_SCHEDULE);
  expect(sliceLengths).toEqual(expected);
});

test("without requestIdleCallback, every item is mapped in order", async () => {
  expect(await mapInTimeSlices([1, 2, 3], String, IDLE_SCHEDULE)).toEqual(["1", "2", "3"]);
});
