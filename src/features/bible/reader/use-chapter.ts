import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { type AlignedRow, readAlignedChapter } from "@worship/core/bible/align-chapter";
import {
  type Bible,
  type BookListing,
  findAdjacentChapter,
  isLocalTranslation,
  type Translation,
} from "@worship/core/bible/bible";
import type { ChapterLocation } from "@worship/core/bible/books";
import { useEffect } from "react";
import { renumberAnnotations } from "@/lib/bible/renumber-annotations";
import { useDatabase } from "@/lib/storage/use-database";

/** Everything that the reader draws for one chapter, so a title never shows above other verses. */
export interface ChapterContent extends ChapterLocation {
  /** The translation of each cell of a row. */
  readonly translations: readonly [Translation, ...Translation[]];
  readonly books: readonly BookListing[];
  /** Empty when the first translation lacks the chapter. */
  readonly rows: readonly AlignedRow[];
}

interface ChapterQueries {
  readonly content: ChapterContent | undefined;
  readonly mainQuery: UseQueryResult<ChapterContent>;
  /** Loads an online parallel translation, so that it cannot delay or fail the main one. */
  readonly onlineParallelQuery: UseQueryResult<ChapterContent>;
}

async function loadChapter(
  bible: Bible,
  parallelBibles: readonly Bible[],
  location: ChapterLocation,
): Promise<ChapterContent> {
  const [books, rows] = await Promise.all([
    bible.listBooks(),
    readAlignedChapter([bible, ...parallelBibles], location),
  ]);
  const nextChapter = findAdjacentChapter(books, location, 1);
  // A failed prefetch is retried, and reported, when the user turns to that chapter.
  if (nextChapter && bible.translation.storage === "online")
    bible.readChapter(nextChapter).catch(() => undefined);
  return {
    ...location,
    translations: [bible.translation, ...parallelBibles.map(({ translation }) => translation)],
    books,
    rows: rows.some(({ cells }) => cells[0]!.length > 0) ? rows : [],
  };
}

function useChapterQuery(
  bible: Bible,
  parallelBibles: readonly Bible[],
  { book, chapter }: ChapterLocation,
  enabled: boolean,
): UseQueryResult<ChapterContent> {
  const translations = [bible, ...parallelBibles].map(({ translation }) => translation);
  return useQuery({
    queryKey: [
      "chapter",
      book,
      chapter,
      enabled,
      translations.map(({ id, storage }) => `${id} ${storage}`),
    ],
    queryFn: () => loadChapter(bible, parallelBibles, { book, chapter }),
    enabled,
    placeholderData:
      enabled && translations.every(isLocalTranslation) ? keepPreviousData : undefined,
    structuralSharing: false,
    // Each Bible has its own cache, and the ESV's terms limit how much may be kept.
    gcTime: 0,
  });
}

export function useChapter(
  bible: Bible,
  parallelBible: Bible | undefined,
  location: ChapterLocation,
): ChapterQueries {
  const parallelBibles = parallelBible ? [parallelBible] : [];
  const isParallelOnline = parallelBibles.some(
    ({ translation }) => !isLocalTranslation(translation),
  );
  const mainQuery = useChapterQuery(bible, isParallelOnline ? [] : parallelBibles, location, true);
  const onlineParallelQuery = useChapterQuery(bible, parallelBibles, location, isParallelOnline);
  const database = useDatabase();
  const loadedBook = mainQuery.data?.book;
  useEffect(() => {
    // A failure changes nothing, and the next visit to the book retries.
    if (loadedBook) renumberAnnotations(database, bible, loadedBook).catch(() => undefined);
  }, [database, bible, loadedBook]);
  return { content: onlineParallelQuery.data ?? mainQuery.data, mainQuery, onlineParallelQuery };
}
