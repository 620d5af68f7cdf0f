import {
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

/** Zip files by absolute path. Native code streams them, so no content reaches JavaScript. */
export const archive = {
  /**
   * Stores the contents of `directory` without compression, which JPEG files do not gain from.
   * `archivePath` must not exist: Android would add to it.
   */
  createArchive: (directory, archivePath) =>
    zip(directory, archivePath, NO_COMPRESSION),

  /** @returns {Promise<{path: string, size: number, isDirectory: boolean, isEncrypted: boolean}[]>} */
  listEntries: archivePath => listContents(archivePath),

  /** Verifies checksums and skips symbolic links. Calls `onProgress(fraction)` after each entry. */
  async extractArchive(archivePath, directory, onProgress) {
    const subscription = subscribe(({ progress }) => onProgress(progress));
    try {
      await unzip(archivePath, directory);
    } finally {
      subscription.remove();
    }
  },
};
