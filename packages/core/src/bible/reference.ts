import {
  type BookCode,
  BOOKS,
  type ChapterLocation,
  getBook,
  getBookName,
  isBookCode,
} from "./books";

/** A passage within one book. `verse` and `endVerse` are both null for whole chapters. */
export interface Reference extends ChapterLocation {
  readonly verse: number | null;
  readonly endChapter: number;
  readonly endVerse: number | null;
}

export interface VerseLocation extends ChapterLocation {
  readonly verse: number;
}

const MAX_VERSE_NUMBER = 999;
const REFERENCE_CODE_PATTERN = /^(\w{3}) (\d+)(?::(\d+))?(?:-(\d+)(?::(\d+))?)?$/;

/** Creates a reference to a chapter, a verse, or a range of verses within one chapter. */
export function createReference(
  book: BookCode,
  chapter: number,
  verse: number | null = null,
  endVerse: number | null = verse,
): Reference {
  return { book, chapter, verse, endChapter: chapter, endVerse };
}

/** Creates a reference from the four captures of `a[:b][-c[:d]]`. */
export function createReferenceFromCaptures(
  book: BookCode,
  captures: readonly (string | undefined)[],
): Reference {
  const [chapter = 1, verse, rangeEnd, rangeEndVerse] = captures.map((digits) =>
    digits === undefined ? undefined : Number(digits),
  );
  if (rangeEnd !== undefined && rangeEndVerse !== undefined)
    return { book, chapter, verse: verse ?? 1, endChapter: rangeEnd, endVerse: rangeEndVerse };
  if (verse !== undefined) return createReference(book, chapter, verse, rangeEnd);
  return { ...createReference(book, chapter), endChapter: rangeEnd ?? chapter };
}

function formatRange({ chapter, verse, endChapter, endVerse }: Reference): string {
  if (verse === null) return endChapter === chapter ? `${chapter}` : `${chapter}-${endChapter}`;
  if (endChapter !== chapter) return `${chapter}:${verse}-${endChapter}:${endVerse}`;
  return endVerse === verse ? `${chapter}:${verse}` : `${chapter}:${verse}-${endVerse}`;
}

/** Returns the stored form: `"JHN 3"`, `"GEN 1-3"`, `"JHN 3:16-18"` or `"JHN 7:53-8:11"`. */
export function encodeReference(reference: Reference): string {
  return `${reference.book} ${formatRange(reference)}`;
}

/** Reads the stored form. Numbers are not range-checked, because translations number differently. */
export function decodeReference(code: string): Reference | null {
  const [, book = "", ...captures] = REFERENCE_CODE_PATTERN.exec(code) ?? [];
  return isBookCode(book) ? createReferenceFromCaptures(book, captures) : null;
}

/** Nepali Bibles print Devanagari digits. Hindi Bibles print ASCII digits, as others do. */
export function localizeDigits(value: string | number, language: string): string {
  if (language !== "ne") return String(value);
  return String(value).replace(/\d/g, (digit) => String.fromCharCode(0x0966 + Number(digit)));
}

/** Returns the displayed form: `"John 3:16-18"`, `"Psalm 23"` or `"यूहन्ना ३:१६-१८"`. */
export function formatReference(reference: Reference, language: string): string {
  const name = getBookName(reference.book, language);
  const isSinglePsalm = name === "Psalms" && reference.chapter === reference.endChapter;
  return `${isSinglePsalm ? "Psalm" : name} ${localizeDigits(formatRange(reference), language)}`;
}

/** Returns the displayed form of a stored reference, or `code` itself when it is malformed. */
export function formatReferenceCode(code: string, language: string): string {
  const reference = decodeReference(code);
  return reference ? formatReference(reference, language) : code;
}

/** Returns the sortable number BBCCCVVV. John 3:16 is 43003016. */
export function encodeVerseId({ book, chapter, verse }: VerseLocation): number {
  return getBook(book).number * 1_000_000 + chapter * 1000 + verse;
}

export function decodeVerseId(verseId: number): VerseLocation {
  return {
    book: BOOKS[Math.floor(verseId / 1_000_000) - 1]!.code,
    chapter: Math.floor(verseId / 1000) % 1000,
    verse: verseId % 1000,
  };
}

export function createVerseReference(verseId: number): Reference {
  const { book, chapter, verse } = decodeVerseId(verseId);
  return createReference(book, chapter, verse);
}

/** Returns inclusive bounds on the verse ids of `reference`. A whole chapter ends at verse 999. */
export function getVerseIdRange(reference: Reference): [number, number] {
  const { book, chapter, verse, endChapter, endVerse } = reference;
  return [
    encodeVerseId({ book, chapter, verse: verse ?? 1 }),
    encodeVerseId({ book, chapter: endChapter, verse: endVerse ?? MAX_VERSE_NUMBER }),
  ];
}

export function doReferencesOverlap(left: Reference, right: Reference): boolean {
  const [leftStart, leftEnd] = getVerseIdRange(left);
  const [rightStart, rightEnd] = getVerseIdRange(right);
  return leftStart <= rightEnd && rightStart <= leftEnd;
}
