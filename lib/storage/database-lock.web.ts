import { DatabaseOpenError } from "./database-open-error";

const LOCK_NAME = "worship-music-bible-database";

/** Long enough for the previous page to release the lock during a reload. */
const LOCK_TIMEOUT_MS = 2000;

let holdsLock = false;

/** Holds a Web Lock until the page closes, because only one tab can open the database file. */
export function acquireDatabaseLock(): Promise<void> {
  if (holdsLock) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        holdsLock = true;
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() =>
        reject(
          new DatabaseOpenError(
            "open-in-another-tab",
            `Web Lock "${LOCK_NAME}" was not granted within ${LOCK_TIMEOUT_MS} ms`,
          ),
        ),
      );
  });
}
