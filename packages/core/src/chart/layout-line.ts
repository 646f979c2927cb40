import { findClusterStart } from "../text/devanagari";
import type { ArrangedSegment } from "./arrange-chart";

/** Cells that stay on one row. A line wraps only between units, so never inside a word. */
export type WrapUnit = readonly ArrangedSegment[];

/** Moves each chord back to the start of its glyph cluster, so that no conjunct is split. */
function alignToClusters(segments: readonly ArrangedSegment[]): ArrangedSegment[] {
  const text = segments.map(({ lyric }) => lyric).join("");
  let offset = 0;
  const startIndexes = segments.map(({ lyric }) => {
    const startIndex = findClusterStart(text, offset);
    offset += lyric.length;
    return startIndex;
  });
  return segments.map((segment, index) => ({
    ...segment,
    lyric: text.slice(startIndexes[index], startIndexes[index + 1]),
  }));
}

/** Splits a segment at word ends. The chord keeps enough words under it to cover its own width. */
function splitIntoCells(segment: ArrangedSegment, minLyricLength: number): ArrangedSegment[] {
  const words = segment.lyric.match(/\S+\s*|\s+/g) ?? [];
  const coveredLength = segment.chord ? Math.max(segment.chord.length + 2, minLyricLength) : 1;
  let lyric = "";
  let wordCount = 0;
  while (wordCount < words.length && lyric.length < coveredLength) lyric += words[wordCount++];
  return [
    { ...segment, lyric },
    ...words.slice(wordCount).map((word) => ({ chord: "", symbol: "", lyric: word })),
  ];
}

/**
 * Groups a lyric line into wrap units in which each chord sits above its own syllable.
 * `minLyricLength` is the width, in characters, of anything drawn with a chord, such as a keyboard.
 */
export function layoutLyricLine(
  segments: readonly ArrangedSegment[],
  minLyricLength: number = 0,
): WrapUnit[] {
  const units: ArrangedSegment[][] = [];
  let isInsideWord = false;
  for (const segment of alignToClusters(segments)) {
    for (const cell of splitIntoCells(segment, minLyricLength)) {
      if (isInsideWord) units[units.length - 1]!.push(cell);
      else units.push([cell]);
      isInsideWord = /\S$/.test(cell.lyric);
    }
  }
  return units;
}

/** Whether the cell after `cellIndex` holds more of the word in which that cell ends. */
export function isWordContinued(unit: WrapUnit, cellIndex: number): boolean {
  const nextLyric = unit[cellIndex + 1]?.lyric ?? "";
  return /^[^\s.,;:!?)।॥”—-]/.test(nextLyric) && !unit[cellIndex]!.lyric.endsWith("-");
}
