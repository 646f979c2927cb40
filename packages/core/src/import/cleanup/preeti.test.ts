import { expect, test } from "vitest";
import { convertPreetiText, isPreetiText } from "./preeti";

test.each([
  ['o]z"', "येशू"],
  ["k/d]Zj/", "परमेश्वर"],
  ["zflGt", "शान्ति"],
  [":ju{", "स्वर्ग"],
  ["tkfO{+", "तपाईं"],
  ["cfTdf", "आत्मा"],
  ['qm";', "क्रूस"],
  ["k]ml/", "फेरि"],
  [";[li6stf{", "सृष्टिकर्ता"],
  ["z/0f", "शरण"],
  ["wG[G]ojfb", "ध[G]न्यवाद"],
  ["Praise the Lord", "Praise the Lord"],
])("converts %j to %j", (text, expected) => {
  expect(convertPreetiText(text)).toBe(expected);
});

test.each([
  "Lord of [F]life [Em]and McLean {of}",
  "krusa-ko cheu-maa piRaa-ko aaLo",
  "[riff] half of [C]it",
])("does not take %j for Preeti", (text) => {
  expect(isPreetiText(text)).toBe(false);
});
