import { computeProbabilities, type LinearClassifier, WEIGHT_SCALE } from "./linear-classifier";

export interface Sample<Label extends string = string> {
  readonly label: Label;
  readonly features: readonly string[];
}

interface TrainingOptions {
  readonly epochCount: number;
  readonly learningRate: number;
  /** The learning rate changes linearly to this, which defaults to `learningRate`. */
  readonly finalLearningRate?: number;
  /** Each step hides this fraction of the features, so that no prediction rests on one word. */
  readonly dropoutRate: number;
  /** A feature with no weight of this magnitude, in units of 1 / WEIGHT_SCALE, is pruned. */
  readonly minWeight: number;
}

/** Returns term `index` of a Weyl sequence, which covers [0, 1) evenly for an irrational `increment`. */
function getQuasiRandom(index: number, increment: number): number {
  const product = index * increment;
  return product - Math.floor(product);
}

/** Fits a classifier by stochastic gradient descent. The same samples give the same weights. */
export function trainClassifier<Label extends string>(
  samples: readonly Sample<Label>[],
  {
    epochCount,
    learningRate,
    finalLearningRate = learningRate,
    dropoutRate,
    minWeight,
  }: TrainingOptions,
): LinearClassifier<Label> {
  const labels = [...new Set(samples.map(({ label }) => label))];
  const weights: Record<string, number[]> = {};
  const rowsBySample = samples.map(({ features }) =>
    features.map((feature) => (weights[feature] ??= labels.map(() => 0))),
  );
  const dropoutIncrements = Array.from(
    {
      length: samples.reduce((maxLength, { features }) => Math.max(maxLength, features.length), 0),
    },
    (_, index) => Math.log(index + 2),
  );
  const stepCount = epochCount * samples.length;
  for (let step = 0; step < stepCount; step++) {
    const rate = learningRate + ((finalLearningRate - learningRate) * step) / stepCount;
    const sampleIndex = Math.floor(getQuasiRandom(step, Math.SQRT2) * samples.length);
    const rows = rowsBySample[sampleIndex]!.filter(
      (_, index) => getQuasiRandom(step, dropoutIncrements[index]!) >= dropoutRate,
    );
    computeProbabilities(rows, labels.length).forEach((probability, index) => {
      const error = Number(labels[index] === samples[sampleIndex]!.label) - probability;
      for (const row of rows) row[index]! += error * rate * WEIGHT_SCALE;
    });
  }
  const roundedWeights = Object.entries(weights)
    .map(([feature, row]) => [feature, row.map(Math.round)] as const)
    .filter(([, row]) => row.some((weight) => Math.abs(weight) >= minWeight));
  return { labels, weights: Object.fromEntries(roundedWeights) };
}
