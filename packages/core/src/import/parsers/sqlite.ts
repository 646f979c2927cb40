import type { DatabaseRow, ImportReaders } from "../import-readers";
import { readSignature } from "./bytes";

export interface SongDatabase {
  readonly hasTable: (name: string) => boolean;
  readonly queryRows: (sql: string) => Promise<DatabaseRow[]>;
}

/** The header's write and read versions: 1 for a rollback journal, 2 for a write-ahead log. */
const JOURNAL_MODE_OFFSET = 18;

export function isSqliteFile(bytes: Uint8Array): boolean {
  return readSignature(bytes, 16) === "SQLite format 3\0";
}

/** Opens a copy of the SQLite file `bytes` for the duration of `readTables`. */
export async function readDatabase<Result>(
  bytes: Uint8Array,
  readers: ImportReaders,
  readTables: (database: SongDatabase) => Promise<Result>,
): Promise<Result> {
  // SQLite cannot open a database in memory while its header asks for a write-ahead log.
  const copy = new Uint8Array(bytes).fill(1, JOURNAL_MODE_OFFSET, JOURNAL_MODE_OFFSET + 2);
  const database = await readers.openDatabase(copy);
  try {
    // Views are left out, since a view in an untrusted file can run without end.
    const tables = await database.queryRows("SELECT name FROM sqlite_master WHERE type = 'table'");
    return await readTables({
      hasTable: (name) => tables.some((table) => table.name === name),
      queryRows: (sql) => database.queryRows(sql),
    });
  } finally {
    await database.close();
  }
}
