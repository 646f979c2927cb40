import {
  createLibrarySong,
  type EarTrainingTally,
  type LibrarySong,
  type SetlistOutline,
  type UserData,
} from "@worship/core/assistant/user-data";
import { formatIsoDate } from "@worship/core/sets/service-dates";
import { getLocalBible, listLocalTranslations, openLocalBible } from "../bible/local-bibles";
import { useSettings } from "../settings/use-settings";
import { getSong, getSongs, loadSongIndex } from "../songs/song-repository";
import { queryJsonItems } from "../storage/bulk-rows";
import type { SqlReader } from "../storage/database";
import { queryClient } from "../storage/use-database";

const SONG_PAGE_SIZE = 100;
const RECENT_RESULT_COUNT = 500;

/** Parses the charts a page at a time, so that the UI thread runs between pages. */
async function readLibrarySongs(reader: SqlReader): Promise<LibrarySong[]> {
  const songIds = await queryJsonItems<string>(
    reader,
    "SELECT json_quote(id) AS item FROM songs ORDER BY sortKey, id",
  );
  const songs: LibrarySong[] = [];
  for (let offset = 0; offset < songIds.length; offset += SONG_PAGE_SIZE)
    songs.push(
      ...(await getSongs(reader, songIds.slice(offset, offset + SONG_PAGE_SIZE))).map(
        createLibrarySong,
      ),
    );
  return songs;
}

/** Caches the result of `queryFn` until a song changes. */
function fetchFromSongs<Data>(name: string, queryFn: () => Promise<Data>): Promise<Data> {
  return queryClient.fetchQuery({
    queryKey: [name],
    queryFn,
    meta: { tables: ["songs"] },
    gcTime: Infinity,
    structuralSharing: false,
  });
}

/** Gives each song the duration that a new set item would get, so a saved set has the promised length. */
async function loadSongsById(reader: SqlReader): Promise<Map<string, LibrarySong>> {
  const songs = await fetchFromSongs("assistant-songs", () => readLibrarySongs(reader));
  const lastDurations = new Map(
    await queryJsonItems<[string, number]>(
      reader,
      "SELECT json_array(songId, durationSec) AS item FROM setItems WHERE songId IS NOT NULL AND NOT isDurationEstimated ORDER BY rowid",
    ),
  );
  return new Map(
    songs.map((song) => {
      const durationSec = song.isDurationEstimated && lastDurations.get(song.id);
      return [song.id, durationSec ? { ...song, durationSec, isDurationEstimated: false } : song];
    }),
  );
}

function listSetlistOutlines(reader: SqlReader): Promise<SetlistOutline[]> {
  return queryJsonItems(
    reader,
    `SELECT json_object('id', id, 'name', name, 'pastDate', iif(serviceDate < ?, serviceDate, NULL), 'items', json((
       SELECT json_group_array(json_object('songId', songId, 'keyOverride', keyOverride, 'durationSec', durationSec)) FROM (
         SELECT songId, keyOverride, durationSec FROM setItems
         WHERE setlistId = setlists.id AND songId IS NOT NULL ORDER BY position, rowid)
     ))) AS item FROM setlists ORDER BY coalesce(serviceDate, createdAt) DESC`,
    [formatIsoDate(new Date())],
  );
}

export async function loadUserData(reader: SqlReader): Promise<UserData> {
  const { instrument, uiLang } = useSettings.getState();
  const translations = await listLocalTranslations(reader);
  return {
    instrument,
    uiLanguage: uiLang,
    songsById: await loadSongsById(reader),
    // The Library's search has the same query key, so the index is built once.
    songIndex: await fetchFromSongs("song-index", () => loadSongIndex(reader)),
    readSongBody: async (songId) => (await getSong(reader, songId))?.body ?? "",
    setlists: await listSetlistOutlines(reader),
    earTrainingTallies: await reader.query<EarTrainingTally>(
      `SELECT exercise, prompt, count(*) AS attempts, sum(NOT correct) AS misses
       FROM (SELECT * FROM earTrainingResults ORDER BY at DESC LIMIT ?) GROUP BY exercise, prompt`,
      [RECENT_RESULT_COUNT],
    ),
    bibles: [
      ...new Set([
        await openLocalBible(reader),
        ...translations.map((translation) => getLocalBible(reader, translation)),
      ]),
    ],
  };
}
