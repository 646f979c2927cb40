import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatKey, listKeys } from "../music/key";
import { getPitchClass } from "../music/note";
import { arrangeChart } from "./arrange-chart";
import { getChartChords } from "./chart-content";
import { parseChart } from "./parse-chart";
import { printChartLine } from "./print-chart";
import { suggestArrangementCapo } from "./suggest-capo";

function renderChart(text, settings) {
  const { sections } = arrangeChart(parseChart(text), settings);
  return sections.flatMap(({ lines }) => lines.map(printChartLine)).join("\n");
}

function getSoundingKey(settings) {
  return formatKey(arrangeChart(parseChart("[G]Sing"), settings).keys.sounding);
}

describe("transposition", () => {
  test.each([
    ["E", 6, "A[E]mazing [A]grace, how [B]sweet", "A[Bb]mazing [Eb]grace, how [F]sweet"],
    ["A", 10, "[A]Holy, [C#7/E#]holy, [D/F#]holy", "[G]Holy, [B7/D#]holy, [C/E]holy"],
    ["C", 2, "[Ab]flat [Bb]six", "[Bb]flat [C]six"],
    [
      "C",
      2,
      "[C6/9][N.C.][(G)][| C// G-Am |][/E][F (hold)]",
      "[D6/9][N.C.][(A)][| D// A-Bm |][/F#][G (hold)]",
    ],
    ["F", 2, "[F]typed [A#]sharp [Gm/A#]", "[G]typed [C]sharp [Am/C]"],
    ["Am", 4, "[Am]minor [E7/G#]key", "[C#m]minor [G#7/B#]key"],
    ["G", 2, "{c: Intro [G] [D]}", "{comment: Intro [A] [E]}"],
  ])("in %s by %i turns %s into %s", (songKey, transposeSemis, text, expected) => {
    expect(renderChart(text, { songKey, transposeSemis })).toBe(expected);
  });

  test("names the key six semitones above E as Bb", () => {
    expect(getSoundingKey({ songKey: "E", transposeSemis: 6 })).toBe("Bb");
  });

  test("flips an enharmonic key on request", () => {
    expect(getSoundingKey({ songKey: "G", transposeSemis: -1, flipEnharmonic: true })).toBe("Gb");
  });

  test("adds the transposition to the key override", () => {
    expect(getSoundingKey({ songKey: "G", keyOverride: "A", transposeSemis: 1 })).toBe("Bb");
  });

  test("marks a key taken from the chords as estimated", () => {
    expect(arrangeChart(parseChart("[D]a [G]b [A]c [D]d"), { songKey: "" }).keys).toMatchObject({
      sounding: { tonic: "D" },
      isEstimated: true,
    });
  });

  test("repeats a chorus in the key that is in effect at the repeat", () => {
    expect(renderChart("{soc}\n[G]Sing\n{eoc}\n{key: A}\n{chorus}", { songKey: "G" })).toBe(
      "[G]Sing\n{key: A}\n[A]Sing",
    );
  });
});

describe("views", () => {
  test("counts Nashville numbers from the new key after a key change", () => {
    const text = "[G]Praise [Em]God from [D]whom\n{key: A}\n[A]Praise [F#m]Him all [E]creatures";
    expect(renderChart(text, { songKey: "G", view: "nashville" })).toBe(
      "[1]Praise [6m]God from [5]whom\n{key: A}\n[1]Praise [6m]Him all [5]creatures",
    );
  });

  test("keeps Nashville numbers across a transpose directive", () => {
    expect(renderChart("[G]One\n{transpose: 2}\n[G]Two", { songKey: "G", view: "nashville" })).toBe(
      "[1]One\n{key: A}\n[1]Two",
    );
  });

  test("numbers a minor tonic 1m", () => {
    expect(renderChart("[Em][G][B7/D#]", { songKey: "Em", view: "nashville" })).toBe(
      "[1m][b3][5(7)/7]",
    );
  });

  test("shows the slash note in the bass view", () => {
    expect(renderChart("[D/F#][Em7]", { songKey: "G", view: "bass" })).toBe("[F#][E]");
  });

  test.each([
    ["standard", "[G]"],
    ["piano", "[Bb]"],
  ])("with capo 3 in Bb, the %s view shows %s", (view, expected) => {
    expect(renderChart("[Bb]", { songKey: "Bb", capoFret: 3, view })).toBe(expected);
  });

  test.each([0, 5])("suggests capo 3 for a song in Bb when the capo is at %i", (capoFret) => {
    expect(
      suggestArrangementCapo(
        arrangeChart(parseChart("[Bb][Eb][F][Gm]"), { songKey: "Bb", capoFret }),
      ),
    ).toBe(3);
  });
});

describe("properties", () => {
  const note = fc
    .tuple(fc.constantFrom(..."ABCDEFG"), fc.constantFrom("", "#", "b"))
    .map((parts) => parts.join(""));
  const chord = fc
    .tuple(note, fc.constantFrom("", "m", "7", "maj7", "sus4", "dim", "6/9"), fc.option(note))
    .map(([root, suffix, bass]) => `[${root}${suffix}${bass ? `/${bass}` : ""}]la`);
  const line = fc.array(chord, { minLength: 1 }).map((chords) => chords.join(" "));
  const keyName = fc.constantFrom(...[...listKeys(false), ...listKeys(true)].map(formatKey));
  const settings = fc.record({
    songKey: keyName,
    transposeSemis: fc.integer({ min: -11, max: 11 }),
  });
  const listSounds = (text) =>
    getChartChords(parseChart(text)).map(({ root, suffix, bass }) => [
      getPitchClass(root),
      suffix,
      bass && getPitchClass(bass),
    ]);

  test("transposing by n and then by -n sounds the same", () => {
    fc.assert(
      fc.property(line, settings, (text, forward) => {
        const backward = {
          songKey: getSoundingKey(forward),
          transposeSemis: -forward.transposeSemis,
        };
        expect(listSounds(renderChart(renderChart(text, forward), backward))).toEqual(
          listSounds(text),
        );
      }),
    );
  });

  test("Nashville numbers do not change with transposition", () => {
    fc.assert(
      fc.property(line, settings, (text, { songKey, transposeSemis }) => {
        expect(renderChart(text, { songKey, transposeSemis, view: "nashville" })).toBe(
          renderChart(text, { songKey, view: "nashville" }),
        );
      }),
    );
  });

  test("transposition produces no double accidentals", () => {
    fc.assert(
      fc.property(line, settings, (text, forward) => {
        expect(renderChart(text, forward)).not.toMatch(/##|bb/);
      }),
    );
  });
});
