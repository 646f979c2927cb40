import type { HomeWidgets } from "./system-types";

/** A browser has no widgets. */
export const homeWidgets: HomeWidgets | null = null;
