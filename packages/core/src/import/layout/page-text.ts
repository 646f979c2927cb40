import type { ExtractedText } from "../import-readers";
import { printColumns } from "./column-text";
import { splitIntoColumns } from "./page-columns";
import { findHeader, type PageHeader } from "./page-header";
import type { PositionedWord } from "./positioned-word";
import { getMedian } from "./statistics";
import { groupIntoRows, type TextRow } from "./text-rows";

export interface PageWords {
  readonly words: readonly PositionedWord[];
  readonly isRecognized: boolean;
}

/** Note heads, clefs and rests of the fonts that notation programs use. */
const MUSIC_GLYPHS_PATTERN = /^[œ˙‰Œ∑\uE000-\uF8FF]+\.?$/;
const MIN_TITLE_SIZE_RATIO = 1.15;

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

/** Converts the words of PDF pages or photos to chord text in reading order, title first. */
export function convertPagesToText(pages: readonly PageWords[]): ExtractedText {
  let previousTitle: TextRow | null = null;
  const pageTexts = pages.map(({ words, isRecognized }) => {
    const textWords = words.filter(({ text }) => !MUSIC_GLYPHS_PATTERN.test(text));
    const bodyFontSize = getMedian(textWords.map(({ fontSize }) => fontSize));
    let rows = groupIntoRows(textWords);
    const header = findHeader(rows, bodyFontSize, isRecognized);
    const lines: string[] = [];
    if (header && (!previousTitle || startsNewSong(header, previousTitle, bodyFontSize))) {
      if (previousTitle) lines.push("{new_song}");
      lines.push(header.title.text, ...header.details, "");
      previousTitle = header.title;
      rows = rows.slice(header.rowCount);
    }
    return [...lines, ...printColumns(splitIntoColumns(rows, bodyFontSize), isRecognized)].join(
      "\n",
    );
  });
  return {
    text: pageTexts.join("\n\f").replace(/\n{3,}/g, "\n\n"),
    isRecognized: pages.some(({ isRecognized }) => isRecognized),
  };
}
