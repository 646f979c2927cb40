import { predictProbabilities } from "../classifier/linear-classifier";
import type { Token } from "../language/tokens";
import { sortByScore } from "../sort-by-score";
import {
  createWordKey,
  type CrisisLabel,
  type CrisisModel,
  extractSignFeatures,
} from "./crisis-model";
import { CRISIS_KINDS, type CrisisKind, findRuleKind, isExplicit } from "./crisis-rules";
import { type CrisisSign, findCrisisSigns } from "./crisis-signs";

export interface Crisis {
  readonly kind: CrisisKind;
  readonly certainty: (typeof CERTAINTY_LEVELS)[number]["certainty"];
}

/** Detects danger to the user or to someone they know. */
export type CrisisDetector = (tokens: readonly Token[]) => Crisis | null;

interface Evidence {
  readonly kind: CrisisKind;
  /** The odds of any crisis against none. */
  readonly odds: number;
}

const CERTAINTY_LEVELS = [
  { certainty: "high", minOdds: 8 },
  { certainty: "medium", minOdds: 3 },
  { certainty: "low", minOdds: 0.3 },
] as const;
/** The examples hold far more harmless uses of a rule's wording than real messages do. */
const RULE_ODDS_FACTOR = 3;
/** A long message holds more signs by chance, so the odds of those without a rule are divided. */
const LENGTH_DISCOUNT = { wordCount: 20, maxDivisor: 8 };
/** Other clauses can lower the odds of a sign with a rule to no less than this fraction. */
const MIN_CONTEXT_FACTOR = 0.3;
/** The model cannot dismiss an explicit sign: it keeps at least low certainty. */
const MIN_EXPLICIT_ODDS = 1;

function getPriorFactor(sign: CrisisSign, wordCount: number): number {
  if (findRuleKind(sign)) return RULE_ODDS_FACTOR;
  return (
    1 / Math.min(Math.max(1, wordCount / LENGTH_DISCOUNT.wordCount), LENGTH_DISCOUNT.maxDivisor)
  );
}

function weighSign(
  { classifier }: CrisisModel,
  sign: CrisisSign,
  tokens: readonly Token[],
  wordKeys: readonly string[],
): Evidence {
  const probabilities = predictProbabilities(
    classifier,
    extractSignFeatures(sign, tokens, wordKeys),
  );
  const getProbability = (label: CrisisLabel): number =>
    probabilities[classifier.labels.indexOf(label)] ?? 0;
  const odds = (1 / getProbability("none") - 1) * getPriorFactor(sign, tokens.length);
  return {
    kind: sortByScore(CRISIS_KINDS, getProbability)[0]!,
    odds: Math.max(odds, isExplicit(sign) ? MIN_EXPLICIT_ODDS : 0),
  };
}

/** The strongest sign sets the certainty, and the most urgent of the signs at that level the kind. */
function combineEvidence(evidence: readonly Evidence[]): Crisis | null {
  for (const { certainty, minOdds } of CERTAINTY_LEVELS) {
    const kind = CRISIS_KINDS.find((candidate) =>
      evidence.some((item) => item.kind === candidate && item.odds >= minOdds),
    );
    if (kind) return { kind, certainty };
  }
  return null;
}

export function createCrisisDetector(model: CrisisModel): CrisisDetector {
  const englishWords = new Set(model.englishWords.split(" "));
  return (tokens) => {
    const wordKeys = tokens.map(createWordKey);
    return combineEvidence(
      findCrisisSigns(tokens, englishWords).flatMap((sign) => {
        const evidence = weighSign(model, sign, tokens, wordKeys);
        const neighbors = sign.neighbors.filter(({ isInSameClause }) => isInSameClause);
        if (neighbors.length === sign.neighbors.length || !findRuleKind(sign)) return evidence;
        const { kind, odds } = weighSign(model, { ...sign, neighbors }, tokens, wordKeys);
        return [evidence, { kind, odds: odds * MIN_CONTEXT_FACTOR }];
      }),
    );
  };
}

/** The detector for when the model cannot load. It finds only plain statements, without typos. */
export function detectCrisisByRules(tokens: readonly Token[]): Crisis | null {
  return combineEvidence(
    findCrisisSigns(tokens, null).flatMap((sign) => {
      const kind = findRuleKind(sign);
      return kind ? { kind, odds: Infinity } : [];
    }),
  );
}
