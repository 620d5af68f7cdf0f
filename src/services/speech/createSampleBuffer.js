import { SAMPLES_PER_MS } from '../../constants/audio';

/** The audio of one recording, in memory. Times count from the start of the recording. */
export function createSampleBuffer() {
  let chunks = [];
  let sampleCount = 0;

  function append(samples) {
    chunks.push({ offset: sampleCount, samples });
    sampleCount += samples.length;
  }

  /** Copies a range into an array that fills its own ArrayBuffer. */
  function copyRange({ startMs, endMs }) {
    const start = startMs * SAMPLES_PER_MS;
    const end = endMs * SAMPLES_PER_MS;
    const copy = new Int16Array(end - start);
    for (const { offset, samples } of chunks) {
      if (offset < end && offset + samples.length > start) {
        const overlap = samples.subarray(
          Math.max(0, start - offset),
          end - offset,
        );
        copy.set(overlap, Math.max(0, offset - start));
      }
    }
    return copy;
  }

  function discardBefore(timeMs) {
    chunks = chunks.filter(
      ({ offset, samples }) =>
        offset + samples.length > timeMs * SAMPLES_PER_MS,
    );
  }

  return { append, copyRange, discardBefore };
}
