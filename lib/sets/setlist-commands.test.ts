import { createTemplateItems } from "@worship/core/sets/service-template";
import { createSetItemFields } from "@worship/core/sets/setlist";
import { expect, test, vi } from "vitest";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { listSetItems } from "./set-item-repository";
import { addSetItems, createSetlist } from "./setlist-commands";

vi.mock("expo-crypto", () => import("node:crypto"));

const DETAILS = { name: "Morning", serviceDate: null, startTime: null, notes: "" };
const VERSE = createSetItemFields({ type: "verse", label: "John 3:16", durationSec: 60 });

async function listLabelsAfterAddingVerse(index) {
  const database = await createMemoryDatabase();
  const setlistId = await createSetlist(database, DETAILS, createTemplateItems("en").slice(-3));
  await addSetItems(database, setlistId, [VERSE], index);
  return (await listSetItems(database, setlistId)).map(({ label }) => label);
}

test("an item is stored at its default index", async () => {
  expect(await listLabelsAfterAddingVerse()).toEqual([
    "Scripture reading",
    "John 3:16",
    "Sermon",
    "Closing prayer",
  ]);
});

test("an item is stored at a given index", async () => {
  expect(await listLabelsAfterAddingVerse(0)).toEqual([
    "John 3:16",
    "Scripture reading",
    "Sermon",
    "Closing prayer",
  ]);
});
