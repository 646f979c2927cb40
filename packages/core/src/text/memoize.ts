const MAX_CACHE_ENTRIES = 4096;

/** Caches a pure function of one string. The cache is cleared at MAX_CACHE_ENTRIES entries. */
export function memoizeByText<Result extends NonNullable<unknown> | null>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    const cachedResult = cache.get(text);
    if (cachedResult !== undefined) return cachedResult;
    if (cache.size >= MAX_CACHE_ENTRIES) cache.clear();
    const result = compute(text);
    cache.set(text, result);
    return result;
  };
}
