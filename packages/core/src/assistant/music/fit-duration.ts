interface Timed {
  readonly durationSec: number;
}

interface Selection<Item> {
  readonly totalSec: number;
  readonly items: readonly Item[];
}

/** After the first fit, this many more candidates are tried for a closer total. */
const REFINEMENT_CANDIDATE_COUNT = 2;

export function sumDurations(items: readonly Timed[]): number {
  return items.reduce((sum, { durationSec }) => sum + durationSec, 0);
}

/** Returns whether `totalSec` is within 10% of `targetSec`. */
export function isWithinTolerance(totalSec: number, targetSec: number): boolean {
  return Math.abs(totalSec - targetSec) * 10 <= targetSec;
}

/**
 * Returns `required` plus the earliest `candidates` that bring the total within 10% of `targetSec`,
 * or null when no subset can. With `itemCount`, the result has exactly that many items. This is a
 * subset-sum search that keeps one selection per reachable total.
 */
export function fitDuration<Item extends Timed>(
  required: readonly Item[],
  candidates: readonly Item[],
  targetSec: number,
  itemCount: number | null = null,
): readonly Item[] | null {
  const getError = ({ totalSec }: Selection<Item>): number => Math.abs(totalSec - targetSec);
  const isFit = ({ totalSec, items }: Selection<Item>): boolean =>
    isWithinTolerance(totalSec, targetSec) && items.length === (itemCount ?? items.length);
  const initial = { totalSec: sumDurations(required), items: required };
  const selections: Selection<Item>[] = [initial];
  const reachedStates = new Set<number>();
  const exhaustedDurations = new Set<number>();
  let best = isFit(initial) ? initial : null;
  let refinementCount = 0;

  for (const candidate of candidates) {
    if (best && refinementCount++ >= REFINEMENT_CANDIDATE_COUNT) break;
    if (exhaustedDurations.has(candidate.durationSec)) continue;
    const selectionCount = selections.length;
    for (const previous of selections.slice()) {
      const totalSec = previous.totalSec + candidate.durationSec;
      const state = itemCount ? totalSec * itemCount + previous.items.length : totalSec;
      const isTooLong = totalSec > targetSec && !isWithinTolerance(totalSec, targetSec);
      if (isTooLong || previous.items.length >= (itemCount ?? Infinity) || reachedStates.has(state))
        continue;
      const selection = { totalSec, items: [...previous.items, candidate] };
      reachedStates.add(state);
      selections.push(selection);
      if (isFit(selection) && (!best || getError(selection) < getError(best))) best = selection;
    }
    // Totals that are closed under adding a duration stay closed, whatever is added later.
    if (selections.length === selectionCount) exhaustedDurations.add(candidate.durationSec);
  }
  return best?.items ?? null;
}
