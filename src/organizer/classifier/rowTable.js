const KEY_SEPARATOR = ' ';

/** Packs a map of equally long string rows into two strings, sorted by key. */
export function packRowTable(rowsByKey) {
  const keys = [...rowsByKey.keys()].sort();
  return {
    keys: keys.join(KEY_SEPARATOR),
    rows: keys.map(key => rowsByKey.get(key)).join(''),
  };
}

/**
 * Opens the result of `packRowTable` and returns `findRow(key)`. It uses binary
 * search, because building a Map of every key would dominate the load time.
 */
export function openRowTable(table) {
  const keys = table.keys.split(KEY_SEPARATOR);
  const rowLength = table.rows.length / keys.length;

  return function findRow(key) {
    let low = 0;
    let high = keys.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (keys[middle] < key) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return keys[low] === key
      ? table.rows.slice(low * rowLength, (low + 1) * rowLength)
      : undefined;
  };
}
