import { expect, test } from "vitest";
import { formatChord, transposeChord } from "./chord";
import { mapChordText } from "./chord-text";

function transposeText(text) {
  return mapChordText(text, (chord) => formatChord(transposeChord(chord, "2M")));
}

test.each([
  ["Fism7", "G#m7"],
  ["A/Cis", "B/D#"],
  ["Es", "F"],
  ["Assus4", "Bbsus4"],
  ["Asus4", "Bsus4"],
  ["DsusD", "EsusE"],
  ["D/F#G", "E/G#A"],
  ["G/Em", "A/F#m"],
  ["C/G/C", "D/A/D"],
  ["G(Dsus)", "A(Esus)"],
  ["A(Hold)", "B(Hold)"],
  ["C2(III)", "D2(III)"],
  ["Gx2", "Ax2"],
  ["1.G", "1.A"],
  ["D…", "E…"],
])("transposes %j to %j", (text, expected) => {
  expect(transposeText(text)).toBe(expected);
});

test.each(["FADE", "CH2", "D.C.", "End", "Bass", "(build)", "To Bridge A"])(
  "keeps the cue %j",
  (text) => {
    expect(transposeText(text)).toBe(text);
  },
);
