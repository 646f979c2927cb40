import type { Chart, ChartWarning } from "../chart/chart";
import { getLyricLines } from "../chart/chart-content";
import { parseChart } from "../chart/parse-chart";
import { hasPlayableLines } from "../chart/section-order";
import { SONG_LIMITS, type SongFields } from "../songs/song";
import { convertChartToSong } from "../songs/song-chart";
import { decodeText } from "../text/decode-text";
import { chordSheetFormat } from "./formats/chord-sheet";
import { chordProFormat } from "./formats/chordpro";
import { ImportError } from "./import-error";
import { assertFileSize } from "./import-limits";
import type { SongFormat } from "./song-format";

export interface SongDraft {
  readonly fields: SongFields;
  /** Line numbers refer to `fields.body`. */
  readonly warnings: readonly ChartWarning[];
}

/** The first matching format wins. */
const SONG_FORMATS: readonly SongFormat[] = [chordProFormat, chordSheetFormat];

const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000E-\u0019]/;

function createDraft(chart: Chart, fallbackTitle: string): SongDraft {
  const fields = convertChartToSong(chart);
  if (fields.body.length > SONG_LIMITS.bodyLength) {
    throw new ImportError(
      "song-too-long",
      `body length ${fields.body.length} exceeds ${SONG_LIMITS.bodyLength}`,
    );
  }
  const title = fields.title || fallbackTitle || (getLyricLines(chart)[0] ?? "");
  return {
    fields: { ...fields, title },
    warnings: chart.warnings.length > 0 ? parseChart(fields.body).warnings : [],
  };
}

/** Converts text to drafts. Throws an ImportError when it holds no song. */
export function importSongText(text: string, fallbackTitle: string = ""): SongDraft[] {
  const format = SONG_FORMATS.find(({ matchesText }) => matchesText(text));
  if (!format || CONTROL_CHARACTER_PATTERN.test(text)) {
    throw new ImportError("unsupported-format", "text matches no entry of SONG_FORMATS");
  }
  const charts = format.parseCharts(text).filter(({ sections }) => sections.some(hasPlayableLines));
  if (charts.length === 0) throw new ImportError("empty-file", "text has no lyric or chord lines");
  return charts.map((chart) => createDraft(chart, fallbackTitle));
}

/** Converts a file to drafts. A song without a title is named after the file. */
export function importSongFile(fileName: string, bytes: Uint8Array): SongDraft[] {
  assertFileSize(bytes.length);
  return importSongText(
    decodeText(bytes),
    fileName.replace(/(\.[a-z]\w{1,8}){1,2}$/i, "").replace(/_/g, " "),
  );
}
