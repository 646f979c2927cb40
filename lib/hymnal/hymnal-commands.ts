import type { ContentReader } from "@worship/core/content/content-reader";
import { loadHymns } from "@worship/core/hymnal/hymnal";
import type { Song } from "@worship/core/songs/song";
import { printSong } from "@worship/core/songs/song-chart";
import { countSetlistsUsingSongs } from "../sets/setlist-repository";
import { getSongs, saveSongs } from "../songs/song-repository";
import type { Database, SqlReader } from "../storage/database";

export interface HymnalStatus {
  /** The number of bundled hymns that are not in the library. */
  readonly missingCount: number;
  /** Ids of the stored hymns that equal the bundled ones, so that adding again restores them. */
  readonly removableIds: readonly string[];
  /** The number of stored hymns that differ from the bundled ones in any field. */
  readonly editedCount: number;
  /** The number of setlists that use one of `removableIds`. */
  readonly setlistCount: number;
}

async function getStoredHymnsById(
  reader: SqlReader,
  hymns: readonly Song[],
): Promise<Map<string, Song>> {
  const hymnIds = hymns.map(({ id }) => id);
  const storedHymns = await getSongs(reader, hymnIds);
  return new Map(storedHymns.map((song) => [song.id, song]));
}

/** Compares the library with the bundled hymnal. */
export async function getHymnalStatus(
  reader: SqlReader,
  content: ContentReader,
): Promise<HymnalStatus> {
  const hymns = await loadHymns(content);
  const storedHymnsById = await getStoredHymnsById(reader, hymns);
  const removableIds = hymns
    .filter((hymn) => {
      const storedHymn = storedHymnsById.get(hymn.id);
      return storedHymn !== undefined && printSong(storedHymn) === printSong(hymn);
    })
    .map(({ id }) => id);
  return {
    missingCount: hymns.length - storedHymnsById.size,
    removableIds,
    editedCount: storedHymnsById.size - removableIds.length,
    setlistCount: await countSetlistsUsingSongs(reader, removableIds),
  };
}

/** Saves the bundled hymns that are not in the library, and returns their count. */
export async function addHymnal(database: Database, content: ContentReader): Promise<number> {
  const hymns = await loadHymns(content);
  return database.write(["songs"], async (transaction) => {
    const storedHymnsById = await getStoredHymnsById(transaction, hymns);
    const missingHymns = hymns.filter(({ id }) => !storedHymnsById.has(id));
    await saveSongs(transaction, missingHymns);
    return missingHymns.length;
  });
}
