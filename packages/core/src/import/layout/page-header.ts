import { parseSectionHeading } from "../../chart/section-labels";
import { getRowChords } from "./chord-placement";
import { findMaxBy } from "./statistics";
import { createRow, splitRow, type TextRow } from "./text-rows";

export interface PageHeader {
  readonly title: TextRow;
  /** The header's other phrases, such as credits, key and tempo. */
  readonly details: readonly string[];
  /** How many of the page's rows the header takes. */
  readonly rowCount: number;
}

export const MIN_TITLE_SIZE_RATIO = 1.15;
const MAX_HEADER_ROW_COUNT = 6;
const MIN_PHRASE_GAP_EMS = 2;
const MIN_HEADER_GAP_EMS = 2;

/** Recognised text has no exact font size, so a nearly as large phrase further up wins. */
const RECOGNIZED_SIZE_TOLERANCE = 0.8;

export function isSongContent(row: TextRow, isRecognized: boolean): boolean {
  return (
    /\[[A-G]/.test(row.text) ||
    parseSectionHeading(splitRow(row, MIN_PHRASE_GAP_EMS)[0]!.text.split(":")[0]!) !== null ||
    getRowChords(row, isRecognized) !== null
  );
}

/** A book's name, well above the title. Text with a digit or colon may be a number, key or tempo. */
function isRunningHead(phrase: TextRow, title: TextRow): boolean {
  return (
    title.baseline - title.fontSize - phrase.baseline > phrase.fontSize &&
    !/[\d०-९:]|\bkey\b/i.test(phrase.text)
  );
}

/** Moves a number that is set apart after the title to its front, where hymn numbers are read. */
function moveNumberToFront(title: TextRow): TextRow {
  const lastPhrase = splitRow(title, 0.5).slice(1).pop();
  return lastPhrase && /^[\d०-९]{1,4}$/.test(lastPhrase.text)
    ? createRow([...lastPhrase.words, ...title.words.slice(0, -1)])
    : title;
}

/** Returns the lines of a title that wraps at the coordinate `maxRight`. */
function listTitleLines(
  firstLine: TextRow,
  phrases: readonly TextRow[],
  maxRight: number,
): TextRow[] {
  const lines = [firstLine];
  for (const phrase of phrases.slice(phrases.indexOf(firstLine) + 1)) {
    const { right, baseline, fontSize } = lines[lines.length - 1]!;
    const firstWordWidth = phrase.words[0]!.right - phrase.left;
    const isNextLine =
      phrase.baseline > baseline && phrase.baseline - baseline < MIN_HEADER_GAP_EMS * fontSize;
    const isLineFull = right + firstWordWidth + MIN_PHRASE_GAP_EMS * fontSize > maxRight;
    if (phrase.fontSize === fontSize && isNextLine && isLineFull) lines.push(phrase);
  }
  return lines;
}

/**
 * Finds the title, which is the largest phrase above the song, and the rows around it. A header
 * inside one of `columnCount` columns wraps to that many times the rows.
 */
export function findHeader(
  rows: readonly TextRow[],
  bodyFontSize: number,
  isRecognized: boolean,
  columnCount: number,
): PageHeader | null {
  const maxRowCount = MAX_HEADER_ROW_COUNT * columnCount;
  const topRows = rows.slice(0, maxRowCount + 1);
  const contentIndex = topRows.findIndex((row) => isSongContent(row, isRecognized));
  const phrases = topRows
    .slice(0, contentIndex < 0 ? maxRowCount : contentIndex)
    .flatMap((row, rowIndex) =>
      splitRow(row, MIN_PHRASE_GAP_EMS).map((phrase) => ({ ...phrase, rowIndex })),
    );
  const candidates = phrases.filter(({ text }) => /\p{L}[\p{L}\p{M}]/u.test(text));
  const minTitleSize =
    Math.max(...candidates.map(({ fontSize }) => fontSize)) *
    (isRecognized ? RECOGNIZED_SIZE_TOLERANCE : 0.98);
  const title = candidates.find(({ fontSize }) => fontSize >= minTitleSize);
  if (!title) return null;

  const gapIndex = topRows.findIndex(
    (row, index) =>
      index > title.rowIndex &&
      row.baseline - topRows[index - 1]!.baseline >
        MIN_HEADER_GAP_EMS * Math.max(bodyFontSize, 0.7 * topRows[index - 1]!.fontSize),
  );
  const endIndex =
    contentIndex >= 0 && contentIndex - gapIndex <= 1
      ? contentIndex
      : [gapIndex, contentIndex].find((index) => index >= 0);
  const rowCount = endIndex ?? title.rowIndex + 1;
  const headerPhrases = phrases.filter(({ rowIndex }) => rowIndex < rowCount);
  const maxTitleRight = Math.min(
    findMaxBy(rows, ({ right }) => right)!.right,
    ...headerPhrases.map(({ left }) => left).filter((left) => left > title.right),
  );
  const titleLines =
    title.fontSize >= MIN_TITLE_SIZE_RATIO * bodyFontSize && !isRecognized
      ? listTitleLines(title, headerPhrases, maxTitleRight)
      : [title];
  const details = headerPhrases
    .filter((phrase) => !titleLines.includes(phrase) && !isRunningHead(phrase, title))
    .sort(
      (first, second) =>
        Number(first.rowIndex < title.rowIndex) - Number(second.rowIndex < title.rowIndex),
    );
  return {
    title: moveNumberToFront(createRow(titleLines.flatMap(({ words }) => words))),
    details: details.map(({ text }) => text),
    rowCount,
  };
}
