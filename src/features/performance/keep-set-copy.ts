import type { LiveSet } from "@worship/core/performance/live-set";
import { saveSetItems } from "@/lib/sets/set-item-repository";
import { getSetlist, saveSetlist } from "@/lib/sets/setlist-repository";
import { type SongPreferences, updateSongPreferences } from "@/lib/songs/song-preferences";
import { getSongs, saveSongs } from "@/lib/songs/song-repository";
import type { Database } from "@/lib/storage/database";

/** Saves what the library lacks of a host's set, under the host's ids. It replaces no row. */
export function keepSetCopy(
  database: Database,
  { items, ...details }: LiveSet,
  preferencesBySongId: Readonly<Record<string, SongPreferences>>,
): Promise<void> {
  return database.write(
    ["songs", "songPreferences", "setlists", "setItems"],
    async (transaction) => {
      const newSongs = new Map(items.flatMap(({ song }) => (song ? [[song.id, song]] : [])));
      for (const { id } of await getSongs(transaction, [...newSongs.keys()])) newSongs.delete(id);
      await saveSongs(transaction, [...newSongs.values()]);
      for (const songId of newSongs.keys()) {
        const preferences = preferencesBySongId[songId];
        if (preferences) await updateSongPreferences(transaction, songId, preferences);
      }

      const createdAt = new Date().toISOString();
      if (!(await getSetlist(transaction, details.id)))
        await saveSetlist(transaction, { ...details, startTime: null, notes: "", createdAt });
      const storedItems = await transaction.query<{ id: string }>(
        "SELECT id FROM setItems WHERE id IN (SELECT value FROM json_each(?))",
        [JSON.stringify(items.map(({ id }) => id))],
      );
      const storedItemIds = new Set(storedItems.map(({ id }) => id));
      const setItems = items.map(({ song, ...item }, position) => ({
        ...item,
        setlistId: details.id,
        position,
        songId: song?.id ?? null,
        isDurationEstimated: false,
      }));
      await saveSetItems(
        transaction,
        setItems.filter(({ id }) => !storedItemIds.has(id)),
      );
    },
  );
}
