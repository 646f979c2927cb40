import { computeProbabilities, type LinearClassifier, WEIGHT_SCALE } from "./linear-classifier";

export interface Sample<Label extends string = string> {
  readonly label: Label;
  readonly features: readonly string[];
}

interface IndexedSample<Label> {
  readonly label: Label;
  readonly featureIndexes: readonly number[];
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

/** Returns the distinct features, and the samples with their features as indexes into those. */
function indexFeatures<Label extends string>(
  samples: Iterable<Sample<Label>>,
): { features: string[]; indexedSamples: IndexedSample<Label>[] } {
  const indexesByFeature = new Map<string, number>();
  const getIndex = (feature: string): number => {
    const index = indexesByFeature.get(feature);
    if (index !== undefined) return index;
    indexesByFeature.set(feature, indexesByFeature.size);
    return indexesByFeature.size - 1;
  };
  const indexedSamples = Array.from(samples, ({ label, features }) => ({
    label,
    featureIndexes: features.map(getIndex),
  }));
  return { features: [...indexesByFeature.keys()], indexedSamples };
}

function sumWeights(weights: Float64Array, featureIndexes: readonly number[]): number {
  let sum = 0;
  for (const index of featureIndexes) sum += weights[index]!;
  return sum;
}

/** Fits a classifier by stochastic gradient descent. The same samples give the same weights. */
export function trainClassifier<Label extends string>(
  samples: Iterable<Sample<Label>>,
  {
    epochCount,
    learningRate,
    finalLearningRate = learningRate,
    dropoutRate,
    minWeight,
  }: TrainingOptions,
): LinearClassifier<Label> {
  const { features, indexedSamples } = indexFeatures(samples);
  const labels = [...new Set(indexedSamples.map(({ label }) => label))];
  const weightsByLabel = labels.map(() => new Float64Array(features.length));
  const maxFeatureCount = indexedSamples.reduce(
    (maxCount, { featureIndexes }) => Math.max(maxCount, featureIndexes.length),
    0,
  );
  const dropoutIncrements = Array.from({ length: maxFeatureCount }, (_, position) =>
    Math.log(position + 2),
  );
  const stepCount = epochCount * indexedSamples.length;
  for (let step = 0; step < stepCount; step++) {
    const rate = learningRate + ((finalLearningRate - learningRate) * step) / stepCount;
    const sampleIndex = Math.floor(getQuasiRandom(step, Math.SQRT2) * indexedSamples.length);
    const { label, featureIndexes } = indexedSamples[sampleIndex]!;
    const keptIndexes = featureIndexes.filter(
      (_, position) => getQuasiRandom(step, dropoutIncrements[position]!) >= dropoutRate,
    );
    const probabilities = computeProbabilities(
      weightsByLabel.map((weights) => sumWeights(weights, keptIndexes)),
    );
    weightsByLabel.forEach((weights, labelIndex) => {
      const error = Number(labels[labelIndex] === label) - probabilities[labelIndex]!;
      const change = error * rate * WEIGHT_SCALE;
      for (const index of keptIndexes) weights[index]! += change;
    });
  }
  const roundedWeights = features
    .map(
      (feature, index) =>
        [feature, weightsByLabel.map((weights) => Math.round(weights[index]!))] as const,
    )
    .filter(([, row]) => row.some((weight) => Math.abs(weight) >= minWeight));
  return { labels, weights: Object.fromEntries(roundedWeights) };
}
