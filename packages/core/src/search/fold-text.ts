import { convertDigitsToAscii } from "../text/devanagari";

const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;

/** Latin accents, soft hyphens, zero-width characters and apostrophes. */
const IGNORED_PATTERN = /[\u0300-\u036F]|[\u00AD\u200B\uFEFF'’ʼ]|\u200C|\u200D/g;

/** Explicit ranges, because Hermes matches them about six times faster than `\p{L}`. */
const TERM_PATTERN =
  /[a-z0-9\u00DF-\u00F6\u00F8-\u05BD\u05D0-\u05F2\u0620-\u0669\u066E-\u06D3\u06D5-\u0963\u0971-\u1FFF\u3040-\uD7FF]+/g;

/** Folds case, accents, joiners and Devanagari digits for every search. Vowel signs are kept. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText.replace(/'/g, "");
  return convertDigitsToAscii(lowerCaseText.normalize("NFKD").replace(IGNORED_PATTERN, ""));
}

/** Returns the folded words of `text`, in order. */
export function splitSearchTerms(text: string): string[] {
  return foldText(text).match(TERM_PATTERN) ?? [];
}
