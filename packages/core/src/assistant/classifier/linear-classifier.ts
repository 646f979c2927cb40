/** A multinomial logistic regression over binary features. */
export interface LinearClassifier<Label extends string = string> {
  readonly labels: readonly Label[];
  /** For each feature, one weight per label, in units of 1 / WEIGHT_SCALE. */
  readonly weights: Readonly<Partial<Record<string, readonly number[]>>>;
}

export const WEIGHT_SCALE = 20;

/** Returns the softmax of `sums`, which are in units of 1 / WEIGHT_SCALE. */
export function computeProbabilities(sums: readonly number[]): number[] {
  const maxSum = Math.max(...sums);
  const exponentials = sums.map((sum) => Math.exp((sum - maxSum) / WEIGHT_SCALE));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

/** Returns the probability of each of `labels`. */
export function predictProbabilities(
  { labels, weights }: LinearClassifier,
  features: readonly string[],
): number[] {
  const rows = features.map((feature) => weights[feature]).filter((row) => row !== undefined);
  return computeProbabilities(
    labels.map((_, labelIndex) => rows.reduce((sum, row) => sum + row[labelIndex]!, 0)),
  );
}
