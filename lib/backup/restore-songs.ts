import type { BackupRow } from "@worship/core/backup/backup-content";
import { getCopyId, mergeBackupSong } from "@worship/core/backup/merge-songs";
import type { Song } from "@worship/core/songs/song";
import { getSongs, saveSongs } from "../songs/song-repository";
import type { Transaction } from "../storage/database";

const SONGS_PER_BATCH = 500;

/** `row` has passed ROW_SCHEMAS.songs. */
function convertRowToSong(row: BackupRow): Song {
  return { ...row, tags: JSON.parse(String(row.tags)) } as Song;
}

/** Merges a backup's song rows into the library. Returns how many were kept as a second copy. */
export async function restoreSongs(
  transaction: Transaction,
  rows: readonly BackupRow[],
  copyTag: string,
): Promise<number> {
  let copyCount = 0;
  for (let offset = 0; offset < rows.length; offset += SONGS_PER_BATCH) {
    const backupSongs = rows.slice(offset, offset + SONGS_PER_BATCH).map(convertRowToSong);
    const localSongs = await getSongs(
      transaction,
      backupSongs.flatMap((song) => [song.id, getCopyId(song)]),
    );
    const localSongsById = new Map(localSongs.map((song) => [song.id, song]));
    const mergedSongs: Song[] = [];
    for (const backupSong of backupSongs.filter((song) => !localSongsById.has(getCopyId(song)))) {
      const mergedSong = mergeBackupSong(backupSong, localSongsById.get(backupSong.id), copyTag);
      if (!mergedSong) continue;
      mergedSongs.push(mergedSong);
      if (mergedSong.id !== backupSong.id) copyCount++;
    }
    await saveSongs(transaction, mergedSongs);
  }
  return copyCount;
}
