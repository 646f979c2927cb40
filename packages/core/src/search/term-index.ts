import { getTypoAllowance, isWithinEditDistance } from "./edit-distance";
import { createPhoneticKey } from "./phonetic-key";

interface TermEntry {
  readonly term: string;
  readonly phoneticKey: string;
  /** Flat pairs of document index and field weight. */
  readonly postings: number[];
}

/** An in-memory inverted index with prefix, phonetic and typo-tolerant lookup. */
export interface TermIndex {
  readonly entries: TermEntry[];
  readonly entriesByTerm: Map<string, TermEntry>;
}

const MATCH_QUALITY = {
  exact: 1,
  prefix: 0.8,
  phonetic: 0.5,
  typo: 0.4,
  phoneticPrefix: 0.2,
  phoneticTypo: 0.1,
};
const MIN_PHONETIC_PREFIX_LENGTH = 3;

export function createTermIndex(): TermIndex {
  return { entries: [], entriesByTerm: new Map() };
}

/** Adds the folded `terms` of one field of a document. */
export function addTerms(
  index: TermIndex,
  documentIndex: number,
  terms: readonly string[],
  weight: number,
): void {
  for (const term of terms) {
    let entry = index.entriesByTerm.get(term);
    if (!entry) {
      entry = { term, phoneticKey: createPhoneticKey(term), postings: [] };
      index.entriesByTerm.set(term, entry);
      index.entries.push(entry);
    }
    entry.postings.push(documentIndex, weight);
  }
}

function createTermMatcher(queryTerm: string, allowTypos: boolean): (entry: TermEntry) => number {
  const queryKey = createPhoneticKey(queryTerm);
  const maxEdits = allowTypos ? getTypoAllowance(queryTerm) : 0;
  const maxKeyEdits = allowTypos ? Math.min(1, getTypoAllowance(queryKey)) : 0;
  const allowsKeyPrefix =
    queryKey.length >= MIN_PHONETIC_PREFIX_LENGTH || (allowTypos && queryKey.length > 1);
  return ({ term, phoneticKey }) => {
    if (term.startsWith(queryTerm))
      return term === queryTerm ? MATCH_QUALITY.exact : MATCH_QUALITY.prefix;
    if (phoneticKey === queryKey) return MATCH_QUALITY.phonetic;
    if (maxEdits > 0 && isWithinEditDistance(term, queryTerm, maxEdits)) return MATCH_QUALITY.typo;
    if (allowsKeyPrefix && phoneticKey.startsWith(queryKey)) return MATCH_QUALITY.phoneticPrefix;
    if (maxKeyEdits > 0 && isWithinEditDistance(phoneticKey, queryKey, maxKeyEdits))
      return MATCH_QUALITY.phoneticTypo;
    return 0;
  };
}

function scoreQueryTerm(
  index: TermIndex,
  documentCount: number,
  queryTerm: string,
  allowTypos: boolean,
): Float32Array {
  const scores = new Float32Array(documentCount);
  const getMatchQuality = createTermMatcher(queryTerm, allowTypos);
  for (const entry of index.entries) {
    const quality = getMatchQuality(entry);
    if (quality === 0) continue;
    const { postings } = entry;
    for (let offset = 0; offset < postings.length; offset += 2) {
      const documentIndex = postings[offset]!;
      const score = quality * postings[offset + 1]!;
      if (score > scores[documentIndex]!) scores[documentIndex] = score;
    }
  }
  return scores;
}

/** Returns a score per document index. A document that misses any of `queryTerms` scores 0. */
export function scoreDocuments(
  index: TermIndex,
  documentCount: number,
  queryTerms: readonly string[],
  allowTypos: boolean,
): Float32Array {
  const [totals = new Float32Array(documentCount), ...otherScores] = queryTerms.map((term) =>
    scoreQueryTerm(index, documentCount, term, allowTypos),
  );
  for (const scores of otherScores) {
    for (let documentIndex = 0; documentIndex < documentCount; documentIndex++) {
      const total = totals[documentIndex]!;
      const score = scores[documentIndex]!;
      totals[documentIndex] = total > 0 && score > 0 ? total + score : 0;
    }
  }
  return totals;
}

/** Returns whether any indexed term starts with `prefix`. */
export function hasTermWithPrefix(index: TermIndex, prefix: string): boolean {
  return (
    index.entriesByTerm.has(prefix) || index.entries.some(({ term }) => term.startsWith(prefix))
  );
}
