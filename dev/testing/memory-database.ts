import initSqlJs, { type Database as SqlJsDatabase } from "sql.js";
import type { Database, SqlConnection, SqlValue } from "@/lib/storage/database";
import { migrateDatabase } from "@/lib/storage/migrate-database";

interface MemoryConnection extends SqlConnection {
  /** The database file at each call of saveSnapshot. */
  readonly snapshots: Uint8Array[];
}

function readAllRows<Row>(database: SqlJsDatabase, sql: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** Opens SQLite in memory under Node, empty or from the database file `bytes`. */
export async function openMemoryConnection(bytes?: Uint8Array): Promise<MemoryConnection> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(bytes);
  const snapshots: Uint8Array[] = [];
  return {
    snapshots,
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => readAllRows(database, sql, parameters),
    saveSnapshot: async () => void snapshots.push(database.export()),
  };
}

/** Returns an empty database with the current schema. */
export async function createMemoryDatabase(): Promise<Database> {
  return migrateDatabase(await openMemoryConnection());
}
