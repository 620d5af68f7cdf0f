import { lightFormat } from 'date-fns/lightFormat';
import { UserFacingError } from '../../utils/errors';

/** The directory in which a backup, restore or export works. */
export const getScratchDirectory = fileSystem =>
  `${fileSystem.temporaryDirectory}/transfer`;

export async function deleteScratchFiles({ fileSystem, documentPicker }) {
  await fileSystem.deletePath(getScratchDirectory(fileSystem));
  await documentPicker.deleteLocalCopies();
}

/** The scratch path of a file for the user to save: ".../Saykeep-backup-2027-01-13.zip". */
export function getOutputPath({ fileSystem, clock }, topic, extension) {
  const date = lightFormat(clock.now(), 'yyyy-MM-dd');
  return `${getScratchDirectory(fileSystem)}/Saykeep-${topic}-${date}.${extension}`;
}

/** Checks ahead, because on iOS the archive library reports a full disk like any other failure. */
export async function requireScratchSpace(fileSystem, byteCount) {
  const missingBytes = byteCount - (await fileSystem.getFreeBytes());
  if (missingBytes > 0) {
    throw new UserFacingError(
      `Your phone needs ${Math.ceil(missingBytes / 1e6)} MB more free storage for this. Free some space and try again.`,
      { code: 'storageFull' },
    );
  }
}
