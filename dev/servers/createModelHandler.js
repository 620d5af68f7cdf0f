import { setTimeout as delay } from 'timers/promises';
import parseRange from 'range-parser';
import { createStandInModelBytes } from './standInModel';

/** Where in the file `drop` and `stall` stop sending. */
const INTERRUPTION_FRACTION = 0.4;
/** 500 KB a second: the stand-in model takes about ten seconds. */
const SLOW_PART_BYTES = 50_000;
const SLOW_PART_INTERVAL_MS = 100;

/**
 * Serves `modelBytes` as a static host does, with Range support. Each request
 * selects its own fault with `?fault=`, so clients do not affect each other:
 *
 * - `drop` closes the connection at 40% of the file.
 * - `stall` keeps it open there and sends nothing more.
 * - `corrupt` sends zeros.
 * - `slow` limits the speed.
 * - `ignoreRange` answers 200 with the whole file.
 */
export function createModelHandler(modelBytes = createStandInModelBytes()) {
  const sizeBytes = modelBytes.length;
  const interruptionOffset = Math.ceil(sizeBytes * INTERRUPTION_FRACTION);

  return (request, response) => {
    const { searchParams } = new URL(request.url, 'http://localhost');
    const fault = searchParams.get('fault');
    const rangeHeader = fault === 'ignoreRange' ? null : request.headers.range;
    const ranges = parseRange(sizeBytes, rangeHeader ?? 'bytes=0-');
    if (!Array.isArray(ranges)) {
      response.writeHead(416, { 'Content-Range': `bytes */${sizeBytes}` });
      response.end();
      return;
    }

    const [{ start, end }] = ranges;
    const body = modelBytes.subarray(start, end + 1);
    response.writeHead(rangeHeader ? 206 : 200, {
      'Cache-Control': 'no-store',
      'Content-Length': body.length,
      'Content-Type': 'application/octet-stream',
      ...(rangeHeader && {
        'Content-Range': `bytes ${start}-${end}/${sizeBytes}`,
      }),
    });

    const isInterrupted =
      (fault === 'drop' || fault === 'stall') && end >= interruptionOffset;
    if (isInterrupted) {
      response.flushHeaders();
      response.write(modelBytes.subarray(start, interruptionOffset));
      if (fault === 'drop') {
        response.socket.end();
      }
    } else if (fault === 'slow') {
      sendSlowly(response, body);
    } else {
      response.end(fault === 'corrupt' ? Buffer.alloc(body.length) : body);
    }
  };
}

async function sendSlowly(response, body) {
  let offset = 0;
  while (offset < body.length && !response.destroyed) {
    response.write(body.subarray(offset, offset + SLOW_PART_BYTES));
    offset += SLOW_PART_BYTES;
    await delay(SLOW_PART_INTERVAL_MS);
  }
  response.end();
}
