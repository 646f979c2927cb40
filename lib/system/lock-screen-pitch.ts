import type { LockScreenPitch } from "./system-types";

/** A browser cannot draw on the lock screen. */
export const lockScreenPitch: LockScreenPitch | null = null;
