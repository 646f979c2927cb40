import type { PerformanceNotification } from "./system-types";

/** Only Android has the performance notification. */
export const performanceNotification: PerformanceNotification | null = null;
