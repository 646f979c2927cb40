import { findConcepts } from "../language/concepts";
import { findAppFeatures } from "../language/rank-help";
import { type Token, tokenize } from "../language/tokens";
import type { Subject } from "../subject";
import {
  ENTITY_NAMES,
  extractFeatures,
  type IntentModel,
  predictProbabilities,
  WEIGHT_SCALE,
} from "./intent-model";

interface Sample {
  readonly skill: string;
  readonly features: readonly string[];
}

const SUBJECT_TYPES: readonly Subject["type"][] = ["passage", "song", "setlist"];
const EPOCH_COUNT = 15;
const LEARNING_RATE = 0.04;
/** Each step hides this fraction of the features, so that no prediction rests on one word. */
const DROPOUT_RATE = 0.3;

/**
 * Reads one request a line under `# skill subjectType…` headings. A request that names
 * no entity is about its heading's subjects. Any other occurs both with and without a subject.
 */
function parseSamples(examples: string, isKnownWord: (token: Token) => boolean): Sample[] {
  return examples.split(/^# /m).flatMap((group) => {
    const [heading = "", ...requests] = group.trim().split("\n");
    const [skill = "", ...headingWords] = heading.split(" ");
    const ownTypes = SUBJECT_TYPES.filter((type) => headingWords.includes(type));
    return requests.flatMap((request, index) => {
      const tokens = tokenize(request);
      const words = tokens.map(
        (token) => ENTITY_NAMES.find((name) => name === token.text) ?? token,
      );
      const concepts = findConcepts(tokens, isKnownWord)
        .filter(({ start }) => typeof words[start] !== "string")
        .map(({ value }) => value);
      const namesAppFeature = findAppFeatures(tokens, isKnownWord).length > 0;
      const needsSubject = ownTypes.length > 0 && !/REF|SONG|BOOK|CHORD CHORD/.test(request);
      const subjectTypes = needsSubject
        ? [ownTypes[0]!, ownTypes.at(-1)!]
        : [null, SUBJECT_TYPES[index % SUBJECT_TYPES.length]!];
      return subjectTypes.map((subjectType) => ({
        skill,
        features: extractFeatures({ words, concepts, namesAppFeature, subjectType }),
      }));
    });
  });
}

/** Returns term `index` of a Weyl sequence, which covers [0, 1) evenly for an irrational `increment`. */
function getQuasiRandom(index: number, increment: number): number {
  return (index * increment) % 1;
}

/** Fits the model by stochastic gradient descent. The same examples give the same weights. */
export function trainIntentModel(
  examples: string,
  isKnownWord: (token: Token) => boolean,
): IntentModel {
  const samples = parseSamples(examples, isKnownWord);
  const skills = [...new Set(samples.map(({ skill }) => skill))];
  const weights: Record<string, number[]> = {};
  for (let step = 0; step < EPOCH_COUNT * samples.length; step++) {
    const sample = samples[Math.floor(getQuasiRandom(step, Math.SQRT2) * samples.length)]!;
    const features = sample.features.filter(
      (_, index) => getQuasiRandom(step, Math.log(index + 2)) >= DROPOUT_RATE,
    );
    const updates = predictProbabilities({ skills, weights }, features).map(
      (probability, index) =>
        (Number(skills[index] === sample.skill) - probability) * LEARNING_RATE * WEIGHT_SCALE,
    );
    for (const feature of features)
      weights[feature] = updates.map((update, index) => (weights[feature]?.[index] ?? 0) + update);
  }
  const roundedWeights = Object.entries(weights)
    .map(([feature, values]) => [feature, values.map(Math.round)] as const)
    .filter(([, values]) => values.some(Boolean));
  return { skills, weights: Object.fromEntries(roundedWeights) };
}
