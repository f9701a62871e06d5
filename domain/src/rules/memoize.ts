const DEFAULT_MAX_ENTRIES = 10_000;

/** Caches a pure function. The arguments come from users, so the cache is cleared when full. */
export const memoize = <Args extends string[], Result>(
  compute: (...args: Args) => Result,
  maxEntries = DEFAULT_MAX_ENTRIES,
): ((...args: Args) => Result) => {
  const cache = new Map<string, { result: Result }>();
  return (...args) => {
    const key = JSON.stringify(args);
    const entry = cache.get(key) ?? { result: compute(...args) };
    if (cache.size >= maxEntries) {
      cache.clear();
    }
    cache.set(key, entry);
    return entry.result;
  };
};
