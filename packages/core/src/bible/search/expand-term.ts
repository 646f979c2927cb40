import { getTypoAllowance, isWithinEditDistance } from "../../search/edit-distance";
import { createPhoneticKey } from "../../search/phonetic-key";
import { containsDevanagari } from "../../text/devanagari";
import { memoizeByText } from "../../text/memoize";
import { findTermsWithPrefix, getTerm, type TermRange, type VerseIndex } from "./verse-index";

/** The indexed terms that one query term stands for. */
export interface TermExpansion {
  /** The term itself or, when the text lacks it, its closest forms. */
  readonly best: readonly TermRange[];
  /** `best` and inflected forms. */
  readonly all: readonly TermRange[];
}

/** A shorter word is not treated as a stem: "sin" would match "sing". */
const MIN_STEM_LENGTH = { latin: 4, devanagari: 3 };
const MIN_PREFIX_LENGTH = 2;
const DEVANAGARI_BLOCK = ["\u0900", "\u0980"] as const;

/** Successive keystrokes visit the same prefixes. */
const getPrefixKey = memoizeByText(createPhoneticKey);

function findMisspelledTerms(index: VerseIndex, term: string): TermRange[] {
  const [startIndex, endIndex] = findTermsWithPrefix(index, term.charAt(0));
  const ranges: TermRange[] = [];
  for (let maxEdits = 1; maxEdits <= getTypoAllowance(term) && ranges.length === 0; maxEdits++) {
    for (let termIndex = startIndex; termIndex < endIndex; termIndex++) {
      const length = index.termOffsets[termIndex + 1]! - index.termOffsets[termIndex]!;
      if (
        Math.abs(length - term.length) <= maxEdits &&
        isWithinEditDistance(getTerm(index, termIndex), term, maxEdits)
      )
        ranges.push([termIndex, termIndex + 1]);
    }
  }
  return ranges;
}

/** Finds the Devanagari terms that sound like `term`, skipping each prefix that cannot. */
function findHomophones(index: VerseIndex, term: string): TermRange[] {
  const key = createPhoneticKey(term);
  const ranges: TermRange[] = [];
  const [endIndex] = findTermsWithPrefix(index, DEVANAGARI_BLOCK[1]);
  let [termIndex] = findTermsWithPrefix(index, DEVANAGARI_BLOCK[0]);
  let viablePrefix = "";
  while (termIndex < endIndex) {
    const candidate = getTerm(index, termIndex);
    while (!candidate.startsWith(viablePrefix)) viablePrefix = viablePrefix.slice(0, -1);
    const prefix = candidate.slice(0, viablePrefix.length + 1);
    const prefixKey = getPrefixKey(prefix);
    // A final nasal leaves the key when a consonant follows it.
    if (!key.startsWith(prefixKey.replace(/(?!^)[nm]$/, ""))) {
      termIndex = findTermsWithPrefix(index, prefix)[1];
      continue;
    }
    viablePrefix = prefix;
    if (prefix !== candidate) continue;
    if (prefixKey === key) ranges.push([termIndex, termIndex + 1]);
    termIndex++;
  }
  return ranges;
}

/** Returns the terms that start with one of `stems`, as ranges that do not overlap. */
function findInflections(index: VerseIndex, stems: readonly TermRange[]): TermRange[] {
  const ranges: TermRange[] = [];
  for (const stemRange of stems) {
    if (stemRange[0] < (ranges.at(-1)?.[1] ?? 0)) continue;
    const stem = getTerm(index, stemRange[0]);
    const minLength = containsDevanagari(stem) ? MIN_STEM_LENGTH.devanagari : MIN_STEM_LENGTH.latin;
    ranges.push(stem.length >= minLength ? findTermsWithPrefix(index, stem) : stemRange);
  }
  return ranges;
}

/** Matches a folded `term` as a word, else as an unfinished word, by sound, or as a misspelling. */
export function expandTerm(index: VerseIndex, term: string): TermExpansion {
  const prefixRange = findTermsWithPrefix(index, term);
  const [startIndex, endIndex] = prefixRange;
  let best: TermRange[] = [[startIndex, startIndex + 1]];
  if (startIndex === endIndex) {
    best = findHomophones(index, term);
    if (best.length === 0) best = findMisspelledTerms(index, term);
  } else if (getTerm(index, startIndex) !== term) {
    best = term.length >= MIN_PREFIX_LENGTH ? [prefixRange] : [];
    return { best, all: best };
  }
  return { best, all: findInflections(index, best) };
}
