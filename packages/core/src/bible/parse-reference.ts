import { convertDigitsToAscii } from "../text/devanagari";
import { type BookCode, getBook } from "./books";
import { matchBook } from "./match-book";
import { createReferenceFromCaptures, getVerseIdRange, type Reference } from "./reference";

const CHAPTER_WORD = "(?:\\b(?:chapters?|chap|ch|adhyaya?)|अध्याय(?:को)?)";
const VERSE_WORD = "(?:verses?|vs|vv?|पद|आयत|वचन|pad)";
const RANGE_SEPARATOR = "\\s*(?:[-‐‑‒–—−]|to|through|देखि|से)\\s*";

/** Nepali typists often use the visarga (ः) as a colon. */
export const VERSE_SEPARATOR = `\\s*[:ः：]\\s*|\\.|(?:\\s*${CHAPTER_WORD})?,?\\s*${VERSE_WORD}\\.?\\s*|\\s*${CHAPTER_WORD}\\s*`;

/** Chapters that are longer in a bundled translation than in the standard numbering. */
const EXTENDED_VERSE_COUNTS: Readonly<Record<string, number>> = {
  "ROM 14": 26,
  "3JN 1": 15,
  "REV 12": 18,
};
const MAX_REFERENCE_LENGTH = 100;

/** Returns a pattern for the numbers after a book name, with the four captures of `a[:b][-c[:d]]`. */
export function createRangePattern(verseSeparator: string): string {
  const location = `(\\d{1,3})(?:(?:${verseSeparator})(\\d{1,3}))?(?:[ab]\\b)?`;
  return `(?:${CHAPTER_WORD}\\.?\\s*)?${location}(?:${RANGE_SEPARATOR}${location})?(?!\\d)`;
}

const TYPED_REFERENCE_PATTERN = new RegExp(
  `^([1-3]?\\s*[^\\d\\s]\\D*?)${createRangePattern(`${VERSE_SEPARATOR}|\\s+`)}(?:\\s*(?:${CHAPTER_WORD}|${VERSE_WORD}|सम्म|तक))*[\\s.:ः।)?-]*$`,
  "i",
);

/** Returns the highest verse number of a chapter in any bundled translation, or 0 for no chapter. */
function getMaxVerse(book: BookCode, chapter: number): number {
  return EXTENDED_VERSE_COUNTS[`${book} ${chapter}`] ?? getBook(book).verseCounts[chapter - 1] ?? 0;
}

/** Creates a reference as people mean it: "Jude 3" is a verse, because Jude has one chapter. */
export function interpretCaptures(
  book: BookCode,
  captures: readonly (string | undefined)[],
): Reference {
  const reference = createReferenceFromCaptures(book, captures);
  const omitsChapter =
    getBook(book).verseCounts.length === 1 && reference.verse === null && reference.endChapter > 1;
  return omitsChapter
    ? createReferenceFromCaptures(book, ["1", captures[0], captures[2]])
    : reference;
}

/** Clamps the end of a range to its book. Returns null when the start does not exist or follows the end. */
export function clampReference(reference: Reference): Reference | null {
  const { book, chapter, verse } = reference;
  if (verse === 0 || (verse ?? 1) > getMaxVerse(book, chapter)) return null;
  const [startId, endId] = getVerseIdRange(reference);
  if (startId > endId || reference.endVerse === 0) return null;
  const endChapter = Math.min(reference.endChapter, getBook(book).verseCounts.length);
  if (reference.endVerse === null) return { ...reference, endChapter };
  const maxVerse = getMaxVerse(book, endChapter);
  const endVerse =
    endChapter < reference.endChapter ? maxVerse : Math.min(reference.endVerse, maxVerse);
  return { ...reference, endChapter, endVerse };
}

/**
 * Parses text that is one typed reference: `"1 cor 13"`, `"jhon 3:16-18"`, `"JHN 3:16"`,
 * `"yuhanna 3 16"` or `"यूहन्ना अध्याय ३ पद १६"`. Returns null when no such passage exists.
 */
export function parseReference(text: string): Reference | null {
  if (text.length > MAX_REFERENCE_LENGTH) return null;
  const [, name, ...captures] =
    TYPED_REFERENCE_PATTERN.exec(convertDigitsToAscii(text).trim()) ?? [];
  const match = name === undefined ? null : matchBook(name);
  return match && clampReference(interpretCaptures(match.book, captures));
}

/** Parses `"John 3:16, 18; 4:1; Rom 8"`. Returns an empty array unless every part is a reference. */
export function parseReferenceList(text: string): Reference[] {
  const references: Reference[] = [];
  for (const [, separator, part = ""] of text.matchAll(/(^|[,;])([^,;]*)/g)) {
    if (!part.trim()) continue;
    const previous = references.at(-1);
    const continuesChapter = separator === "," && previous?.verse && !/[:ः.]/.test(part);
    const context = continuesChapter ? `${previous.book} ${previous.endChapter}:` : previous?.book;
    const reference =
      parseReference(part) ?? (context ? parseReference(`${context} ${part}`) : null);
    if (!reference) {
      // The comma may belong to one reference, as in "John 3, verse 16".
      const wholeReference = parseReference(text);
      return wholeReference ? [wholeReference] : [];
    }
    references.push(reference);
  }
  return references;
}
