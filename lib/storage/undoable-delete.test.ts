import { createSetItemFields } from "@worship/core/sets/setlist";
import { beforeEach, expect, test } from "vitest";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { createTestSong, generateSongs } from "@/dev/testing/sample-songs";
import { getServicePlan } from "../sets/service-plan";
import { saveSetItems } from "../sets/set-item-repository";
import { saveSetlist } from "../sets/setlist-repository";
import { getSong, listSongSummaries, saveSongs } from "../songs/song-repository";
import { deleteWithUndo } from "./undoable-delete";

const song = createTestSong({ tags: ["Hymn"] });
let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
  await database.write([], async (transaction) => {
    await saveSongs(transaction, [song]);
    await saveSetlist(transaction, {
      id: "set",
      name: "Saturday",
      serviceDate: null,
      startTime: null,
      notes: "",
      createdAt: song.createdAt,
    });
    await saveSetItems(transaction, [
      {
        ...createSetItemFields({ type: "song", songId: song.id, label: "", durationSec: 60 }),
        id: "item",
        setlistId: "set",
        position: 0,
      },
    ]);
  });
});

test("deleting a song removes its set items", async () => {
  await deleteWithUndo(database, "songs", song.id);
  expect((await getServicePlan(database, "set")).items).toEqual([]);
});

test("undo restores the song and its set items", async () => {
  const expected = await getServicePlan(database, "set");
  const undoDeletion = await deleteWithUndo(database, "songs", song.id);
  await undoDeletion();
  expect(await getServicePlan(database, "set")).toEqual(expected);
});

test("undo restores the song when its setlist was deleted in the meantime", async () => {
  const undoDeletion = await deleteWithUndo(database, "songs", song.id);
  await deleteWithUndo(database, "setlists", "set");
  await undoDeletion();
  expect(await getSong(database, song.id)).toEqual(song);
});

async function saveMoreSongs(songCount) {
  const songs = generateSongs(songCount).map((fields, index) => ({
    ...fields,
    id: `more-${index}`,
  }));
  await database.write([], (transaction) => saveSongs(transaction, songs));
  return songs.map(({ id }) => id);
}

test("deleting several songs leaves the others", async () => {
  await deleteWithUndo(database, "songs", await saveMoreSongs(3));
  expect(await listSongSummaries(database)).toMatchObject([{ id: song.id }]);
});

test("undo restores several songs", async () => {
  const songIds = await saveMoreSongs(3);
  const expected = await listSongSummaries(database);
  const undoDeletion = await deleteWithUndo(database, "songs", songIds);
  await undoDeletion();
  expect(await listSongSummaries(database)).toEqual(expected);
});

test("saving an existing song keeps its set items", async () => {
  await database.write([], (transaction) =>
    saveSongs(transaction, [{ ...song, title: "Renamed" }]),
  );
  expect((await getServicePlan(database, "set")).items).toMatchObject([{ label: "Renamed" }]);
});
