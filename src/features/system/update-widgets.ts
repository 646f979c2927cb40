import { i18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { formatCitation } from "@worship/core/bible/passage";
import { getDailyVerse } from "@worship/core/devotion/daily-verse";
import { formatIsoDate } from "@worship/core/sets/service-dates";
import type { Setlist } from "@worship/core/sets/setlist";
import { formatActionUrl } from "@worship/core/system/action-url";
import {
  buildServiceTimeline,
  buildVerseTimeline,
  listEntriesFrom,
  type TimelineEntry,
  type WidgetCard,
} from "@worship/core/system/widget-timeline";
import { startOfWeek } from "date-fns/startOfWeek";
import { loadPassage, openLocalBible } from "@/lib/bible/local-bibles";
import { bundledContent } from "@/lib/content/bundled-content";
import { formatClockTime, formatShortMonth, formatWeekday } from "@/lib/i18n/format-date";
import { getServicePlan } from "@/lib/sets/service-plan";
import { listSetlistSummaries } from "@/lib/sets/setlist-repository";
import type { SqlReader } from "@/lib/storage/database";
import { homeWidgets } from "@/lib/system/home-widgets";
import { readTimeline, saveTimeline } from "@/lib/system/timeline-storage";

function createVerseCard(title: string, body: string): WidgetCard {
  const url = formatActionUrl({ name: "open-daily-verse" });
  return { heading: i18n._(msg`Verse of the day`), title, body, url };
}

function createMissingVerseCard(): WidgetCard {
  return createVerseCard(i18n._(msg`Open the app`), i18n._(msg`Tap to get today's verse.`));
}

function createServiceCard(title: string, body: string): WidgetCard {
  const url = formatActionUrl({ name: "open-next-service" });
  return { heading: i18n._(msg`Next service`), title, body, url };
}

async function loadVerseCard(reader: SqlReader, date: Date): Promise<WidgetCard> {
  const { reference } = await getDailyVerse(bundledContent, date);
  const passage = await loadPassage(reader, reference);
  return passage
    ? createVerseCard(formatCitation(passage), passage.text)
    : createMissingVerseCard();
}

async function loadServiceCard(
  reader: SqlReader,
  setlist: Setlist,
  date: Date,
): Promise<WidgetCard> {
  const plan = await getServicePlan(reader, setlist.id);
  const songTitles = plan?.items.flatMap(({ song }) => song?.title ?? []) ?? [];
  const day = `${formatWeekday(i18n, date)}, ${date.getDate()} ${formatShortMonth(i18n, date)}`;
  return createServiceCard(
    setlist.startTime ? `${day} · ${formatClockTime(setlist.startTime)}` : day,
    `${setlist.name}\n${songTitles.join(" · ")}`.trim(),
  );
}

/** Shows and returns the verse timeline. Building it opens many books, so it is reused for a week. */
export async function updateVerseWidget(reader: SqlReader): Promise<TimelineEntry[]> {
  const today = new Date();
  const { translation } = await openLocalBible(reader);
  const cacheKey = [formatIsoDate(startOfWeek(today)), i18n.locale, translation.id].join();
  let stored = await readTimeline("DailyVerse");
  if (stored?.cacheKey !== cacheKey) {
    const entries = await buildVerseTimeline(
      today,
      (date) => loadVerseCard(reader, date),
      createMissingVerseCard(),
    );
    stored = { cacheKey, entries };
    await saveTimeline("DailyVerse", stored);
  }
  const timeline = listEntriesFrom(stored.entries, formatIsoDate(today));
  await homeWidgets?.showTimeline("DailyVerse", timeline);
  return timeline;
}

export async function updateServiceWidget(reader: SqlReader): Promise<TimelineEntry[]> {
  const entries = await buildServiceTimeline(
    new Date(),
    await listSetlistSummaries(reader),
    (setlist, date) => loadServiceCard(reader, setlist, date),
    createServiceCard(i18n._(msg`No service is planned`), i18n._(msg`Tap to plan one.`)),
  );
  await saveTimeline("NextService", { entries });
  await homeWidgets?.showTimeline("NextService", entries);
  return entries;
}
