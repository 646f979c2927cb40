import type { SetlistDetails } from "@worship/core/sets/set-forms";
import type { SetItemFields } from "@worship/core/sets/setlist";
import { randomUUID } from "expo-crypto";
import type { Database, Transaction } from "../storage/database";
import { getNextPosition, saveSetItems } from "./set-item-repository";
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

/** Saves a new setlist with its items in one transaction, and returns its id. */
export function createSetlist(
  database: Database,
  details: SetlistDetails,
  itemFields: readonly SetItemFields[],
): Promise<string> {
  return database.write(["setlists", "setItems"], async (transaction) => {
    const id = randomUUID();
    await saveSetlist(transaction, { ...details, id, createdAt: new Date().toISOString() });
    await insertItemsAtEnd(transaction, id, itemFields);
    return id;
  });
}
