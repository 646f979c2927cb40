import { extractChords } from "../../music/chord-text";
import { repairChord } from "../cleanup/scan-errors";
import { findMaxBy, getSum } from "../layout/statistics";
import type { InkMap } from "./ink-map";
import { renderLineImage, repeatImage } from "./line-image";
import { getWidth, type Skew } from "./page-geometry";
import type { LineRecognizer, RecognitionLanguage, RecognizedWord } from "./recognition-engine";
import { type Fragment, splitFragment } from "./text-fragments";

export interface ReadingContext {
  readonly ink: InkMap;
  readonly skew: Skew;
  readonly recognizer: LineRecognizer;
}

/** A reading this confident is not compared with another. */
export const HIGH_CONFIDENCE = 85;

const MIN_WORD_CONFIDENCE = 70;
const PAGE_LANGUAGE_BONUS = 20;

const LINE_ASCENT = 30;
/** A doubtful chord is read at each of these sizes, until enough readings agree. */
const CHORD_ASCENTS = [26, 18, 36];
const CHORD_COPY_COUNT = 3;
const CHORD_CHARACTERS = "ABCDEFGMNabcdgijmsu#/()+.12345679 ";
const MAX_CHORD_WIDTH_IN_ASCENTS = 8;

/** Returns the mean confidence per character, or 0 without words. */
export function getConfidence(words: readonly RecognizedWord[]): number {
  const characterCount = getSum(words.map(({ text }) => text.length));
  return (
    getSum(words.map(({ text, confidence }) => text.length * confidence)) / (characterCount || 1)
  );
}

/** Reads `fragment` as running text. The words' coordinates are the page's. */
export async function readText(
  { ink, skew, recognizer }: ReadingContext,
  fragment: Fragment,
  language: RecognitionLanguage,
): Promise<RecognizedWord[]> {
  const image = renderLineImage(ink, skew, fragment, LINE_ASCENT);
  const words = await recognizer.recognizeLine(image, language, "");
  return words.map((word) => ({
    ...word,
    left: image.pageLeft + word.left / image.scale,
    right: image.pageLeft + word.right / image.scale,
  }));
}

function findChord(text: string): string | null {
  const chord = repairChord(text);
  return chord && extractChords(chord).length === 1 ? chord : null;
}

/** Returns the text of each copy. The spaces between copies are often not reported. */
function splitCopies(words: readonly RecognizedWord[]): string[] {
  const texts = words.map(({ text }) => text.replace(/c/g, "C"));
  const line = texts.join("");
  const copy = /^(.+?)\1{2,}$/.exec(line)?.[1];
  if (copy) return Array<string>(CHORD_COPY_COUNT).fill(copy);
  return texts.length === CHORD_COPY_COUNT ? texts : line.split(/(?<!\/)(?=[A-G])/);
}

/**
 * Reads `token` as a chord, or resolves with null. Recognisers are trained on lines and misread a
 * lone symbol, so the token is repeated to form a line, and its copies vote with `firstReading`.
 */
async function readChord(
  { ink, skew, recognizer }: ReadingContext,
  token: Fragment,
  firstReading: string,
): Promise<RecognizedWord | null> {
  const readings = [firstReading];
  let majority: string[] = [];
  for (const ascent of CHORD_ASCENTS) {
    const image = repeatImage(renderLineImage(ink, skew, token, ascent), CHORD_COPY_COUNT);
    readings.push(...splitCopies(await recognizer.recognizeLine(image, "eng", CHORD_CHARACTERS)));
    const votes = readings.filter(findChord);
    const groups = votes.map((vote) =>
      votes.filter((otherVote) => findChord(otherVote) === findChord(vote)),
    );
    majority = findMaxBy(groups, ({ length }) => length) ?? [];
    if (majority.length >= CHORD_COPY_COUNT && majority.length === votes.length) break;
  }
  if (majority.length < CHORD_COPY_COUNT && !findChord(firstReading)) return null;
  // A reading that still needs repair is passed on as read, so that the review shows the change.
  const text = majority.find((vote) => findChord(vote) === vote) ?? majority[0]!;
  return { text, left: token.left, right: token.right, confidence: HIGH_CONFIDENCE };
}

function isInside({ left, right }: RecognizedWord, token: Fragment): boolean {
  return (left + right) / 2 > token.left && (left + right) / 2 < token.right;
}

/** Reads the doubtful words of a Devanagari line again, since they may be in Latin letters. */
async function rereadLatinWords(
  context: ReadingContext,
  tokens: readonly Fragment[],
  lineWords: readonly RecognizedWord[],
): Promise<RecognizedWord[]> {
  let words = [...lineWords];
  for (const token of tokens) {
    const tokenWords = words.filter((word) => isInside(word, token));
    const isDoubtful =
      getConfidence(tokenWords) < MIN_WORD_CONFIDENCE ||
      tokenWords.some(({ text }) => /\d/.test(text));
    const latinWords = isDoubtful ? await readText(context, token, "eng") : [];
    if (
      getConfidence(latinWords) >= HIGH_CONFIDENCE &&
      latinWords.some(({ text }) => /[a-z]{3}|x\d|\dx/i.test(text))
    )
      words = [...words.filter((word) => !tokenWords.includes(word)), ...latinWords];
  }
  return words;
}

/** Reads each of `tokens` as a chord. Resolves with null when most of them are not chords. */
async function readChords(
  context: ReadingContext,
  tokens: readonly Fragment[],
  englishWords: readonly RecognizedWord[],
): Promise<RecognizedWord[] | null> {
  const words: RecognizedWord[] = [];
  let failureCount = 0;
  for (const token of tokens) {
    const tokenWords = englishWords.filter((word) => isInside(word, token));
    const chord = await readChord(context, token, tokenWords.map(({ text }) => text).join(""));
    if (!chord && ++failureCount * 2 > tokens.length) return null;
    words.push(...(chord ? [chord] : tokenWords));
  }
  return words;
}

function isLyricWord({ text, confidence }: RecognizedWord): boolean {
  return (
    confidence >= MIN_WORD_CONFIDENCE &&
    /^\P{L}*\p{L}[\p{Ll}\p{Lo}\p{M}]|\p{L}{4}/u.test(text) &&
    !/[#/\d]/.test(text) &&
    !findChord(text)
  );
}

/** Reads `fragment` as lyrics in the best of `languages`, or as chords. */
export async function readFragment(
  context: ReadingContext,
  fragment: Fragment,
  languages: readonly RecognitionLanguage[],
): Promise<RecognizedWord[]> {
  const tokens = splitFragment(fragment);
  const fitsChord = (box: Fragment): boolean =>
    getWidth(box) <= MAX_CHORD_WIDTH_IN_ASCENTS * fragment.ascent;
  const readings = new Map<RecognitionLanguage, RecognizedWord[]>();
  for (const language of new Set(
    fitsChord(fragment) ? (["eng", ...languages] as const) : languages,
  )) {
    const reading = await readText(context, fragment, language);
    readings.set(language, reading);
    if (getConfidence(reading) < HIGH_CONFIDENCE) continue;
    if (reading.length !== tokens.length || reading.some(({ text }) => findChord(text) !== text))
      break;
    return reading.map((word, index) => ({
      ...word,
      left: tokens[index]!.left,
      right: tokens[index]!.right,
    }));
  }
  const [bestLanguage, words] = findMaxBy(
    [...readings],
    ([language, reading]) =>
      getConfidence(reading) + (language === languages[0] ? PAGE_LANGUAGE_BONUS : 0),
  )!;
  if (words.filter(isLyricWord).length * 3 > words.length || !tokens.every(fitsChord))
    return bestLanguage === "eng" ? words : rereadLatinWords(context, tokens, words);
  return (await readChords(context, tokens, readings.get("eng") ?? [])) ?? words;
}
