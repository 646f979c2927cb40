import { reloadAppAsync } from "expo";
import { Paths } from "expo-file-system";

/** A phone never evicts an app's database. */
export function requestPersistentStorage(): void {}

/** Deletes the cached copies of picked, photographed and shared files. */
export async function clearPlatformStorage(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // The system keeps protected entries of its own here, which must not stop the deletion.
    }
  }
}

/** Restarts the app, which empties every in-memory store. */
export function restartApp(): Promise<void> {
  return reloadAppAsync();
}
