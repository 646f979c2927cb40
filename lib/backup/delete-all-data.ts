import AsyncStorage from "@react-native-async-storage/async-storage";
import { IMPORT_PHOTO_PREFIX } from "../import/file-repository";
import type { MediaStoreProvider } from "../media/media-store";
import { SECRET_NAMES } from "../settings/secret-names";
import { writeSecret } from "../settings/secret-storage";
import { deleteVideosExcept } from "../stage/video-files";
import type { Database } from "../storage/database";
import { clearPlatformStorage, restartApp } from "../storage/platform-storage";
import { listTableNames } from "../storage/schema-info";

async function clearDatabase(database: Database): Promise<void> {
  const tables = await listTableNames(database);
  await database.write(tables, async (transaction) => {
    await transaction.run("PRAGMA defer_foreign_keys = ON");
    for (const table of tables) await transaction.run(`DELETE FROM "${table}"`);
  });
  // Deleted rows would otherwise remain in free pages and in the pre-migration snapshot.
  await database.query("VACUUM");
  await database.saveSnapshot();
}

/** A store can be the user's own directory, so only the app's photos are removed from it. */
async function removeImportPhotos({ store, hasAccess }: MediaStoreProvider): Promise<void> {
  if (!(await hasAccess())) return;
  for (const name of await store.list()) {
    if (name.startsWith(IMPORT_PHOTO_PREFIX)) await store.remove(name);
  }
}

/** Deletes everything that the app stores except backup files, then restarts it. */
export async function deleteAllData(
  database: Database,
  mediaStores: readonly MediaStoreProvider[],
): Promise<void> {
  for (const provider of mediaStores) await removeImportPhotos(provider);
  for (const name of SECRET_NAMES) await writeSecret(name, null);
  await deleteVideosExcept([]);
  await clearDatabase(database);
  for (const key of await AsyncStorage.getAllKeys()) await AsyncStorage.removeItem(key);
  await clearPlatformStorage();
  await restartApp();
}
