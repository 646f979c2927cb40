import type { SetlistDetails } from "@worship/core/sets/set-forms";
import type { SetItemFields } from "@worship/core/sets/setlist";
import { randomUUID } from "expo-crypto";
import { copyCues } from "../stage/cue-repository";
import type { Database, Transaction } from "../storage/database";
import { getNextPosition, listSetItems, saveSetItems } from "./set-item-repository";
import { saveSetlist } from "./setlist-repository";

async function insertItemsAtEnd(
  transaction: Transaction,
  setlistId: string,
  itemFields: readonly SetItemFields[],
): Promise<void> {
  const firstPosition = await getNextPosition(transaction, setlistId);
  const items = itemFields.map((fields, index) => ({
    ...fields,
    id: randomUUID(),
    setlistId,
    position: firstPosition + index,
  }));
  await saveSetItems(transaction, items);
}

export function appendSetItems(
  database: Database,
  setlistId: string,
  itemFields: readonly SetItemFields[],
): Promise<void> {
  return database.write(["setItems"], (transaction) =>
    insertItemsAtEnd(transaction, setlistId, itemFields),
  );
}

async function insertSetlist(
  transaction: Transaction,
  details: SetlistDetails,
  itemFields: readonly SetItemFields[],
): Promise<string> {
  const id = randomUUID();
  await saveSetlist(transaction, { ...details, id, createdAt: new Date().toISOString() });
  await insertItemsAtEnd(transaction, id, itemFields);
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
