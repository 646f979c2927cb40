import { expect, test } from "vitest";
import { repairChord, repairChordRow } from "./scan-errors";

test.each(
  Object.entries({
    Ern: "Em",
    "8b": "Bb",
    Cc: "C",
    Arn7: "Am7",
    "DIF#": "D/F#",
    Bdm: "Bdim",
    Csus4d: "Csus4",
    GT: "G7",
    "F¥m": "F#m",
  }),
)("repairs %s to %s", (token, expected) => {
  expect(repairChord(token)).toBe(expected);
});

test.each(["Bb", "Ddim", "Aadd9", "Amin", "G2(no3)", "N.C.", "|"])("keeps %s", (token) => {
  expect(repairChord(token)).toBe(token);
});

test.each(["O God", "A new day", "4", "6/8", "Am I"])(
  "does not take %j for a chord row",
  (line) => {
    expect(repairChordRow(line.split(" "))).toBeNull();
  },
);
