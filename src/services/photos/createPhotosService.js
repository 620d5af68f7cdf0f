import { Mutex } from 'async-mutex';
import { photoRepository } from '../../database/repositories/photoRepository';
import { createId } from '../../utils/createId';
import { UserFacingError } from '../../utils/errors';
import { editNoteRow } from '../notes/editNote';
import { insertPhotos } from './insertPhotos';
import { getRemainingPhotoCount, PHOTO_LIMIT_MESSAGE } from './photoLimit';
import { createPhotoStorage, getPhotoFilePath } from './photoStorage';
import { pickImages } from './pickImages';

const CLEANUP_FAILURE_MESSAGE =
  'A leftover photo file couldn’t be removed. Saykeep will try again the next time it opens.';

/**
 * Attaches photos to notes. A file is written before its row and deleted after it,
 * so an interruption leaves at most an orphan file, which the next launch deletes.
 */
export function createPhotosService(dependencies) {
  const { database, fileSystem, photoPicker, errors } = dependencies;
  const storage = createPhotoStorage(fileSystem);
  const mutex = new Mutex();

  /** Delays `deleteOrphanFiles` while `task` writes files that have no rows yet. Calling it from `task` deadlocks. */
  const runExclusive = task => mutex.runExclusive(task);

  /** A failed cleanup is reported by itself, and does not fail the change that it follows. */
  const runCleanup = task =>
    errors.runInBackground(task, CLEANUP_FAILURE_MESSAGE);

  /** Deletes the files of `photos` whose rows are gone. Never rejects. */
  const deleteFiles = photos =>
    runCleanup(() => storage.deleteFiles(photos.map(photo => photo.filePath)));

  function deleteOrphanFiles() {
    return runExclusive(async () => {
      const filePaths = await storage.listFilePaths();
      const referencedPaths = new Set(
        await database.read(photoRepository.listFilePaths),
      );
      await storage.deleteFiles(
        filePaths.filter(path => !referencedPaths.has(path)),
      );
    });
  }

  async function deletePickerFiles() {
    for (const directory of photoPicker.temporaryDirectories) {
      await fileSystem.deletePath(directory);
    }
  }

  /** Stores all of `images` or none. */
  async function storeImages(noteId, images) {
    const photos = images.map(({ width, height }) => {
      const id = createId();
      return { id, filePath: getPhotoFilePath(id), width, height };
    });
    try {
      for (const [index, { path }] of images.entries()) {
        await storage.importFile(path, photos[index].filePath);
      }
      await insertPhotos(dependencies, noteId, photos);
    } catch (error) {
      await deleteFiles(photos);
      throw error;
    }
  }

  /**
   * Lets the user take or choose photos, and attaches as many as the note has room for.
   *
   * @param {string} noteId
   * @param {'camera'|'library'} source
   * @returns {Promise<{skippedCount: number}>} The number of chosen photos over the limit.
   */
  async function addPhotos(noteId, source) {
    const maxCount = await database.read(connection =>
      getRemainingPhotoCount(connection, noteId),
    );
    if (maxCount <= 0) {
      throw new UserFacingError(PHOTO_LIMIT_MESSAGE);
    }
    try {
      const images = await pickImages(photoPicker, { source, maxCount });
      if (images.length > 0) {
        await runExclusive(() =>
          storeImages(noteId, images.slice(0, maxCount)),
        );
      }
      return { skippedCount: Math.max(0, images.length - maxCount) };
    } finally {
      await runCleanup(deletePickerFiles);
    }
  }

  async function deletePhoto(photo) {
    await editNoteRow(
      dependencies,
      { repository: photoRepository, id: photo.id },
      transaction => photoRepository.deleteById(transaction, photo.id),
    );
    await deleteFiles([photo]);
  }

  function start() {
    runCleanup(deletePickerFiles);
    runCleanup(deleteOrphanFiles);
    return () => {};
  }

  return {
    getUri: storage.getUri,
    addPhotos,
    deletePhoto,
    deleteFiles,
    deleteOrphanFiles,
    runExclusive,
    start,
  };
}
