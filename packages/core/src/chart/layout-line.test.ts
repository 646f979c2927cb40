import { expect, test } from "vitest";
import { layoutLyricLine } from "./layout-line";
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
