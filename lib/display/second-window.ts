import type { SecondWindow } from "./second-window-api";

/** A phone has one window. It uses an external display instead. */
export const secondWindow: SecondWindow | null = null;
