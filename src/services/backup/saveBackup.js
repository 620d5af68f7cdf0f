import { backupRepository } from '../../database/repositories/backupRepository';
import { notebookRepository } from '../../database/repositories/notebookRepository';
import { sumBy } from '../../utils/collections';
import { createPhotoStorage, PHOTO_DIRECTORY } from '../photos/photoStorage';
import { countPhotos } from './noteRows';
import { checkBackupSize, checkEntries } from './format/checkEntries';
import { NOTE_DIRECTORY } from './format/layout';
import { serializeBackup } from './format/serializeBackup';
import { loadAllNotes } from './loadAllNotes';
import { mapWithProgress, scaleProgress } from './progress';
import {
  getOutputPath,
  getScratchDirectory,
  requireScratchSpace,
} from './scratchFiles';

/** Reads all rows at one point in time, without the photos whose files are gone. */
async function loadSnapshot({ database, fileSystem }) {
  const rows = await database.read(async connection => ({
    notebooks: await notebookRepository.listAll(connection),
    reviews: await backupRepository.listReviews(connection),
    notes: await loadAllNotes(connection),
  }));
  const filePaths = new Set(
    await createPhotoStorage(fileSystem).listFilePaths(),
  );
  const notes = rows.notes.map(note => ({
    ...note,
    photos: note.photos.filter(photo => filePaths.has(photo.filePath)),
  }));
  return {
    ...rows,
    notes,
    missingPhotoCount: countPhotos(rows.notes) - countPhotos(notes),
  };
}

/** Writes the backup's files into `directory`, and resolves with the `{path, size}` of each. */
async function stageFiles(
  { fileSystem, settings, clock },
  { snapshot, directory, onProgress },
) {
  const jsonFiles = serializeBackup({
    ...snapshot,
    settings: settings.get(),
    createdAt: clock.now(),
  });
  const photoFiles = snapshot.notes
    .flatMap(note => note.photos)
    .map(photo => ({ path: photo.filePath }));

  await fileSystem.createDirectory(`${directory}/${NOTE_DIRECTORY}`);
  await fileSystem.createDirectory(`${directory}/${PHOTO_DIRECTORY}`);
  return mapWithProgress(
    [...jsonFiles, ...photoFiles],
    onProgress,
    async ({ path, text }) => {
      const stagedPath = `${directory}/${path}`;
      if (text === undefined) {
        await fileSystem.copyFile(
          `${fileSystem.storageDirectory}/${path}`,
          stagedPath,
        );
      } else {
        await fileSystem.writeFile(stagedPath, text, 'utf8');
      }
      return { path, size: await fileSystem.getSize(stagedPath) };
    },
  );
}

/** Applies the limits of a restore, so that no saved backup is refused later, and checks that no file is lost. */
async function verifyArchive(
  { archive, fileSystem },
  archivePath,
  stagedFiles,
) {
  const entries = await archive.listEntries(archivePath);
  checkBackupSize(await fileSystem.getSize(archivePath));
  checkEntries(entries);

  const sizeByPath = new Map(entries.map(({ path, size }) => [path, size]));
  for (const { path, size } of stagedFiles) {
    if (sizeByPath.get(path) !== size) {
      throw new Error(
        `Archive entry "${path}" has ${sizeByPath.get(path)} bytes, expected ${size}`,
      );
    }
  }
}

/**
 * Writes a backup and lets the user choose where to keep it.
 *
 * @returns {Promise<?{noteCount: number, photoCount: number, missingPhotoCount: number}>} Null when the user cancels.
 */
export async function saveBackup(dependencies, onProgress) {
  const { archive, documentPicker, fileSystem } = dependencies;
  const directory = `${getScratchDirectory(fileSystem)}/staged`;
  const archivePath = getOutputPath(dependencies, 'backup', 'zip');

  onProgress(0);
  const snapshot = await loadSnapshot(dependencies);
  const stagedFiles = await stageFiles(dependencies, {
    snapshot,
    directory,
    onProgress: scaleProgress(onProgress, 0.1, 0.7),
  });
  await requireScratchSpace(
    fileSystem,
    sumBy(stagedFiles, file => file.size),
  );
  await archive.createArchive(directory, archivePath);
  await verifyArchive(dependencies, archivePath, stagedFiles);
  // Frees the room that saving to this phone needs.
  await fileSystem.deletePath(directory);
  onProgress(0.9);

  if (!(await documentPicker.saveFile(archivePath, 'application/zip'))) {
    return null;
  }
  return {
    noteCount: snapshot.notes.length,
    photoCount: countPhotos(snapshot.notes),
    missingPhotoCount: snapshot.missingPhotoCount,
  };
}
