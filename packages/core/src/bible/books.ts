import type { LocalizedText } from "../text/ui-language";
import { BOOK_NAME_ROWS, type BookCode } from "./book-names";
import { VERSE_COUNTS } from "./verse-counts";

export type { BookCode };

export interface Book {
  readonly code: BookCode;
  /** 1 for Genesis to 66 for Revelation. */
  readonly number: number;
  readonly testament: "old" | "new";
  readonly names: LocalizedText;
  readonly aliases: readonly string[];
  /** One entry per chapter. */
  readonly verseCounts: readonly number[];
}

export interface ChapterLocation {
  readonly book: BookCode;
  readonly chapter: number;
}

const OLD_TESTAMENT_BOOK_COUNT = 39;

export const BOOKS: readonly Book[] = BOOK_NAME_ROWS.map(
  ([code, en, ne, hi, ...aliases], index) => ({
    code,
    number: index + 1,
    testament: index < OLD_TESTAMENT_BOOK_COUNT ? "old" : "new",
    names: { en, ne, hi },
    aliases,
    verseCounts: VERSE_COUNTS[code],
  }),
);

const BOOKS_BY_CODE = new Map<string, Book>(BOOKS.map((book) => [book.code, book]));

export function isBookCode(code: string): code is BookCode {
  return BOOKS_BY_CODE.has(code);
}

export function getBook(code: BookCode): Book {
  return BOOKS_BY_CODE.get(code)!;
}

/** Returns the name in `language`, or in English when that is not an interface language. */
export function getBookName(code: BookCode, language: string): string {
  const { names } = getBook(code);
  return language === "ne" || language === "hi" ? names[language] : names.en;
}

export function isSameChapter(left: ChapterLocation, right: ChapterLocation): boolean {
  return left.book === right.book && left.chapter === right.chapter;
}
