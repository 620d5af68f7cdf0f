/** Caches the results of a function of one argument, by its identity. Entries are never evicted. */
export function memoize(compute) {
  const results = new Map();
  return key => {
    if (!results.has(key)) {
      results.set(key, compute(key));
    }
    return results.get(key);
  };
}
