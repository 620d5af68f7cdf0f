/** Returns a listener that reports a step's 0 to 1 as `start` to `end` of the whole operation. */
export function scaleProgress(onProgress, start, end) {
  return fraction => onProgress(start + fraction * (end - start));
}

/** Awaits `mapItem(item, index)` for one item at a time, and reports the finished fraction. */
export async function mapWithProgress(items, onProgress, mapItem) {
  const results = [];
  for (const [index, item] of items.entries()) {
    results.push(await mapItem(item, index));
    onProgress(results.length / items.length);
  }
  return results;
}
