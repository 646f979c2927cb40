import type { Verse } from "@worship/core/bible/bible";
import { type BookConverter, extractItalics, readPackageJson } from "./source-text";

type LayoutRow = ["BOOK" | "TXT" | "VERSE", string] | ["CHAPTER", number] | ["PARAGRAPH"];

const ITALIC_PATTERN = /\[([^\]]*)\]/g;

export function createKjvConverter(): BookConverter {
  const textsByName = readPackageJson<Record<string, string>>("kjv/json/verses-1769.json");
  const layout = readPackageJson<LayoutRow[]>("kjv/json/layout-1769.json");
  const books: Verse[][][] = [];
  let title: string | undefined;
  for (const [kind, value] of layout) {
    if (kind === "BOOK") books.push([]);
    if (kind === "CHAPTER") books.at(-1)!.push([]);
    if (kind === "VERSE") {
      const verses = books.at(-1)!.at(-1)!;
      const markedText = textsByName[value]!.replace(/\s+/g, " ").trim();
      verses.push({
        verse: verses.length + 1,
        ...extractItalics(markedText.replace(/# ?/g, ""), ITALIC_PATTERN),
        startsParagraph: markedText.startsWith("#") || undefined,
        title,
      });
    }
    // A TXT row is a title only directly before a verse. Others are the preface and colophons.
    if (kind === "TXT") title = extractItalics(value, ITALIC_PATTERN).text;
    else if (kind !== "PARAGRAPH") title = undefined;
  }
  return (book) => books[book.number - 1]!;
}
