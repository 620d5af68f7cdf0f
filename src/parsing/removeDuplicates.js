/** Keeps the first of the `values` that share a `getKey(value)`. */
export function removeDuplicates(values, getKey) {
  const valuesByKey = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!valuesByKey.has(key)) {
      valuesByKey.set(key, value);
    }
  }
  return [...valuesByKey.values()];
}
