import { expect, test } from "vitest";
import { isWordContinued, layoutLyricLine } from "./layout-line";
import { parseLyricLine } from "./parse-lyric-line";

function layoutText(text) {
  return layoutLyricLine(parseLyricLine(text).segments).map((unit) =>
    unit.map(({ chord, lyric }) => `${chord}:${lyric}`),
  );
}

test("keeps a word with a chord inside it in one wrap unit", () => {
  expect(layoutText("A[G]mazing grace")).toEqual([[":A", "G:mazing "], [":grace"]]);
});

test.each(["ध[G]न्यवाद", "धन[G]्यवाद", "धन्[G]यवाद"])(
  "puts the chord of %s over the whole conjunct",
  (text) => {
    expect(layoutText(text)).toEqual([[":ध", "G:न्यवाद"]]);
  },
);

test("keeps a vowel sign with its consonant", () => {
  expect(layoutText("येश[D]ू")).toEqual([[":ये", "D:शू"]]);
});

test("lets a long chord span several short words", () => {
  expect(layoutText("[Cmaj7]I am His own")[0]).toEqual(["Cmaj7:I am His "]);
});

test.each([
  ["[D/F#]a[G]bide", true],
  ["[Gmaj7]ध[C]न्यवाद", true],
  ["[D/F#]me[G],", false],
  ["[D/F#]a-[G]bide", false],
  ["[D/F#]me[G]", false],
])("whether the word continues after the first cell of %s is %s", (text, expected) => {
  const [unit] = layoutLyricLine(parseLyricLine(text).segments);
  expect(isWordContinued(unit, 0)).toBe(expected);
});
