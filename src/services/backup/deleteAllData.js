import { backupRepository } from '../../database/repositories/backupRepository';

/** Present from before the rows are deleted until everything that follows has finished. */
const PENDING_STORAGE_KEY = 'hasPendingDeletionCleanup';

/** Removes only what no row refers to, so it is safe to run after new notes were taken. */
async function deleteRemnants({
  database,
  documentPicker,
  fileSystem,
  keyValueStore,
  photoPicker,
  photos,
  reminders,
}) {
  await reminders.rescheduleNotifications();
  await photos.deleteOrphanFiles();
  await documentPicker.deleteLocalCopies();
  for (const directory of [
    fileSystem.temporaryDirectory,
    ...photoPicker.temporaryDirectories,
  ]) {
    await fileSystem.deletePath(directory);
  }
  await database.read(backupRepository.compactFiles);
  await keyValueStore.removeItem(PENDING_STORAGE_KEY);
}

/**
 * Deletes everything that the user made, and the server key. Preferences and the voice model stay.
 * An organizer's late reply finds its note gone, and is dropped.
 */
export async function deleteAllData(dependencies) {
  const { database, keyValueStore, server, speech } = dependencies;
  await keyValueStore.setItem(PENDING_STORAGE_KEY, 'true');
  // Before the rows, so that an app that looks empty never holds the key.
  await server.deleteKey();
  await database.runInTransaction(backupRepository.deleteUserRows);
  speech.clearUnsavedNotes();
  await deleteRemnants(dependencies);
}

/** Finishes the cleanup of a `deleteAllData` that failed or was killed. */
export async function finishInterruptedDeletion(dependencies) {
  if (
    (await dependencies.keyValueStore.getItem(PENDING_STORAGE_KEY)) !== null
  ) {
    await deleteRemnants(dependencies);
  }
}
