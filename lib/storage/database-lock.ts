/** A phone runs one instance of the app, so it needs no lock. */
export function acquireDatabaseLock(): Promise<void> {
  return Promise.resolve();
}
