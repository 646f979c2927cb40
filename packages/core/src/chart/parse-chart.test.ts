import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { arrangeChart } from "./arrange-chart";
import { getChartChords, getDirectiveValue, getLyricLines } from "./chart-content";
import { convertChordsOverLyrics } from "./chords-over-lyrics";
import { parseChart } from "./parse-chart";
import { printChart } from "./print-chart";
import { getSungOrder } from "./section-order";

// oxfmt-ignore
const FRAGMENTS = [
  "\n", "\n", "\n", "\n\n", "\r\n", " ", "[", "]", "{", "}", ":", "#", "[G]", "[D/F#]", "[N.C.]", "grace",
  "धन्यवाद", "Chorus", "[Verse 1]", "{soc}", "{eoc}", "{sot}", "{eot}", "{chorus}", "{key: A}",
  "{title: Hymn}", "{c: softly}", "{c: Bridge}", "{start_of_verse: One}", "{transpose: 2}", "{x_translation: hello}",
];
const chartLine = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 2 })
  .map((parts) => parts.join(""));
const chartText = fc
  .array(chartLine, { maxLength: 25, size: "max" })
  .map((lines) => lines.join("\n"));

describe("parseChart", () => {
  test("attaches each chord to the lyric after it", () => {
    expect(parseChart("A[G]mazing [C6/9]grace").sections[0].lines[0].segments).toEqual([
      { chord: "", lyric: "A" },
      { chord: "G", lyric: "mazing " },
      { chord: "C6/9", lyric: "grace" },
    ]);
  });

  test.each([
    "[Chorus]",
    "Chorus:",
    "{c: Chorus}",
    "{start_of_chorus: Chorus}",
    "{c: Chorus}\n{soc}",
    "{soc}\n{c: Chorus}",
  ])("reads %j as one chorus heading", (heading) => {
    expect(parseChart(`${heading}\n[G]Sing`).sections).toMatchObject([
      { kind: "chorus", label: "Chorus" },
    ]);
  });

  test("never reads a bracketed word as a chord", () => {
    expect(getChartChords(parseChart("Sing [Chorus] then [To Bridge A]"))).toEqual([]);
  });

  test("reads upper-case and abbreviated directives", () => {
    expect(getDirectiveValue(parseChart("{T:Abide With Me}"), "title")).toBe("Abide With Me");
  });

  test("reports an unclosed bracket with its line number", () => {
    expect(parseChart("[G]One\n[C two").warnings).toEqual([
      { code: "unclosed-bracket", lineNumber: 2 },
    ]);
  });

  test("keeps the text around an unclosed bracket", () => {
    expect(getLyricLines(parseChart("[C two [G]three"))).toEqual(["[C two three"]);
  });

  test("excludes tab blocks from the lyrics", () => {
    expect(getLyricLines(parseChart("{sot}\ne|--[3]--|\n{eot}\nSing"))).toEqual(["Sing"]);
  });

  test("reads a lone chorus heading before a new stanza as a repeat", () => {
    const { sections } = parseChart(
      "{soc}\nSwing low\n{eoc}\n\n{c: Chorus}\n\nI looked over Jordan",
    );
    expect(sections.map(({ kind, lines }) => [kind, lines.length])).toEqual([
      ["chorus", 1],
      ["chorus", 0],
      ["", 1],
    ]);
  });

  test("orders sections by the flow directive and skips unknown names", () => {
    expect(getSungOrder(parseChart("{flow: C V1 B C}\nVerse 1\nOne\n\nChorus 1\nTwo"))).toEqual([
      1, 0, 1,
    ]);
  });
});

describe("properties", () => {
  test("parse, print and parse again gives the same chart", () => {
    fc.assert(
      fc.property(chartText, (text) => {
        const { directives, sections } = parseChart(text);
        expect(parseChart(printChart({ directives, sections }))).toMatchObject({
          directives,
          sections,
        });
      }),
      { numRuns: 2000 },
    );
  });

  test("any text can be converted, parsed and arranged", () => {
    fc.assert(
      fc.property(fc.oneof(chartText, fc.string({ unit: "binary" })), (text) => {
        const chart = parseChart(convertChordsOverLyrics(text));
        expect(arrangeChart(chart, { songKey: "", transposeSemis: 3 }).sections).toHaveLength(
          chart.sections.length,
        );
      }),
    );
  });

  test.each(["[", "]", "{", "[G", "( ", "G/", "-", "a \t"])(
    "terminates on 100,000 repeats of %j",
    (fragment) => {
      expect(parseChart(convertChordsOverLyrics(fragment.repeat(100_000))).sections).toHaveLength(
        1,
      );
    },
  );
});
