import { readFileSync } from "node:fs";
import type { TextRange, Verse } from "@worship/core/bible/bible";
import type { Book } from "@worship/core/bible/books";

/** Converts one book of a source to one array of verses per chapter. */
export type BookConverter = (book: Book) => Verse[][];

export function readPackageJson<Value>(specifier: string): Value {
  return JSON.parse(readFileSync(require.resolve(specifier), "utf8"));
}

/** Removes italic markup from `markedText`. `pattern` is global and captures the italic words. */
export function extractItalics(
  markedText: string,
  pattern: RegExp,
): Pick<Verse, "text" | "italics"> {
  const italics: TextRange[] = [];
  let removedLength = 0;
  const text = markedText.replace(pattern, (markedWords: string, words: string, offset: number) => {
    italics.push([offset - removedLength, offset - removedLength + words.length]);
    removedLength += markedWords.length - words.length;
    return words;
  });
  return italics.length > 0 ? { text, italics } : { text };
}
