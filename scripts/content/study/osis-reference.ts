import { type BookCode, BOOKS } from "@worship/core/bible/books";
import { clampReference } from "@worship/core/bible/parse-reference";
import { createReferenceFromCaptures, type Reference } from "@worship/core/bible/reference";

const OSIS_BOOK_NAMES = `Gen Exod Lev Num Deut Josh Judg Ruth 1Sam 2Sam 1Kgs 2Kgs 1Chr 2Chr Ezra Neh
  Esth Job Ps Prov Eccl Song Isa Jer Lam Ezek Dan Hos Joel Amos Obad Jonah Mic Nah Hab Zeph Hag Zech
  Mal Matt Mark Luke John Acts Rom 1Cor 2Cor Gal Eph Phil Col 1Thess 2Thess 1Tim 2Tim Titus Phlm Heb
  Jas 1Pet 2Pet 1John 2John 3John Jude Rev`.split(/\s+/);

const BOOKS_BY_OSIS_NAME = new Map(
  OSIS_BOOK_NAMES.map((name, index) => [name, BOOKS[index]!.code]),
);

/** A chapter and verse that clampReference reduces to the last verse of any book. */
const END_OF_BOOK = ["999", "999"];

export function getOsisBook(osisName: string): BookCode | undefined {
  return BOOKS_BY_OSIS_NAME.get(osisName);
}

/**
 * Parses `"Ps.23"`, `"John.3.16"` or `"Ps.89.11-Ps.89.12"`. A range across books is cut at the end
 * of its first book. Returns null when the passage does not exist.
 */
export function parseOsisReference(osis: string): Reference | null {
  const [start = "", end = start] = osis.split("-");
  const [bookName = "", chapter, verse] = start.split(".");
  const [endBookName, ...endCaptures] = end.split(".");
  const book = getOsisBook(bookName);
  if (!book) return null;
  const captures = [chapter, verse, ...(endBookName === bookName ? endCaptures : END_OF_BOOK)];
  return clampReference(createReferenceFromCaptures(book, captures));
}
