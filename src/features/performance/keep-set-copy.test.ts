import { expect, test } from "vitest";
import { createReadingSet, createSampleSet } from "@/dev/band/band-fixtures";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { getServicePlan } from "@/lib/sets/service-plan";
import { DEFAULT_SONG_PREFERENCES, getSongPreferences } from "@/lib/songs/song-preferences";
import { getSong, saveSongs } from "@/lib/songs/song-repository";
import { keepSetCopy } from "./keep-set-copy";

const SET = createSampleSet(3);
const SONG = SET.items[0].song;

test("a set kept twice is stored once, under the host's ids", async () => {
  const database = await createMemoryDatabase();
  await keepSetCopy(database, SET, {});
  await keepSetCopy(database, SET, {});
  expect((await getServicePlan(database, SET.id)).items).toMatchObject(SET.items);
});

test("the member's own version of a song is not replaced", async () => {
  const database = await createMemoryDatabase();
  const ownSong = { ...SONG, body: "My own [G]chords" };
  await database.write(["songs"], (transaction) => saveSongs(transaction, [ownSong]));
  await keepSetCopy(database, SET, {});
  expect(await getSong(database, SONG.id)).toEqual(ownSong);
});

test("a kept verse item keeps a translation id that the member lacks", async () => {
  const database = await createMemoryDatabase();
  const set = createReadingSet("not_downloaded");
  await keepSetCopy(database, set, {});
  expect((await getServicePlan(database, set.id)).items[0].translationId).toBe("not_downloaded");
});

test("a kept song keeps the capo that the member chose", async () => {
  const database = await createMemoryDatabase();
  await keepSetCopy(database, SET, { [SONG.id]: { ...DEFAULT_SONG_PREFERENCES, capoFret: 3 } });
  expect((await getSongPreferences(database, SONG.id)).capoFret).toBe(3);
});
