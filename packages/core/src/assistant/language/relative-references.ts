import { type BookCode, getBook } from "../../bible/books";
import { clampReference } from "../../bible/parse-reference";
import { createReference, formatReference, type Reference } from "../../bible/reference";
import { convertDigitsToAscii } from "../../text/devanagari";
import type { Citation } from "./citations";

const RELATIVE_REFERENCE_PATTERN =
  /(?:\b(?:(chapter|ch)|verses?|vs?|pad)|(अध्याय)|पद|आयत)\.? ?(\d+)(?:-(\d+))?/i;

const ADJACENT_REFERENCE_PATTERN =
  /(?:(next|following|अगल[ाे]|agla)|previous|अघिल्लो|पिछल[ाे]|pichla) (?:(verse|पद|आयत|pad)|chapter|अध्याय|adhyay)(?!s)|(?<=happens |happened )(?:just |right )?(?:(next|after this)|before(?: this|$))/i;

function findAdjacentCitations(prompt: string, base: Reference): Citation[] {
  const match = ADJACENT_REFERENCE_PATTERN.exec(prompt);
  if (!match) return [];
  const [text, nextWord, verseWord, nextEventWord] = match;
  const isNext = Boolean(nextWord ?? nextEventWord);
  const verse = verseWord && base.verse && (isNext ? base.endVerse! + 1 : base.verse - 1);
  const { verseCounts } = getBook(base.book);
  const reference =
    verse && verse <= verseCounts[base.chapter - 1]!
      ? createReference(base.book, base.chapter, verse)
      : createReference(base.book, isNext ? base.endChapter + 1 : base.chapter - 1);
  // The events around a verse are in its own chapter.
  if ((base.verse && !verseWord) || !verseCounts[reference.chapter - 1]) return [];
  const label = formatReference(reference, "en");
  return [
    {
      label,
      reference,
      exists: true,
      startIndex: match.index,
      endIndex: match.index + text.length,
    },
  ];
}

/** Resolves "verse 17" or "next chapter" against the passage that the chat is about. */
export function findRelativeCitations(prompt: string, base: Reference | null): Citation[] {
  const match = RELATIVE_REFERENCE_PATTERN.exec(convertDigitsToAscii(prompt));
  if (!base) return [];
  if (!match) return findAdjacentCitations(prompt, base);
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
