import { createDatabase, type Database, type SqlConnection } from "./database";
import { migrateDatabase } from "./migrate-database";

/**
 * Returns a Database at once, so that screens can mount while it opens. Its calls wait for the
 * migrations. When opening fails, `onError` is called and they never run.
 */
export function openDatabase(
  openConnection: () => Promise<SqlConnection>,
  onError: (error: Error) => void,
): Database {
  const migratedConnection = new Promise<SqlConnection>((resolve) => {
    openConnection()
      .then(async (connection) => {
        await migrateDatabase(connection);
        resolve(connection);
      })
      .catch(onError);
  });
  return createDatabase({
    execAsync: async (sql) => (await migratedConnection).execAsync(sql),
    runAsync: async (sql, parameters) => (await migratedConnection).runAsync(sql, parameters),
    getAllAsync: async (sql, parameters) => (await migratedConnection).getAllAsync(sql, parameters),
    saveSnapshot: async () => (await migratedConnection).saveSnapshot(),
  });
}
