/** Keeps the screen on while anyone holds the lock. */
export function createWakeLock(keepAwake) {
  let holderCount = 0;

  function changeHolderCount(change) {
    holderCount += change;
    keepAwake.setEnabled(holderCount > 0);
  }

  return {
    /** Returns the function that releases the lock. */
    acquire() {
      changeHolderCount(1);
      return () => changeHolderCount(-1);
    },
  };
}
