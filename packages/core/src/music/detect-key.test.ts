import { expect, test } from "vitest";
import { extractChords } from "./chord-text";
import { detectKey } from "./detect-key";
import { formatKey } from "./key";

test.each([
  ["a chart that starts on the fourth", "C G D/F# Em C G D G", "G"],
  ["a hymn with secondary dominants", "D D7 G D E7 A7 D D7 G D E7 A7 D A7", "D"],
  ["a minor key", "Am Dm Am E7 Am F E7 Am", "Am"],
  ["a minor key that ends on its major fifth", "Em C G B Em Am G B", "Em"],
])("detects the key of %s", (_, chords, expected) => {
  expect(formatKey(detectKey(extractChords(chords)))).toBe(expected);
});
