import type { SliceSchedule } from "@worship/core/async/time-slicer";

/** A slice runs after this delay even if the thread is still busy. */
const IDLE_TIMEOUT_MS = 200;
const MIN_SLICE_MS = 2;
/** Leaves room in a 60 Hz frame for an event that arrives during the slice. */
const MAX_SLICE_MS = 8;

/** Resolves with the milliseconds for which the JavaScript thread expects to stay idle. */
function waitUntilIdle(): Promise<number> {
  return new Promise((resolve) => {
    // Safari has no requestIdleCallback.
    if (typeof requestIdleCallback === "undefined") setTimeout(() => resolve(MAX_SLICE_MS), 0);
    else
      requestIdleCallback((deadline) => resolve(deadline.timeRemaining()), {
        timeout: IDLE_TIMEOUT_MS,
      });
  });
}

/** For background work: slices in idle time, short enough to delay neither a tap nor a frame. */
export const IDLE_SCHEDULE: SliceSchedule = {
  firstSliceMs: 0,
  waitForNextSlice: async () =>
    Math.min(Math.max(await waitUntilIdle(), MIN_SLICE_MS), MAX_SLICE_MS),
};
