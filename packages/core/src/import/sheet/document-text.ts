import { createTimeSlicer, mapInTimeSlices } from "../../async/time-slicer";
import { insertChords, parseChordLine, type PositionedChord } from "../../chart/chord-line";
import { containsDevanagari } from "../../text/devanagari";
import { isSongContent } from "./sheet-lines";

/** A paragraph of a word-processor document. `text` may hold line breaks and form feeds. */
export interface DocumentParagraph {
  readonly text: string;
  readonly fontName?: string;
  /** In points. */
  readonly fontSize?: number;
  /** Whether it is bold or has a heading style. */
  readonly isProminent?: boolean;
}

/** Approximate advance widths in em for a sans-serif font. The first matching row applies. */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ijl'’|]/, 0.22],
  [/[ftI.,:;!/[\]]|[\u093E-\u0940]|[\u0949-\u094C]/, 0.28],
  [/[r()"-]/, 0.33],
  [/[cksvxyzJ]/, 0.5],
  [/[mMW]/, 0.85],
  [/[FLTZ]/, 0.6],
  [/[A-Zw]/, 0.71],
  // A virama narrows the consonant before it to a half form.
  [/\u094D/, -0.2],
  [/[\u0900-\u0902]|[\u0941-\u0948]|\u093C|\u200C|\u200D/, 0],
];
const DEFAULT_CHARACTER_WIDTH = 0.56;

/** The width of a space in em, and of letters relative to CHARACTER_WIDTHS. */
const FONT_METRICS = [
  { pattern: /calibri|carlito|aptos/i, spaceWidth: 0.226, letterScale: 0.92 },
  { pattern: /times|liberation serif|garamond/i, spaceWidth: 0.25, letterScale: 0.9 },
  { pattern: /cambria|georgia/i, spaceWidth: 0.23, letterScale: 0.98 },
  { pattern: /^/, spaceWidth: 0.278, letterScale: 1 },
];
const MONOSPACE_FONT_PATTERN = /mono|courier|consol|menlo|monaco|typewriter/i;
/** The consonants that open a syllable after the first. A final "e", "es" or "ed" is silent. */
const SYLLABLE_START_PATTERN =
  /(?<=[aeiouy][^aeiouy]*)(?:[cstp]h|[bcdfgpt][rl]|[b-df-hj-np-tv-xz])(?=[aeiouy])(?!e[sd]?\W*$)/gi;
const MAX_WORD_LENGTH = 30;
const TAB_STOP_POINTS = 36;
/** The share of chord rows that must overrun their lyric to show that they were aligned by eye. */
const MIN_OVERRUN_RATIO = 0.2;

/** Returns the left edge of each character in points, followed by the right edge of the line. */
function measureOffsets({ text, fontName = "", fontSize = 11 }: DocumentParagraph): number[] {
  const { spaceWidth, letterScale } = FONT_METRICS.find(({ pattern }) => pattern.test(fontName))!;
  const offsets = [0];
  let offset = 0;
  for (const character of text.split("")) {
    if (character === "\t") {
      offset += TAB_STOP_POINTS - (offset % TAB_STOP_POINTS);
    } else if (/\s/.test(character)) {
      offset += spaceWidth * fontSize;
    } else {
      const width = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1];
      offset += (width ?? DEFAULT_CHARACTER_WIDTH) * letterScale * fontSize;
    }
    offsets.push(offset);
  }
  return offsets;
}

/** Returns the start of the word at `index` or, in a Latin word, of the syllable. */
function findSyllableStart(text: string, index: number): number {
  const wordIndex = text.lastIndexOf(" ", index) + 1;
  const [word = ""] = text.slice(wordIndex, wordIndex + MAX_WORD_LENGTH).split(" ", 1);
  if (containsDevanagari(word) || word.length === MAX_WORD_LENGTH) return index;
  const offsets = [...word.matchAll(SYLLABLE_START_PATTERN)].map((match) => match.index);
  return wordIndex + (offsets.filter((offset) => wordIndex + offset <= index).pop() ?? 0);
}

/** Puts each chord on the syllable printed below it. */
function mergeByPosition(
  chords: readonly PositionedChord[],
  chordRow: DocumentParagraph,
  lyric: DocumentParagraph,
): string {
  const chordOffsets = measureOffsets(chordRow);
  const lyricOffsets = measureOffsets(lyric);
  const text = lyric.text.replace(/\s/g, " ");
  let index = 0;
  const placedChords = chords.map((chord) => {
    while (index < text.length && lyricOffsets[index + 1]! <= chordOffsets[chord.column]! + 2)
      index++;
    if (index >= text.length) return { ...chord, column: text.length + 1 };
    if (text[index] === " ") return { ...chord, column: index + 1 };
    return { ...chord, column: findSyllableStart(text, index) };
  });
  return insertChords(text, placedChords);
}

/** Returns the chords of each row in a proportional font that has a lyric below it, by line index. */
async function findChordRows(
  lines: readonly DocumentParagraph[],
): Promise<Map<number, PositionedChord[]>> {
  const chordRows = new Map<number, PositionedChord[]>();
  const yieldIfDue = createTimeSlicer();
  for (const [index, { text, fontName = "" }] of lines.entries()) {
    const chords = MONOSPACE_FONT_PATTERN.test(fontName) ? null : parseChordLine(text);
    const lyric = lines[index + 1]?.text ?? "";
    if (chords && lyric.trim() && !isSongContent(lyric)) chordRows.set(index, chords);
    await yieldIfDue();
  }
  return chordRows;
}

/** Spaces are narrow, so rows aligned by eye overrun their lyrics; rows pasted from text do not. */
function isAlignedByEye(
  chordRows: ReadonlyMap<number, PositionedChord[]>,
  lines: readonly DocumentParagraph[],
): boolean {
  const lengthRatios = [...chordRows]
    .map(([index, chords]) =>
      lines[index]!.text.includes("\t")
        ? Infinity
        : chords[chords.length - 1]!.column / lines[index + 1]!.text.length,
    )
    .filter((ratio) => ratio > 0);
  return lengthRatios.filter((ratio) => ratio > 1).length > MIN_OVERRUN_RATIO * lengthRatios.length;
}

/** A bold line on its own may be the title of another song; a run of bold lines is a chorus. */
function isPossibleTitle(lines: readonly DocumentParagraph[], index: number): boolean {
  const { text, isProminent } = lines[index]!;
  if (!isProminent || !text.trim() || lines[index - 1]?.text.trim() || isSongContent(text))
    return false;
  const nextLine = lines[index + 1];
  return !nextLine?.isProminent || !nextLine.text.trim() || isSongContent(nextLine.text);
}

/** Returns the text for readSheet, with a form feed at each page break and before each possible title. */
export async function convertDocumentToText(
  paragraphs: readonly DocumentParagraph[],
): Promise<string> {
  const lines = paragraphs.flatMap((paragraph) =>
    paragraph.text
      .replaceAll("\f", "\n\f\n")
      .split("\n")
      .map((text) => ({ ...paragraph, text })),
  );
  const chordRows = await findChordRows(lines);
  if (!isAlignedByEye(chordRows, lines)) chordRows.clear();
  const texts = await mapInTimeSlices(lines.entries(), ([index, line]) => {
    if (chordRows.has(index)) return [];
    const chords = chordRows.get(index - 1);
    if (chords) return [mergeByPosition(chords, lines[index - 1]!, line)];
    return [isPossibleTitle(lines, index) ? `\f${line.text}` : line.text];
  });
  return texts.flat().join("\n");
}

/** Joins a table row of chords to the row of syllables below it. Returns null for other rows. */
export function mergeTableRows(
  chordCells: readonly string[],
  lyricCells: readonly string[],
): string | null {
  const isChordRow = chordCells.length > 1 && parseChordLine(chordCells.join(" ")) !== null;
  if (!isChordRow || lyricCells.length === 0 || isSongContent(lyricCells.join(" "))) return null;
  return Array.from({ length: Math.max(chordCells.length, lyricCells.length) }, (_, index) => {
    const chords = (chordCells[index]?.match(/\S+/g) ?? []).map((chord) => `[${chord}]`);
    return chords.join("") + (lyricCells[index] ?? "");
  }).join("");
}
