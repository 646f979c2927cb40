import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseChart } from "@worship/core/chart/parse-chart";
import { createHymnId, type Hymn, HYMNAL_PATH } from "@worship/core/hymnal/hymnal";
import { convertChartToSong } from "@worship/core/songs/song-chart";
import { PROJECT_ROOT } from "../../tools";
import { type ContentStep, writeContentFile } from "../content-step";

const HYMNS_DIRECTORY = "content/hymns";

/** Parses one hymn's ChordPro `text`. Throws on a parser warning or a missing hymn number. */
export function parseHymn(fileName: string, text: string): Hymn {
  const chart = parseChart(text);
  const [warning] = chart.warnings;
  if (warning) throw new Error(`${fileName}:${warning.lineNumber}: ${warning.code}`);
  const fields = convertChartToSong(chart);
  const numberMatch = /^Hymnal (\d+)$/.exec(fields.hymnNumber ?? "");
  if (!numberMatch)
    throw new Error(
      `${fileName}: x_hymn_number must be "Hymnal <number>", got ${fields.hymnNumber}`,
    );
  return { ...fields, id: createHymnId(Number(numberMatch[1])) };
}

/** Parses every `.cho` file of HYMNS_DIRECTORY and returns the hymns in number order. */
export function readHymnFiles(): Hymn[] {
  const directory = path.join(PROJECT_ROOT, HYMNS_DIRECTORY);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".cho"))
    .map((fileName) => parseHymn(fileName, readFileSync(path.join(directory, fileName), "utf8")))
    .sort((left, right) => left.id.localeCompare(right.id));
}

export const step: ContentStep = {
  inputPaths: [
    HYMNS_DIRECTORY,
    "packages/core/src/chart",
    "packages/core/src/hymnal",
    "packages/core/src/songs",
  ],
  buildOutput: async () => writeContentFile(HYMNAL_PATH, readHymnFiles()),
};
