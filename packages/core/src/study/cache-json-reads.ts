import type { ContentReader } from "../content/content-reader";

const MAX_CACHED_FILES = 12;

/** Resolves to null when the build lacks `path`. */
export type OptionalJsonReader = <Value>(path: string) => Promise<Value | null>;

/** Keeps the MAX_CACHED_FILES most recently used files in memory. A failed read is not cached. */
export function cacheJsonReads(content: ContentReader): OptionalJsonReader {
  const readsByPath = new Map<string, Promise<unknown>>();
  return async <Value>(path: string) => {
    if (!content.hasFile(path)) return null;
    const read = readsByPath.get(path) ?? content.readJson(path);
    // A Map iterates in insertion order, so reinserting marks `path` as the most recent.
    readsByPath.delete(path);
    readsByPath.set(path, read);
    const [oldestPath] = readsByPath.keys();
    if (readsByPath.size > MAX_CACHED_FILES) readsByPath.delete(oldestPath!);
    try {
      return (await read) as Value;
    } catch (error) {
      readsByPath.delete(path);
      throw error;
    }
  };
}
