import { createLibrarySong, type UserData } from "@worship/core/assistant/user-data";
import { createBundledBible, listBundledTranslations } from "@worship/core/bible/bundled-bible";
import { loadHymns } from "@worship/core/hymnal/hymnal";
import {
  addSongToIndex,
  createSongIndex,
  createSongSearchText,
} from "@worship/core/search/song-index";
import type { Song } from "@worship/core/songs/song";
import { generatedContent } from "@/scripts/content/generated-content";
import { createTestSong } from "../testing/sample-songs";

// oxfmt-ignore
const MADE_UP_SONGS = [
  { title: "धन्यवाद गाउँछौं सधैं", language: "ne", key: "G", tempo: 126, hymnNumber: "Chorus 5", tags: ["Praise"] },
  { title: "बिहानको उज्यालो", language: "ne", key: "D", tempo: 70, hymnNumber: "Bhajan 12", tags: ["Prayer"] },
  { title: "ताली बजाऔं साथी", language: "ne", key: "C", tempo: 120, hymnNumber: "Bal Chorus 5", tags: ["Children"] },
  { title: "तेरी राहों पर", language: "hi", key: "Am", tempo: 90, hymnNumber: null, tags: ["Trust"] },
];

export function createUserData(
  songs: readonly Song[],
  overrides: Partial<UserData> = {},
): UserData {
  const songIndex = createSongIndex();
  for (const song of songs) addSongToIndex(songIndex, song.id, createSongSearchText(song));
  return {
    songsById: new Map(songs.map((song) => [song.id, createLibrarySong(song)])),
    songIndex,
    readSongBody: async (songId) => songs.find(({ id }) => id === songId)?.body ?? "",
    setlists: [],
    earTrainingTallies: [],
    instrument: "guitar",
    uiLanguage: "en",
    bibles: listBundledTranslations(generatedContent).map(({ id }) =>
      createBundledBible(generatedContent, id),
    ),
    ...overrides,
  };
}

/** Returns the hymnal and four made-up songs, each with its title as its id, and one setlist. */
export async function createTestUserData(): Promise<UserData> {
  const madeUpSongs = MADE_UP_SONGS.map((fields) =>
    createTestSong({ ...fields, body: `{duration: 200}\n${fields.title}` }),
  );
  const songs = [...(await loadHymns(generatedContent)), ...madeUpSongs];
  const items = ["Joy to the World", "Abide with Me", "Amazing Grace"].map((songId) => ({
    songId,
    keyOverride: null,
  }));
  return createUserData(
    songs.map((song) => ({ ...song, id: song.title })),
    {
      setlists: [{ id: "setlist", name: "Test service", pastDate: "2026-03-07", items }],
      earTrainingTallies: [
        { exercise: "interval", prompt: "minor 6th", attempts: 6, misses: 4 },
        { exercise: "interval", prompt: "octave", attempts: 6, misses: 0 },
      ],
    },
  );
}
