import { describe, expect, it } from "vitest";
import { createRandom } from "@/dev/testing/seeded-random";
import { getBook } from "../books";
import { decodeReference } from "../reference";
import { createVerseIndexBuilder } from "../search/build-verse-index";
import { openVerseIndex } from "../search/verse-index";
import { CHAPTER_SPANS } from "./numbering-differences";
import { renumberBible } from "./renumber-bible";

// Each chapter has its last verse number, or its first and last.
// oxfmt-ignore
const NUMBERINGS = {
  standard: { "PSA 3": 8, "PSA 13": 6, "PSA 117": 2, "GEN 31": 55, "GEN 32": 32 },
  joinedEnding: { "PSA 3": 8, "NEH 7": 72, "GEN 31": 54, "GEN 32": 32 },
  newTestament: { "2CO 13": 13 },
  hebrew: {
    "GEN 31": 54, "GEN 32": 33, "1KI 22": 54, "PSA 3": 9, "PSA 13": 6, "PSA 51": 21, "PSA 117": 2,
    "ISA 8": 23, "ISA 9": 20, "ISA 63": 19, "ISA 64": 11, "JOL 2": 27, "JOL 3": 5, "JOL 4": 21,
    "MAL 3": 24,
  },
  septuagint: {
    "PSA 3": 9, "PSA 9": 39, "PSA 22": 6, "PSA 50": 21, "PSA 113": 26, "PSA 114": 9, "PSA 115": 10,
    "PSA 117": 29, "PSA 141": 7, "PSA 146": 11, "PSA 147": 9, "PSA 151": 7,
  },
  vulgate: { "PSA 114": 9, "PSA 115": [10, 19], "PSA 117": 29, "DAN 3": 100, "DAN 4": 34 },
};

/** Creates a Bible in which the text of each verse is its printed number. */
function createBible(numbering) {
  const locations = Object.keys(numbering).map(decodeReference);
  const listVerses = ({ book, chapter }) => {
    const range = numbering[`${book} ${chapter}`] ?? 0;
    const [first, last] = Array.isArray(range) ? range : [1, range];
    return Array.from({ length: last - first + 1 }, (_, index) => ({
      verse: first + index,
      text: `${chapter}:${first + index}`,
    }));
  };
  const lastChapters = new Map(locations.map(({ book, chapter }) => [book, chapter]));
  return renumberBible({
    listBooks: async () => [...lastChapters].map(([code, lastChapter]) => ({ code, lastChapter })),
    readChapter: async (location) => listVerses(location),
    readSearchIndex: async () => {
      const builder = createVerseIndexBuilder();
      for (const location of locations) builder.addChapter(location, listVerses(location));
      return builder.serialize();
    },
  });
}

async function readVerse(numberingName, referenceCode) {
  const reference = decodeReference(referenceCode);
  const verses = await createBible(NUMBERINGS[numberingName]).readChapter(reference);
  return verses.find(({ verse }) => verse === reference.verse);
}

describe.each([
  ["standard", "PSA 13:1", "13:1"],
  ["standard", "GEN 32:1", "32:1"],
  ["joinedEnding", "NEH 7:69", "7:69"],
  ["joinedEnding", "GEN 32:1", "32:1"],
  ["newTestament", "2CO 13:14", "13:13"],
  ["hebrew", "GEN 31:55", "32:1"],
  ["hebrew", "1KI 22:44", "22:45"],
  ["hebrew", "PSA 13:1", "13:2"],
  ["hebrew", "PSA 51:10", "51:12"],
  ["hebrew", "ISA 9:6", "9:5"],
  ["hebrew", "ISA 64:8", "64:7"],
  ["hebrew", "JOL 2:28", "3:1"],
  ["hebrew", "JOL 3:21", "4:21"],
  ["hebrew", "MAL 4:2", "3:20"],
  ["septuagint", "PSA 10:1", "9:22"],
  ["septuagint", "PSA 23:1", "22:1"],
  ["septuagint", "PSA 51:10", "50:12"],
  ["septuagint", "PSA 115:1", "113:9"],
  ["septuagint", "PSA 116:15", "115:6"],
  ["septuagint", "PSA 142:1", "141:1"],
  ["septuagint", "PSA 147:12", "147:1"],
  ["septuagint", "PSA 151:1", "151:1"],
  ["vulgate", "PSA 116:15", "115:15"],
  ["vulgate", "DAN 3:25", "3:92"],
  ["vulgate", "DAN 4:1", "3:98"],
])("the %s numbering prints %s as %s", (numberingName, referenceCode, printedNumber) => {
  it("reads the printed verse", async () => {
    expect((await readVerse(numberingName, referenceCode)).text).toBe(printedNumber);
  });

  it("converts the printed number", async () => {
    const { book, chapter, verse } = decodeReference(referenceCode);
    const printed = decodeReference(`${book} ${printedNumber}`);
    expect(await createBible(NUMBERINGS[numberingName]).findStandardVerse(printed)).toEqual({
      book,
      chapter,
      verse,
    });
  });
});

it("shows numbered title verses as the psalm's title", async () => {
  expect((await readVerse("hebrew", "PSA 51:1")).title).toBe("51:1 51:2");
});

it("joins the parts of a divided verse", async () => {
  expect(await readVerse("hebrew", "1KI 22:43")).toMatchObject({
    text: "22:43\n22:44",
    printedNumber: "22:43-22:44",
  });
});

it("marks a printed verse that holds two standard ones", async () => {
  expect((await readVerse("hebrew", "PSA 13:5")).endVerse).toBe(6);
});

it("omits printedNumber when it is the standard number", async () => {
  expect((await readVerse("hebrew", "GEN 31:1")).printedNumber).toBeUndefined();
});

it("lists the standard chapters of Joel and Malachi", async () => {
  expect((await createBible(NUMBERINGS.hebrew).listBooks()).slice(-2)).toEqual([
    { code: "JOL", lastChapter: 3 },
    { code: "MAL", lastChapter: 4 },
  ]);
});

it("gives the search index standard verse ids", async () => {
  const { verseIds } = openVerseIndex(await createBible(NUMBERINGS.hebrew).readSearchIndex());
  expect(verseIds.at(-1)).toBe(39_004_006);
});

it("shows every printed verse once and in order, whatever the chapter lengths", async () => {
  const random = createRandom(1);
  for (let trial = 0; trial < 10; trial++) {
    for (const { book, chapter, endChapter } of CHAPTER_SPANS) {
      const numbering = { "PSA 3": 9 };
      const expectedTexts = [];
      for (let current = chapter; current <= endChapter; current++) {
        const verseCount =
          (getBook(book).verseCounts[current - 1] ?? 1) + Math.floor(random() * 3) - 1;
        numbering[`${book} ${current}`] = verseCount;
        for (let verse = 1; verse <= verseCount; verse++) expectedTexts.push(`${current}:${verse}`);
      }
      const shownTexts = [];
      for (let current = chapter; current <= endChapter; current++)
        for (const { title = "", text } of await createBible(numbering).readChapter({
          book,
          chapter: current,
        }))
          shownTexts.push(...`${title} ${text}`.match(/\S+/g));
      expect(shownTexts).toEqual(expectedTexts);
    }
  }
});
