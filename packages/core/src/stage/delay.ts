import { StageError } from "./stage-error";

/** Resolves after `durationMs`, or rejects with code `"cancelled"` when `signal` aborts. */
export function waitForDelay(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelDelay = (): void => {
      clearTimeout(timer);
      reject(new StageError("cancelled"));
    };
    const timer = setTimeout(() => {
      signal?.removeEventListener("abort", cancelDelay);
      resolve();
    }, durationMs);
    if (signal?.aborted) cancelDelay();
    else signal?.addEventListener("abort", cancelDelay);
  });
}
