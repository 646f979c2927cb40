import { type BookCode, BOOKS, getBook } from "../../bible/books";
import { matchBook } from "../../bible/match-book";
import { NON_BOOK_WORDS } from "./citations";
import { isFunctionWord } from "./function-words";
import { createLexicon } from "./lexicon";
import { createTermSet, doSpansOverlap, joinTerms, type Span, type Token } from "./tokens";

interface BookMention extends Span {
  readonly books: readonly BookCode[];
}

/** Books whose names are also personal names or everyday words. */
export const AMBIGUOUS_BOOKS =
  "NUM JOS JDG RUT 1SA 2SA 1KI 2KI EZR EST JOB SNG ISA JER DAN JOL AMO JON MIC MAT MRK LUK JHN ACT 1TI 2TI TIT JAS 1PE 2PE 1JN 2JN 3JN JUD".split(
    " ",
  );

/** The words around a name that make it a person's or a common noun: "my friend Mark", "his job". */
const NON_BOOK_LEADERS = createTermSet(`my his her their our your a no new this that friend brother
  sister son daughter uncle aunt pastor cousin neighbour neighbor husband wife mero meri mera`);
const PERSON_PREDICATE_PATTERN =
  /^(?:just |has |had )?(?:lost|got|died|passed|failed|asked|wants|needs|feels|broke|moved|quit|cant|from (?:our|my|church)|(?:dai|didi|bhai|uncle|aunty)\b|(?:mum|mom|dad|wife|husband|baby|birthday|exam|cancer)|is (?:in hospital|sick|ill|very|really|(?:hav|gett|go|leav|struggl|mov)ing))/;
const NUMBER_LIST_PATTERN =
  /(?:\b(?:1|1 st|first)(?: and| to)?(?: 2(?: and)?)?|(?:पहिलो|पहला|1) (?:र|और|ra|aur))$/;
const RANGE_WORDS = createTermSet("to through thru till until देखि से dekhi se");

function selectBooks(firstNumber: number, lastNumber: number): BookCode[] {
  return BOOKS.slice(firstNumber - 1, lastNumber).map(({ code }) => code);
}

/** Returns 1 and 2 Timothy for either of them. */
function listNumberedBooks(book: BookCode): BookCode[] {
  return BOOKS.map(({ code }) => code).filter(
    (code) => /^\d/.test(code) && code.endsWith(book.slice(1)),
  );
}

const findBookGroups = createLexicon<BookCode[]>([
  [selectBooks(40, 43), "gospels, चार|चारै|चारों सुसमाचार"],
  [selectBooks(40, 66), "new testament, nt, नयाँ करार, नया नियम, naya karar|niyam"],
  [selectBooks(1, 39), "old testament, पुरानो करार, पुराना नियम"],
  [selectBooks(1, 5), "torah, pentateuch, books of moses, first five|5 books"],
  [selectBooks(6, 17), "historical|history books"],
  [selectBooks(18, 22), "wisdom|poetry|poetic books|literature"],
  [selectBooks(23, 27), "major prophets"],
  [selectBooks(28, 39), "minor prophets, साना|छोटे अगमवक्ता*|भविष्यद्वक्ता*|नबी"],
  [
    selectBooks(45, 57),
    "pauls|pauline letters|epistles, letters|epistles of paul, पावलका|पौलुस ~ पत्रहरू|पत्रियाँ|पत्रों",
  ],
  [selectBooks(54, 56), "pastoral letters|epistles"],
  [["EPH", "PHP", "COL", "PHM"], "prison letters|epistles"],
  [selectBooks(62, 64), "letters|epistles of john, johns ~ letters|epistles, three|3 johns"],
  [selectBooks(1, 66), "whole|entire|full bible, bible in a|one year, पूरा|पूरै|पूरी बाइबल"],
]);

function matchBookName(
  words: readonly Token[],
  isKnownWord: (token: Token) => boolean,
): BookCode[] {
  const lastWord = words.at(-1)!;
  if (isFunctionWord(lastWord) || isFunctionWord(words[0]!) || lastWord.term.length < 3) return [];
  if (words.length === 1 && NON_BOOK_WORDS.has(lastWord.term)) return [];
  const name = words
    .map(({ text }) => text)
    .join(" ")
    .replace(/^(\d) (?:st|nd|rd) /, "$1 ");
  const stem = name.replace(/(?:मा|लाई|बारे|देखि|सम्म|ko|ma|['’]s|(?<=[yr])s)$/, "");
  const numberedSpellings = words.length === 1 ? [`1 ${name}`, `1 ${stem}`] : [];
  for (const spelling of [name, stem, ...numberedSpellings]) {
    const match = matchBook(spelling);
    const isNumbered = words.length === 1 || /^\d/.test(name) || match?.quality === "phonetic";
    const allowsInexact =
      isNumbered &&
      !isKnownWord(lastWord) &&
      lastWord.term.length > (match?.quality === "typo" ? 4 : 3);
    if (match && (match.quality === "exact" || allowsInexact))
      return [name, stem].includes(spelling) ? [match.book] : listNumberedBooks(match.book);
  }
  return [];
}

function isPersonOrNoun(tokens: readonly Token[], { books, start, end }: BookMention): boolean {
  return (
    end - start === 1 &&
    AMBIGUOUS_BOOKS.includes(books[0]!) &&
    (NON_BOOK_LEADERS.has(tokens[start - 1]?.term ?? "") ||
      PERSON_PREDICATE_PATTERN.test(joinTerms(tokens.slice(end))))
  );
}

/** Adds the books that "1 and 2 Peter" and "Genesis to Numbers" imply before their last name. */
function expandMention(
  tokens: readonly Token[],
  mention: BookMention,
  previous: BookMention | undefined,
): BookMention {
  const { code, number } = getBook(mention.books.at(-1)!);
  const isNumberList =
    /^\d/.test(code) && NUMBER_LIST_PATTERN.test(joinTerms(tokens.slice(0, mention.start)));
  const isRange =
    previous?.end === mention.start - 1 && RANGE_WORDS.has(tokens[previous.end]!.term);
  const firstBook = isNumberList ? listNumberedBooks(code)[0] : isRange && previous.books[0];
  const books = firstBook ? selectBooks(getBook(firstBook).number, number) : [];
  return books.length > 0 ? { ...mention, books } : mention;
}

/** Finds book names that have no chapter, and the names of groups of books. */
export function findBookMentions(
  tokens: readonly Token[],
  isKnownWord: (token: Token) => boolean,
): BookMention[] {
  const mentions: BookMention[] = [];
  for (let start = 0; start < tokens.length; start++) {
    for (let end = Math.min(tokens.length, start + 3); end > start; end--) {
      const books = matchBookName(tokens.slice(start, end), isKnownWord);
      if (books.length === 0) continue;
      mentions.push({ books, start, end });
      start = end - 1;
      break;
    }
  }
  const groups = findBookGroups(tokens, isKnownWord);
  return [
    ...mentions
      .filter(
        (mention) =>
          !isPersonOrNoun(tokens, mention) &&
          !groups.some((group) => doSpansOverlap(group, mention)),
      )
      .map((mention, index, all) => expandMention(tokens, mention, all[index - 1])),
    ...groups.map(({ value, start, end }) => ({ books: value, start, end })),
  ];
}
