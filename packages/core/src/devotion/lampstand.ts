import { getBook } from "../bible/books";
import { clampReference } from "../bible/parse-reference";
import { createReference, decodeReference, encodeReference } from "../bible/reference";

const MAX_VERSES_PER_PAGE = 3;
const CLOSING_PUNCTUATION_PATTERN = /^[।॥.,;:!?’”»)—]+$/;

/**
 * Splits `text` at spaces, so that a Devanagari conjunct is never divided. Punctuation that stands
 * alone, as the Nepali danda often does, stays with the word before it.
 */
export function splitIntoWords(text: string): string[] {
  const words: string[] = [];
  for (const token of text.match(/\S+/g) ?? []) {
    const joinsPreviousWord = words.length > 0 && CLOSING_PUNCTUATION_PATTERN.test(token);
    words.push(joinsPreviousWord ? `${words.pop()} ${token}` : token);
  }
  return words;
}

/**
 * Returns the references of the pages that show a passage: one page for a short passage, else one
 * per verse. Returns an empty array when `referenceCode` names no passage.
 */
export function splitIntoPages(referenceCode: string): string[] {
  const decodedReference = decodeReference(referenceCode);
  const reference = decodedReference && clampReference(decodedReference);
  if (!reference) return [];
  const { book, chapter: startChapter, endChapter } = reference;
  const verseCodes: string[] = [];
  for (let chapter = startChapter; chapter <= endChapter; chapter++) {
    const verseCount = getBook(book).verseCounts[chapter - 1]!;
    const firstVerse = chapter === startChapter ? (reference.verse ?? 1) : 1;
    const lastVerse = chapter === endChapter ? (reference.endVerse ?? verseCount) : verseCount;
    for (let verse = firstVerse; verse <= lastVerse; verse++)
      verseCodes.push(encodeReference(createReference(book, chapter, verse)));
  }
  return verseCodes.length > MAX_VERSES_PER_PAGE ? verseCodes : [encodeReference(reference)];
}
