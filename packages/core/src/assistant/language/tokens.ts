import { parseChord } from "../../music/chord";
import { foldText } from "../../search/fold-text";
import { containsDevanagari, convertDigitsToAscii } from "../../text/devanagari";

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

const WORD_PATTERN =
  /[A-Za-zÀ-ÿ][A-Za-zÀ-ÿ0-9#♯♭'’/+°]*|\d+(?:[./:]\d+)?|(?:[\u0900-\u0963]|[\u0971-\u097F]|\u200C|\u200D)+|[,.;!?।\n]/g;
const CLAUSE_END_PATTERN = /^[,.;!?।\n]$/;
const POSTPOSITION_PATTERN =
  /(?:हरु)?(?:को|का|कि|मा|लाइ|ले|बाट|संग|सित|देखि|बारे|सम्म|मै|कै)?$|(?:haru)?(?:ko|ma|lai|bata|sanga)$|haru$/;
const INFLECTIONS: readonly (readonly [RegExp, string])[] = [
  [/(?:ें|ों|ओं|एं)$/, ""],
  // The Hindi oblique and plural: गुस्से is गुस्सा, and बीमारियों is बीमारी.
  [/(...)(?:े|ों)$/, "$1ा"],
  [/(?:ियों|ियां)$/, "ि"],
  [/([^s])s$/, "$1"],
  [/(ch|sh|ss|x|z)es$/, "$1"],
  [/ie[sd]$/, "y"],
  [/(?:ing|ed)$/, ""],
  [/(?:ing|ed)$/, "e"],
  [/(.)\1(?:ing|ed)$/, "$1"],
];
const MIN_ENGLISH_STEM_LENGTH = 3;

// prettier-ignore
const DEVANAGARI_VARIANTS: Record<string, string> = {
  "ी": "ि", "ू": "ु", "ई": "इ", "ऊ": "उ", "ँ": "ं", "श": "स", "ष": "स", "व": "ब", "़": "",
};

/** Folds a word, and merges the Devanagari letters that people interchange: शान्ति and सांती. */
export function normalizeTerm(word: string): string {
  const term = foldText(word);
  if (!containsDevanagari(term)) return term;
  return [...term.replace(/[ङञणनम]्(?=[क-घच-झट-ढत-धप-भ])/g, "ं").replace(/्$/, "")]
    .map((letter) => DEVANAGARI_VARIANTS[letter] ?? letter)
    .join("");
}

function listForms(term: string): string[] {
  const minLength = containsDevanagari(term) ? 2 : MIN_ENGLISH_STEM_LENGTH;
  const stems = [
    term.replace(POSTPOSITION_PATTERN, ""),
    ...INFLECTIONS.map(([pattern, replacement]) => term.replace(pattern, replacement)),
  ];
  return [...new Set([term, ...stems.filter((stem) => stem.length >= minLength)])];
}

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
