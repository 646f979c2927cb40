import { expect, test } from "vitest";
import { decodeText } from "./decode-text";

const ENGLISH_TEXT = "The Lord is the strength of the nations and the hope of the earth. ".repeat(
  10,
);

test.each([
  ["utf8", "’"],
  ["utf8", "é"],
  ["latin1", "é"],
])("decodes %s English with a single %s", (encoding, character) => {
  const text = `Caf${character} ${ENGLISH_TEXT}`;
  expect(decodeText(Buffer.from(text, encoding))).toBe(text);
});
