import { expect, test } from "vitest";
import { createLexicon } from "./lexicon";
import { getSpanText, tokenize } from "./tokens";

function findPhrases(phrases, prompt, isKnownWord = () => false) {
  const tokens = tokenize(prompt);
  return createLexicon([["value", phrases]])(tokens, isKnownWord).map((match) =>
    getSpanText(tokens, match),
  );
}

test.each([
  ["an alternative", "fast|slow song", "a slow song", "slow song"],
  ["a prefix", "transpos*", "after transposing", "transposing"],
  ["a gap of four words", "turn ~ off", "turn all of the lights off", "turn all of the lights off"],
  [
    "a double gap",
    "turn ~ ~ off",
    "turn all of the stage lights off",
    "turn all of the stage lights off",
  ],
  ["a plural", "hymn", "old hymns", "hymns"],
  ["a Nepali postposition", "गीत", "यो गीतमा", "गीतमा"],
  ["a Hindi oblique", "गुस्सा", "गुस्से पर", "गुस्से"],
  ["a romanisation", "धन्यवाद", "dhanyabad geet", "dhanyabad"],
  ["a typo", "chapter", "next chaptr", "chaptr"],
])("a phrase matches %s", (_, phrases, prompt, expected) => {
  expect(findPhrases(phrases, prompt)).toEqual([expected]);
});

test("a gap does not skip five words", () => {
  expect(findPhrases("turn ~ off", "turn all of the stage lights off")).toEqual([]);
});

test("a word that fits two alternatives of a phrase matches once", () => {
  expect(findPhrases("hymn|hymns", "hymns")).toEqual(["hymns"]);
});

test("a known word is not read as a typo", () => {
  expect(findPhrases("chapter", "charter", () => true)).toEqual([]);
});
