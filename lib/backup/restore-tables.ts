import type { BackupRow } from "@worship/core/backup/backup-content";
import { BackupError } from "@worship/core/backup/backup-error";
import {
  mergeAnnotationRows,
  mergeReadingPlanRows,
  type RowMerger,
} from "@worship/core/backup/merge-rows";
import { insertMissingRows, upsertRows } from "../storage/bulk-rows";
import type { Database, Transaction } from "../storage/database";
import { MIGRATIONS } from "../storage/migrations";
import { listColumnNames } from "../storage/schema-info";
import { BACKUP_TABLES } from "./backup-tables";
import { type BackupTables, readTableRows } from "./read-tables";
import { restoreSongs } from "./restore-songs";

/** In every other table except songs, the device's row wins a conflict. */
const ROW_MERGERS: Partial<Record<string, RowMerger>> = {
  annotations: mergeAnnotationRows,
  readingPlans: mergeReadingPlanRows,
};

async function restoreTable(
  transaction: Transaction,
  name: string,
  rows: readonly BackupRow[],
): Promise<void> {
  // Names in the SQL come from the schema, never the file. Later columns take their defaults.
  const columns = (await listColumnNames(transaction, name)).filter(
    (column) => column in (rows[0] ?? {}),
  );
  const mergeRows = ROW_MERGERS[name];
  const localRows = new Map(
    (mergeRows ? await readTableRows(transaction, name) : []).map((row) => [row.id, row]),
  );
  const mergedRows: BackupRow[] = [];
  for (const row of rows) {
    const localRow = localRows.get(row.id);
    const mergedRow = localRow && (await mergeRows?.(row, localRow));
    if (mergedRow) mergedRows.push(mergedRow);
  }
  await insertMissingRows(transaction, { name, columns }, [...rows, ...mergedRows]);
  await upsertRows(
    transaction,
    { name, columns, primaryKey: ["id"] },
    mergedRows.filter(({ id }) => localRows.has(id)),
  );
}

/** Throws a BackupError when the tables come from a later release. */
export function assertSchemaSupported({ schemaVersion }: BackupTables): void {
  if (schemaVersion > MIGRATIONS.length) {
    throw new BackupError(
      "newer-format",
      `schemaVersion ${schemaVersion} is above the supported ${MIGRATIONS.length}`,
    );
  }
}

/**
 * Merges a backup into the database in one transaction, deleting nothing. Returns how many songs
 * were kept as a second copy, tagged `copyTag`.
 */
export async function restoreBackupTables(
  database: Database,
  backup: BackupTables,
  copyTag: string,
): Promise<number> {
  assertSchemaSupported(backup);
  return database.write(BACKUP_TABLES, async (transaction) => {
    const copyCount = await restoreSongs(transaction, backup.tables.songs ?? [], copyTag);
    for (const name of BACKUP_TABLES.filter((table) => table !== "songs")) {
      await restoreTable(transaction, name, backup.tables[name] ?? []);
    }
    return copyCount;
  });
}
