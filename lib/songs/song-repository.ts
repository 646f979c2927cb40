import { mapInTimeSlices } from "@worship/core/async/time-slicer";
import {
  addSongToIndex,
  createSongIndex,
  createSongSearchText,
  type SongIndex,
} from "@worship/core/search/song-index";
import type { Song, SongSummary } from "@worship/core/songs/song";
import { createSortKey } from "@worship/core/songs/song-list";
import { IDLE_SCHEDULE } from "../device/idle-schedule";
import { queryJsonItems, type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { SqlReader, Transaction } from "../storage/database";

/** Small enough that a tap on a slow phone does not wait for a page to be read. */
const INDEX_PAGE_SIZE = 150;

const SONGS_TABLE: TableDefinition<Song & { sortKey: string; searchText: string }> = {
  name: "songs",
  primaryKey: ["id"],
  // oxfmt-ignore
  columns: [
    "id", "title", "artist", "key", "tempo", "timeSig", "language", "hymnNumber", "tags", "source",
    "createdAt", "updatedAt", "sortKey", "searchText", "body",
  ],
};

const SUMMARY_FIELDS = `
  'id', id, 'title', title, 'artist', artist, 'key', key, 'tempo', tempo, 'language', language,
  'hymnNumber', hymnNumber, 'tags', json(tags), 'source', source,
  'createdAt', createdAt, 'updatedAt', updatedAt`;

const SELECT_SONGS = `SELECT json_object(${SUMMARY_FIELDS}, 'timeSig', timeSig, 'body', body) AS item FROM songs`;

/** Inserts or updates `songs`, with their derived sort and search columns. */
export function saveSongs(transaction: Transaction, songs: readonly Song[]): Promise<void> {
  const rows = songs.map((song) => ({
    ...song,
    sortKey: createSortKey(song.title),
    searchText: createSongSearchText(song),
  }));
  return upsertRows(transaction, SONGS_TABLE, rows);
}

/** Returns the songs whose id is in `songIds`, in no particular order. */
export function getSongs(reader: SqlReader, songIds: readonly string[]): Promise<Song[]> {
  return queryJsonItems(reader, `${SELECT_SONGS} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(songIds),
  ]);
}

export async function getSong(reader: SqlReader, songId: string): Promise<Song | null> {
  const [song] = await getSongs(reader, [songId]);
  return song ?? null;
}

/** Returns a summary of every song, in title order. */
export function listSongSummaries(reader: SqlReader): Promise<SongSummary[]> {
  return queryJsonItems(
    reader,
    `SELECT json_object(${SUMMARY_FIELDS}) AS item FROM songs ORDER BY sortKey, id`,
  );
}

/** Builds the search index in idle time, and reads a page at a time so that other queries run between. */
export async function loadSongIndex(reader: SqlReader, signal?: AbortSignal): Promise<SongIndex> {
  const index = createSongIndex();
  let lastRowId = 0;
  while (!signal?.aborted) {
    const page = await queryJsonItems<[rowId: number, songId: string, searchText: string]>(
      reader,
      "SELECT json_array(rowid, id, searchText) AS item FROM songs WHERE rowid > ? ORDER BY rowid LIMIT ?",
      [lastRowId, INDEX_PAGE_SIZE],
    );
    await mapInTimeSlices(
      page,
      ([, songId, searchText]) => addSongToIndex(index, songId, searchText),
      IDLE_SCHEDULE,
    );
    if (page.length < INDEX_PAGE_SIZE) return index;
    [lastRowId] = page[page.length - 1]!;
  }
  throw new Error(`loadSongIndex was aborted after rowid ${lastRowId}`);
}
