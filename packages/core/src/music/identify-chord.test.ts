import { expect, test } from "vitest";
import { formatChord } from "./chord";
import { identifyChord } from "./identify-chord";
import { parseMidiNote } from "./pitch";

test.each([
  ["C4 E4 G4", "C"],
  ["F#3 A3 D4", "D/F#"],
  ["A2 G3 C4 E4", "Am7"],
  ["C3 E4 G4 A4", "C6"],
  ["G2 F3 B3", "G7"],
  ["D4 G4 A4", "Dsus4"],
  ["C#4 E4 G#4", "C#m"],
  ["C4 C#4 D4", null],
  ["C4", null],
])("names %s as %s", (names, expected) => {
  const chord = identifyChord(names.split(" ").map(parseMidiNote));
  expect(chord && formatChord(chord)).toBe(expected);
});
