export function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Lets pending input and drawing run before a long computation continues. */
export function yieldToEventLoop(): Promise<void> {
  return waitForTimeout(0);
}
