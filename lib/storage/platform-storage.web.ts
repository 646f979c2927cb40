/** Asks the browser not to evict the database when space runs low. It may refuse. */
export function requestPersistentStorage(): void {
  void navigator.storage.persist();
}

/** Deletes the backup directory's handle and Firebase's anonymous user. Completes at restartApp. */
export async function clearPlatformStorage(): Promise<void> {
  for (const { name } of await indexedDB.databases()) {
    if (name) indexedDB.deleteDatabase(name);
  }
}

/** Restarts the app, which empties every in-memory store. */
export async function restartApp(): Promise<void> {
  window.location.replace("/");
}
