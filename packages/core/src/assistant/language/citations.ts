import { findReferences } from "../../bible/find-references";
import { matchBook } from "../../bible/match-book";
import { clampReference, interpretCaptures } from "../../bible/parse-reference";
import type { Reference } from "../../bible/reference";
import { convertDigitsToAscii } from "../../text/devanagari";
import { isFunctionWord } from "./function-words";
import { createTermSet, normalizeTerm } from "./tokens";

export interface Citation {
  /** As written. */
  readonly label: string;
  /** Null when the Bible has no such book. */
  readonly reference: Reference | null;
  readonly exists: boolean;
  readonly startIndex: number;
  readonly endIndex: number;
}

const NOT_BEFORE_UNIT =
  "(?![\\d:/]| ?(?:[ap]m\\b|min|hour|hrs|day|week|month|chapters|song|din|hapta|hafte|baje|बजे|दिन|हप्ता|हफ|महिना))";
const NO_UNIT_PATTERN = new RegExp(`^${NOT_BEFORE_UNIT}`, "i");
const NAME_AND_NUMBER_PATTERN = new RegExp(
  `([a-z\\u0900-\\u0963]{3,}) (?:chapter )?(\\d{1,3})(?:(?::| verse )(\\d{1,3}))?${NOT_BEFORE_UNIT}`,
  "gi",
);
const SPACED_VERSE_PATTERN = new RegExp(
  `((?:[1-3] ?)?[a-z\\u0900-\\u0963]+) (\\d{1,3}) (\\d{1,3})(?! \\d)${NOT_BEFORE_UNIT}`,
  "gi",
);
/** Words that precede a time of day or a song's length. */
const TIME_LEADERS = createTermSet(`
  around before after until till under over than service start starts ends church practice rehearsal
  saturday sunday friday morning evening length total long lasts runs time verse verses chapter song
  बिहान बेलुका सुबह शाम शनिबार जम्मा कुल bihana beluka sanibar`);
/** Names that people take for books of the Bible, or that only some traditions include. */
const NONCANONICAL_NAMES = createTermSet(`
  hezekiah enoch tobit judith sirach baruch maccabees esdras thomas barnabas moses elijah noah paul
  corinthians peter timothy thessalonians kings samuel chronicles हिजकिया`);
const ORDINAL_BEFORE_PATTERN = /(?:^|[^\d:.,-] )((?:[2-5]|2nd|3rd|4th|second|third|fourth) )$/i;
export const NON_BOOK_WORDS = createTermSet(
  "song songs geet git गीत भजन bhajan काम pro act number num mic est nah",
);

/** Rewrites informal references in a form that findReferences reads. Offsets do not change. */
function normalizeReferences(prose: string): string {
  return convertDigitsToAscii(prose)
    .replace(/(bhajan) (san)/gi, "$1\u200D$2")
    .replace(SPACED_VERSE_PATTERN, (text, name: string, chapter: string, verse: string) =>
      isBookName(name) ? `${name} ${chapter}:${verse}` : text,
    );
}

function isBookName(name: string): boolean {
  const term = normalizeTerm(name);
  const quality = matchBook(name)?.quality;
  return (
    (quality === "exact" || quality === "phonetic") &&
    !NON_BOOK_WORDS.has(term) &&
    !isFunctionWord({ term })
  );
}

/** Finds everything written like a reference, including chapters and books that do not exist. */
export function findCitations(prose: string): Citation[] {
  const text = normalizeReferences(prose);
  const found: Omit<Citation, "label">[] = findReferences(text).filter(
    ({ reference, endIndex }) =>
      reference.verse !== null ||
      NO_UNIT_PATTERN.test(text.slice(endIndex).replace(/^ songs?|^:/, "")),
  );
  for (const { 0: label, 1: name = "", 2: chapter, 3: verse, index } of text.matchAll(
    NAME_AND_NUMBER_PATTERN,
  )) {
    const range = { startIndex: index, endIndex: index + label.length };
    if (found.some(({ startIndex, endIndex }) => startIndex < range.endIndex && index < endIndex))
      continue;
    const term = normalizeTerm(name);
    const mayBeBook = verse
      ? !isFunctionWord({ term }) && !TIME_LEADERS.has(term) && term.length > 3
      : NONCANONICAL_NAMES.has(term);
    // "Phil 4" and "Corinthians 13" are too loose for findReferences, but clear in a question.
    const numberedBook = matchBook(`1 ${name}`);
    const book = isBookName(name)
      ? matchBook(name)?.book
      : mayBeBook && numberedBook?.quality === "exact" && numberedBook.book;
    const reference = book ? interpretCaptures(book, [chapter, verse]) : null;
    if (book || mayBeBook)
      found.push({ ...range, reference, exists: Boolean(reference && clampReference(reference)) });
  }
  return found
    .map((citation) => {
      // "4 John 1:2" would otherwise be read as John 1:2.
      const ordinal =
        citation.reference?.verse !== null &&
        ORDINAL_BEFORE_PATTERN.exec(text.slice(0, citation.startIndex))?.[1];
      const startIndex = citation.startIndex - (ordinal ? ordinal.length : 0);
      const label = text.slice(startIndex, citation.endIndex);
      return {
        ...citation,
        startIndex,
        label,
        ...(ordinal ? { reference: null, exists: false } : {}),
      };
    })
    .sort((left, right) => left.startIndex - right.startIndex);
}

export function replaceCitation(
  prose: string,
  { startIndex, endIndex }: Citation,
  text: string,
): string {
  return prose.slice(0, startIndex) + text + prose.slice(endIndex);
}

export function listCitedReferences(citations: readonly Citation[]): Reference[] {
  return citations.flatMap(({ exists, reference }) => (exists && reference ? reference : []));
}
