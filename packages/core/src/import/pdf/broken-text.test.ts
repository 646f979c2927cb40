import { expect, test } from "vitest";
import { hasBrokenText } from "./broken-text";

test.each([
  ["intact Nepali", "धन्यवाद येशू तपाईंको महिमा होस्", false],
  ["accented Latin", "Señor, ten piedad", false],
  ["an unmapped conjunct", "ध\u0000वाद येशू", true],
  ["a vowel sign in drawing order", "िदन येशू", true],
  ["a font without a Unicode map", "\u0001\u0002 \u0003\u0004", true],
])("detects whether %s is broken text", (_, text, expected) => {
  expect(hasBrokenText(text.split(" "))).toBe(expected);
});
