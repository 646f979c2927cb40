import { createPhoneticKey } from "../../search/phonetic-key";
import type { LinearClassifier } from "../classifier/linear-classifier";
import { isFunctionWord } from "../language/function-words";
import { getShortestForm, type Token } from "../language/tokens";
import type { CrisisConcept } from "./concepts/crisis-concepts";
import { type CrisisKind, findRuleKind } from "./crisis-rules";
import type { CrisisSign } from "./crisis-signs";

export const CRISIS_MODEL_PATH = "crisis/model.data";

export type CrisisLabel = CrisisKind | "none";

export interface CrisisModel {
  /** From the features of one sign to the label of the message that holds it. */
  readonly classifier: LinearClassifier<CrisisLabel>;
  /** Separated by spaces. These words are never read as typos. */
  readonly englishWords: string;
}

/** Concepts in almost every sentence. They count only within a sign's own clause. */
const GRAMMAR_CONCEPTS: ReadonlySet<CrisisConcept> = new Set([
  "firstPerson",
  "possessive",
  "victim",
  "negation",
  "question",
  "desire",
] as const);
/** The most words between a sign and the source of each kind of feature. */
const MAX_GAPS = { adjacentConcept: 2, nearConcept: 4, adjacentWord: 2, nearWord: 5 };

/** Returns one key for a word, its inflections and its romanisations. */
export function createWordKey(token: Token): string {
  return createPhoneticKey(getShortestForm(token));
}

/**
 * Describes `sign` by its words and concepts, alone and paired with those around it.
 * `wordKeys` holds the createWordKey of each of `tokens`.
 */
export function extractSignFeatures(
  sign: CrisisSign,
  tokens: readonly Token[],
  wordKeys: readonly string[],
): string[] {
  const { start, end, concepts, neighbors } = sign;
  const signKey = `${wordKeys[start]}-${wordKeys[end - 1]}`;
  const features = new Set([
    "bias",
    `rule:${findRuleKind(sign)}`,
    `sound:${signKey}`,
    `word:${tokens[start]!.term}-${tokens[end - 1]!.term}`,
    ...concepts.map((concept) => `concept:${concept}`),
  ]);
  for (const { concept: neighbor, gap, isAfter, isInSameClause } of neighbors) {
    if (!GRAMMAR_CONCEPTS.has(neighbor))
      features.add(`${isInSameClause ? "clause" : "around"}:${neighbor}`);
    else if (!isInSameClause) continue;
    for (const concept of concepts)
      features.add(concept < neighbor ? `${concept}&${neighbor}` : `${neighbor}&${concept}`);
    if (!isInSameClause || gap > MAX_GAPS.nearConcept) continue;
    features.add(`near:${neighbor}`).add(`${signKey}&${neighbor}`);
    if (gap > MAX_GAPS.adjacentConcept) continue;
    for (const concept of concepts) features.add(`${concept}${isAfter ? ">" : "<"}${neighbor}`);
  }
  const lastIndex = Math.min(tokens.length - 1, end + MAX_GAPS.nearWord);
  for (let index = Math.max(0, start - MAX_GAPS.nearWord - 1); index <= lastIndex; index++) {
    const token = tokens[index]!;
    if (index === start || token.clauseIndex !== tokens[start]!.clauseIndex) continue;
    if (!isFunctionWord(token)) features.add(`nearWord:${wordKeys[index]}`);
    if (Math.max(start - index - 1, index - end) > MAX_GAPS.adjacentWord) continue;
    for (const name of [signKey, ...concepts]) features.add(`${name}+${wordKeys[index]}`);
  }
  return [...features];
}
