import { afterEach, expect, test, vi } from "vitest";
import { forEachWhenIdle } from "./for-each-when-idle";

afterEach(() => {
  vi.unstubAllGlobals();
  vi.restoreAllMocks();
});

test.each([
  [0, [2, 2, 2, 2, 2]],
  [5, [5, 5]],
  [50, [8, 2]],
])("with %i ms idle, ten items of 1 ms run in slices of %j", async (idleMs, expected) => {
  const sliceLengths = [];
  let nowMs = 0;
  vi.spyOn(performance, "now").mockImplementation(() => nowMs);
  vi.stubGlobal("requestIdleCallback", (callback) => {
    sliceLengths.push(0);
    callback({ timeRemaining: () => idleMs });
  });
  await forEachWhenIdle(Array(10).fill(1), (durationMs) => {
    nowMs += durationMs;
    sliceLengths[sliceLengths.length - 1]++;
  });
  expect(sliceLengths).toEqual(expected);
});

test("without requestIdleCallback, every item is processed in order", async () => {
  const processedItems = [];
  await forEachWhenIdle([1, 2, 3], (item) => processedItems.push(item));
  expect(processedItems).toEqual([1, 2, 3]);
});
