import { readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { arrangeChart } from "@worship/core/chart/arrange-chart";
import { CHART_VIEWS, type ChartViewMode } from "@worship/core/chart/chord-renderer";
import { parseChart } from "@worship/core/chart/parse-chart";
import { printChartLine } from "@worship/core/chart/print-chart";
import { getSectionName } from "@worship/core/chart/section-labels";
import { importSongFile, type SongDraft } from "@worship/core/import/import-songs";
import { formatKey, MAX_TRANSPOSE_SEMITONES } from "@worship/core/music/key";
import type { InspectCommand } from "../inspect-command";

interface DisplayOptions {
  readonly transposeSemis: number;
  readonly view: ChartViewMode;
}

interface FileReport {
  readonly file: string;
  readonly error?: string;
  readonly songs: object[];
}

function describeDraft({ fields, warnings }: SongDraft, options: DisplayOptions): object {
  const { body, ...metadata } = fields;
  const { keys, sections } = arrangeChart(parseChart(body), { songKey: fields.key, ...options });
  return {
    ...metadata,
    key: keys && !keys.isEstimated ? formatKey(keys.sounding) : "",
    warnings,
    sections: sections
      .map((section) => ({
        label: getSectionName(section),
        lines: section.lines.filter(({ type }) => type === "lyric").map(printChartLine),
      }))
      .filter(({ label, lines }) => label || lines.length > 0),
  };
}

async function inspectFile(file: string, options: DisplayOptions): Promise<FileReport> {
  try {
    const drafts = importSongFile(path.basename(file), await readFile(file));
    return { file, songs: drafts.map((draft) => describeDraft(draft, options)) };
  } catch (error) {
    return { file, error: String(error), songs: [] };
  }
}

function parseDisplayOptions(values: { transpose?: string; view?: string }): DisplayOptions {
  const transposeSemis = Number(values.transpose ?? 0);
  if (!Number.isInteger(transposeSemis) || Math.abs(transposeSemis) > MAX_TRANSPOSE_SEMITONES) {
    throw new Error(`--transpose must be an integer from -11 to 11, got "${values.transpose}"`);
  }
  const view = CHART_VIEWS.find((name) => name === (values.view ?? "standard"));
  if (!view)
    throw new Error(`--view must be one of ${CHART_VIEWS.join(", ")}, got "${values.view}"`);
  return { transposeSemis, view };
}

/** `import FILE... [--transpose=N] [--view=nashville]` */
export const command: InspectCommand = {
  run: async (args) => {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: { transpose: { type: "string" }, view: { type: "string" } },
    });
    const options = parseDisplayOptions(values);
    const reports: FileReport[] = [];
    for (const file of positionals) reports.push(await inspectFile(file, options));
    return { output: reports, hasFailure: reports.some(({ error }) => error) };
  },
};
