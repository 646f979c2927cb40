import { getTypoAllowance, isWithinEditDistance } from "../search/edit-distance";
import { splitSearchTerms } from "../search/fold-text";
import { createPhoneticKey } from "../search/phonetic-key";
import { containsDevanagari } from "../text/devanagari";
import { memoizeByText } from "../text/memoize";
import { type BookCode, BOOKS } from "./books";

export interface BookMatch {
  readonly book: BookCode;
  readonly quality: "exact" | "prefix" | "phonetic" | "typo";
}

interface NameKey {
  /** `"1"` to `"3"`, or empty for an unnumbered book. */
  readonly ordinal: string;
  readonly letters: string;
}

interface NameEntry extends NameKey {
  readonly book: BookCode;
  /** Null for a name in Latin script. */
  readonly phoneticKey: string | null;
  readonly isAbbreviation: boolean;
}

const ORDINAL_PATTERNS = [
  /^(?:(?:1st|i|first|पहिलो|पहला|पहली|pahilo|pahla) |1 ?)/,
  /^(?:(?:2nd|ii|second|दोस्रो|दोश्रो|दूसरा|दूसरी|dosro|dusra) |2 ?)/,
  /^(?:(?:3rd|iii|third|तेस्रो|तेश्रो|तीसरा|तीसरी|tesro|tisra) |3 ?)/,
];
const TITLE_PREFIX_PATTERN = /^(?:the )?(?:(?:gospel|book) (?:of|according to) |st |saint )/;
const TITLE_SUFFIX_PATTERN = /(?:को| का| की| रचित)(?: सुसमाचार| पुस्तक| पत्र)?$/;
const MIN_PREFIX_LENGTH = 2;
const MIN_PHONETIC_TYPO_LENGTH = 6;
const MAX_ABBREVIATION_LENGTH = 4;

let nameEntries: NameEntry[] | undefined;

function createNameKey(name: string): NameKey {
  const words = splitSearchTerms(name)
    .join(" ")
    .replace(TITLE_PREFIX_PATTERN, "")
    .replace(TITLE_SUFFIX_PATTERN, "");
  const ordinalIndex = ORDINAL_PATTERNS.findIndex((pattern) => pattern.test(words));
  return {
    ordinal: ordinalIndex < 0 ? "" : String(ordinalIndex + 1),
    letters: words.replace(ORDINAL_PATTERNS[ordinalIndex] ?? "", "").replace(/ /g, ""),
  };
}

function listNameEntries(): NameEntry[] {
  nameEntries ??= BOOKS.flatMap(({ code, names, aliases }) => {
    const fullNames = Object.values(names);
    return [...fullNames, code, ...aliases].map((name) => {
      const key = createNameKey(name);
      return {
        ...key,
        book: code,
        phoneticKey: containsDevanagari(key.letters) ? createPhoneticKey(key.letters) : null,
        isAbbreviation: !fullNames.includes(name) && key.letters.length <= MAX_ABBREVIATION_LENGTH,
      };
    });
  });
  return nameEntries;
}

function isTypoOf(entry: NameEntry, letters: string, maxEdits: number): boolean {
  return (
    !entry.isAbbreviation &&
    maxEdits <= getTypoAllowance(letters) &&
    isWithinEditDistance(entry.letters, letters, maxEdits)
  );
}

/** Matches an English, Nepali, Hindi or romanised book name, abbreviation or misspelling. */
export const matchBook = memoizeByText((name): BookMatch | null => {
  const { ordinal, letters } = createNameKey(name);
  if (letters.length < MIN_PREFIX_LENGTH) return null;
  const phoneticKey = createPhoneticKey(letters);
  const maxKeyEdits = letters.length >= MIN_PHONETIC_TYPO_LENGTH ? 1 : 0;
  const entries = listNameEntries().filter((entry) => entry.ordinal === ordinal);
  const matchers: [BookMatch["quality"], (entry: NameEntry) => boolean][] = [
    ["exact", (entry) => entry.letters === letters],
    ["prefix", (entry) => entry.letters.startsWith(letters)],
    ["phonetic", (entry) => entry.phoneticKey === phoneticKey],
    ["typo", (entry) => isTypoOf(entry, letters, 1)],
    ["typo", (entry) => isTypoOf(entry, letters, 2)],
    [
      "typo",
      (entry) =>
        entry.phoneticKey?.[0] === phoneticKey[0] &&
        isWithinEditDistance(entry.phoneticKey ?? "", phoneticKey, maxKeyEdits),
    ],
  ];
  for (const [quality, isMatch] of matchers) {
    const entry = entries.find(isMatch);
    if (entry) return { book: entry.book, quality };
  }
  return null;
});
