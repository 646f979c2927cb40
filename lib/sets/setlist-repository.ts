import type { Setlist } from "@worship/core/sets/setlist";
import { type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { SqlReader, Transaction } from "../storage/database";

export interface SetlistSummary extends Setlist {
  readonly itemCount: number;
  readonly totalDurationSec: number;
}

const SETLISTS_TABLE: TableDefinition<Setlist> = {
  name: "setlists",
  primaryKey: ["id"],
  columns: ["id", "name", "serviceDate", "startTime", "notes", "createdAt"],
};

export function saveSetlist(transaction: Transaction, setlist: Setlist): Promise<void> {
  return upsertRows(transaction, SETLISTS_TABLE, [setlist]);
}

export async function getSetlist(reader: SqlReader, setlistId: string): Promise<Setlist | null> {
  const [setlist] = await reader.query<Setlist>("SELECT * FROM setlists WHERE id = ?", [setlistId]);
  return setlist ?? null;
}

/** Returns every setlist, latest service date first. */
export function listSetlistSummaries(reader: SqlReader): Promise<SetlistSummary[]> {
  return reader.query(`
    SELECT setlists.*, count(setItems.id) AS itemCount, total(durationSec) AS totalDurationSec
    FROM setlists LEFT JOIN setItems ON setlistId = setlists.id
    GROUP BY setlists.id ORDER BY serviceDate DESC, createdAt DESC`);
}

export async function countSetlistsUsingSongs(
  reader: SqlReader,
  songIds: readonly string[],
): Promise<number> {
  const [row] = await reader.query<{ setlistCount: number }>(
    `SELECT count(DISTINCT setlistId) AS setlistCount FROM setItems
     WHERE songId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(songIds)],
  );
  return row?.setlistCount ?? 0;
}
