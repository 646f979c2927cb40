import { expect, test } from "vitest";
import { formatKey, parseKey } from "./key";

test.each([
  ["G", "G"],
  ["f#m", "F#m"],
  ["Bb", "Bb"],
  ["B flat major", "Bb"],
  ["A Minor", "Am"],
  ["E♭", "Eb"],
  ["H", "B"],
  ["", ""],
  ["Chorus", ""],
])("parses the key %j as %j", (text, expected) => {
  expect(formatKey(parseKey(text))).toBe(expected);
});
