import fc from 'fast-check';
import { splitIntoChunks } from '../../utils/collections';
import { createSampleBuffer } from './createSampleBuffer';

test('copyRange returns the same samples whatever the chunk size and the audio discarded before it', () => {
  const samples = Int16Array.from({ length: 100 * 16 }, (_, index) => index);

  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 500 }),
      fc.nat(50),
      fc.nat(50),
      (chunkSize, startMs, durationMs) => {
        const endMs = startMs + durationMs;
        const buffer = createSampleBuffer();
        splitIntoChunks(samples, chunkSize).forEach(buffer.append);
        buffer.discardBefore(startMs);

        expect(buffer.copyRange({ startMs, endMs })).toEqual(
          samples.slice(startMs * 16, endMs * 16),
        );
      },
    ),
    { seed: 1 },
  );
});
