import type { Chart } from "../chart/chart";

/** One row of the format table. Formats are detected by content, never by file extension. */
export interface SongFormat {
  readonly id: string;
  readonly matchesText: (text: string) => boolean;
  readonly parseCharts: (text: string) => Chart[];
}
