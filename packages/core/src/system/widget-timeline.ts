import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { formatIsoDate, groupSetlistsByDate } from "../sets/service-dates";
import type { Setlist } from "../sets/setlist";

export const WIDGET_NAMES = ["DailyVerse", "NextService"] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export interface WidgetCard {
  readonly heading: string;
  readonly title: string;
  readonly body: string;
  /** The link that a tap opens. */
  readonly url: string;
}

export interface TimelineEntry {
  /** The local date, `yyyy-MM-dd`, from which `card` shows. */
  readonly startDate: string;
  readonly card: WidgetCard;
}

export const VERSE_TIMELINE_DAY_COUNT = 56;
const MAX_TIMELINE_SERVICE_COUNT = 16;

/** Returns one entry a day. `expiredCard` follows them, so an old verse never passes for today's. */
export async function buildVerseTimeline(
  today: Date,
  loadCard: (date: Date) => Promise<WidgetCard>,
  expiredCard: WidgetCard,
): Promise<TimelineEntry[]> {
  const entries: TimelineEntry[] = [];
  for (let dayIndex = 0; dayIndex <= VERSE_TIMELINE_DAY_COUNT; dayIndex++) {
    const date = addDays(today, dayIndex);
    const card = dayIndex < VERSE_TIMELINE_DAY_COUNT ? await loadCard(date) : expiredCard;
    entries.push({ startDate: formatIsoDate(date), card });
  }
  return entries;
}

/** Shows each date's first service until that date ends, and `emptyCard` after the last. */
export async function buildServiceTimeline(
  today: Date,
  setlists: readonly Setlist[],
  loadCard: (setlist: Setlist, serviceDate: Date) => Promise<WidgetCard>,
  emptyCard: WidgetCard,
): Promise<TimelineEntry[]> {
  const entries: TimelineEntry[] = [];
  let startDate = formatIsoDate(today);
  for (const setlist of groupSetlistsByDate(setlists, today).upcoming) {
    if (entries.length === MAX_TIMELINE_SERVICE_COUNT) break;
    if (setlist.serviceDate === null || setlist.serviceDate < startDate) continue;
    const serviceDate = parseISO(setlist.serviceDate);
    entries.push({ startDate, card: await loadCard(setlist, serviceDate) });
    startDate = formatIsoDate(addDays(serviceDate, 1));
  }
  return [...entries, { startDate, card: emptyCard }];
}

/** Returns the entry for `isoDate` and those after it. Before the first entry, returns them all. */
export function listEntriesFrom(
  timeline: readonly TimelineEntry[],
  isoDate: string,
): TimelineEntry[] {
  const currentIndex = timeline.findLastIndex(({ startDate }) => startDate <= isoDate);
  return timeline.slice(Math.max(currentIndex, 0));
}
