import { trainClassifier } from "../classifier/train-classifier";
import { tokenize } from "../language/tokens";
import {
  createWordKey,
  type CrisisLabel,
  type CrisisModel,
  extractSignFeatures,
} from "./crisis-model";
import { findCrisisSigns } from "./crisis-signs";

export interface CrisisExample {
  readonly label: CrisisLabel;
  readonly text: string;
}

const TRAINING_OPTIONS = {
  epochCount: 8,
  learningRate: 0.08,
  finalLearningRate: 0,
  dropoutRate: 0.3,
  minWeight: 2,
};

/** Each sign in an example is one sample, with the label of the whole example. */
export function trainCrisisModel(
  examples: readonly CrisisExample[],
  englishWords: ReadonlySet<string>,
): CrisisModel {
  const samples = examples.flatMap(({ label, text }) => {
    const tokens = tokenize(text);
    const wordKeys = tokens.map(createWordKey);
    return findCrisisSigns(tokens, englishWords).map((sign) => ({
      label,
      features: extractSignFeatures(sign, tokens, wordKeys),
    }));
  });
  return {
    classifier: trainClassifier(samples, TRAINING_OPTIONS),
    englishWords: [...englishWords].join(" "),
  };
}
