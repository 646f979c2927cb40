import type { SetItem } from "@worship/core/sets/setlist";
import { type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { SqlReader, Transaction } from "../storage/database";

interface SetItemRow extends Omit<SetItem, "servingPeople" | "isDurationEstimated"> {
  readonly servingPeople: string;
  readonly isDurationEstimated: number;
  readonly songTitle: string | null;
}

const SET_ITEMS_TABLE: TableDefinition<SetItem> = {
  name: "setItems",
  primaryKey: ["id"],
  // oxfmt-ignore
  columns: [
    "id", "setlistId", "position", "type", "songId", "verseRef", "translationId", "label",
    "durationSec", "isDurationEstimated", "keyOverride", "notes", "servingPeople",
  ],
};

export function saveSetItems(transaction: Transaction, items: readonly SetItem[]): Promise<void> {
  return upsertRows(transaction, SET_ITEMS_TABLE, items);
}

/** Returns a setlist's items in order. Positions ascend but may have gaps. */
export async function listSetItems(reader: SqlReader, setlistId: string): Promise<SetItem[]> {
  const rows = await reader.query<SetItemRow>(
    `SELECT setItems.*, songs.title AS songTitle FROM setItems LEFT JOIN songs ON songs.id = songId
     WHERE setlistId = ? ORDER BY position, setItems.rowid`,
    [setlistId],
  );
  return rows.map(({ songTitle, ...row }) => ({
    ...row,
    label: songTitle ?? row.label,
    isDurationEstimated: Boolean(row.isDurationEstimated),
    servingPeople: JSON.parse(row.servingPeople) as string[],
  }));
}

/** Sets each item's position to its index in `orderedItemIds`. */
export function reorderSetItems(
  transaction: Transaction,
  orderedItemIds: readonly string[],
): Promise<void> {
  return transaction.run(
    "UPDATE setItems SET position = ordered.key FROM json_each(?) AS ordered WHERE setItems.id = ordered.value",
    [JSON.stringify(orderedItemIds)],
  );
}
