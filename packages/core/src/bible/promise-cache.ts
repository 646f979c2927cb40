/**
 * Caches the `maxEntries` most recently used results of `load`. Concurrent calls share one load,
 * and a rejected load is not cached.
 */
export function createPromiseCache<Key, Value>(
  maxEntries: number,
  load: (key: Key) => Promise<Value>,
): (key: Key) => Promise<Value> {
  const promises = new Map<Key, Promise<Value>>();
  return (key) => {
    const promise =
      promises.get(key) ??
      load(key).catch((error: unknown) => {
        promises.delete(key);
        throw error;
      });
    promises.delete(key);
    promises.set(key, promise);
    if (promises.size > maxEntries) promises.delete(promises.keys().next().value as Key);
    return promise;
  };
}
