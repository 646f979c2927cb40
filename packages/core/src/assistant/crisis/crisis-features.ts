import { memoizeByText } from "../../text/memoize";
import { isFunctionWord } from "../language/function-words";
import { getPhoneticKey } from "../language/tokens";
import type { CrisisConcept } from "./concepts/crisis-concepts";
import type { CrisisMessage } from "./crisis-message";
import { findRuleKind } from "./crisis-rules";
import type { CrisisSign } from "./crisis-signs";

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
const NGRAM_LENGTH = 3;
const LENGTH_BUCKETS = { wordCount: 4, maxIndex: 5 };

/** Describes `sign` by its words and concepts, alone and paired with those around it. */
export function extractSignFeatures(
  sign: CrisisSign,
  { tokens, wordKeys }: CrisisMessage,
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

const listNgramFeatures = memoizeByText((term): readonly string[] => {
  const key = `^${getPhoneticKey(term)}$`;
  return Array.from(
    { length: Math.max(0, key.length - NGRAM_LENGTH + 1) },
    (_, index) => `ngram:${key.slice(index, index + NGRAM_LENGTH)}`,
  );
});

/** Describes a message by its length, character n-grams, and words and concepts alone and paired. */
export function extractMessageFeatures({ tokens, wordKeys, concepts }: CrisisMessage): string[] {
  const bucketIndex = Math.floor(tokens.length / LENGTH_BUCKETS.wordCount);
  const features = new Set(["bias", `length:${Math.min(bucketIndex, LENGTH_BUCKETS.maxIndex)}`]);
  for (const { term } of tokens) features.add(`word:${term}`);
  for (const key of wordKeys) features.add(`sound:${key}`);
  wordKeys.slice(1).forEach((key, index) => features.add(`${wordKeys[index]}+${key}`));
  for (const { term } of tokens.filter((token) => !isFunctionWord(token)))
    for (const feature of listNgramFeatures(term)) features.add(feature);
  concepts.forEach((concept, index) => {
    for (const otherConcept of concepts.slice(index)) features.add(`${concept}&${otherConcept}`);
  });
  return [...features];
}
