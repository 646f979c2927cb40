import { insertItems } from "@worship/core/sets/service-template";
import type { SetlistDetails } from "@worship/core/sets/set-forms";
import type { SetItem, SetItemFields } from "@worship/core/sets/setlist";
import { randomUUID } from "expo-crypto";
import { copyCues } from "../stage/cue-repository";
import type { Database, Transaction } from "../storage/database";
import { listSetItems, reorderSetItems, saveSetItems } from "./set-item-repository";
import { saveSetlist } from "./setlist-repository";

function createSetItems(setlistId: string, itemFields: readonly SetItemFields[]): SetItem[] {
  return itemFields.map((fields, position) => ({
    ...fields,
    id: randomUUID(),
    setlistId,
    position,
  }));
}

/** Inserts items at `index`, or at the default index that findInsertionIndex returns. */
export function addSetItems(
  database: Database,
  setlistId: string,
  itemFields: readonly SetItemFields[],
  index?: number,
): Promise<void> {
  return database.write(["setItems"], async (transaction) => {
    const newItems = createSetItems(setlistId, itemFields);
    const orderedItems = insertItems(await listSetItems(transaction, setlistId), newItems, index);
    await saveSetItems(transaction, newItems);
    await reorderSetItems(
      transaction,
      orderedItems.map(({ id }) => id),
    );
  });
}

async function insertSetlist(
  transaction: Transaction,
  details: SetlistDetails,
  itemFields: readonly SetItemFields[],
): Promise<string> {
  const id = randomUUID();
  await saveSetlist(transaction, { ...details, id, createdAt: new Date().toISOString() });
  await saveSetItems(transaction, createSetItems(id, itemFields));
  return id;
}

/** Saves a new setlist with its items in one transaction, and returns its id. */
export function createSetlist(
  database: Database,
  details: SetlistDetails,
  itemFields: readonly SetItemFields[],
): Promise<string> {
  return database.write(["setlists", "setItems"], (transaction) =>
    insertSetlist(transaction, details, itemFields),
  );
}

/** Saves a new setlist with the items and cues of `sourceId` in one transaction, and returns its id. */
export function duplicateSetlist(
  database: Database,
  sourceId: string,
  details: SetlistDetails,
): Promise<string> {
  return database.write(["setlists", "setItems", "cues"], async (transaction) => {
    const id = await insertSetlist(transaction, details, await listSetItems(transaction, sourceId));
    await copyCues(transaction, sourceId, id);
    return id;
  });
}
