import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { generatedContent } from "@/scripts/content/generated-content";
import { createBundledBible, getSearchIndexPath } from "../bundled-bible";
import { readVerse } from "../passage";
import { createVerseReference, encodeReference } from "../reference";
import { createVerseIndexBuilder } from "./build-verse-index";
import { createBibleSearch } from "./search-bible";

const searchBible = createBibleSearch(generatedContent);
const web = createBundledBible(generatedContent, "WEB");

async function searchReferences(bible, query) {
  return (await searchBible(bible, query)).verseIds.map(createVerseReference).map(encodeReference);
}

function createSampleBible(texts) {
  const builder = createVerseIndexBuilder();
  builder.addChapter(
    { book: "LEV", chapter: 1 },
    texts.map((text, index) => ({ verse: index + 1, text })),
  );
  return { ...web, readSearchIndex: async () => builder.serialize() };
}

it.each([
  ["jhon 3:16", "JHN 3:16"],
  ["1 cor 13", "1CO 13:1"],
  ["shepherd", "PSA 23:1"],
  ["sheperd", "PSA 23:1"],
  ["jesus wep", "JHN 11:35"],
  ["God so loved the world that he gave his only begotten son", "JHN 3:16"],
])("ranks %j first as %s", async (query, expected) => {
  expect((await searchReferences(web, query))[0]).toBe(expected);
});

it.each([
  ["eternal life", 44],
  ["holy spirit", 95],
])("lists every verse with the phrase %j first", async (query, expectedCount) => {
  const { verseIds } = await searchBible(web, query);
  const verses = await Promise.all(verseIds.map((verseId) => readVerse(web, verseId)));
  const hasPhrase = verses.map(({ text }) => text.toLowerCase().includes(query));
  expect(hasPhrase).toEqual(verses.map((_, index) => index < expectedCount));
});

it.each([
  ["prodigal son", "LUK 15:11-32"],
  ["the prodgal son", "LUK 15:11-32"],
  ["lords prayer", "MAT 6:9-13"],
  ["उडन्ते छोरो", "LUK 15:11-32"],
  ["Habakkuk", "HAB 1"],
])("finds the passage named %j", async (query, expected) => {
  expect(encodeReference((await searchBible(web, query)).passages[0].reference)).toBe(expected);
});

it("marks matched words and their inflections", async () => {
  const text = "He loved them; love is not a glove.";
  const { findMatchRanges } = await searchBible(createSampleBible([text]), "love");
  expect(findMatchRanges(text).map((range) => text.slice(...range))).toEqual(["loved", "love"]);
});

it("finds a phrase in a script without spaces", async () => {
  expect(await searchReferences(createSampleBible(["人爱世", "神爱世人"]), '"世人"')).toEqual([
    "LEV 1:2",
  ]);
});

it("finds a quoted phrase in exactly the verses that a scan finds", async () => {
  const createTextArbitrary = (maxLength) =>
    fc
      .array(fc.constantFrom("ox", "up", "we"), { minLength: 1, maxLength })
      .map((words) => words.join(" "));
  await fc.assert(
    fc.asyncProperty(
      fc.array(createTextArbitrary(8)),
      createTextArbitrary(3),
      async (texts, phrase) => {
        const expected = texts.flatMap((text, index) =>
          text.includes(phrase) ? `LEV 1:${index + 1}` : [],
        );
        expect(await searchReferences(createSampleBible(texts), `"${phrase}"`)).toEqual(expected);
      },
    ),
  );
});

it("returns each verse once for any query", async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: "grapheme" }), async (query) => {
      const { verseIds } = await searchBible(web, query);
      expect(new Set(verseIds).size).toBe(verseIds.length);
    }),
  );
});

describe.runIf(generatedContent.hasFile(getSearchIndexPath("NPIULB")))(
  "in the Nepali Bible",
  () => {
    it("ignores zero-width joiners", async () => {
      const nepali = createBundledBible(generatedContent, "NPIULB");
      const references = await searchReferences(nepali, "परमेश्वर");
      expect(references).toContain("GEN 1:1");
      expect(await searchReferences(nepali, "परमेश्\u200Dवर")).toEqual(references);
    });

    it.each(["अनन्त जीवन", "ananta jiwan", "यूहन्ना ३:१६"])(
      "ranks John 3:16 first for %j",
      async (query) => {
        expect(
          (await searchReferences(createBundledBible(generatedContent, "NPIULB"), query))[0],
        ).toBe("JHN 3:16");
      },
    );
  },
);
