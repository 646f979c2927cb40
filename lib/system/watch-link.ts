import type { WatchLink } from "./system-types";

/** Only iOS has a watch app. */
export const watchLink: WatchLink | null = null;
