import type { LockScreenHandlers, LockScreenSession } from "./lock-screen-session";

/** A browser offers no lock-screen controls for speech synthesis. */
export async function openLockScreenSession(
  _handlers: LockScreenHandlers,
): Promise<LockScreenSession | null> {
  return null;
}
