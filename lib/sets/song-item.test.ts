import { beforeEach, expect, test, vi } from "vitest";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { generateSongs } from "@/dev/testing/sample-songs";
import { saveSongs } from "../songs/song-repository";
import { createSetlist } from "./setlist-commands";
import { countSetlistsUsingSongs } from "./setlist-repository";
import { loadSongItemFields } from "./song-item";

vi.mock("expo-crypto", () => import("node:crypto"));

const SONGS = generateSongs(3);
const SONG_IDS = SONGS.map(({ id }) => id);
let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
  await database.write(["songs"], (transaction) => saveSongs(transaction, SONGS));
});

test("items are in the order of songIds", async () => {
  const songIds = [SONG_IDS[2], SONG_IDS[0], SONG_IDS[1]];
  const items = await loadSongItemFields(database, songIds);
  expect(items.map(({ songId }) => songId)).toEqual(songIds);
});

test("a deleted song gets no item", async () => {
  expect(await loadSongItemFields(database, ["deleted"])).toEqual([]);
});

test("a setlist that holds several of the songs is counted once", async () => {
  const details = { name: "Saturday", serviceDate: null, startTime: null, notes: "" };
  await createSetlist(database, details, await loadSongItemFields(database, SONG_IDS));
  expect(await countSetlistsUsingSongs(database, SONG_IDS)).toBe(1);
});
