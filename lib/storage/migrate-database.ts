import { createDatabase, type Database, runInTransaction, type SqlConnection } from "./database";
import { DatabaseOpenError } from "./database-open-error";
import { MIGRATIONS } from "./migrations";

async function applyMigration(
  connection: SqlConnection,
  sql: string,
  version: number,
  needsSnapshot: boolean,
): Promise<void> {
  try {
    if (needsSnapshot) await connection.saveSnapshot();
    await runInTransaction(connection, () =>
      connection.execAsync(`${sql}; PRAGMA user_version = ${version}`),
    );
  } catch (cause) {
    throw new DatabaseOpenError(
      "migration-failed",
      `Migration to user_version ${version} failed: ${String(cause)}`,
      createDatabase(connection),
    );
  }
}

/** Applies each pending entry of `migrations` in its own transaction, and returns the Database. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const [row] = await connection.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new DatabaseOpenError(
      "newer-version",
      `user_version ${storedVersion} is above the supported ${migrations.length}`,
      createDatabase(connection),
    );
  }
  for (let index = storedVersion; index < migrations.length; index++) {
    // A database created by this launch holds nothing to snapshot.
    await applyMigration(connection, migrations[index]!, index + 1, storedVersion > 0);
  }
  // Enabled last, so that a migration can rebuild a table without cascading deletes.
  await connection.execAsync("PRAGMA foreign_keys = ON");
  return createDatabase(connection);
}
