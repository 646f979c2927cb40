import { decodeReference } from "@worship/core/bible/reference";
import { getChartChords, getDirectiveValue } from "@worship/core/chart/chart-content";
import { parseChart } from "@worship/core/chart/parse-chart";
import { parseChord } from "@worship/core/music/chord";
import { parseKey } from "@worship/core/music/key";
import { formatNashvilleChord } from "@worship/core/music/nashville";
import { getSongDuration } from "@worship/core/sets/song-duration";
import { describe, expect, test } from "vitest";
import { parseHymn, readHymnFiles } from "./hymnal";

/** Diatonic chords, the cadential 1/5, and the secondary dominants. */
// oxfmt-ignore
const MAJOR_KEY_CHORDS = ["1", "1/5", "2m", "3m", "4", "5", "5(7)", "5/2", "6m", "1(7)", "2", "2(7)", "3", "3(7)", "6(7)"];
/** Natural-minor chords and the Dorian 4. */
const MINOR_KEY_CHORDS = ["1m", "b3", "4m", "5m", "b6", "b7", "4"];

const hymns = readHymnFiles();

function getChordsByLine(section) {
  return section.lines.map((line) => line.segments.map(({ chord }) => chord).filter(Boolean));
}

test("the hymnal has at least 60 distinct titles", () => {
  expect(new Set(hymns.map(({ title }) => title)).size).toBeGreaterThanOrEqual(60);
});

test("ids are unique", () => {
  expect(new Set(hymns.map(({ id }) => id)).size).toBe(hymns.length);
});

test("numbers are consecutive from 1", () => {
  const expected = hymns.map((_, index) => `Hymnal ${index + 1}`);
  expect(hymns.map(({ hymnNumber }) => hymnNumber)).toEqual(expected);
});

test("a parser warning fails the build with the file name and line", () => {
  expect(() => parseHymn("a.cho", "{x_hymn_number: Hymnal 1}\n[G Amazing grace")).toThrow(
    "a.cho:2: unclosed-bracket",
  );
});

test("a missing hymn number fails the build", () => {
  expect(() => parseHymn("a.cho", "[G]Amazing grace")).toThrow("a.cho: x_hymn_number");
});

describe.each(hymns)("$title", (hymn) => {
  const chart = parseChart(hymn.body);
  const key = parseKey(hymn.key);
  const lineChords = chart.sections.flatMap(getChordsByLine);

  test("has chords on every lyric line", () => {
    expect(lineChords).not.toContainEqual([]);
  });

  test("uses only chords that fit its key", () => {
    const expected = key.isMinor ? MINOR_KEY_CHORDS : MAJOR_KEY_CHORDS;
    for (const symbol of new Set(lineChords.flat()))
      expect(expected).toContain(formatNashvilleChord(parseChord(symbol), key));
  });

  test("ends on its tonic", () => {
    const lastKind = chart.sections.at(-1).kind;
    const sections = chart.sections.filter(({ kind }) => kind === lastKind);
    expect(getChartChords({ sections }).at(-1)).toEqual(parseChord(hymn.key));
  });

  test("has the same chord sequence in every verse", () => {
    const verses = chart.sections.filter(({ kind }) => kind === "verse").map(getChordsByLine);
    expect(verses).toEqual(verses.map(() => verses[0]));
  });

  test("states its tempo, time signature and duration", () => {
    expect({ ...hymn, ...getSongDuration(hymn, null) }).toMatchObject({
      tempo: expect.any(Number),
      timeSig: expect.any(String),
      isDurationEstimated: false,
    });
  });

  test("has a theme", () => {
    expect(hymn.tags.filter((tag) => tag !== "Hymn")).not.toEqual([]);
  });

  test("has well-formed scripture references", () => {
    const referenceCodes = getDirectiveValue(chart, "x_verses").split("; ");
    expect(referenceCodes.map(decodeReference)).not.toContain(null);
  });

  test("names its tune and metre in the credit", () => {
    const expected = `${getDirectiveValue(chart, "x_tune")} (${getDirectiveValue(chart, "x_metre")})`;
    expect(getDirectiveValue(chart, "copyright")).toContain(expected);
  });

  test("states publication years before 1927", () => {
    const years = getDirectiveValue(chart, "copyright").match(/\d{4}/g).map(Number);
    expect(Math.max(...years)).toBeLessThan(1927);
  });

  test("states that its last contributor died before 1956", () => {
    expect(parseInt(getDirectiveValue(chart, "x_last_death_year"), 10)).toBeLessThan(1956);
  });
});
