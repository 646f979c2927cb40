import type { UseQueryResult } from "@tanstack/react-query";
import { searchSongIndex, type SongIndex } from "@worship/core/search/song-index";
import type { Song, SongSummary } from "@worship/core/songs/song";
import { useMemo } from "react";
import { type DatabaseQueryOptions, useDatabaseQuery } from "../storage/use-database";
import { getSong, listSongSummaries, loadSongIndex } from "./song-repository";

const TABLES = ["songs"];

/** Large results stay cached, and are replaced without a deep comparison. */
const LIBRARY_QUERY_OPTIONS = { tables: TABLES, gcTime: Infinity, structuralSharing: false };

export function createSongQuery(songId: string): DatabaseQueryOptions<Song | null> {
  return {
    queryKey: ["song", songId],
    tables: TABLES,
    load: (database) => getSong(database, songId),
  };
}

/** The data is null when no song has `songId`. */
export function useSong(songId: string): UseQueryResult<Song | null> {
  return useDatabaseQuery(createSongQuery(songId));
}

/** Returns every song's summary, in title order. */
export function useSongSummaries(): UseQueryResult<SongSummary[]> {
  return useDatabaseQuery({
    ...LIBRARY_QUERY_OPTIONS,
    queryKey: ["song-summaries"],
    load: listSongSummaries,
  });
}

function useSongIndex(enabled: boolean = true): UseQueryResult<SongIndex> {
  return useDatabaseQuery({
    ...LIBRARY_QUERY_OPTIONS,
    queryKey: ["song-index"],
    load: loadSongIndex,
    enabled,
  });
}

interface SongSearchResult {
  /** Undefined while loading. */
  readonly data: readonly SongSummary[] | undefined;
  readonly error: Error | null;
  readonly refetch: () => unknown;
}

/** Returns the songs that match `query`, best first, or all songs by title for a blank `query`. */
export function useSongSearch(query: string): SongSearchResult {
  const summariesQuery = useSongSummaries();
  const summaries = summariesQuery.data;
  // The index is built after the list has loaded, so that it does not delay the first screen.
  const indexQuery = useSongIndex(summaries !== undefined);
  const index = indexQuery.data;
  const summariesById = useMemo(
    () => new Map(index && summaries?.map((song) => [song.id, song])),
    [index, summaries],
  );
  const hasQuery = query.trim() !== "";
  const matches = useMemo(
    () =>
      hasQuery && index
        ? searchSongIndex(index, query).flatMap((songId) => summariesById.get(songId) ?? [])
        : undefined,
    [hasQuery, index, query, summariesById],
  );
  const { error, refetch } = hasQuery && summaries ? indexQuery : summariesQuery;
  return { data: hasQuery ? matches : summaries, error, refetch };
}
