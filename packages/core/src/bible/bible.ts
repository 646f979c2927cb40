import { type BookCode, BOOKS, type ChapterLocation, getBook, getBookName } from "./books";
import type { VerseLocation } from "./reference";

export interface Translation {
  readonly id: string;
  readonly name: string;
  readonly abbreviation: string;
  /** A BCP 47 language code. */
  readonly lang: string;
  readonly languageName: string;
  readonly direction: "ltr" | "rtl";
  readonly storage: "bundled" | "downloaded" | "online" | "keyed";
  /** The copyright line shown with the text. May be empty. */
  readonly notice: string;
  readonly licenceUrl: string;
}

export interface Verse {
  readonly verse: number;
  /** Set when the translation joins several verses into one. */
  readonly endVerse?: number;
  /** The translation's own number, such as `"22:1"`, when `verse` is not that. */
  readonly printedNumber?: string;
  /** Plain text, never empty. A line feed separates lines of poetry. */
  readonly text: string;
  /** Start and end offsets in `text` of the words that the translators supplied. */
  readonly italics?: readonly TextRange[];
  readonly startsParagraph?: boolean;
  /** A section heading before the verse. */
  readonly heading?: string;
  /** Stored references of the passages that parallel the section. */
  readonly parallels?: readonly string[];
  /** A psalm title or acrostic letter before the verse. */
  readonly title?: string;
  /** A translator's note. */
  readonly note?: string;
}

export type TextRange = readonly [startIndex: number, endIndex: number];

/** A book as one translation has it. */
export interface BookListing {
  readonly code: BookCode;
  readonly name: string;
  readonly firstChapter: number;
  readonly lastChapter: number;
}

/** One translation's text, wherever it is stored. */
export interface Bible {
  readonly translation: Translation;
  listBooks(): Promise<readonly BookListing[]>;
  /** Resolves with an empty array when the translation lacks the chapter. */
  readChapter(location: ChapterLocation): Promise<readonly Verse[]>;
  /** Absent when the text is not on the device. */
  readSearchIndex?(): Promise<Uint8Array>;
  /** Converts the translation's own verse number. Absent when no verse is renumbered. */
  findStandardVerse?(printed: VerseLocation): Promise<VerseLocation>;
}

export function isLocalTranslation({ storage }: Translation): boolean {
  return storage === "bundled" || storage === "downloaded";
}

export function listAllBooks(language: string): BookListing[] {
  return BOOKS.map(({ code, verseCounts }) => ({
    code,
    name: getBookName(code, language),
    firstChapter: 1,
    lastChapter: verseCounts.length,
  }));
}

/** Returns the nearest chapter of `books` after (`step` 1) or before (-1) `location`. */
export function findAdjacentChapter(
  books: readonly BookListing[],
  { book, chapter }: ChapterLocation,
  step: 1 | -1,
): ChapterLocation | null {
  const listing = books.find(({ code }) => code === book);
  if (listing && chapter + step >= listing.firstChapter && chapter + step <= listing.lastChapter)
    return { book, chapter: chapter + step };
  const candidates = books.filter(
    ({ code }) => (getBook(code).number - getBook(book).number) * step > 0,
  );
  const adjacent = candidates.at(step === 1 ? 0 : -1);
  if (!adjacent) return null;
  return {
    book: adjacent.code,
    chapter: step === 1 ? adjacent.firstChapter : adjacent.lastChapter,
  };
}
