/** A multinomial logistic regression over binary features. */
export interface LinearClassifier<Label extends string = string> {
  readonly labels: readonly Label[];
  /** For each feature, one weight per label, in units of 1 / WEIGHT_SCALE. */
  readonly weights: Readonly<Partial<Record<string, readonly number[]>>>;
}

export const WEIGHT_SCALE = 20;

/** Returns the softmax of the sum of `weightRows`. A missing row adds nothing. */
export function computeProbabilities(
  weightRows: readonly (readonly number[] | undefined)[],
  labelCount: number,
): number[] {
  const sums = new Array<number>(labelCount).fill(0);
  for (const row of weightRows)
    if (row) for (let index = 0; index < labelCount; index++) sums[index]! += row[index]!;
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
  return computeProbabilities(
    features.map((feature) => weights[feature]),
    labels.length,
  );
}
