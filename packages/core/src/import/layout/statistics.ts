/** Returns the value at `fraction` of the sorted `values`, rounding the index down, or 0 for none. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sorted = [...values].sort((left, right) => left - right);
  return sorted[Math.floor((sorted.length - 1) * fraction)] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the first of `items` with the highest score, or undefined for an empty list. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  let bestItem = items[0];
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) [bestItem, bestScore] = [item, score];
  }
  return bestItem;
}
