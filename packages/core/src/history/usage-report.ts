import { getDirectiveValue } from "../chart/chart-content";
import { parseChart } from "../chart/parse-chart";
import type { Song } from "../songs/song";

export interface SongUsage {
  readonly song: Song;
  /** One `yyyy-MM-dd` date per service, ascending. */
  readonly serviceDates: readonly string[];
}

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Papa Parse's default pattern misses a formula that spans lines. */
const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;

/** `headings` name: title, artist, hymn number, CCLI number, copyright, use count and dates. */
export async function formatUsageReport(
  usages: readonly SongUsage[],
  headings: readonly string[],
): Promise<string> {
  // A static import here and in the CSV importer would put Papa Parse in the first load.
  const { default: Papa } = await import("papaparse");
  const rows = usages.map(({ song, serviceDates }) => {
    const chart = parseChart(song.body);
    return [
      song.title,
      song.artist,
      song.hymnNumber,
      getDirectiveValue(chart, "ccli"),
      getDirectiveValue(chart, "copyright"),
      serviceDates.length,
      serviceDates.join(" "),
    ];
  });
  return (
    BYTE_ORDER_MARK + Papa.unparse([headings, ...rows], { escapeFormulae: FORMULA_START_PATTERN })
  );
}
