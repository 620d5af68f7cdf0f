/**
 * Makes writes to the fake database, file system and key-value store fail. Each
 * of them awaits `beforeWrite()` first. Indexes count writes from 0, from the call.
 */
export function createWriteFaults() {
  let writeCount = 0;
  let handleWrite = () => {};

  /** Resolves when write `writeIndex` is attempted, which then settles as `getOutcome()` does. */
  function interceptWrite(writeIndex, getOutcome) {
    const targetCount = writeCount + writeIndex + 1;
    return new Promise(resolve => {
      handleWrite = () => {
        if (writeCount !== targetCount) {
          return undefined;
        }
        resolve();
        return getOutcome();
      };
    });
  }

  return {
    async beforeWrite() {
      writeCount += 1;
      await handleWrite();
    },
    getWriteCount: () => writeCount,
    failWrite: writeIndex =>
      interceptWrite(writeIndex, () =>
        Promise.reject(new Error('disk I/O error')),
      ),
    /** The write never returns, as when the process is killed. */
    crashAtWrite: writeIndex =>
      interceptWrite(writeIndex, () => new Promise(() => {})),
    fillDisk() {
      handleWrite = () =>
        Promise.reject(new Error('ENOSPC (No space left on device)'));
    },
    clear() {
      handleWrite = () => {};
    },
  };
}
