import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { arrangeChart } from "@worship/core/chart/arrange-chart";
import { CHART_VIEWS, type ChartViewMode } from "@worship/core/chart/chord-renderer";
import { parseChart } from "@worship/core/chart/parse-chart";
import { printChartLine } from "@worship/core/chart/print-chart";
import { getSectionName } from "@worship/core/chart/section-labels";
import { importBatch } from "@worship/core/import/import-batch";
import type { FileSource } from "@worship/core/import/import-result";
import type { SongDraft } from "@worship/core/import/song-draft";
import { formatKey, MAX_TRANSPOSE_SEMITONES } from "@worship/core/music/key";
import { nodeReaders } from "@/dev/import/node-readers";
import type { InspectCommand } from "../inspect-command";

interface DisplayOptions {
  readonly transposeSemis: number;
  readonly view: ChartViewMode;
}

interface FileReport {
  readonly file: string;
  readonly error?: string;
  /** The titles of a collection's records that have no lyrics. */
  readonly emptySongs?: string[];
  readonly songs: object[];
}

const COMPANION_PATTERN = /\.(?:db|mb)$/i;

function describeDraft(draft: SongDraft, options: DisplayOptions): object {
  const { fields, formatName, warnings, guessedFields, changes, preetiFields } = draft;
  const { body, ...metadata } = fields;
  const chart = parseChart(body);
  const { keys, sections } = arrangeChart(chart, { songKey: fields.key, ...options });
  return {
    ...metadata,
    key: keys && !keys.isEstimated ? formatKey(keys.sounding) : "",
    directives: chart.directives,
    formatName,
    warnings,
    guessedFields,
    changes,
    preetiFields,
    sections: sections
      .map((section) => ({
        label: getSectionName(section),
        lines: section.lines.filter(({ type }) => type === "lyric").map(printChartLine),
      }))
      .filter(({ label, lines }) => label || lines.length > 0),
  };
}

/** Returns `file`, then the database files beside it, one of which may be its companion. */
async function listSources(file: string): Promise<FileSource[]> {
  const directory = path.dirname(file);
  const siblingNames = COMPANION_PATTERN.test(file) ? await readdir(directory).catch(() => []) : [];
  const names = new Set([
    path.basename(file),
    ...siblingNames.filter((name) => COMPANION_PATTERN.test(name)),
  ]);
  return [...names].map((name) => ({
    name,
    readBytes: async () => new Uint8Array(await readFile(path.join(directory, name))),
  }));
}

async function inspectFile(file: string, options: DisplayOptions): Promise<FileReport> {
  const songs: object[] = [];
  const errors: string[] = [];
  const emptySongs: string[] = [];
  for await (const result of importBatch(await listSources(file), { readers: nodeReaders })) {
    if (result.sourceIndex > 0) break;
    if (result.type === "draft") songs.push(describeDraft(result.draft, options));
    if (result.type !== "failure") continue;
    if (result.code === "empty-song") emptySongs.push(result.detail);
    else
      errors.push(
        [result.name, result.code, result.detail, result.message].filter(Boolean).join(": "),
      );
  }
  if (songs.length === 0 && emptySongs.length > 0) errors.push("empty-song: no lyrics or chords");
  return {
    file,
    ...(errors.length > 0 && { error: errors.join("\n") }),
    ...(emptySongs.length > 0 && { emptySongs }),
    songs,
  };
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
