/** A clock that stands still at `fixedTime`, or follows the real time when that is omitted. */
export function createFakeClock(fixedTime) {
  const getBaseTime =
    fixedTime === undefined ? () => Date.now() : () => fixedTime;
  let offsetMs = 0;

  return {
    now: () => getBaseTime() + offsetMs,
    /** @param {string|number} time A local ISO time or epoch milliseconds. */
    setTime(time) {
      offsetMs = new Date(time).getTime() - getBaseTime();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
