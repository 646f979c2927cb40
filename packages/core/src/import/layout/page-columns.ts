import { parseSectionHeading } from "../../chart/section-labels";
import { repairChord } from "../cleanup/scan-errors";
import type { PositionedWord } from "./positioned-word";
import { findMaxBy } from "./statistics";
import { groupIntoRows, splitRow, type TextRow } from "./text-rows";

const MIN_GUTTER_EMS = 0.9;
const MIN_COLUMN_LINE_COUNT = 2;
const MIN_COLUMN_LINE_LENGTH = 10;
/** The share of all rows that a gutter must pass. The others are a header or a footer. */
const MIN_GUTTER_ROW_RATIO = 0.6;
const MIN_MARGIN_GAP_EMS = 7;
/** Bounds the quadratic gutter search. A dense songbook page has about 600 phrases. */
const MAX_PHRASE_COUNT = 2000;

interface Gutter {
  readonly x: number;
  readonly startIndex: number;
  readonly endIndex: number;
}

function isLyricWord({ text }: PositionedWord): boolean {
  return repairChord(text) === null;
}

/** Returns the longest range of `rows` that leaves the strip to the left of `columnLeft` empty. */
function measureGutter(rows: readonly TextRow[], columnLeft: number, width: number): Gutter {
  const x = columnLeft - width / 4;
  let gutter = { x, startIndex: 0, endIndex: 0 };
  let startIndex = 0;
  rows.forEach(({ words }, index) => {
    if (words.some(({ left, right }) => left < x && right > columnLeft - width))
      startIndex = index + 1;
    else if (index + 1 - startIndex > gutter.endIndex - gutter.startIndex)
      gutter = { x, startIndex, endIndex: index + 1 };
  });
  return gutter;
}

/** Labels or verse numbers in a margin do not make a column. */
function holdsLyrics(
  rows: readonly TextRow[],
  isOnSide: (word: PositionedWord) => boolean,
): boolean {
  const lines = rows
    .map(({ words }) => words.filter((word) => isOnSide(word) && isLyricWord(word)))
    .map((words) => words.map(({ text }) => text).join(" "))
    .filter((line) => line.length >= MIN_COLUMN_LINE_LENGTH && !parseSectionHeading(line));
  return lines.length >= MIN_COLUMN_LINE_COUNT;
}

function findGutter(rows: readonly TextRow[], fontSize: number): Gutter | undefined {
  const columnLefts = rows
    .flatMap((row) => splitRow(row, MIN_GUTTER_EMS))
    .map(({ left }) => Math.floor(left));
  if (columnLefts.length > MAX_PHRASE_COUNT) return undefined;
  const gutters = [...new Set(columnLefts)]
    .sort((first, second) => second - first)
    .map((columnLeft) => measureGutter(rows, columnLeft, MIN_GUTTER_EMS * fontSize))
    .filter(({ x, startIndex, endIndex }) => {
      const passedRows = rows.slice(startIndex, endIndex);
      return (
        passedRows.length >= MIN_GUTTER_ROW_RATIO * rows.length &&
        holdsLyrics(passedRows, ({ left }) => left < x) &&
        holdsLyrics(passedRows, ({ left }) => left >= x)
      );
    });
  return findMaxBy(gutters, ({ startIndex, endIndex }) => endIndex - startIndex);
}

/** Removes the names of chord diagrams that stand in the right margin, far from any lyric. */
function removeMarginChords(rows: readonly TextRow[], fontSize: number): TextRow[] {
  const lyricWords = rows
    .flatMap(({ words }) => words)
    .filter((word) => word.text.length > 3 && isLyricWord(word));
  const lyricsRight = findMaxBy(lyricWords, ({ right }) => right)?.right ?? Infinity;
  const phrases = rows.flatMap((row) => splitRow(row, MIN_MARGIN_GAP_EMS));
  return groupIntoRows(
    phrases
      .filter(({ left }) => left < lyricsRight + MIN_MARGIN_GAP_EMS * fontSize)
      .flatMap(({ words }) => words),
  );
}

/** Splits a page's rows into columns and full-width blocks, in reading order. */
export function splitIntoColumns(rows: readonly TextRow[], fontSize: number): TextRow[][] {
  const gutter = findGutter(rows, fontSize);
  if (!gutter) return rows.length > 0 ? [removeMarginChords(rows, fontSize)] : [];
  const words = rows.slice(gutter.startIndex, gutter.endIndex).flatMap((row) => row.words);
  return [
    rows.slice(0, gutter.startIndex),
    groupIntoRows(words.filter(({ left }) => left < gutter.x)),
    groupIntoRows(words.filter(({ left }) => left >= gutter.x)),
    rows.slice(gutter.endIndex),
  ].flatMap((block) => splitIntoColumns(block, fontSize));
}
