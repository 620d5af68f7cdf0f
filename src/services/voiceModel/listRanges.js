/** A chunk crosses the bridge as one base64 string, and is the most that an interruption loses. */
const CHUNK_SIZE_BYTES = 2 * 1024 * 1024;

/**
 * Splits the bytes from `startOffset` to `sizeBytes` at multiples of the chunk
 * size, so that a later attempt finds the chunks of an earlier one.
 *
 * @returns {{start: number, end: number}[]} `end` is exclusive.
 */
export function listRanges(startOffset, sizeBytes) {
  const ranges = [];
  let start = startOffset;
  while (start < sizeBytes) {
    const nextBoundary = start - (start % CHUNK_SIZE_BYTES) + CHUNK_SIZE_BYTES;
    const end = Math.min(nextBoundary, sizeBytes);
    ranges.push({ start, end });
    start = end;
  }
  return ranges;
}
