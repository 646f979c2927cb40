import { afterEach, expect, test, vi } from "vitest";
import { mapInTimeSlices } from "./time-slicer";

afterEach(() => vi.useRealTimers());

test.each([
  [0, [false, false]],
  [1000, [false, true]],
])("a pending timer sees steps of %i ms as %j", async (stepMs, expected) => {
  vi.useFakeTimers({ toFake: ["Date"] });
  let hasTimerFired = false;
  setTimeout(() => (hasTimerFired = true));
  const states = await mapInTimeSlices([1, 2], () => {
    vi.setSystemTime(Date.now() + stepMs);
    return hasTimerFired;
  });
  expect(states).toEqual(expected);
});
