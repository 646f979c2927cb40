import { createHelpSearch } from "@worship/core/help/search-help";
import { parseChord } from "@worship/core/music/chord";
import { expect, test } from "vitest";
import { readGlossary } from "./read-glossary";

const terms = readGlossary();
const termIds = terms.map(({ id }) => id);

test("has over 200 terms, each with its own id", () => {
  expect(terms.length).toBeGreaterThan(200);
  expect(new Set(termIds).size).toBe(terms.length);
});

test("every cross-link names a term", () => {
  expect(
    terms.flatMap(({ relatedIds }) => relatedIds).filter((id) => !termIds.includes(id)),
  ).toEqual([]);
});

test("every chord example is made of chord symbols", () => {
  const symbols = terms.flatMap(({ example }) => example?.symbols?.split(" ") ?? []);
  expect(symbols.filter((symbol) => !parseChord(symbol))).toEqual([]);
});

test.each([
  ["capo", "capo"],
  ["मादल", "madal"],
  ["half step", "semitone"],
  ["syncopaton", "syncopation"],
])("a search for %s finds %s first", (query, expectedId) => {
  expect(createHelpSearch(terms)(query)[0].id).toBe(expectedId);
});
