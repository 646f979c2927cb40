import { type BookCode, BOOKS } from "../../bible/books";
import { findReferences } from "../../bible/find-references";
import { matchBook } from "../../bible/match-book";
import { clampReference, interpretCaptures } from "../../bible/parse-reference";
import type { Reference } from "../../bible/reference";
import { convertDigitsToAscii } from "../../text/devanagari";
import { isFunctionWord } from "./function-words";
import { createLexicon } from "./lexicon";
import { createTermSet, normalizeTerm, type Span, type Token } from "./tokens";

export interface Citation {
  /** As written. */
  readonly label: string;
  /** Null when the Bible has no such book. */
  readonly reference: Reference | null;
  readonly exists: boolean;
  readonly startIndex: number;
  readonly endIndex: number;
}

interface BookMention extends Span {
  readonly books: readonly BookCode[];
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
const NON_BOOK_WORDS = createTermSet(
  "song songs geet git गीत भजन bhajan काम pro act number num mic est nah",
);

const selectBooks = (firstNumber: number, lastNumber: number): BookCode[] =>
  BOOKS.slice(firstNumber - 1, lastNumber).map(({ code }) => code);
const findBookGroups = createLexicon([
  [selectBooks(40, 43), "gospels, चार|चारै|चारों सुसमाचार"],
  [selectBooks(40, 66), "new testament, nt, नयाँ करार, नया नियम, naya karar|niyam"],
  [selectBooks(1, 39), "old testament, पुरानो करार, पुराना नियम"],
  [selectBooks(1, 5), "torah, pentateuch"],
  [selectBooks(1, 66), "whole|entire|full bible, bible in a|one year, पूरा|पूरै|पूरी बाइबल"],
]);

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
    const firstLetter = matchBook(`1 ${name}`);
    const book = isBookName(name)
      ? matchBook(name)?.book
      : mayBeBook && firstLetter?.quality === "exact" && firstLetter.book;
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

function matchBookName(
  words: readonly Token[],
  isKnownWord: (token: Token) => boolean,
): BookCode | null {
  const lastWord = words.at(-1)!;
  if (isFunctionWord(lastWord) || isFunctionWord(words[0]!) || lastWord.term.length < 3)
    return null;
  if (words.length === 1 && NON_BOOK_WORDS.has(lastWord.term)) return null;
  const name = words
    .map(({ text }) => text)
    .join(" ")
    .replace(/^(\d) (?:st|nd|rd) /, "$1 ");
  for (const spelling of [name, name.replace(/(?:मा|लाई|बारे|ko|ma|['’]s)$/, ""), `1 ${name}`]) {
    const match = matchBook(spelling);
    const isNumbered = words.length === 1 || /^\d/.test(name) || match?.quality === "phonetic";
    const allowsInexact =
      isNumbered &&
      !isKnownWord(lastWord) &&
      lastWord.term.length > (match?.quality === "typo" ? 4 : 3);
    if (match && (match.quality === "exact" || allowsInexact)) return match.book;
  }
  return null;
}

/** Finds book names that have no chapter. "Job" and "Mark" match, so callers need other evidence. */
export function findBookMentions(
  tokens: readonly Token[],
  isKnownWord: (token: Token) => boolean,
): BookMention[] {
  const mentions: BookMention[] = [];
  for (let start = 0; start < tokens.length; start++) {
    for (let end = Math.min(tokens.length, start + 3); end > start; end--) {
      const book = matchBookName(tokens.slice(start, end), isKnownWord);
      if (!book) continue;
      mentions.push({ books: [book], start, end });
      start = end - 1;
      break;
    }
  }
  const groups = findBookGroups(tokens, isKnownWord);
  return [...mentions, ...groups.map(({ value, start, end }) => ({ books: value, start, end }))];
}
