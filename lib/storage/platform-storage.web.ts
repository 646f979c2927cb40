import { clear } from "idb-keyval";

/** Asks the browser not to evict the database when space runs low. It may refuse. */
export function requestPersistentStorage(): void {
  void navigator.storage.persist();
}

/** Forgets the handle of the chosen backup directory. */
export function clearPlatformStorage(): Promise<void> {
  return clear();
}

/** Restarts the app, which empties every in-memory store. */
export async function restartApp(): Promise<void> {
  window.location.replace("/");
}
