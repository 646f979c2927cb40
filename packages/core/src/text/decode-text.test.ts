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

test.each(["utf8", "latin1"])(
  "decodes long %s text whose only accent is at its end",
  (encoding) => {
    const text = `${ENGLISH_TEXT.repeat(200)}Café.`;
    expect(decodeText(Buffer.from(text, encoding))).toBe(text);
  },
);

test.each([0, 1, 2])("decodes long Devanagari text after %i ASCII bytes", (byteCount) => {
  const text = " ".repeat(byteCount) + "धन्यवाद".repeat(5000);
  expect(decodeText(Buffer.from(text))).toBe(text);
});
