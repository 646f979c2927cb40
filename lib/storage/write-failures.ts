type WriteFailureListener = (error: unknown) => void;

const listeners = new Set<WriteFailureListener>();

/** Reports a failed write that has no form to show it in. The app shell shows it to the user. */
export function reportWriteFailure(error: unknown): void {
  listeners.forEach((listener) => listener(error));
}

/** Returns a function that unsubscribes. */
export function subscribeToWriteFailures(listener: WriteFailureListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
