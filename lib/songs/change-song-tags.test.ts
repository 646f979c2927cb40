import { searchSongIndex } from "@worship/core/search/song-index";
import { beforeEach, expect, test } from "vitest";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { generateSongs } from "@/dev/testing/sample-songs";
import { changeSongTags } from "./change-song-tags";
import { getSong, listSongSummaries, loadSongIndex, saveSongs } from "./song-repository";

const SONGS = generateSongs(60).map((song) => ({ ...song, tags: ["Hymn", "Easter"] }));
const SONG_IDS = SONGS.map(({ id }) => id);
const CHANGES = { addedTags: ["Pentecost"], removedTags: ["Hymn"] };
let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
  await database.write(["songs"], (transaction) => saveSongs(transaction, SONGS));
});

test("every selected song changes, across pages", async () => {
  await changeSongTags(database, SONG_IDS, CHANGES);
  const tagLists = (await listSongSummaries(database)).map(({ tags }) => tags);
  expect(tagLists).toEqual(SONGS.map(() => ["Easter", "Pentecost"]));
});

test("a search for the added tag finds only the selected song", async () => {
  await changeSongTags(database, [SONG_IDS[0]], CHANGES);
  expect(searchSongIndex(await loadSongIndex(database), "pentecost")).toEqual([SONG_IDS[0]]);
});

test("a song that already has the tag keeps its updatedAt", async () => {
  await changeSongTags(database, [SONG_IDS[0]], { addedTags: ["hymn"], removedTags: [] });
  expect(await getSong(database, SONG_IDS[0])).toEqual(SONGS[0]);
});

test("undo restores the song", async () => {
  const restoreTags = await changeSongTags(database, [SONG_IDS[0]], CHANGES);
  await restoreTags();
  expect(await getSong(database, SONG_IDS[0])).toEqual(SONGS[0]);
});

test("undo keeps a later edit of the body", async () => {
  const restoreTags = await changeSongTags(database, [SONG_IDS[0]], CHANGES);
  await database.write(["songs"], (transaction) =>
    transaction.run("UPDATE songs SET body = 'Amen'"),
  );
  await restoreTags();
  expect((await getSong(database, SONG_IDS[0])).body).toBe("Amen");
});
