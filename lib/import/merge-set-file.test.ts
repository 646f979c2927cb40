import { readFileSync } from "node:fs";
import { beforeEach, expect, test } from "vitest";
import { hashRecordContent } from "@worship/core/export/content-hash";
import { parseSetFile, serializeSetFile } from "@worship/core/export/set-file";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { getServicePlan } from "../sets/service-plan";
import { listSetItems, saveSetItems } from "../sets/set-item-repository";
import { getSong, saveSongs } from "../songs/song-repository";
import { mergeSetFile } from "./merge-set-file";

const setFile = parseSetFile(
  readFileSync("packages/core/src/export/fixtures/version-1.worshipset", "utf8"),
);
const [song] = setFile.songs;
const [songItem, verseItem] = setFile.items;
const revisedFile = {
  ...setFile,
  exportedAt: "2027-01-09T08:00:00.000Z",
  items: [{ ...songItem, keyOverride: "F", label: "धन्यवाद" }],
  songs: [{ ...song, title: "धन्यवाद", tempo: 100 }],
};
let database;

function openFile(file) {
  return database.write([], (transaction) => mergeSetFile(transaction, file));
}

beforeEach(async () => {
  database = await createMemoryDatabase();
});

test("version 1 opens with every id and field", async () => {
  await openFile(setFile);
  expect(await getServicePlan(database, "set-1")).toEqual({
    setlist: setFile.setlist,
    items: [
      { ...songItem, song },
      { ...verseItem, song: null },
    ],
  });
});

test("a newer file updates and removes unedited records", async () => {
  await openFile(setFile);
  await openFile(revisedFile);
  expect((await getServicePlan(database, "set-1")).items).toMatchObject([
    { keyOverride: "F", song: { tempo: 100 } },
  ]);
});

test("a verse item keeps its translation", async () => {
  const items = [{ ...verseItem, translationId: "NPIULB" }];
  await openFile(parseSetFile(serializeSetFile({ ...setFile, items })));
  expect(await listSetItems(database, "set-1")).toEqual(items);
});

test("an item has the hash that database version 7 stored in its receipt", async () => {
  expect(await hashRecordContent(verseItem)).toBe(
    "19fed33487ca343392569fe6e786e86d296e3c64836bb93cd47d13c1cf075697",
  );
});

test("an older file does not undo a newer one", async () => {
  await openFile(revisedFile);
  await openFile(setFile);
  expect((await getServicePlan(database, "set-1")).items).toMatchObject([
    { keyOverride: "F", song: { tempo: 100 } },
  ]);
});

test("a song that the receiver edited is kept and reported", async () => {
  await openFile(setFile);
  await database.write([], (transaction) => saveSongs(transaction, [{ ...song, body: "Mine" }]));
  expect(await openFile(revisedFile)).toEqual(new Set(["song-1"]));
  expect((await getSong(database, "song-1")).body).toBe("Mine");
});

test("an item that the receiver edited survives its removal by the sender", async () => {
  await openFile(setFile);
  await database.write([], (transaction) =>
    saveSetItems(transaction, [{ ...verseItem, notes: "Mine" }]),
  );
  await openFile(revisedFile);
  expect((await listSetItems(database, "set-1"))[1].notes).toBe("Mine");
});

test("a song that did not come from a set file is never overwritten", async () => {
  await database.write([], (transaction) => saveSongs(transaction, [song]));
  await openFile(setFile);
  await openFile(revisedFile);
  expect(await getSong(database, "song-1")).toEqual(song);
});

test("a file cannot take over the items of another setlist", async () => {
  await openFile(setFile);
  await openFile({
    ...revisedFile,
    setlist: { ...setFile.setlist, id: "set-2" },
    items: [{ ...songItem, setlistId: "set-2" }],
  });
  expect(await listSetItems(database, "set-1")).toHaveLength(2);
});
