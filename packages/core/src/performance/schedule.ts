import { getTotalDurationSec } from "../sets/set-timing";

interface ScheduleProgress {
  /** The index of the current set item, or of the last one before an unplanned item. */
  readonly itemIndex: number;
  /** Both are measured from the start of the service. */
  readonly itemStartSec: number;
  readonly elapsedSec: number;
}

/** Returns how far the service runs behind its plan. A negative value means ahead. */
export function getScheduleDelaySec(
  items: readonly { readonly durationSec: number }[],
  { itemIndex, itemStartSec, elapsedSec }: ScheduleProgress,
): number {
  const plannedStartSec = getTotalDurationSec(items.slice(0, itemIndex));
  const plannedEndSec = plannedStartSec + (items[itemIndex]?.durationSec ?? 0);
  return Math.max(itemStartSec - plannedStartSec, elapsedSec - plannedEndSec);
}
