import * as v from "valibot";
import { yieldToEventLoop } from "../../async/timers";
import type { BookListing, Verse } from "../bible";
import { type ChapterLocation, isBookCode } from "../books";
import { createVerseIndexBuilder } from "../search/build-verse-index";
import { fetchJson, parseResponse } from "./fetch-json";
import { compareBookOrder, getTranslationUrl } from "./free-use-api";
import { chapterSchema, convertChapter } from "./free-use-chapter";
import { BibleServiceError } from "./service-error";

export interface DownloadedChapter extends ChapterLocation {
  readonly verses: readonly Verse[];
}

export interface BibleDownload {
  readonly books: readonly BookListing[];
  readonly chapters: readonly DownloadedChapter[];
  readonly searchIndex: Uint8Array;
}

interface DownloadOptions {
  readonly signal?: AbortSignal;
  readonly onProgress: (fraction: number) => void;
}

/** The share of the progress bar for the transfer. Conversion and indexing take the rest. */
const TRANSFER_FRACTION = 0.7;
const CHAPTERS_PER_TASK = 10;
const VERSE_ITEM_PATTERN = /"type":\s*"verse"/g;

const bookListSchema = v.object({
  books: v.array(
    v.object({ id: v.string(), numberOfChapters: v.number(), totalNumberOfVerses: v.number() }),
  ),
});
const completeBibleSchema = v.object({
  books: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      commonName: v.nullish(v.string()),
      chapters: v.array(v.object({ chapter: v.unknown() })),
    }),
  ),
});
type SourceBook = v.InferOutput<typeof completeBibleSchema>["books"][number];

/** Progress counts verses, because Content-Length is the compressed size. */
async function fetchAllBooks(
  url: string,
  verseCount: number,
  { signal, onProgress }: DownloadOptions,
): Promise<SourceBook[]> {
  let receivedVerseCount = 0;
  const onText = (text: string): void => {
    receivedVerseCount += text.match(VERSE_ITEM_PATTERN)?.length ?? 0;
    onProgress(TRANSFER_FRACTION * Math.min(1, receivedVerseCount / Math.max(1, verseCount)));
  };
  try {
    return parseResponse(completeBibleSchema, await fetchJson(url, { signal, onText })).books;
  } catch (error) {
    throw receivedVerseCount > 0 ? new BibleServiceError("broken-download", String(error)) : error;
  }
}

async function convertBooks(
  sourceBooks: readonly SourceBook[],
  { signal, onProgress }: DownloadOptions,
): Promise<BibleDownload> {
  const canonicalBooks = sourceBooks
    .flatMap((book) =>
      isBookCode(book.id) && book.chapters.length > 0 ? { ...book, code: book.id } : [],
    )
    .sort(compareBookOrder);
  const chapterCount = canonicalBooks.reduce((sum, book) => sum + book.chapters.length, 0);
  if (chapterCount === 0)
    throw new BibleServiceError("broken-download", "The download has no chapters");
  const indexBuilder = createVerseIndexBuilder();
  const chapters: DownloadedChapter[] = [];
  for (const { code, chapters: sourceChapters } of canonicalBooks) {
    for (const sourceChapter of sourceChapters) {
      const parsedChapter = parseResponse(chapterSchema, sourceChapter.chapter);
      const chapter = {
        book: code,
        chapter: parsedChapter.number,
        verses: convertChapter(parsedChapter),
      };
      indexBuilder.addChapter(chapter, chapter.verses);
      chapters.push(chapter);
      if (chapters.length % CHAPTERS_PER_TASK !== 0) continue;
      onProgress(TRANSFER_FRACTION + ((1 - TRANSFER_FRACTION) * chapters.length) / chapterCount);
      // Yields to the event loop, so that the interface stays responsive.
      await yieldToEventLoop();
      if (signal?.aborted)
        throw new BibleServiceError("broken-download", "The download was aborted");
    }
  }
  const books = canonicalBooks.map(({ code, name, commonName }) => {
    const numbers = chapters.filter(({ book }) => book === code).map(({ chapter }) => chapter);
    return {
      code,
      name: commonName || name,
      firstChapter: Math.min(...numbers),
      lastChapter: Math.max(...numbers),
    };
  });
  return { books, chapters, searchIndex: indexBuilder.serialize() };
}

/** Fetches, checks and indexes a whole translation of the Free Use Bible API, in memory. */
export async function downloadBible(
  baseUrl: string,
  translationId: string,
  options: DownloadOptions,
): Promise<BibleDownload> {
  const { books: expectedBooks } = parseResponse(
    bookListSchema,
    await fetchJson(getTranslationUrl(baseUrl, translationId, "books"), { signal: options.signal }),
  );
  const verseCount = expectedBooks.reduce((sum, book) => sum + book.totalNumberOfVerses, 0);
  const sourceBooks = await fetchAllBooks(
    getTranslationUrl(baseUrl, translationId, "complete"),
    verseCount,
    options,
  );
  for (const { id, numberOfChapters } of expectedBooks.filter((book) => isBookCode(book.id))) {
    const chapterCount = sourceBooks.find((book) => book.id === id)?.chapters.length ?? 0;
    if (chapterCount < numberOfChapters)
      throw new BibleServiceError(
        "broken-download",
        `${id} has ${chapterCount} chapters, expected ${numberOfChapters}`,
      );
  }
  return convertBooks(sourceBooks, options);
}
