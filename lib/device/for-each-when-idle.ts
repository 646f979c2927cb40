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

/** Processes `items` in order, in slices short enough to delay neither a tap nor a frame. */
export async function forEachWhenIdle<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
): Promise<void> {
  let sliceEndMs = -Infinity;
  for (const item of items) {
    if (performance.now() >= sliceEndMs) {
      const idleMs = await waitUntilIdle();
      sliceEndMs = performance.now() + Math.min(Math.max(idleMs, MIN_SLICE_MS), MAX_SLICE_MS);
    }
    processItem(item);
  }
}
