import { Mutex } from 'async-mutex';
import { deleteAllData, finishInterruptedDeletion } from './deleteAllData';
import { exportLedger, exportNotes } from './export/saveExports';
import { openBackup } from './restore/openBackup';
import { restoreBackup } from './restore/restoreBackup';
import { saveBackup } from './saveBackup';
import { deleteScratchFiles } from './scratchFiles';

const ignoreProgress = () => {};

/**
 * Backs up, restores, exports and deletes all data, one operation at a time.
 * Each `onProgress` is optional, and receives a fraction from 0 to 1.
 */
export function createBackupService(dependencies) {
  const { errors, speech } = dependencies;
  const mutex = new Mutex();
  /** The backup in the scratch directory that waits for the user's confirmation. */
  let openedBackup = null;

  /** Keeps the screen on, because a locked phone suspends the app. */
  function runOperation(operation) {
    const releaseWakeLock = speech.wakeLock.acquire();
    return mutex.runExclusive(operation).finally(releaseWakeLock);
  }

  /** Never rejects: the next operation or launch deletes what is left. */
  function clearScratch() {
    openedBackup = null;
    return deleteScratchFiles(dependencies).catch(errors.logError);
  }

  function runSave(saveFile, onProgress = ignoreProgress) {
    return runOperation(async () => {
      await deleteScratchFiles(dependencies);
      return saveFile(dependencies, onProgress).finally(clearScratch);
    });
  }

  /**
   * Lets the user choose a backup, and changes nothing. Follow it with `restoreChosenBackup` or `discardChosenBackup`.
   *
   * @returns {Promise<?import('./restore/openBackup').BackupSummary>} Null when the user cancels.
   */
  function chooseBackup(onProgress = ignoreProgress) {
    return runOperation(async () => {
      try {
        await deleteScratchFiles(dependencies);
        openedBackup = await openBackup(dependencies, onProgress);
        return openedBackup?.summary ?? null;
      } catch (error) {
        await clearScratch();
        throw error;
      }
    });
  }

  /** @returns {Promise<import('./restore/restoreBackup').RestoreResult>} */
  function restoreChosenBackup(
    { includesPreferences },
    onProgress = ignoreProgress,
  ) {
    return runOperation(() => {
      if (!openedBackup) {
        throw new Error(
          'restoreChosenBackup requires a backup from chooseBackup',
        );
      }
      return restoreBackup(
        dependencies,
        { openedBackup, includesPreferences },
        onProgress,
      ).finally(clearScratch);
    });
  }

  function start() {
    errors.runInBackground(
      () =>
        mutex.runExclusive(async () => {
          await clearScratch();
          await finishInterruptedDeletion(dependencies);
        }),
      'Some deleted data couldn’t be cleared. Saykeep will try again the next time it opens.',
    );
    return () => {};
  }

  return {
    saveBackup: onProgress => runSave(saveBackup, onProgress),
    exportNotes: onProgress => runSave(exportNotes, onProgress),
    exportLedger: onProgress => runSave(exportLedger, onProgress),
    chooseBackup,
    restoreChosenBackup,
    discardChosenBackup: () => mutex.runExclusive(clearScratch),
    deleteAllData: () => runOperation(() => deleteAllData(dependencies)),
    start,
  };
}
