import { expect, test } from "vitest";
import { parseChord } from "./chord";
import { getChordNotes } from "./chord-notes";

test.each([
  ["C", "C E G"],
  ["F#m", "F# A C#"],
  ["G7", "G B D F"],
  ["Fmaj7", "F A C E"],
  ["Dsus", "D G A"],
  ["Asus2", "A B E"],
  ["C2(no3)", "C D G"],
  ["Cadd9", "C E G D"],
  ["Amadd9", "A C E B"],
  ["C6/9", "C E G A D"],
  ["Bm7b5", "B D F A"],
  ["Bdim7", "B D F Ab"],
  ["Caug", "C E G#"],
  ["E5", "E B"],
  ["A7(#9)", "A C# E G B#"],
])("%s has the notes %s", (symbol, expected) => {
  expect(getChordNotes(parseChord(symbol)).join(" ")).toBe(expected);
});

test.each(["Chorus", "Bridge", "Amen", "Dad", "C1", "Go"])("%s is not a chord", (text) => {
  expect(parseChord(text)).toBeNull();
});
