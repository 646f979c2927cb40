import type { BackupContent, BackupRow } from "@worship/core/backup/backup-content";
import { queryJsonItems } from "../storage/bulk-rows";
import type { Database, SqlReader } from "../storage/database";
import { listColumnNames } from "../storage/schema-info";
import { BACKUP_TABLES } from "./backup-tables";

export type BackupTables = Pick<BackupContent, "schemaVersion" | "tables">;

const PAGE_SIZE = 2000;

/** A restore computes these again. */
const DERIVED_COLUMNS = new Set(["songs.sortKey", "songs.searchText"]);

export async function readTableRows(reader: SqlReader, table: string): Promise<BackupRow[]> {
  const columns = (await listColumnNames(reader, table)).filter(
    (column) => !DERIVED_COLUMNS.has(`${table}.${column}`),
  );
  // A database whose migration failed lacks the later tables.
  if (columns.length === 0) return [];
  const fields = columns.map((column) => `'${column}', "${column}"`).join();
  const rows: BackupRow[] = [];
  for (let offset = 0; offset === rows.length; offset += PAGE_SIZE) {
    rows.push(
      ...(await queryJsonItems<BackupRow>(
        reader,
        `SELECT json_object(${fields}) AS item FROM "${table}" LIMIT ? OFFSET ?`,
        [PAGE_SIZE, offset],
      )),
    );
  }
  return rows;
}

/** Reads every table of BACKUP_TABLES in one transaction, so that they agree with each other. */
export function readBackupTables(database: Database): Promise<BackupTables> {
  return database.write([], async (transaction) => {
    const [row] = await transaction.query<{ user_version: number }>("PRAGMA user_version");
    const tables: BackupTables["tables"] = {};
    for (const table of BACKUP_TABLES) tables[table] = await readTableRows(transaction, table);
    return { schemaVersion: row?.user_version ?? 0, tables };
  });
}
