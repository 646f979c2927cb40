import { type BookCode, getBook } from "../../bible/books";
import { clampReference } from "../../bible/parse-reference";
import { createReference, formatReference, type Reference } from "../../bible/reference";
import { convertDigitsToAscii } from "../../text/devanagari";
import type { Citation } from "./citations";

const RELATIVE_REFERENCE_PATTERN =
  /(?:\b(?:(chapter|ch)|verses?|vs?|pad)|(अध्याय)|पद|आयत)\.? ?(\d+)(?:-(\d+))?/i;

/** Resolves "verse 17" or "chapter 4" against the passage that the chat is about. */
export function findRelativeCitations(prompt: string, base: Reference | null): Citation[] {
  const match = RELATIVE_REFERENCE_PATTERN.exec(convertDigitsToAscii(prompt));
  if (!match || !base) return [];
  const [text, englishChapter, devanagariChapter, first, last = first] = match;
  const reference =
    (englishChapter ?? devanagariChapter)
      ? createReference(base.book, Number(first))
      : createReference(base.book, base.chapter, Number(first), Number(last));
  const clampedReference = clampReference(reference);
  return [
    {
      label: formatReference(reference, "en"),
      reference: clampedReference ?? reference,
      exists: clampedReference !== null,
      startIndex: match.index,
      endIndex: match.index + text.length,
    },
  ];
}

/** Reads "the second chapter of Ruth" or "chapter 2 of Ruth". */
export function findSpokenChapter(prompt: string, book: BookCode | undefined): Reference | null {
  const match =
    /(\d+)(?:st|nd|rd|th) chapter|(first|second|third|last) chapter|(?:chapter|अध्याय) (\d+)/i.exec(
      convertDigitsToAscii(prompt),
    );
  if (!match || !book) return null;
  const wordIndex = ["first", "second", "third"].indexOf(match[2]?.toLowerCase() ?? "");
  const chapter = Number(match[1] ?? match[3]) || wordIndex + 1 || getBook(book).verseCounts.length;
  return clampReference(createReference(book, chapter));
}
