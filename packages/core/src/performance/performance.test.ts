import fc from "fast-check";
import { expect, test } from "vitest";
import { parseChart } from "../chart/parse-chart";
import { findNeighbors, formatUnplannedId, parseUnplannedId } from "./live-set";
import { pairPassages } from "./pair-passages";
import { getPerformanceOrder } from "./performance-order";
import { getScheduleDelaySec } from "./schedule";
import { convertOffsetToPosition, convertPositionToOffset, getPageOffset } from "./scroll-geometry";
import { addTap, getBeatsPerBar, getTappedTempo } from "./tap-tempo";

test.each([
  { type: "song", songId: "48594d4e-414c-8000-8000-000000000012" },
  { type: "verse", translationId: "NPIULB", verseRef: "JHN 3:16-18" },
])("an unplanned $type is recovered from its id", (target) => {
  expect(parseUnplannedId(formatUnplannedId(target))).toEqual(target);
});

test("an unplanned item sits after the last planned one", () => {
  const items = [{ id: "a" }, { id: "b" }, { id: "c" }];
  expect(findNeighbors(items, "song/x", "b")).toEqual({
    index: -1,
    previous: items[1],
    next: items[2],
  });
});

test.each([
  ["an item that started early", 240, 250, -60],
  ["an item that started late", 400, 410, 100],
  ["an item that overruns", 300, 720, 120],
])("the schedule delay of %s", (_, itemStartSec, elapsedSec, expectedSec) => {
  const items = [{ durationSec: 300 }, { durationSec: 300 }];
  expect(getScheduleDelaySec(items, { itemIndex: 1, itemStartSec, elapsedSec })).toBe(expectedSec);
});

test("a position means the same line at any section heights", () => {
  const heights = fc.array(fc.integer({ min: 20, max: 2000 }), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(heights, fc.nat(399), (sectionHeights, hundredths) => {
      const geometry = { sectionHeights, columnCount: 1, viewportHeight: 500 };
      const offset = convertPositionToOffset(geometry, hundredths / 100);
      expect(convertOffsetToPosition(geometry, offset)).toBeCloseTo(hundredths / 100);
    }),
  );
});

test("in two columns, moving to the right-hand section does not scroll", () => {
  const geometry = { sectionHeights: [300, 200, 300, 200], columnCount: 2, viewportHeight: 600 };
  expect(convertPositionToOffset(geometry, 3)).toBe(convertPositionToOffset(geometry, 2));
});

test.each([
  [0, 1, 350],
  [500, 1, null],
  [200, -1, 0],
  [0, -1, null],
])("a page turn from offset %i in direction %i gives %j", (offset, direction, expected) => {
  const geometry = { sectionHeights: [500, 500], columnCount: 1, viewportHeight: 500 };
  expect(getPageOffset(geometry, offset, direction)).toBe(expected);
});

test.each([
  ["one tap", [0], null],
  ["uneven taps", [0, 480, 1020, 1500], 120],
  ["taps after a pause", [0, 300, 10_000, 11_000], 60],
])("the tempo of %s", (_, tapTimesMs, expected) => {
  expect(getTappedTempo(tapTimesMs.reduce((taps, nowMs) => addTap(taps, nowMs), []))).toBe(
    expected,
  );
});

test.each([
  [null, 4],
  ["3/4", 3],
  ["6/8", 2],
  ["7/8", 7],
])("a bar of %j has %i clicks", (timeSig, expected) => {
  expect(getBeatsPerBar(timeSig)).toBe(expected);
});

test("an unlisted intro stays first and an unlisted verse comes last", () => {
  const chart = parseChart(
    "{x_order: V2 V2}\n[G] [C]\n{sov: Verse 1}\nOne\n{eov}\n{sov: Verse 2}\nTwo\n{eov}",
  );
  expect(getPerformanceOrder(chart).sectionIndexes).toEqual([0, 2, 2, 1]);
});

test("an unlisted repeat of a listed chorus is not appended", () => {
  const chart = parseChart(
    "{x_order: C V1}\nChorus\nSing\n\nVerse 1\nOne\n\nChorus\nSing\n\nChorus",
  );
  expect(getPerformanceOrder(chart).sectionIndexes).toEqual([0, 1]);
});

test("a second section with a listed label and other lyrics is appended", () => {
  const chart = parseChart("{x_order: V1 C}\nChorus\nSing\n\nVerse 1\nOne\n\nChorus\nShout");
  expect(getPerformanceOrder(chart).sectionIndexes).toEqual([1, 0, 2]);
});

test("verses that one translation joins are paired with each verse of the other", () => {
  const createPassage = (id, ranges) => ({
    translation: { id, abbreviation: id, name: id, lang: "en" },
    verses: ranges.map(([verse, endVerse]) => ({
      book: "JHN",
      chapter: 3,
      verse,
      endVerse,
      text: `${id}${verse}`,
    })),
  });
  const { verses } = pairPassages(
    createPassage("A", [
      [1, 2],
      [3, 3],
    ]),
    createPassage("B", [
      [1, 1],
      [2, 2],
      [3, 3],
    ]),
  );
  expect(verses).toMatchObject([
    {
      primary: "A1",
      secondary: "B1 B2",
      credit: expect.stringMatching(/^John 3:1.2 \(A\) · John 3:1.2 \(B\)$/),
    },
    { primary: "A3", secondary: "B3" },
  ]);
});
