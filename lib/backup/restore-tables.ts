import { BackupError } from "@worship/core/backup/backup-error";
import { insertMissingRows } from "../storage/bulk-rows";
import type { Database } from "../storage/database";
import { MIGRATIONS } from "../storage/migrations";
import { listColumnNames } from "../storage/schema-info";
import { BACKUP_TABLES } from "./backup-tables";
import type { BackupTables } from "./read-tables";
import { restoreSongs } from "./restore-songs";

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
      const rows = backup.tables[name] ?? [];
      // Names in the SQL come from the schema, never the file. Later columns take their defaults.
      const columns = (await listColumnNames(transaction, name)).filter(
        (column) => column in (rows[0] ?? {}),
      );
      await insertMissingRows(transaction, { name, columns }, rows);
    }
    return copyCount;
  });
}
