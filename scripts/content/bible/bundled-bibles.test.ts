import { BOOKS } from "@worship/core/bible/books";
import { createBundledBible, getBookPath } from "@worship/core/bible/bundled-bible";
import { parseReference } from "@worship/core/bible/parse-reference";
import { readPassage } from "@worship/core/bible/passage";
import { decodeReference } from "@worship/core/bible/reference";
import { describe, expect, it } from "vitest";
import { FAMILIAR_PASSAGES } from "@/content/bible/familiar-passages";
import { NAMED_PASSAGES } from "@/content/bible/named-passages";
import { generatedContent } from "@/scripts/content/generated-content";
import { isSourceAvailable } from "../pinned-sources";
import bereanSource from "../sources/bsb-structured.json";
import nepaliSource from "../sources/nepali-ulb.json";

const hasNepali = isSourceAvailable(nepaliSource);

async function readAllChapters(translationId) {
  const books = await Promise.all(
    BOOKS.map(({ code }) => generatedContent.readJson(getBookPath(translationId, code))),
  );
  return books.flat();
}

async function readStoredVerse(translationId, referenceCode) {
  const reference = decodeReference(referenceCode);
  const verses = await createBundledBible(generatedContent, translationId).readChapter(reference);
  return verses.find(({ verse }) => verse === reference.verse);
}

describe.each([
  ["WEB", 31_098],
  ["KJV", 31_102],
  ["ASV", 31_102],
  ["NPIULB", 31_102],
])("%s", (translationId, verseCount) => {
  const itIfBundled = it.runIf(translationId !== "NPIULB" || hasNepali);

  itIfBundled(`has 66 books, 1,189 chapters and ${verseCount} verses`, async () => {
    const chapters = await readAllChapters(translationId);
    expect([BOOKS.length, chapters.length, chapters.flat().length]).toEqual([66, 1189, verseCount]);
  });

  itIfBundled("has no markup, empty verse or stray space", async () => {
    const texts = (await readAllChapters(translationId))
      .flat()
      .flatMap(({ text, title }) => (title ? [text, title] : text));
    expect(texts.filter((text) => /[[\]{}<>\\`#*|_]| {2}|^\s|\s$|^$|Psalm \d/.test(text))).toEqual(
      [],
    );
  });
});

it("restores the WEB's 74 Selah", async () => {
  const verses = (await readAllChapters("WEB")).flat();
  expect(verses.filter(({ text }) => /Selah[.—]/.test(text))).toHaveLength(74);
});

it("restores a Selah inside its verse", async () => {
  expect((await readStoredVerse("WEB", "HAB 3:3")).text).toContain(
    "Mount Paran. Selah.\nHis glory",
  );
});

it.each([
  ["WEB", "PSA 90:1", "A Prayer by Moses, the man of God."],
  ["WEB", "PSA 119:9", "BET"],
  ["KJV", "PSA 23:1", "A Psalm of David."],
  ["ASV", "PSA 24:1", "A Psalm of David."],
  ["ASV", "PSA 119:89", "LAMEDH."],
])("gives %s %s its title", async (translationId, referenceCode, title) => {
  expect((await readStoredVerse(translationId, referenceCode)).title).toBe(title);
});

it.each([
  ["KJV", "GEN 1:2", ["was"]],
  ["ASV", "DEU 24:6", ["a man's"]],
])("keeps the italics of %s %s", async (translationId, referenceCode, words) => {
  const { text, italics } = await readStoredVerse(translationId, referenceCode);
  expect(italics.map((range) => text.slice(...range))).toEqual(words);
});

it("reads the doxology of Romans from its place in the WEB", async () => {
  const verses = await readPassage(
    createBundledBible(generatedContent, "WEB"),
    decodeReference("ROM 16:25-27"),
  );
  expect(verses.map(({ chapter, verse }) => `${chapter}:${verse}`)).toEqual([
    "14:24",
    "14:25",
    "14:26",
  ]);
});

it("names only passages that exist", () => {
  const referenceCodes = [
    ...FAMILIAR_PASSAGES,
    ...NAMED_PASSAGES.map(([referenceCode]) => referenceCode),
  ];
  expect(referenceCodes.map(parseReference)).toEqual(referenceCodes.map(decodeReference));
});

it.runIf(isSourceAvailable(bereanSource))(
  "adds the Berean section headings and parallels",
  async () => {
    expect(await readStoredVerse("WEB", "PSA 1:1")).toMatchObject({
      heading: "The Two Paths",
      parallels: ["MAT 5:3-12", "LUK 6:20-23"],
    });
  },
);

describe.runIf(hasNepali)("the Nepali text", () => {
  it("has no Latin letter or inline note", async () => {
    const verses = (await readAllChapters("NPIULB")).flat();
    expect(verses.filter(({ text }) => /[A-Za-z]|नोटः|टिपोट|संस्करण/.test(text))).toEqual([]);
  });

  it("keeps a note beside its verse", async () => {
    expect((await readStoredVerse("NPIULB", "LEV 20:7")).note).toContain("संस्करणमा");
  });

  it("reads a joined verse by either number", async () => {
    const verses = await readPassage(
      createBundledBible(generatedContent, "NPIULB"),
      decodeReference("ACT 1:22"),
    );
    expect(verses).toMatchObject([{ verse: 21, endVerse: 22 }]);
  });
});
