import { addDays } from "date-fns/addDays";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { Setlist } from "./setlist";

const DAYS_PER_WEEK = 7;
const SUNDAY = 0;
const SATURDAY = 6;

/** Formats the local calendar date of `date` as `yyyy-MM-dd`. */
export function formatIsoDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}

/**
 * Returns the next date on the weekday of the latest service that is after that service and not
 * before `today`. Without a dated service, returns the next Saturday or Sunday.
 */
export function suggestServiceDate(
  setlists: readonly Pick<Setlist, "serviceDate">[],
  today: Date,
): string {
  const latestIsoDate = setlists
    .flatMap(({ serviceDate }) => serviceDate ?? [])
    .sort()
    .pop();
  if (latestIsoDate && latestIsoDate >= formatIsoDate(today)) {
    return formatIsoDate(addDays(parseISO(latestIsoDate), DAYS_PER_WEEK));
  }
  const defaultWeekday = today.getDay() === SUNDAY ? SUNDAY : SATURDAY;
  const weekday = latestIsoDate ? parseISO(latestIsoDate).getDay() : defaultWeekday;
  return formatIsoDate(addDays(today, (weekday - today.getDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export type SetlistGroup = "upcoming" | "undated" | "past";

/** Groups setlists around `today`: upcoming ones soonest first, past ones latest first. */
export function groupSetlistsByDate<Entry extends Setlist>(
  setlists: readonly Entry[],
  today: Date,
): Record<SetlistGroup, Entry[]> {
  const todayIsoDate = formatIsoDate(today);
  const getSortKey = ({ serviceDate, startTime, createdAt }: Entry): string =>
    `${serviceDate} ${startTime ?? "24:00"} ${createdAt}`;
  const sorted = [...setlists].sort((left, right) =>
    getSortKey(left) < getSortKey(right) ? -1 : 1,
  );
  return {
    upcoming: sorted.filter(
      ({ serviceDate }) => serviceDate !== null && serviceDate >= todayIsoDate,
    ),
    undated: sorted.filter(({ serviceDate }) => serviceDate === null),
    past: sorted
      .filter(({ serviceDate }) => serviceDate !== null && serviceDate < todayIsoDate)
      .reverse(),
  };
}

/** Returns upcoming setlists first, then undated ones, then past ones. */
export function sortSetlistsByRelevance<Entry extends Setlist>(
  setlists: readonly Entry[],
  today: Date,
): Entry[] {
  const { upcoming, undated, past } = groupSetlistsByDate(setlists, today);
  return [...upcoming, ...undated, ...past];
}
