import { type Replacements, type Token, tokenize } from "../../language/tokens";

const PHRASE_WORD_VARIANTS: Replacements = [
  // People often omit the nasal mark: नहीं is also नही.
  [/ँ|ं$/g, ""],
  // normalizeTerm turns the न of थुन्छ into a nasal mark, which the prefix थुन* would not match.
  [/न\*$/, "ंछ*"],
];

const TOKEN_BASE_FORMS: Replacements = [
  // The Nepali emphatic: प्राणै is प्राण, and जिउँदै is जिउँदो.
  [/(...)ै$/, "$1"],
  [/(...)ै$/, "$1ो"],
  // Hindi gender and number: पटकती is पटकता, and डालेगी is डालेगा.
  [/(..[तग])ि$/, "$1ा"],
  [/(..[^aeiou]t)[ie]$/, "$1a"],
];

function listVariants(word: string, replacements: Replacements): string[] {
  return replacements
    .map(([pattern, replacement]) => word.replace(pattern, replacement))
    .filter((variant) => variant !== word);
}

/** Returns `phrase` with the other spellings of each word as its alternatives. */
export function addSpellingVariants(phrase: string): string {
  return phrase.replace(/[^\s|]+/g, (word) =>
    [word, ...listVariants(word, PHRASE_WORD_VARIANTS)].join("|"),
  );
}

/** Returns `token` with the further stems that the crisis phrases rely on. */
export function addBaseForms(token: Token): Token {
  const baseTokens = listVariants(token.term, TOKEN_BASE_FORMS).flatMap(tokenize);
  return { ...token, forms: [token, ...baseTokens].flatMap(({ forms }) => forms) };
}
