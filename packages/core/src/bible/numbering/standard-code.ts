import type { Bible } from "../bible";
import { decodeReference, encodeReference } from "../reference";

/** Converts a reference in the numbers that `bible` prints to the standard numbering. */
export async function convertToStandardCode(bible: Bible, printedCode: string): Promise<string> {
  const printed = decodeReference(printedCode);
  if (!bible.findStandardVerse || !printed?.verse || !printed.endVerse) return printedCode;
  const { book, chapter, verse, endChapter, endVerse } = printed;
  const start = await bible.findStandardVerse({ book, chapter, verse });
  const end = await bible.findStandardVerse({ book, chapter: endChapter, verse: endVerse });
  return encodeReference({ ...start, endChapter: end.chapter, endVerse: end.verse });
}
