/** The storage states that `libraries.setup.ts` saves. Pass one to `test.use({ storageState })`. */
export const LIBRARIES = {
  /** AMAZING_GRACE alone. */
  oneSong: ".cache/e2e/one-song.json",
  /** AMAZING_GRACE and DHANYABAD, both in the service "Morning". */
  service: ".cache/e2e/service.json",
  /** The state after `startService`: a performance at its first item. */
  performance: ".cache/e2e/performance.json",
};

export const EMPTY_STORAGE = { cookies: [], origins: [] };
