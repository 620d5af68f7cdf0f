import { createPhotoStorage, PHOTO_DIRECTORY } from '../../photos/photoStorage';
import { mapWithProgress, scaleProgress } from '../progress';
import { insertPlannedRows } from './insertPlannedRows';
import { loadInventory } from './loadInventory';
import { planRestore } from './planRestore';

/**
 * @typedef {object} RestoreResult
 * @property {number} noteCount Notes that were added.
 * @property {number} extendedNoteCount Notes on the phone that gained a sentence or row.
 * @property {number} photoCount Photos that were added, or whose lost file came back.
 * @property {number} skippedPhotoCount Photos whose note is full.
 * @property {number} notebookCount
 * @property {number} reviewCount
 */

/** Moves the photo files that storage lacks into it, and resolves with their photos. */
async function moveMissingFiles(fileSystem, { backup, extracted }, onProgress) {
  const { storageDirectory } = fileSystem;
  const storedPaths = new Set(
    await createPhotoStorage(fileSystem).listFilePaths(),
  );
  const photos = backup.notes
    .flatMap(note => note.photos)
    .filter(photo => !storedPaths.has(photo.filePath));
  await fileSystem.createDirectory(`${storageDirectory}/${PHOTO_DIRECTORY}`);
  await mapWithProgress(photos, onProgress, ({ filePath }) =>
    fileSystem.moveFile(
      extracted.resolvePath(filePath),
      `${storageDirectory}/${filePath}`,
    ),
  );
  return photos;
}

function createResult(
  { additions, notebooks, reviews, skippedPhotoCount },
  repairedPhotos,
) {
  const extendedNoteIds = additions
    .filter(({ newNote }) => !newNote)
    .map(({ noteId }) => noteId);
  return {
    noteCount: additions.filter(({ newNote }) => newNote).length,
    extendedNoteCount: new Set(extendedNoteIds).size,
    photoCount:
      additions.flatMap(({ photos }) => photos).length + repairedPhotos.length,
    skippedPhotoCount,
    notebookCount: notebooks.length,
    reviewCount: reviews.length,
  };
}

async function addMissingData(
  { database, fileSystem },
  openedBackup,
  onProgress,
) {
  const movedPhotos = await moveMissingFiles(
    fileSystem,
    openedBackup,
    scaleProgress(onProgress, 0, 0.2),
  );
  return database.runInTransaction(async transaction => {
    const inventory = await loadInventory(transaction);
    const plan = planRestore(openedBackup.backup, inventory);
    await insertPlannedRows(
      transaction,
      plan,
      scaleProgress(onProgress, 0.2, 1),
    );
    return createResult(
      plan,
      movedPhotos.filter(({ id }) => inventory.childIds.has(id)),
    );
  });
}

/**
 * Adds what the phone lacks of an opened backup, in one transaction. Photo files go first,
 * so an interruption leaves only files without rows, which the next launch deletes.
 *
 * @returns {Promise<RestoreResult>}
 */
export async function restoreBackup(
  dependencies,
  { openedBackup, includesPreferences },
  onProgress,
) {
  const { errors, photos, reminders, settings } = dependencies;
  onProgress(0);
  const result = await photos
    .runExclusive(() => addMissingData(dependencies, openedBackup, onProgress))
    .finally(() => photos.deleteOrphanFiles().catch(errors.logError));

  if (includesPreferences) {
    await errors.runInBackground(
      () => settings.update(openedBackup.summary.preferenceChanges),
      'Your notes are restored, but your preferences couldn’t be saved.',
    );
  }
  await reminders.syncNotifications();
  return result;
}
