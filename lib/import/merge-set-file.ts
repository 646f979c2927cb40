import { hashRecordContent } from "@worship/core/export/content-hash";
import type { SetFile } from "@worship/core/export/set-file";
import { listSetItems, saveSetItems } from "../sets/set-item-repository";
import { getSetlist, saveSetlist } from "../sets/setlist-repository";
import { getSongs, saveSongs } from "../songs/song-repository";
import { type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { Transaction } from "../storage/database";

interface Receipt {
  readonly recordId: string;
  readonly contentHash: string;
  readonly exportedAt: string;
}

interface RecordMerge<Entry> {
  /** Incoming records that are new here, or that update a record which nobody has edited here. */
  readonly accepted: Entry[];
  /** Incoming records that lose to a different local record. */
  readonly rejected: Entry[];
  /** Unedited local records that the sender has since removed. */
  readonly removed: Entry[];
}

export const SET_FILE_TABLES = ["songs", "setlists", "setItems", "setFileReceipts"];

const RECEIPTS_TABLE: TableDefinition<Receipt> = {
  name: "setFileReceipts",
  primaryKey: ["recordId"],
  columns: ["recordId", "contentHash", "exportedAt"],
};

async function hashRecords(records: readonly { id: string }[]): Promise<Map<string, string>> {
  const hashesById = new Map<string, string>();
  for (const record of records) hashesById.set(record.id, await hashRecordContent(record));
  return hashesById;
}

/** Compares three ways against the receipts, and stores a receipt for each accepted record. */
async function mergeRecords<Entry extends { readonly id: string }>(
  transaction: Transaction,
  incomingRecords: readonly Entry[],
  localRecords: readonly Entry[],
  exportedAt: string,
): Promise<RecordMerge<Entry>> {
  const localHashes = await hashRecords(localRecords);
  const incomingHashes = await hashRecords(incomingRecords);
  const receipts = await transaction.query<Receipt>(
    "SELECT * FROM setFileReceipts WHERE exportedAt <= ? AND recordId IN (SELECT value FROM json_each(?))",
    [exportedAt, JSON.stringify([...localHashes.keys()])],
  );
  const replaceableIds = new Set(
    receipts
      .filter(({ recordId, contentHash }) => localHashes.get(recordId) === contentHash)
      .map(({ recordId }) => recordId),
  );
  const isAccepted = ({ id }: Entry): boolean => !localHashes.has(id) || replaceableIds.has(id);
  const accepted = incomingRecords.filter(isAccepted);
  await upsertRows(
    transaction,
    RECEIPTS_TABLE,
    accepted.map((record) => ({
      recordId: record.id,
      contentHash: incomingHashes.get(record.id)!,
      exportedAt,
    })),
  );
  const incomingIds = new Set(incomingRecords.map(({ id }) => id));
  return {
    accepted,
    rejected: incomingRecords.filter(
      (record) =>
        !isAccepted(record) && localHashes.get(record.id) !== incomingHashes.get(record.id),
    ),
    removed: localRecords.filter(({ id }) => replaceableIds.has(id) && !incomingIds.has(id)),
  };
}

/**
 * Adds the set file's records under their own ids, and updates those that an earlier set file
 * brought. Returns the ids of the records whose local version was kept instead.
 */
export async function mergeSetFile(
  transaction: Transaction,
  { exportedAt, setlist, items, songs }: SetFile,
): Promise<Set<string>> {
  const newerReceipts = await transaction.query(
    "SELECT 1 FROM setFileReceipts JOIN setlists ON id = recordId WHERE id = ? AND exportedAt > ?",
    [setlist.id, exportedAt],
  );
  if (newerReceipts.length > 0) return new Set([setlist, ...songs].map(({ id }) => id));

  const localSongs = await getSongs(
    transaction,
    songs.map(({ id }) => id),
  );
  const songMerge = await mergeRecords(transaction, songs, localSongs, exportedAt);
  await saveSongs(transaction, songMerge.accepted);

  const localSetlist = await getSetlist(transaction, setlist.id);
  const setlistMerge = await mergeRecords(
    transaction,
    [setlist],
    localSetlist ? [localSetlist] : [],
    exportedAt,
  );
  if (setlistMerge.accepted.length > 0) await saveSetlist(transaction, setlist);

  const foreignItems = await transaction.query<{ id: string }>(
    "SELECT id FROM setItems WHERE setlistId != ? AND id IN (SELECT value FROM json_each(?))",
    [setlist.id, JSON.stringify(items.map(({ id }) => id))],
  );
  const ownItems = items.filter((item) => !foreignItems.some(({ id }) => id === item.id));
  const itemMerge = await mergeRecords(
    transaction,
    ownItems,
    await listSetItems(transaction, setlist.id),
    exportedAt,
  );
  await saveSetItems(transaction, itemMerge.accepted);
  for (const { id } of itemMerge.removed)
    await transaction.run("DELETE FROM setItems WHERE id = ?", [id]);

  return new Set(
    [...songMerge.rejected, ...setlistMerge.rejected, ...itemMerge.rejected].map(({ id }) => id),
  );
}
