import * as v from "valibot";
import { type Bible, listAllBooks, type Translation, type Verse } from "../bible";
import { type ChapterLocation, getBook } from "../books";
import { encodeVerseId } from "../reference";
import { fetchJson, parseResponse } from "./fetch-json";
import { BibleServiceError } from "./service-error";
import { trimLines } from "./trim-lines";

interface CachedChapter extends ChapterLocation {
  readonly verses: Promise<Verse[]>;
}

const ESV_TRANSLATION: Translation = {
  id: "ESV",
  name: "English Standard Version",
  abbreviation: "ESV",
  lang: "en",
  languageName: "English",
  direction: "ltr",
  storage: "keyed",
  notice:
    "Scripture quotations are from the ESV® Bible (The Holy Bible, English Standard Version®), © 2001 by Crossway, a publishing ministry of Good News Publishers. Used by permission. All rights reserved.",
  licenceUrl: "https://www.esv.org",
};

/** Crossway's terms limit requests, and storage to this many verses or half a book. */
const MAX_STORED_VERSES = 500;
const RATE_LIMITS = [
  { maxRequests: 60, windowMs: 60_000 },
  { maxRequests: 1000, windowMs: 3_600_000 },
  { maxRequests: 5000, windowMs: 86_400_000 },
];

const TEXT_OPTIONS = ["passage-references", "footnotes", "headings", "short-copyright"]
  .map((name) => `include-${name}=false`)
  .join("&");

function countVerses({ book, chapter }: ChapterLocation): number {
  return book === "3JN" && chapter === 1 ? 15 : (getBook(book).verseCounts[chapter - 1] ?? 0);
}

function sumCounts(counts: readonly number[]): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

function exceedsStorageLimit(
  chapters: readonly ChapterLocation[],
  { book }: ChapterLocation,
): boolean {
  const chaptersOfBook = chapters.filter((chapter) => chapter.book === book);
  return (
    sumCounts(chapters.map(countVerses)) > MAX_STORED_VERSES ||
    sumCounts(chaptersOfBook.map(countVerses)) > sumCounts(getBook(book).verseCounts) / 2
  );
}

/** Verses are marked `[16]`. Text before the first mark is a psalm's title. */
function parsePassageText(passageText: string): Verse[] {
  const parts = passageText.split(/\[(?:\d+:)?(\d+)\]/);
  const verses: Verse[] = [];
  for (let index = 1; index < parts.length; index += 2) {
    const precedingText = parts[index - 1]!;
    verses.push({
      verse: Number(parts[index]),
      text: trimLines(parts[index + 1]!),
      title: (index === 1 && trimLines(precedingText)) || undefined,
      startsParagraph: /\n *\n *$/.test(precedingText),
    });
  }
  return verses.filter(({ text }) => text);
}

/** Reads the ESV chapter by chapter. Text is cached only in memory. */
export function createEsvBible(baseUrl: string, key: string): Bible {
  const requestTimes: number[] = [];
  let cache: CachedChapter[] = [];

  function recordRequest(): void {
    for (const { maxRequests, windowMs } of RATE_LIMITS) {
      if (Date.now() - (requestTimes.at(-maxRequests) ?? -Infinity) < windowMs)
        throw new BibleServiceError(
          "throttled",
          `More than ${maxRequests} requests in ${windowMs} ms`,
        );
    }
    requestTimes.push(Date.now());
  }

  async function fetchChapter(location: ChapterLocation): Promise<Verse[]> {
    recordRequest();
    const range = [1, countVerses(location)]
      .map((verse) => String(encodeVerseId({ ...location, verse })).padStart(8, "0"))
      .join("-");
    const json = await fetchJson(`${baseUrl}/v3/passage/text/?q=${range}&${TEXT_OPTIONS}`, {
      headers: { Authorization: `Token ${key}` },
    });
    return parsePassageText(
      parseResponse(v.object({ passages: v.array(v.string()) }), json).passages.join("\n"),
    );
  }

  return {
    translation: ESV_TRANSLATION,
    listBooks: async () => listAllBooks("en"),
    readChapter: async (location) => {
      if (countVerses(location) === 0) return [];
      const cached = cache.find(
        ({ book, chapter }) => book === location.book && chapter === location.chapter,
      );
      if (cached) return cached.verses;
      const entry = { ...location, verses: fetchChapter(location) };
      cache.push(entry);
      while (cache.length > 1 && exceedsStorageLimit(cache, location)) cache.shift();
      try {
        return await entry.verses;
      } catch (error) {
        cache = cache.filter((other) => other !== entry);
        throw error;
      }
    },
  };
}
