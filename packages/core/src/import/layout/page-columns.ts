import { parseSectionHeading } from "../../chart/section-labels";
import { repairChord } from "../cleanup/scan-errors";
import { getRowChords } from "./chord-placement";
import type { PositionedWord } from "./positioned-word";
import { findMaxBy } from "./statistics";
import { groupIntoRows, splitRow, type TextRow } from "./text-rows";

const MIN_GUTTER_EMS = 0.9;
/** This many lyric lines with one left edge mark a column, however narrow its gutter is. */
const MIN_ALIGNED_LINE_COUNT = 5;
const MAX_SPACE_EMS = 0.65;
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

type GutterBlocks = Record<"above" | "left" | "right" | "below", TextRow[]>;

function isLyricWord({ text }: PositionedWord): boolean {
  return repairChord(text) === null;
}

/** Rounds down to a precision at which only typeset alignment gives equal values. */
function roundEdge(left: number): number {
  return Math.floor(left * 10) / 10;
}

/** Returns whether `columnLeft` lies inside an ordinary space between two words of one line. */
function isInsideSpace(words: readonly PositionedWord[], columnLeft: number): boolean {
  const index = words.findIndex(({ left }) => left >= columnLeft);
  const [previousWord, word] = [words[index - 1], words[index]];
  if (!previousWord || !word || roundEdge(word.left) === columnLeft) return false;
  return (
    word.left - previousWord.right < MAX_SPACE_EMS * word.fontSize &&
    word.baseline === previousWord.baseline &&
    word.fontSize === previousWord.fontSize
  );
}

/** Returns the longest range of `rows` that leaves the strip to the left of `columnLeft` empty. */
function measureGutter(rows: readonly TextRow[], columnLeft: number, width: number): Gutter {
  const x = columnLeft - width / 4;
  let gutter = { x, startIndex: 0, endIndex: 0 };
  let startIndex = 0;
  rows.forEach(({ words }, index) => {
    if (
      words.some(({ left, right }) => left < x && right > columnLeft - width) ||
      isInsideSpace(words, columnLeft)
    )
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
  const phrases = rows.flatMap((row) => splitRow(row, MIN_GUTTER_EMS));
  if (phrases.length > MAX_PHRASE_COUNT) return undefined;
  const lyricEdges = phrases
    .filter((phrase) => !getRowChords(phrase, false))
    .map(({ left }) => roundEdge(left));
  const narrowGutters = [...new Set(lyricEdges)]
    .filter((edge) => lyricEdges.filter((other) => other === edge).length >= MIN_ALIGNED_LINE_COUNT)
    .map((columnLeft) => measureGutter(rows, columnLeft, 0));
  const wideGutters = [...new Set(phrases.map(({ left }) => Math.floor(left)))]
    .sort((first, second) => second - first)
    .map((columnLeft) => measureGutter(rows, columnLeft, MIN_GUTTER_EMS * fontSize));
  const gutters = [...wideGutters, ...narrowGutters].filter(({ x, startIndex, endIndex }) => {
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

/** Returns the rows above, on each side of and below the longest gutter, or null without a gutter. */
export function splitAtGutter(rows: readonly TextRow[], fontSize: number): GutterBlocks | null {
  const gutter = findGutter(rows, fontSize);
  if (!gutter) return null;
  const words = rows.slice(gutter.startIndex, gutter.endIndex).flatMap((row) => row.words);
  return {
    above: rows.slice(0, gutter.startIndex),
    left: groupIntoRows(words.filter(({ left }) => left < gutter.x)),
    right: groupIntoRows(words.filter(({ left }) => left >= gutter.x)),
    below: rows.slice(gutter.endIndex),
  };
}

/** Splits a page's rows into columns and full-width blocks, in reading order. */
export function splitIntoColumns(rows: readonly TextRow[], fontSize: number): TextRow[][] {
  const blocks = splitAtGutter(rows, fontSize);
  if (!blocks) return rows.length > 0 ? [removeMarginChords(rows, fontSize)] : [];
  return [blocks.above, blocks.left, blocks.right, blocks.below].flatMap((block) =>
    splitIntoColumns(block, fontSize),
  );
}
