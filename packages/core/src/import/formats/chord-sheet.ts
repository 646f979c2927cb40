import type { Chart } from "../../chart/chart";
import { parseChordLine } from "../../chart/chord-line";
import { convertChordsOverLyrics } from "../../chart/chords-over-lyrics";
import { parseChart } from "../../chart/parse-chart";
import { printDirective } from "../../chart/print-chart";
import { parseSectionHeading } from "../../chart/section-labels";
import { splitLines } from "../../text/lines";
import type { SongFormat } from "../song-format";

const HEADER_FIELD_PATTERN =
  /^(title|artist|author|composer|key|capo|tempo|bpm|time|copyright|ccli|flow|number|keywords)\s?:(.*)$/i;
const TITLE_DIRECTIVES = ["title", "artist"];

function isSongContent(line: string): boolean {
  if (HEADER_FIELD_PATTERN.test(line.trim())) return false;
  return (
    line.includes("[") ||
    parseChordLine(line) !== null ||
    parseSectionHeading(line.split(":")[0]!) !== null
  );
}

/** Returns the indexes of the one or two plain lines, title and artist, that stand above the song. */
function findTitleIndexes(lines: readonly string[]): number[] {
  const indexes: number[] = [];
  for (const [index, line] of lines.entries()) {
    const text = line.trim();
    if (/^title\s?:/i.test(text)) return [];
    if (isSongContent(line) || (text === "" && indexes.length > 0)) {
      return lines.slice(index).some((laterLine) => laterLine.trim()) ? indexes : [];
    }
    if (text && !HEADER_FIELD_PATTERN.test(text)) indexes.push(index);
    if (indexes.length > TITLE_DIRECTIVES.length) return [];
  }
  return [];
}

function parseChordSheet(text: string): Chart {
  const lines = splitLines(text);
  const titleIndexes = findTitleIndexes(lines);
  const contentIndex = lines.findIndex(isSongContent);
  const convertedLines = lines.map((line, index) => {
    const value = line.replace(/\s+/g, " ").trim();
    const titleDirective = TITLE_DIRECTIVES[titleIndexes.indexOf(index)];
    if (titleDirective) return printDirective({ name: titleDirective, value });
    const field =
      contentIndex < 0 || index < contentIndex ? HEADER_FIELD_PATTERN.exec(value) : null;
    return field
      ? printDirective({ name: field[1]!, value: field[2]!.trim().replace(/^\[(.*)\]$/, "$1") })
      : line;
  });
  return parseChart(convertChordsOverLyrics(convertedLines.join("\n")));
}

/** Plain text: chords over lyrics or in brackets, under an optional title and `Key: G` lines. */
export const chordSheetFormat: SongFormat = {
  id: "chord-sheet",
  matchesText: (text) => !/^\s*(<[?!a-z]|\{\\rtf|%PDF|[[{]\s*["{])/i.test(text),
  parseCharts: (text) => [parseChordSheet(text)],
};
