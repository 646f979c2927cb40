import { type LinearClassifier, predictProbabilities } from "../classifier/linear-classifier";
import type { Token } from "../language/tokens";
import { sortByScore } from "../sort-by-score";
import { isHintConcept } from "./concepts/crisis-concepts";
import { extractMessageFeatures, extractSignFeatures } from "./crisis-features";
import { type CrisisMessage, parseCrisisMessage } from "./crisis-message";
import type { CrisisLabel, CrisisModel } from "./crisis-model";
import { CRISIS_KINDS, type CrisisKind, findRuleKind, isExplicit } from "./crisis-rules";
import type { CrisisSign } from "./crisis-signs";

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
  { certainty: "high", minOdds: 15 },
  { certainty: "medium", minOdds: 3 },
  { certainty: "low", minOdds: 0.06 },
] as const;
/** The examples hold far more harmless uses of a rule's wording than real messages do. */
const RULE_ODDS_FACTOR = 3;
/** Real messages, above all long ones, hold more harmless uses of a hint than the examples do. */
const HINT_ODDS_FACTOR = 0.4;
/** A long message holds more signs by chance, so the odds of those without a rule are divided. */
const LENGTH_DISCOUNT = { wordCount: 20, maxDivisor: 8 };
/** Other clauses can lower the odds of a sign with a rule to no less than this fraction. */
const MIN_CONTEXT_FACTOR = 0.3;
/** The model cannot dismiss an explicit sign: its message keeps at least low certainty. */
const MIN_EXPLICIT_ODDS = 1;
/** The odds of the signs of a message that has none. */
const BASE_ODDS = 0.04;
/** The message classifier's odds, to this power, multiply the odds of the signs. */
const MESSAGE_ODDS_EXPONENT = 0.8;
/** The message classifier's odds count as at least this, so other requests cannot hide a crisis. */
const MIN_MESSAGE_ODDS = 0.02;

function predictEvidence(
  classifier: LinearClassifier<CrisisLabel>,
  features: readonly string[],
): Evidence {
  const probabilities = predictProbabilities(classifier, features);
  const getProbability = (label: CrisisLabel): number =>
    probabilities[classifier.labels.indexOf(label)] ?? 0;
  return {
    kind: sortByScore(CRISIS_KINDS, getProbability)[0]!,
    odds: 1 / getProbability("none") - 1,
  };
}

function getLengthDivisor({ tokens }: CrisisMessage): number {
  const { wordCount, maxDivisor } = LENGTH_DISCOUNT;
  return Math.min(Math.max(1, tokens.length / wordCount), maxDivisor);
}

function scoreSign(
  { signClassifier }: CrisisModel,
  sign: CrisisSign,
  message: CrisisMessage,
): Evidence {
  const { kind, odds } = predictEvidence(signClassifier, extractSignFeatures(sign, message));
  if (!findRuleKind(sign)) {
    const divisor = getLengthDivisor(message);
    const factor = sign.concepts.every(isHintConcept) ? HINT_ODDS_FACTOR / divisor : 1;
    return { kind, odds: (odds * factor) / divisor };
  }
  const neighbors = sign.neighbors.filter(({ isInSameClause }) => isInSameClause);
  const clauseFeatures = extractSignFeatures({ ...sign, neighbors }, message);
  const clauseOdds = predictEvidence(signClassifier, clauseFeatures).odds;
  return { kind, odds: Math.max(odds, clauseOdds * MIN_CONTEXT_FACTOR) * RULE_ODDS_FACTOR };
}

/** Returns the most urgent kind among the evidence of the highest certainty. */
function selectKind(evidence: readonly Evidence[]): CrisisKind | undefined {
  return CERTAINTY_LEVELS.flatMap(({ minOdds }) =>
    CRISIS_KINDS.filter((kind) =>
      evidence.some((item) => item.kind === kind && item.odds >= minOdds),
    ),
  )[0];
}

function scoreMessage(model: CrisisModel, message: CrisisMessage): Evidence {
  const signEvidence = message.signs.map((sign) => scoreSign(model, sign, message));
  const divisor = getLengthDivisor(message);
  const signOdds = signEvidence.reduce((sum, { odds }) => sum + odds, BASE_ODDS / divisor);
  const { kind, odds } = predictEvidence(model.messageClassifier, extractMessageFeatures(message));
  // A long message also holds more alarming words by chance, so only odds above 1 are reduced.
  const messageOdds = odds > 1 ? odds ** (1 / divisor ** 2) : Math.max(odds, MIN_MESSAGE_ODDS);
  const combinedOdds = signOdds * messageOdds ** MESSAGE_ODDS_EXPONENT;
  return {
    kind: selectKind(signEvidence) ?? kind,
    odds: Math.max(combinedOdds, message.signs.some(isExplicit) ? MIN_EXPLICIT_ODDS : 0),
  };
}

export function createCrisisDetector(model: CrisisModel): CrisisDetector {
  const englishWords = new Set(model.englishWords.split(" "));
  return (tokens) => {
    const { kind, odds } = scoreMessage(model, parseCrisisMessage(tokens, englishWords));
    const level = CERTAINTY_LEVELS.find(({ minOdds }) => odds >= minOdds);
    return level ? { kind, certainty: level.certainty } : null;
  };
}

/** The detector for when the model cannot load. It finds only plain statements, without typos. */
export function detectCrisisByRules(tokens: readonly Token[]): Crisis | null {
  const ruleKinds = parseCrisisMessage(tokens, null).signs.map(findRuleKind);
  const kind = CRISIS_KINDS.find((candidate) => ruleKinds.includes(candidate));
  return kind ? { kind, certainty: "high" } : null;
}
