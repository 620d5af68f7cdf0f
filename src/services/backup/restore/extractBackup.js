import { isStorageFullError } from '../../../utils/errors';
import {
  checkBackupSize,
  checkEntries,
  findRootPrefix,
  sumEntrySizes,
} from '../format/checkEntries';
import { createRefusal } from '../format/refusals';
import { getScratchDirectory, requireScratchSpace } from '../scratchFiles';

function throwUnreadable(error) {
  throw isStorageFullError(error) ? error : createRefusal('unreadable', error);
}

/**
 * @typedef {object} ExtractedBackup
 * @property {(path: string) => string} resolvePath The absolute path of a file of the backup.
 * @property {(path: string) => number|undefined} getDeclaredSize Its size according to the zip file.
 */

/**
 * Checks the names and sizes in a picked zip file, then extracts it into the scratch directory.
 *
 * @returns {Promise<ExtractedBackup>}
 */
export async function extractBackup(
  { archive, documentPicker, fileSystem },
  pickedFile,
  onProgress,
) {
  if (pickedFile.size === 0) {
    throw createRefusal('unreadable');
  }
  checkBackupSize(pickedFile.size);
  const archivePath = await documentPicker.createLocalCopy(pickedFile);
  const entries = await archive.listEntries(archivePath).catch(throwUnreadable);
  checkEntries(entries);
  const rootPrefix = findRootPrefix(entries);

  const directory = getScratchDirectory(fileSystem);
  await requireScratchSpace(fileSystem, sumEntrySizes(entries));
  await fileSystem.createDirectory(directory);
  await archive
    .extractArchive(archivePath, directory, onProgress)
    .catch(throwUnreadable);
  await documentPicker.deleteLocalCopies();

  const sizeByPath = new Map(entries.map(({ path, size }) => [path, size]));
  return {
    resolvePath: path => `${directory}/${rootPrefix}${path}`,
    getDeclaredSize: path => sizeByPath.get(rootPrefix + path),
  };
}
