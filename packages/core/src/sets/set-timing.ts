import type { SetItemFields } from "./setlist";

type TimedItem = Pick<SetItemFields, "durationSec">;

export function getTotalDurationSec(items: readonly TimedItem[]): number {
  return items.reduce((total, { durationSec }) => total + durationSec, 0);
}

/** Returns each item's start in seconds from the start of the service. */
export function getStartOffsetsSec(items: readonly TimedItem[]): number[] {
  let elapsedSec = 0;
  return items.map(({ durationSec }) => {
    const startSec = elapsedSec;
    elapsedSec += durationSec;
    return startSec;
  });
}
