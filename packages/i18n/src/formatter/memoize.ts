/** Caches `compute` by argument. A translation lookup is too slow to repeat for every record. */
export function memoize<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return (key) => {
    const cachedResult = results.get(key);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(key);
    results.set(key, result);
    return result;
  };
}
