import { expect, test } from "vitest";
import { arrangeChart } from "../../chart/arrange-chart";
import { parseChart } from "../../chart/parse-chart";
import { findArrangementDoubts } from "./doubtful-chords";

function findDoubts(body, settings = {}) {
  return findArrangementDoubts(
    arrangeChart(parseChart(body), { songKey: "G", ...settings }),
  ).flat();
}

test("borrowed chords, secondary dominants and passing chords are not doubtful", () => {
  expect(findDoubts("[G][F][Cm][Eb][Bb][A7][B7][E/G#][G#dim][Em/D#][G/F][Dm]")).toEqual([]);
});

test("a chord outside the key is reported as transposed, with the nearest fit", () => {
  expect(findDoubts("[G][Ebm][D]", { transposeSemis: 2 })).toMatchObject([
    { chord: "Fm", reason: "outside-key", suggestion: expect.stringMatching(/F#m/) },
  ]);
});

test("a bass note in neither the chord nor the key is doubtful", () => {
  expect(findDoubts("[G][D/F]")).toMatchObject([{ reason: "bass-clash", suggestion: "D/F#" }]);
});

test.each(["[G][C][D]\n\n{key: Ab}\n[Ab][Db][Eb]", "[G][C][D]\n\n[Ab][Db][Eb][Fm][Ab]"])(
  "a key change raises no doubt: %j",
  (body) => {
    expect(findDoubts(body)).toEqual([]);
  },
);
