export type ReleaseResource = () => void;

interface HoldOptions {
  readonly onError?: (error: unknown) => void;
  /** Without it, a failed `openResource` is not called again. */
  readonly retryDelayMs?: number;
}

/** Opens a resource for an effect. The returned function releases it, even if it opens later. */
export function holdResource(
  openResource: () => Promise<ReleaseResource>,
  { onError, retryDelayMs }: HoldOptions = {},
): ReleaseResource {
  let isReleased = false;
  let releaseResource: ReleaseResource | undefined;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  async function attemptOpen(): Promise<void> {
    try {
      releaseResource = await openResource();
      if (isReleased) releaseResource();
    } catch (error) {
      if (isReleased) return;
      onError?.(error);
      if (retryDelayMs !== undefined) retryTimeout = setTimeout(attemptOpen, retryDelayMs);
    }
  }

  void attemptOpen();
  return () => {
    isReleased = true;
    clearTimeout(retryTimeout);
    releaseResource?.();
  };
}
