import { parseChord } from "../../music/chord";
import { foldText } from "../../search/fold-text";
import { createPhoneticKey } from "../../search/phonetic-key";
import { containsDevanagari, convertDigitsToAscii } from "../../text/devanagari";
import { memoizeByText } from "../../text/memoize";

export interface Token {
  /** As typed, with ASCII digits. */
  readonly text: string;
  readonly term: string;
  /** `term` and its stems. */
  readonly forms: readonly string[];
  /** The offset in the prompt. */
  readonly offset: number;
  /** Increases after each comma or sentence end. */
  readonly clauseIndex: number;
  /** True after a colon, an arrow or a sentence end, which also end a list. */
  readonly followsBreak: boolean;
}

/** A range of token indexes. `end` is exclusive. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export type Replacements = readonly (readonly [pattern: RegExp, replacement: string])[];

const WORD_PATTERN =
  /[A-Za-zÀ-ÿ][A-Za-zÀ-ÿ0-9#♯♭'’/+°]*|\d+(?:[./:]\d+)?|(?:[\u0900-\u0963]|[\u0971-\u097F]|\u200C|\u200D)+|[,.;!?।\n]/g;
const CLAUSE_END_PATTERN = /^[,.;!?।\n]$/;
const DEVANAGARI_SUFFIXES: Replacements = [
  // The Nepali plural and postpositions.
  [/(?:हरु)?(?:को|का|कि|मा|लाइ|ले|बाट|संग|सित|देखि|बारे|सम्म|मै|कै)?$/, ""],
  [/(?:ें|ों|ओं|एं)$/, ""],
  // The Hindi oblique and plural: गुस्से is गुस्सा, and बीमारियों is बीमारी.
  [/(...)(?:े|ों)$/, "$1ा"],
  [/(?:ियों|ियां)$/, "ि"],
];
const LATIN_SUFFIXES: Replacements = [
  [/(?:haru)?(?:ko|ma|lai|bata|sanga)$|haru$/, ""],
  [/([^s])s$/, "$1"],
  [/(ch|sh|ss|x|z)es$/, "$1"],
  [/ie[sd]$/, "y"],
  [/(?:ing|ed)$/, ""],
  [/(?:ing|ed)$/, "e"],
  [/(.)\1(?:ing|ed)$/, "$1"],
];
const MIN_STEM_LENGTHS = { devanagari: 2, latin: 3 };

// oxfmt-ignore
const DEVANAGARI_VARIANTS: Record<string, string> = {
  "ी": "ि", "ू": "ु", "ई": "इ", "ऊ": "उ", "ँ": "ं", "श": "स", "ष": "स", "व": "ब", "़": "",
};
const DEVANAGARI_VARIANT_PATTERN = new RegExp(
  `[${Object.keys(DEVANAGARI_VARIANTS).join("")}]`,
  "g",
);

/** Folds a word, and merges the Devanagari letters that people interchange: शान्ति and सांती. */
export const normalizeTerm = memoizeByText((word): string => {
  const term = foldText(word);
  if (!containsDevanagari(term)) return term;
  return term
    .replace(/[ङञणनम]्(?=[क-घच-झट-ढत-धप-भ])/g, "ं")
    .replace(/्$/, "")
    .replace(DEVANAGARI_VARIANT_PATTERN, (letter) => DEVANAGARI_VARIANTS[letter]!);
});

/** Returns a normalised `term` and its stems. */
export const listForms = memoizeByText((term): readonly string[] => {
  const isDevanagari = containsDevanagari(term);
  const minLength = isDevanagari ? MIN_STEM_LENGTHS.devanagari : MIN_STEM_LENGTHS.latin;
  const forms = [term];
  for (const [pattern, replacement] of isDevanagari ? DEVANAGARI_SUFFIXES : LATIN_SUFFIXES) {
    const stem = term.replace(pattern, replacement);
    if (stem.length >= minLength && !forms.includes(stem)) forms.push(stem);
  }
  return forms;
});

/** Splits a prompt into words, numbers and chord symbols. `"15mins"` is two tokens, `"D/F#"` one. */
export function tokenize(prompt: string): Token[] {
  const tokens: Token[] = [];
  let clauseIndex = 0;
  for (const { 0: word, index } of convertDigitsToAscii(prompt).matchAll(WORD_PATTERN)) {
    if (CLAUSE_END_PATTERN.test(word)) {
      clauseIndex++;
      continue;
    }
    // "1564" is four chord numbers.
    const isProgression = /^(?!.*(.).*\1)[1456]{4}$/.test(word);
    const isCompound = /^[a-z]/i.test(word) && !parseChord(word);
    for (const part of word.matchAll(isProgression ? /./g : isCompound ? /\d+|[^\d/+]+/g : /.+/g)) {
      const term = normalizeTerm(part[0]);
      const offset = index + part.index;
      const previous = tokens.at(-1);
      const gap = prompt.slice(previous ? previous.offset + previous.text.length : 0, offset);
      const followsBreak = /[:>→=.;?।\n]/.test(gap);
      tokens.push({
        text: part[0],
        term,
        forms: listForms(term),
        offset,
        clauseIndex,
        followsBreak,
      });
    }
  }
  return tokens;
}

export function getShortestForm({ forms }: Pick<Token, "forms">): string {
  return forms.reduce((shortest, form) => (form.length < shortest.length ? form : shortest));
}

export function doSpansOverlap(left: Span, right: Span): boolean {
  return left.start < right.end && right.start < left.end;
}

export function isInsideSpans(tokenIndex: number, spans: readonly Span[]): boolean {
  return spans.some(({ start, end }) => tokenIndex >= start && tokenIndex < end);
}

/** Returns the set of the normalised words in `text`, which whitespace separates. */
export function createTermSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/).map(normalizeTerm));
}

export function getSpanText(tokens: readonly Token[], { start, end }: Span): string {
  return tokens
    .slice(start, end)
    .map(({ text }) => text)
    .join(" ");
}

export function joinTerms(tokens: readonly Token[]): string {
  return tokens.map(({ term }) => term).join(" ");
}

export const getPhoneticKey = memoizeByText(createPhoneticKey);
