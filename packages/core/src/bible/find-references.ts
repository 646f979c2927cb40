import { convertDigitsToAscii } from "../text/devanagari";
import { getBook } from "./books";
import { type BookMatch, matchBook } from "./match-book";
import {
  clampReference,
  createRangePattern,
  interpretCaptures,
  VERSE_SEPARATOR,
} from "./parse-reference";
import type { Reference } from "./reference";

interface FoundReference {
  readonly reference: Reference;
  /** False for a real book with a chapter or verse that it lacks, such as "John 30:1". */
  readonly exists: boolean;
  readonly startIndex: number;
  readonly endIndex: number;
}

const RANGE_PATTERN = createRangePattern(VERSE_SEPARATOR);
const WORD_PATTERN = /(?:[a-z0-9\u0900-\u0963]|\u200C|\u200D)+/gi;
/** The text before a number that can hold a book name: no punctuation but a final full stop. */
const NAME_CONTEXT_PATTERN = /(?:[a-z0-9\u0900-\u0963 ]|\u200C|\u200D)+\.? *$/i;
const MAX_NAME_LENGTH = 32;

/** Abbreviations that are also ordinary words or chords. */
const COMMON_WORD_PATTERN = /^(?:am|is|song)\W*$/i;
const NEEDS_VERSE_PATTERN =
  /^(?:act|ex|num|pro|est|dan|jon|josh|matt?|phil|col|gal|lam|mic|nah|nam|hag|sos|jo|jr|mt|rm|[12] ?(?:ch|th))\W*$/i;
const UNIT_PATTERN =
  /^\s*(?:%|(?:st|nd|rd|th|[ap]\.?m|min(?:ute)?s?|sec(?:ond)?s?|hours?|days?|weeks?|years?|times|bpm|bars?|people|of (?:them|these|my))\b|बजे|मिनेट|मिनट|वटा)/i;
/** "mark 3 songs" is a command, but "Psalm 23 songs" names a passage. */
const VERB_NAME_PATTERN = /^(?:mark|numbers|judges|job|acts)\W*$/;
const OBJECT_PATTERN = /^\s*(?:songs?|hymns?|items?|verses|chords?|as)\b/i;
const MIN_INEXACT_NAME_LENGTH = 5;

function sortLetters(text: string): string {
  return [...text.trim().toLowerCase()].sort().join("");
}

function isPlausibleName(name: string, { book, quality }: BookMatch, hasVerse: boolean): boolean {
  if (COMMON_WORD_PATTERN.test(name)) return false;
  if (quality === "exact") return hasVerse || !NEEDS_VERSE_PATTERN.test(name);
  const letters = name.replace(/^[1-3]/, "").trim();
  const isLong = letters.length >= MIN_INEXACT_NAME_LENGTH;
  if (quality === "phonetic") return hasVerse || isLong;
  if (!hasVerse || letters.includes(" ")) return false;
  // A short slip counts only as swapped letters: "jhon 3:16" is John, "like 4:30" is not Luke.
  return isLong || sortLetters(letters) === sortLetters(getBook(book).names.en.replace(/^\d/, ""));
}

/** Finds the longest book name that ends at `endIndex` and starts at or after `minIndex`. */
function findNameBefore(
  text: string,
  minIndex: number,
  endIndex: number,
  hasVerse: boolean,
): { name: string; match: BookMatch } | null {
  const precedingText = text.slice(Math.max(minIndex, endIndex - MAX_NAME_LENGTH), endIndex);
  const context = NAME_CONTEXT_PATTERN.exec(precedingText)?.[0] ?? "";
  for (const word of context.matchAll(WORD_PATTERN)) {
    const name = context.slice(word.index);
    const match = matchBook(name);
    if (match && isPlausibleName(name, match, hasVerse)) return { name, match };
  }
  return null;
}

/** Finds the references in prose. It does not take `Am7`, "song 2" or "it is 5 minutes" for one. */
export function findReferences(text: string): FoundReference[] {
  const asciiDigitText = convertDigitsToAscii(text);
  const found: FoundReference[] = [];
  for (const range of asciiDigitText.matchAll(new RegExp(RANGE_PATTERN, "gi"))) {
    const [rangeText, ...captures] = range;
    const endIndex = range.index + rangeText.length;
    const hasVerse = captures[1] !== undefined;
    const book = findNameBefore(asciiDigitText, found.at(-1)?.endIndex ?? 0, range.index, hasVerse);
    const followingText = text.slice(endIndex, endIndex + MAX_NAME_LENGTH);
    if (!book || UNIT_PATTERN.test(followingText)) continue;
    if (!hasVerse && VERB_NAME_PATTERN.test(book.name) && OBJECT_PATTERN.test(followingText))
      continue;
    const typedReference = interpretCaptures(book.match.book, captures);
    const reference = clampReference(typedReference);
    found.push({
      reference: reference ?? typedReference,
      exists: reference !== null,
      startIndex: range.index - book.name.length,
      endIndex,
    });
  }
  return found;
}
