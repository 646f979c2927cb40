import { Chord, Note } from "tonal";
import { describe, expect, test } from "vitest";
import { formatChord } from "./chord";
import { LIBRARY_SUFFIXES, listChordShapes } from "./chord-shapes";
import { createChord } from "./identify-chord";
import { INSTRUMENTS } from "./instruments";

const OPEN_STRINGS = { guitar: "EADGBE", ukulele: "GCEA", bass: "EADG", mandolin: "GDAE" };
const LIBRARY_CHORDS = LIBRARY_SUFFIXES.flatMap((suffix) =>
  Array.from({ length: 12 }, (_, root) => createChord(root, suffix)),
);

function getDrawnPitchClasses({ frets, notes }, instrument) {
  if (!frets) return notes.map((note) => note % 12);
  return frets.flatMap((fret, index) =>
    fret < 0 ? [] : [(Note.chroma(OPEN_STRINGS[instrument][index]) + fret) % 12],
  );
}

describe.each(INSTRUMENTS)("the %s chord library", (instrument) => {
  test("every diagram sounds the notes that tonal gives its chord, omitting at most a perfect fifth", () => {
    for (const chord of LIBRARY_CHORDS) {
      const expected = Chord.getChord(chord.suffix || "M", chord.root).notes.map(Note.chroma);
      const fifth = (Note.chroma(chord.root) + 7) % 12;
      const optional = expected.length > 3 && expected.includes(fifth) ? [fifth] : [];
      for (const shape of listChordShapes(chord, instrument)) {
        expect(
          new Set([...getDrawnPitchClasses(shape, instrument), ...optional]),
          formatChord(chord),
        ).toEqual(new Set(expected));
      }
    }
  });

  test("every chord has several voicings, or at least one on the bass", () => {
    const minShapeCount = instrument === "bass" ? 1 : 2;
    expect(
      LIBRARY_CHORDS.filter(
        (chord) => listChordShapes(chord, instrument).length < minShapeCount,
      ).map(formatChord),
    ).toEqual([]);
  });
});
