import { parseChart } from "@worship/core/chart/parse-chart";
import { printChartLine } from "@worship/core/chart/print-chart";
import { getSectionName } from "@worship/core/chart/section-labels";
import { importBatch, type ImportOptions } from "@worship/core/import/import-batch";
import type { FileSource, ImportResult } from "@worship/core/import/import-result";
import type { SongDraft } from "@worship/core/import/song-draft";
import type { FileContents } from "./binary-fixtures";
import { nodeReaders } from "./node-readers";

export function createSources(files: FileContents): FileSource[] {
  return Object.entries(files).map(([name, content]) => ({
    name,
    readBytes: async () => new Uint8Array(Buffer.from(content)),
  }));
}

export async function importFiles(
  files: FileContents,
  options: Partial<ImportOptions> = {},
): Promise<ImportResult[]> {
  const results: ImportResult[] = [];
  for await (const result of importBatch(createSources(files), {
    readers: nodeReaders,
    ...options,
  }))
    results.push(result);
  return results;
}

/** Returns the drafts of `files`. Throws when any result is a failure. */
export async function importDrafts(
  files: FileContents,
  options?: Partial<ImportOptions>,
): Promise<SongDraft[]> {
  return (await importFiles(files, options)).flatMap((result) => {
    if (result.type === "failure")
      throw new Error(`${result.name}: ${result.code}: ${result.message}`);
    return result.type === "draft" ? [result.draft] : [];
  });
}

/** Returns the only draft of one file. */
export async function importDraft(
  content: string | Uint8Array,
  name: string = "file.txt",
): Promise<SongDraft> {
  const drafts = await importDrafts({ [name]: content });
  if (drafts.length !== 1) throw new Error(`expected 1 draft, got ${drafts.length}`);
  return drafts[0]!;
}

/** Returns the draft's lyric lines as ChordPro. */
export function getDraftLines({ fields }: Pick<SongDraft, "fields">): string[] {
  const lines = parseChart(fields.body).sections.flatMap((section) => section.lines);
  return lines.filter(({ type }) => type === "lyric").map(printChartLine);
}

export function getDraftLabels({ fields }: Pick<SongDraft, "fields">): string[] {
  return parseChart(fields.body).sections.map(getSectionName);
}
