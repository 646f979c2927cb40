// The phrases in this directory are model-written, in the syntax of createLexicon.
import { isFunctionWord } from "../../language/function-words";
import type { LexiconMatch } from "../../language/lexicon";
import type { Token } from "../../language/tokens";
import { ABUSE_CONCEPTS } from "./abuse-concepts";
import { CONTEXT_CONCEPTS } from "./context-concepts";
import { DESPAIR_CONCEPTS } from "./despair-concepts";
import { HINT_CONCEPTS } from "./hint-concepts";
import { IDIOMS } from "./idioms";
import { MEDICAL_CONCEPTS } from "./medical-concepts";
import { createMultilingualLexicon } from "./multilingual-lexicon";

const CRISIS_CONCEPTS = {
  ...CONTEXT_CONCEPTS,
  ...HINT_CONCEPTS,
  ...DESPAIR_CONCEPTS,
  ...ABUSE_CONCEPTS,
  ...MEDICAL_CONCEPTS,
  idiom: IDIOMS,
};

export type CrisisConcept = keyof typeof CRISIS_CONCEPTS;
export type ConceptMatch = LexiconMatch<CrisisConcept>;

const findMatches = createMultilingualLexicon(CRISIS_CONCEPTS);

export function isContextConcept(concept: CrisisConcept): boolean {
  return concept === "idiom" || concept in CONTEXT_CONCEPTS;
}

export function isHintConcept(concept: CrisisConcept): boolean {
  return concept in HINT_CONCEPTS;
}

/**
 * Returns the matches that start at each token. An idiom hides those that start or end inside it.
 * Words outside `englishWords` also match by sound or as typos. With null, none does.
 */
export function findCrisisConcepts(
  tokens: readonly Token[],
  englishWords: ReadonlySet<string> | null,
): ConceptMatch[][] {
  const isKnownWord = (token: Token): boolean =>
    !englishWords || englishWords.has(token.term) || isFunctionWord(token);
  const matches = findMatches(tokens, isKnownWord).filter(
    ({ start, end }) => tokens[start]!.clauseIndex === tokens[end - 1]!.clauseIndex,
  );
  const isIdiom = tokens.map(() => false);
  for (const { value, start, end } of matches)
    if (value === "idiom") isIdiom.fill(true, start, end);
  const matchesByStart = tokens.map((): ConceptMatch[] => []);
  for (const match of matches)
    if (match.value === "idiom" || !(isIdiom[match.start] || isIdiom[match.end - 1]))
      matchesByStart[match.start]!.push(match);
  return matchesByStart;
}
