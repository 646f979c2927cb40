import { describe, expect, it } from "vitest";
import { generatedContent } from "@/scripts/content/generated-content";
import { createBundledBible, listBundledTranslations } from "../bible/bundled-bible";
import { readPassage } from "../bible/passage";
import { decodeReference } from "../bible/reference";
import { containsDevanagari } from "../text/devanagari";
import { UI_LANGUAGES } from "../text/ui-language";
import { getDailyVerse } from "./daily-verse";
import { splitIntoPages, splitIntoWords } from "./lampstand";
import { createMannaSearch, loadMannaTopics } from "./manna";

const leapYearVerses = await Promise.all(
  Array.from({ length: 366 }, (_, index) =>
    getDailyVerse(generatedContent, new Date(2028, 0, index + 1)),
  ),
);
const topics = await loadMannaTopics(generatedContent);

it.each(listBundledTranslations(generatedContent))(
  "finds every daily and Manna verse in $id",
  async ({ id }) => {
    const bible = createBundledBible(generatedContent, id);
    const codes = [
      ...leapYearVerses.map(({ reference }) => reference),
      ...topics.flatMap(({ references }) => references),
    ];
    for (const code of codes.sort()) {
      const reference = decodeReference(code);
      expect(await readPassage(bible, reference), code).toHaveLength(
        reference.endVerse - reference.verse + 1,
      );
    }
  },
);

describe("the verse of the day", () => {
  it("differs on each of 366 days", () => {
    expect(new Set(leapYearVerses.map(({ reference }) => reference)).size).toBe(366);
  });

  it.each(UI_LANGUAGES)("repeats no sentence among the %s reflections", (language) => {
    const sentences = leapYearVerses.flatMap(({ reflection }) =>
      reflection[language].split(/(?<=[.?।]) /),
    );
    expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual(
      [],
    );
  });

  it.each(["ne", "hi"])("has every %s reflection in Devanagari", (language) => {
    expect(
      leapYearVerses.filter(({ reflection }) => !containsDevanagari(reflection[language])),
    ).toEqual([]);
  });

  it.each([2027, 2028, 2030])("keeps the Christmas verse on 25 December %d", async (year) => {
    expect((await getDailyVerse(generatedContent, new Date(year, 11, 25, 23, 59))).reference).toBe(
      "LUK 2:10-11",
    );
  });
});

describe("Manna", () => {
  const searchTopics = createMannaSearch(topics);

  it("has at least 40 topics with unique ids", () => {
    expect(topics.length).toBeGreaterThanOrEqual(40);
    expect(new Set(topics.map(({ id }) => id)).size).toBe(topics.length);
  });

  it("has at least 12 different passages in each topic", () => {
    expect(topics.filter(({ references }) => new Set(references).size < 12)).toEqual([]);
  });

  it.each(UI_LANGUAGES)("gives each topic its own %s name", (language) => {
    expect(new Set(topics.map(({ name }) => name[language]).filter(Boolean)).size).toBe(
      topics.length,
    );
  });

  it.each([
    ["hope", "hope"],
    ["worried", "anxiety"],
    ["anxeity", "anxiety"],
    ["शान्ति", "peace"],
    ["shaanti", "peace"],
    ["अकेलापन", "loneliness"],
    ["I feel so lonely", "loneliness"],
    ["malai dar lagyo", "fear"],
  ])("finds %j under %s", (query, expectedId) => {
    expect(searchTopics(query)[0].id).toBe(expectedId);
  });

  it("finds nothing for an unrelated word", () => {
    expect(searchTopics("xylophone")).toEqual([]);
  });
});

describe("Lampstand", () => {
  it("keeps joiners inside a word and the danda beside it", () => {
    expect(splitIntoWords("परमेश्\u200Dवर प्रेम हुनुहुन्छ ।”")).toEqual([
      "परमेश्\u200Dवर",
      "प्रेम",
      "हुनुहुन्छ ।”",
    ]);
  });

  it.each([
    ["NUM 6:24-26", ["NUM 6:24-26"]],
    ["JHN 3:35-4:2", ["JHN 3:35", "JHN 3:36", "JHN 4:1", "JHN 4:2"]],
    ["PSA 117", ["PSA 117"]],
    ["JHN 30:1", []],
    ["not a reference", []],
  ])("splits %s into pages", (referenceCode, expectedPages) => {
    expect(splitIntoPages(referenceCode)).toEqual(expectedPages);
  });
});
