import type { ExtractedText } from "../import-readers";
import { printColumns } from "./column-text";
import { splitAtGutter, splitIntoColumns } from "./page-columns";
import { findHeader, isSongContent, MIN_TITLE_SIZE_RATIO, type PageHeader } from "./page-header";
import type { PositionedWord } from "./positioned-word";
import { removeScaleDegrees } from "./scale-degrees";
import { getMedian } from "./statistics";
import { groupIntoRows, type TextRow } from "./text-rows";

export interface PageWords {
  readonly words: readonly PositionedWord[];
  readonly isRecognized: boolean;
}

/** Note heads, clefs and rests of the fonts that notation programs use. */
const MUSIC_GLYPHS_PATTERN = /^[œ˙‰Œ∑\uE000-\uF8FF]+\.?$/;
const MAX_COLUMN_OFFSET_EMS = 2;

/** A later page starts a song when it has another title in the size of the previous one. */
function startsNewSong(
  { title }: PageHeader,
  previousTitle: TextRow,
  bodyFontSize: number,
): boolean {
  return (
    title.fontSize >= MIN_TITLE_SIZE_RATIO * bodyFontSize &&
    Math.abs(title.fontSize / previousTitle.fontSize - 1) < 0.12 &&
    !title.text.startsWith(previousTitle.text)
  );
}

/** Splits a page whose second column starts beside the header. Any other page is one region. */
function splitIntoRegions(rows: TextRow[], fontSize: number, isRecognized: boolean): TextRow[][] {
  const blocks = splitAtGutter(rows, fontSize);
  if (!blocks || blocks.above.length > 0) return [rows];
  const contentRow = blocks.right.find((row) => isSongContent(row, isRecognized));
  const isBesideHeader =
    contentRow &&
    contentRow.baseline <= blocks.left[0]!.baseline + MAX_COLUMN_OFFSET_EMS * fontSize;
  return isBesideHeader ? [blocks.left, [...blocks.right, ...blocks.below]] : [rows];
}

/** Converts the words of PDF pages or photos to chord text in reading order, title first. */
export function convertPagesToText(pages: readonly PageWords[]): ExtractedText {
  let previousTitle: TextRow | null = null;
  const pageTexts = pages.map(({ words, isRecognized }) => {
    const textWords = removeScaleDegrees(
      words.filter(({ text }) => !MUSIC_GLYPHS_PATTERN.test(text)),
    );
    const bodyFontSize = getMedian(textWords.map(({ fontSize }) => fontSize));
    const regions = splitIntoRegions(groupIntoRows(textWords), bodyFontSize, isRecognized);
    const header = findHeader(regions[0]!, bodyFontSize, isRecognized, regions.length);
    const lines: string[] = [];
    if (header && (!previousTitle || startsNewSong(header, previousTitle, bodyFontSize))) {
      if (previousTitle) lines.push("{new_song}");
      lines.push(header.title.text, ...header.details, "");
      previousTitle = header.title;
      regions[0] = regions[0]!.slice(header.rowCount);
    }
    const columns = regions.flatMap((rows) => splitIntoColumns(rows, bodyFontSize));
    return [...lines, ...printColumns(columns, isRecognized)].join("\n");
  });
  return {
    text: pageTexts.join("\n\f").replace(/\n{3,}/g, "\n\n"),
    isRecognized: pages.some(({ isRecognized }) => isRecognized),
  };
}
