import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { SqlConnection } from "./database";
import { acquireDatabaseLock } from "./database-lock";

const DATABASE_NAME = "worship-music-bible.db";
const SNAPSHOT_NAME = "before-migration.db";

async function saveSnapshot(sourceDatabase: SQLiteDatabase): Promise<void> {
  const destDatabase = await openDatabaseAsync(SNAPSHOT_NAME);
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } finally {
    await destDatabase.closeAsync();
  }
}

/** Opens the app's one database file with expo-sqlite. */
export async function openSqliteConnection(): Promise<SqlConnection> {
  await acquireDatabaseLock();
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, parameters) => database.runAsync(sql, parameters),
    getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
    saveSnapshot: () => saveSnapshot(database),
  };
}
