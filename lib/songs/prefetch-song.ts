import type { Database } from "../storage/database";
import { prefetchDatabaseQuery } from "../storage/use-database";
import { createSongPreferencesQuery } from "./use-song-preferences";
import { createSongQuery } from "./use-songs";

/** Starts the reads that a song's chart needs, so that it mounts without a loading state. */
export function prefetchSong(database: Database, songId: string): void {
  prefetchDatabaseQuery(database, createSongQuery(songId));
  prefetchDatabaseQuery(database, createSongPreferencesQuery(songId));
}
