import type { Song } from "@worship/core/songs/song";
import { applyTagChanges, type TagChanges } from "@worship/core/songs/tag-changes";
import type { Database } from "../storage/database";
import { splitIntoPages } from "../storage/split-into-pages";
import { getSongs, saveSongs } from "./song-repository";

/** Bounds the song bodies in memory, and the time for which saving blocks the JavaScript thread. */
const PAGE_SIZE = 50;

/** Saves the result of `updateSong` for each stored song of `songIds`, in one transaction. */
function updateSongs(
  database: Database,
  songIds: readonly string[],
  updateSong: (song: Song) => Song,
): Promise<void> {
  return database.write(["songs"], async (transaction) => {
    for (const pageIds of splitIntoPages(songIds, PAGE_SIZE)) {
      const songs = await getSongs(transaction, pageIds);
      await saveSongs(transaction, songs.map(updateSong));
    }
  });
}

/** Applies `changes` to every song of `songIds`. Returns a function that restores their tags. */
export async function changeSongTags(
  database: Database,
  songIds: readonly string[],
  changes: TagChanges,
): Promise<() => Promise<void>> {
  const updatedAt = new Date().toISOString();
  const previousFieldsById = new Map<string, Pick<Song, "tags" | "updatedAt">>();
  await updateSongs(database, songIds, (song) => {
    const tags = applyTagChanges(song.tags, changes);
    if (JSON.stringify(tags) === JSON.stringify(song.tags)) return song;
    previousFieldsById.set(song.id, { tags: song.tags, updatedAt: song.updatedAt });
    return { ...song, tags, updatedAt };
  });
  return () =>
    updateSongs(database, [...previousFieldsById.keys()], (song) => ({
      ...song,
      ...previousFieldsById.get(song.id),
    }));
}
