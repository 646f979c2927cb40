import { addDays } from "date-fns/addDays";
import fc from "fast-check";
import { expect, test } from "vitest";
import { formatIsoDate } from "../sets/service-dates";
import {
  buildServiceTimeline,
  buildVerseTimeline,
  listEntriesFrom,
  VERSE_TIMELINE_DAY_COUNT,
} from "./widget-timeline";

const TODAY = new Date(2027, 0, 8, 23, 50);
const SETLISTS = [
  { name: "next week", serviceDate: "2027-01-16", startTime: null },
  { name: "evening", serviceDate: "2027-01-09", startTime: "18:00" },
  { name: "morning", serviceDate: "2027-01-09", startTime: "10:30" },
  { name: "past", serviceDate: "2027-01-02", startTime: null },
  { name: "undated", serviceDate: null, startTime: null },
];

const getCard = (timeline, isoDate) => listEntriesFrom(timeline, isoDate)[0].card;
const buildVerses = (today) =>
  buildVerseTimeline(today, async (date) => formatIsoDate(date), "expired");
const buildServices = (setlists) =>
  buildServiceTimeline(TODAY, setlists, async ({ name }) => name, "none");

test("every day of eight weeks shows its own verse", async () => {
  const dates = fc.date({ min: new Date(2027, 0), max: new Date(2033, 0), noInvalidDate: true });
  await fc.assert(
    fc.asyncProperty(dates, fc.nat(VERSE_TIMELINE_DAY_COUNT - 1), async (today, dayIndex) => {
      const isoDate = formatIsoDate(addDays(today, dayIndex));
      expect(getCard(await buildVerses(today), isoDate)).toBe(isoDate);
    }),
  );
});

test("after the last verse the widget shows the expired card", async () => {
  expect(getCard(await buildVerses(TODAY), "2027-06-01")).toBe("expired");
});

test("a date before the timeline, after travelling west, shows the first verse", async () => {
  expect(getCard(await buildVerses(TODAY), "2027-01-07")).toBe("2027-01-08");
});

test.each([
  ["2027-01-08", "morning"],
  ["2027-01-09", "morning"],
  ["2027-01-10", "next week"],
  ["2027-01-16", "next week"],
  ["2027-01-17", "none"],
])("the next service on %s is %s", async (isoDate, expected) => {
  expect(getCard(await buildServices(SETLISTS), isoDate)).toBe(expected);
});

test("without services the empty card shows from today", async () => {
  expect(await buildServices([])).toEqual([{ startDate: "2027-01-08", card: "none" }]);
});
