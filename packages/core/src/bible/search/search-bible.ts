import type { ContentReader } from "../../content/content-reader";
import type { Bible, TextRange } from "../bible";
import { matchBook } from "../match-book";
import { parseReferenceList } from "../parse-reference";
import { readPassage } from "../passage";
import { createPromiseCache } from "../promise-cache";
import { createReference, encodeVerseId, type Reference } from "../reference";
import { expandTerm, type TermExpansion } from "./expand-term";
import {
  findNamedPassages,
  PASSAGE_DIRECTORY_PATH,
  type PassageDirectory,
  type PassageMatch,
} from "./passage-names";
import { type RankedVerses, rankVerses } from "./rank-verses";
import {
  findTermsWithPrefix,
  openVerseIndex,
  splitVerseTerms,
  UNSPACED_SCRIPT_RANGES,
  type VerseIndex,
} from "./verse-index";

export interface BibleSearchResult extends RankedVerses {
  /** True when the query is one or more typed references, whose verses are `verseIds`. */
  readonly isReference: boolean;
  readonly passages: readonly PassageMatch[];
  /** Returns the ranges of the matched words in the text of one of `verseIds`. */
  readonly findMatchRanges: (text: string) => TextRange[];
}

/** Searches a Bible that is on the device for words, phrases, passage names and references. */
export type BibleSearch = (bible: Bible, query: string) => Promise<BibleSearchResult>;

const MAX_QUERY_TERMS = 40;
const CACHED_INDEX_COUNT = 2;
const MIN_BOOK_PREFIX_LENGTH = 3;
const WORD_PATTERN = new RegExp(
  `[${UNSPACED_SCRIPT_RANGES}]|[^\\s${UNSPACED_SCRIPT_RANGES}.,;:!?()"“”‘«»।،—–-]+`,
  "g",
);

const EMPTY_RESULT: BibleSearchResult = {
  isReference: false,
  passages: [],
  verseIds: [],
  phraseCount: 0,
  isApproximate: false,
  findMatchRanges: () => [],
};

function findMatchRanges(
  index: VerseIndex,
  expansions: readonly TermExpansion[],
  text: string,
): TextRange[] {
  const termRanges = expansions.flatMap(({ all }) => all);
  const isMatchedTerm = (term: string): boolean => {
    const [termIndex] = findTermsWithPrefix(index, term);
    return termRanges.some(
      ([startIndex, endIndex]) => termIndex >= startIndex && termIndex < endIndex,
    );
  };
  return [...text.matchAll(WORD_PATTERN)]
    .filter(([word]) => splitVerseTerms(word).some(isMatchedTerm))
    .map((word) => [word.index, word.index + word[0].length]);
}

async function lookUpReferences(
  bible: Bible,
  references: readonly Reference[],
): Promise<BibleSearchResult> {
  const passages = await Promise.all(references.map((reference) => readPassage(bible, reference)));
  return {
    ...EMPTY_RESULT,
    isReference: true,
    passages: references.map((reference) => ({ reference, title: null, isTraditionalName: false })),
    verseIds: [...new Set(passages.flat().map(encodeVerseId))],
  };
}

function findBookByName(query: string, hasVerses: boolean): PassageMatch[] {
  const match = query.trim().length >= MIN_BOOK_PREFIX_LENGTH ? matchBook(query) : null;
  const isGuess = match?.quality === "typo" || match?.quality === "phonetic";
  if (!match || (isGuess && hasVerses)) return [];
  return [{ reference: createReference(match.book, 1), title: null, isTraditionalName: false }];
}

function flagVerses({ verseIds }: VerseIndex, flaggedVerseIds: ReadonlySet<number>): Uint8Array {
  return new Uint8Array(verseIds.length).map((_, verseIndex) =>
    flaggedVerseIds.has(verseIds[verseIndex]!) ? 1 : 0,
  );
}

/** The result caches the loaded indexes, so create it once. */
export function createBibleSearch(content: ContentReader): BibleSearch {
  const loadDirectory = createPromiseCache(1, (path: string) =>
    content.readJson<PassageDirectory>(path),
  );
  const loadIndex = createPromiseCache(CACHED_INDEX_COUNT, async (bible: Bible) => {
    if (!bible.readSearchIndex)
      throw new Error(`Translation "${bible.translation.id}" has no search index`);
    const [bytes, directory] = await Promise.all([
      bible.readSearchIndex(),
      loadDirectory(PASSAGE_DIRECTORY_PATH),
    ]);
    const index = openVerseIndex(bytes);
    return {
      index,
      directory,
      familiarFlags: flagVerses(index, new Set(directory.familiarVerseIds)),
    };
  });

  return async (bible, query) => {
    const references = parseReferenceList(query);
    if (references.length > 0) return lookUpReferences(bible, references);
    const terms = splitVerseTerms(query).slice(0, MAX_QUERY_TERMS);
    if (terms.length === 0) return EMPTY_RESULT;

    const { index, directory, familiarFlags } = await loadIndex(bible);
    const expansions = terms.map((term) => expandTerm(index, term));
    const ranked = rankVerses(index, expansions, familiarFlags);
    const isQuoted = /^\s*["“].*["”]\s*$/.test(query);
    return {
      ...ranked,
      verseIds: isQuoted ? ranked.verseIds.slice(0, ranked.phraseCount) : ranked.verseIds,
      isReference: false,
      passages: [
        ...findBookByName(query, ranked.verseIds.length > 0),
        ...findNamedPassages(directory, query),
      ],
      findMatchRanges: (text) => findMatchRanges(index, expansions, text),
    };
  };
}
