/**
 * Returns `mapKeys(keys)`, which maps each key through `computeValue` and reuses
 * the values of the previous call. Consecutive notes see almost the same recent
 * titles and filing examples, and the cache never outgrows one call's list.
 */
export function createListCache(computeValue) {
  let valuesByKey = new Map();

  return function mapKeys(keys) {
    const values = keys.map(key => valuesByKey.get(key) ?? computeValue(key));
    valuesByKey = new Map(keys.map((key, index) => [key, values[index]]));
    return values;
  };
}
