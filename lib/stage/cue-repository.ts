import type { Cue } from "@worship/core/stage/cues/cue";
import { matchSetItems } from "@worship/core/stage/cues/cue-order";
import { randomUUID } from "expo-crypto";
import { listSetItems } from "../sets/set-item-repository";
import { type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { Database, SqlReader, Transaction } from "../storage/database";

/** `action` holds the cue's list of actions. */
type CueRow<Json> = Omit<Cue, "actions"> & { readonly action: Json };

const CUES_TABLE: TableDefinition<CueRow<Cue["actions"]>> = {
  name: "cues",
  primaryKey: ["id"],
  columns: ["id", "setlistId", "setItemId", "position", "name", "action"],
};

/** Returns a setlist's cues in running order, which follows the order of their set items. */
export async function listCues(reader: SqlReader, setlistId: string): Promise<Cue[]> {
  const rows = await reader.query<CueRow<string>>(
    `SELECT cues.* FROM cues JOIN setItems ON setItems.id = setItemId WHERE cues.setlistId = ?
     ORDER BY setItems.position, setItems.rowid, cues.position, cues.rowid`,
    [setlistId],
  );
  return rows.map(({ action, ...row }) => ({ ...row, actions: JSON.parse(action) }));
}

function upsertCues(transaction: Transaction, cues: readonly Cue[]): Promise<void> {
  const rows = cues.map(({ actions, ...cue }) => ({ ...cue, action: actions }));
  return upsertRows(transaction, CUES_TABLE, rows);
}

export function saveCues(database: Database, cues: readonly Cue[]): Promise<void> {
  return database.write(["cues"], (transaction) => upsertCues(transaction, cues));
}

export async function listSetlistIdsWithCues(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ setlistId: string }>("SELECT DISTINCT setlistId FROM cues");
  return rows.map(({ setlistId }) => setlistId);
}

/** Copies the cues of the items that both setlists have, and returns how many it copied. */
export async function copyCues(
  transaction: Transaction,
  sourceSetlistId: string,
  setlistId: string,
): Promise<number> {
  const matches = matchSetItems(
    await listSetItems(transaction, sourceSetlistId),
    await listSetItems(transaction, setlistId),
  );
  const copies = (await listCues(transaction, sourceSetlistId)).flatMap((cue) => {
    const item = matches.get(cue.setItemId);
    return item ? { ...cue, id: randomUUID(), setlistId, setItemId: item.id } : [];
  });
  await upsertCues(transaction, copies);
  return copies.length;
}

export async function listCueVideoIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ videoId: string }>(
    "SELECT value ->> 'videoId' AS videoId FROM cues, json_each(cues.action) WHERE videoId IS NOT NULL",
  );
  return rows.map(({ videoId }) => videoId);
}
