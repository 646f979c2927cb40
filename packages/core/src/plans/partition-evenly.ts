export interface WeightedItem {
  /** Greater than 0. */
  readonly weight: number;
  /** The cost of ending a part after this item. A part that is off by TOLERANCE costs 1. */
  readonly cutPenalty: number;
}

/** The cheapest way found to end a number of parts before the item at `endIndex`. */
interface Cut {
  readonly endIndex: number;
  readonly totalCost: number;
  readonly previous: Cut | null;
}

/** Each cut is searched within this many items of its ideal position, which bounds the run time. */
const SEARCH_RADIUS = 60;

/** A fraction of the mean weight. */
const TOLERANCE = 0.15;

/** The fourth power makes a small deviation nearly free and one above TOLERANCE expensive. */
function getDeviationCost(weight: number, meanWeight: number): number {
  const deviation = (weight / meanWeight - 1) / TOLERANCE;
  const squaredDeviation = deviation * deviation;
  return squaredDeviation * squaredDeviation;
}

/**
 * Splits `items` into `partCount` consecutive, non-empty parts, or one per item if there are fewer.
 * Dynamic programming minimises the sum of the deviation costs and the cut penalties.
 */
export function partitionEvenly<Item extends WeightedItem>(
  items: readonly Item[],
  partCount: number,
): Item[][] {
  if (!Number.isInteger(partCount) || partCount < 1)
    throw new RangeError(`partCount must be a positive integer, got ${partCount}`);
  if (items.length <= partCount) return items.map((item) => [item]);

  const prefixWeights = [0];
  for (const { weight } of items) prefixWeights.push(prefixWeights.at(-1)! + weight);
  const meanWeight = prefixWeights.at(-1)! / partCount;

  function findCheapestCut(endIndex: number, previousCuts: readonly Cut[]): Cut {
    let previous = previousCuts[0]!;
    let lowestCost = Infinity;
    for (const cut of previousCuts) {
      if (cut.endIndex >= endIndex) break;
      const partWeight = prefixWeights[endIndex]! - prefixWeights[cut.endIndex]!;
      const cost = cut.totalCost + getDeviationCost(partWeight, meanWeight);
      if (cost >= lowestCost) continue;
      previous = cut;
      lowestCost = cost;
    }
    return { endIndex, totalCost: lowestCost + items[endIndex - 1]!.cutPenalty, previous };
  }

  let cuts: Cut[] = [{ endIndex: 0, totalCost: 0, previous: null }];
  let idealIndex = 0;
  for (let partNumber = 1; partNumber < partCount; partNumber++) {
    // Every earlier part and every later part needs at least one item.
    const minIndex = cuts[0]!.endIndex + 1;
    const maxIndex = items.length - (partCount - partNumber);
    idealIndex = Math.max(idealIndex, minIndex);
    while (idealIndex < maxIndex && prefixWeights[idealIndex]! < partNumber * meanWeight)
      idealIndex++;
    const firstIndex = Math.max(minIndex, idealIndex - SEARCH_RADIUS);
    const lastIndex = Math.min(maxIndex, idealIndex + SEARCH_RADIUS);
    const previousCuts = cuts;
    cuts = [];
    for (let endIndex = firstIndex; endIndex <= lastIndex; endIndex++)
      cuts.push(findCheapestCut(endIndex, previousCuts));
  }

  const parts: Item[][] = [];
  for (let cut = findCheapestCut(items.length, cuts); cut.previous; cut = cut.previous)
    parts.push(items.slice(cut.previous.endIndex, cut.endIndex));
  return parts.reverse();
}
