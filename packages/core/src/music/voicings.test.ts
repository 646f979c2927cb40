import { expect, test } from "vitest";
import { parseChord } from "./chord";
import { getChordNotes } from "./chord-notes";
import { listKeys } from "./key";
import { getPitchClass, wrapPitchClass } from "./note";
import { findVoicings, getVoicingNotes } from "./voicings";

test.each([
  ["guitar", "C", "x32010"],
  ["guitar", "G", "320003"],
  ["guitar", "F", "133211"],
  ["guitar", "Bm", "x24432"],
  ["guitar", "Gm", "355333"],
  ["guitar", "D/F#", "200232"],
  ["ukulele", "C", "0003"],
  ["ukulele", "G7", "0212"],
  ["bass", "D/F#", "2x4x"],
])("the first %s voicing of %s is %s", (instrument, symbol, expected) => {
  expect(findVoicings(parseChord(symbol), instrument)[0].join("").replaceAll("-1", "x")).toBe(
    expected,
  );
});

test.each(["guitar", "ukulele", "mandolin"])(
  "every %s triad sounds exactly its notes",
  (instrument) => {
    for (const symbol of listKeys(false).flatMap(({ tonic }) => [
      tonic,
      `${tonic}m`,
      `${tonic}sus4`,
    ])) {
      const chord = parseChord(symbol);
      const soundingNotes = getVoicingNotes(findVoicings(chord, instrument)[0], instrument);
      expect(new Set(soundingNotes.map(wrapPitchClass)), symbol).toEqual(
        new Set(getChordNotes(chord).map(getPitchClass)),
      );
    }
  },
);
