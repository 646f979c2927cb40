import { createSetItemFields } from "@worship/core/sets/setlist";
import { beforeEach, expect, it, vi } from "vitest";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { listSetItems, reorderSetItems } from "../sets/set-item-repository";
import { createSetlist, duplicateSetlist } from "../sets/setlist-commands";
import { deleteWithUndo } from "../storage/undoable-delete";
import { copyCues, listCues, listCueVideoIds, saveCues } from "./cue-repository";

vi.mock("expo-crypto", () => import("node:crypto"));

const SERVICE_DETAILS = { name: "Service", serviceDate: null, startTime: null, notes: "" };
const VIDEO_ACTION = { type: "video", videoId: "welcome.mp4", fileName: "Welcome.mp4" };

let database;
let service;

async function createService(labels) {
  const fields = labels.map((label) =>
    createSetItemFields({ type: "segment", label, durationSec: 60 }),
  );
  const id = await createSetlist(database, SERVICE_DETAILS, fields);
  return { id, itemIds: (await listSetItems(database, id)).map((item) => item.id) };
}

async function listCueNames(setlistId) {
  return (await listCues(database, setlistId)).map(({ name }) => name);
}

beforeEach(async () => {
  database = await createMemoryDatabase();
  service = await createService(["Welcome", "Sermon"]);
  const createCue = (name, itemIndex, actions) => ({
    id: name,
    name,
    setlistId: service.id,
    setItemId: service.itemIds[itemIndex],
    position: 0,
    actions,
  });
  await saveCues(database, [
    createCue("Video", 0, [VIDEO_ACTION]),
    createCue("Pulpit", 1, [{ type: "black" }]),
  ]);
});

it("orders cues by their items", async () => {
  await database.write([], (transaction) =>
    reorderSetItems(transaction, [...service.itemIds].reverse()),
  );
  expect(await listCueNames(service.id)).toEqual(["Pulpit", "Video"]);
});

it("deletes and restores cues with their item", async () => {
  const restoreRows = await deleteWithUndo(database, "setItems", service.itemIds[0]);
  expect(await listCueVideoIds(database)).toEqual([]);
  await restoreRows();
  expect(await listCueVideoIds(database)).toEqual(["welcome.mp4"]);
});

it("copies only the cues of items that both services have", async () => {
  const nextService = await createService(["Prayer", "Sermon"]);
  await database.write(["cues"], (transaction) =>
    copyCues(transaction, service.id, nextService.id),
  );
  expect(await listCueNames(nextService.id)).toEqual(["Pulpit"]);
});

it("gives a duplicated service cues that outlive the original", async () => {
  const duplicateId = await duplicateSetlist(database, service.id, SERVICE_DETAILS);
  await deleteWithUndo(database, "setlists", service.id);
  expect(await listCueNames(duplicateId)).toEqual(["Video", "Pulpit"]);
});
