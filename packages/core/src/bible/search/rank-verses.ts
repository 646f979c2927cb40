import type { TermExpansion } from "./expand-term";
import { MAX_WORD_POSITION, type TermRange, type VerseIndex } from "./verse-index";

export interface RankedVerses {
  /** Verse ids (BBCCCVVV), best first. */
  readonly verseIds: readonly number[];
  /** How many leading `verseIds` hold the query as an exact phrase. */
  readonly phraseCount: number;
  /** True when no verse has every word, and `verseIds` have most of them. */
  readonly isApproximate: boolean;
}

/** For each query term in order, the indexed terms that match it. */
type QueryRanges = readonly (readonly TermRange[])[];

const TIER_COUNT = 4;
const MIN_APPROXIMATE_TERM_COUNT = 3;
const MIN_APPROXIMATE_TERM_FRACTION = 0.6;
const MAX_APPROXIMATE_RESULTS = 50;

/** One byte per word of a Bible, reused so that a keystroke does not allocate a megabyte. */
let scratchCounts = new Uint8Array(0);

/** Returns per verse how many leading query terms it contains. */
function countMatchedTerms(index: VerseIndex, query: QueryRanges): Uint8Array {
  const { postingOffsets, postingVerses } = index;
  const counts = new Uint8Array(index.verseIds.length);
  query.forEach((ranges, queryPosition) => {
    for (const [startIndex, endIndex] of ranges) {
      const endOffset = postingOffsets[endIndex]!;
      for (let offset = postingOffsets[startIndex]!; offset < endOffset; offset++) {
        const verseIndex = postingVerses[offset]!;
        if (counts[verseIndex] === queryPosition) counts[verseIndex] = queryPosition + 1;
      }
    }
  });
  return counts;
}

/**
 * Flags the verses that hold the query terms consecutively. Each occurrence counts towards the
 * word at which its phrase would start, so a start that every term counts is a match.
 */
function flagPhraseVerses(
  index: VerseIndex,
  query: QueryRanges,
  termCounts: Uint8Array,
): Uint8Array {
  if (query.length === 1) return countMatchedTerms(index, query);
  const { postingOffsets, postingVerses, postingPositions, verseWordOffsets } = index;
  const flags = new Uint8Array(termCounts.length);
  if (scratchCounts.length < postingVerses.length)
    scratchCounts = new Uint8Array(postingVerses.length);
  const countsByStart = scratchCounts.fill(0);
  query.forEach((ranges, queryPosition) => {
    for (const [startIndex, endIndex] of ranges) {
      const endOffset = postingOffsets[endIndex]!;
      for (let offset = postingOffsets[startIndex]!; offset < endOffset; offset++) {
        const verseIndex = postingVerses[offset]!;
        if (termCounts[verseIndex] !== query.length) continue;
        const position = postingPositions[offset]!;
        if (position < queryPosition || position === MAX_WORD_POSITION) continue;
        const phraseStart = verseWordOffsets[verseIndex]! + position - queryPosition;
        if (++countsByStart[phraseStart]! === query.length) flags[verseIndex] = 1;
      }
    }
  });
  return flags;
}

/** Ranks by the rarity of the words that a verse has, for a quotation remembered from another translation. */
function rankApproximateMatches(index: VerseIndex, query: QueryRanges): number[] {
  const { verseIds, postingOffsets, postingVerses } = index;
  const scores = new Float32Array(verseIds.length);
  const termCounts = new Uint8Array(verseIds.length);
  const lastMatchedTerm = new Uint8Array(verseIds.length);
  const minTermCount = Math.ceil(query.length * MIN_APPROXIMATE_TERM_FRACTION);
  const candidates: number[] = [];
  query.forEach((ranges, queryPosition) => {
    const postingLists = ranges.map(([start, end]) =>
      postingVerses.subarray(postingOffsets[start], postingOffsets[end]),
    );
    const rarity = Math.log(
      1 + verseIds.length / postingLists.reduce((sum, { length }) => sum + length, 0),
    );
    for (const postings of postingLists) {
      for (let offset = 0; offset < postings.length; offset++) {
        const verseIndex = postings[offset]!;
        if (lastMatchedTerm[verseIndex] === queryPosition + 1) continue;
        lastMatchedTerm[verseIndex] = queryPosition + 1;
        scores[verseIndex]! += rarity;
        if (++termCounts[verseIndex]! === minTermCount) candidates.push(verseIndex);
      }
    }
  });
  return candidates
    .sort((left, right) => scores[right]! - scores[left]! || left - right)
    .slice(0, MAX_APPROXIMATE_RESULTS)
    .map((verseIndex) => verseIds[verseIndex]!);
}

function countIndexedTerms(ranges: readonly TermRange[]): number {
  return ranges.reduce((sum, [startIndex, endIndex]) => sum + endIndex - startIndex, 0);
}

/**
 * Ranks the verses that have every term in four tiers: the exact phrase, the inflected phrase,
 * the exact words, and inflected words. A tier lists the verse indexes that are set in
 * `familiarFlags` first, then the others in Bible order.
 */
export function rankVerses(
  index: VerseIndex,
  expansions: readonly TermExpansion[],
  familiarFlags: Uint8Array,
): RankedVerses {
  const termCount = expansions.length;
  const inflectedQuery = expansions.map(({ all }) => all);
  const termCounts = countMatchedTerms(index, inflectedQuery);
  if (!termCounts.includes(termCount)) {
    const isApproximate = termCount >= MIN_APPROXIMATE_TERM_COUNT;
    return {
      verseIds: isApproximate ? rankApproximateMatches(index, inflectedQuery) : [],
      phraseCount: 0,
      isApproximate,
    };
  }

  // Only a term with inflections can match inexactly, and the most frequent words have none.
  const inflectable = expansions.filter(
    ({ best, all }) => countIndexedTerms(all) > countIndexedTerms(best),
  );
  const exactCounts = countMatchedTerms(
    index,
    inflectable.map(({ best }) => best),
  );
  const inflectedPhrases = flagPhraseVerses(index, inflectedQuery, termCounts);
  const exactPhrases =
    inflectable.length > 0 && inflectedPhrases.includes(1)
      ? flagPhraseVerses(
          index,
          expansions.map(({ best }) => best),
          termCounts,
        )
      : inflectedPhrases;

  /** Two groups per tier: its familiar verses, then its others. */
  const groups = Array.from({ length: 2 * TIER_COUNT }, (): number[] => []);
  const { verseIds } = index;
  for (let verseIndex = 0; verseIndex < termCounts.length; verseIndex++) {
    if (termCounts[verseIndex] !== termCount) continue;
    const isPhrase = inflectedPhrases[verseIndex] === 1;
    const isExact = isPhrase
      ? exactPhrases[verseIndex] === 1
      : exactCounts[verseIndex] === inflectable.length;
    const tierIndex = (isPhrase ? 0 : 2) + (isExact ? 0 : 1);
    groups[2 * tierIndex + (familiarFlags[verseIndex] ? 0 : 1)]!.push(verseIds[verseIndex]!);
  }
  const [familiarPhrases = [], otherPhrases = [], ...lowerGroups] = groups;
  return {
    verseIds: familiarPhrases.concat(otherPhrases, ...lowerGroups),
    phraseCount: familiarPhrases.length + otherPhrases.length,
    isApproximate: false,
  };
}
