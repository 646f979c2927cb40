import { resolveChartKeys } from "@worship/core/chart/chart-keys";
import { parseChart } from "@worship/core/chart/parse-chart";
import { formatKey } from "@worship/core/music/key";
import { createSetItemFields, type SetItemFields } from "@worship/core/sets/setlist";
import { getSongDuration } from "@worship/core/sets/song-duration";
import type { Song } from "@worship/core/songs/song";
import { getSongPreferences } from "../songs/song-preferences";
import { getSongs } from "../songs/song-repository";
import type { SqlReader } from "../storage/database";

/** Returns the key that the user transposed `song` to in the library, or null for its own key. */
async function getPreferredKey(reader: SqlReader, song: Song): Promise<string | null> {
  const preferences = await getSongPreferences(reader, song.id);
  const keys = resolveChartKeys(parseChart(song.body), { songKey: song.key, ...preferences });
  return keys && formatKey(keys.sounding) !== formatKey(keys.written)
    ? formatKey(keys.sounding)
    : null;
}

/** Returns the fields of a new set item for `song`, in the key that the library shows it in. */
export async function createSongItemFields(reader: SqlReader, song: Song): Promise<SetItemFields> {
  const [lastItem] = await reader.query<{ durationSec: number }>(
    "SELECT durationSec FROM setItems WHERE songId = ? AND NOT isDurationEstimated ORDER BY rowid DESC LIMIT 1",
    [song.id],
  );
  return createSetItemFields({
    type: "song",
    songId: song.id,
    label: song.title,
    keyOverride: await getPreferredKey(reader, song),
    ...getSongDuration(song, lastItem?.durationSec ?? null),
  });
}

/** Returns the fields of a new set item for each stored song of `songIds`, in that order. */
export async function loadSongItemFields(
  reader: SqlReader,
  songIds: readonly string[],
): Promise<SetItemFields[]> {
  const songsById = new Map((await getSongs(reader, songIds)).map((song) => [song.id, song]));
  const songs = songIds.flatMap((songId) => songsById.get(songId) ?? []);
  return Promise.all(songs.map((song) => createSongItemFields(reader, song)));
}
