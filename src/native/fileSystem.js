import RNFS from 'react-native-fs';

/** Files by absolute path. `encoding` is 'utf8' or 'base64'. */
export const fileSystem = {
  /** The path can change between launches on iOS, so store paths relative to it. */
  storageDirectory: RNFS.DocumentDirectoryPath,
  /** The system may empty it. Create it before use. */
  temporaryDirectory: `${RNFS.CachesDirectoryPath}/temporary`,

  toUri: path => `file://${path}`,
  exists: path => RNFS.exists(path),
  /** Names of the files and directories in `directory`, which must exist. */
  listNames: directory => RNFS.readdir(directory),
  getSize: async path => Number((await RNFS.stat(path)).size),
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  /** Lowercase hexadecimal. */
  computeSha256: path => RNFS.hash(path, 'sha256'),
  readFile: (path, encoding) => RNFS.readFile(path, encoding),

  /** Creates missing parents too, and excludes the directory from iOS backups. */
  createDirectory: path =>
    RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  writeFile: (path, contents, encoding) =>
    RNFS.writeFile(path, contents, encoding),
  appendFile: (path, contents, encoding) =>
    RNFS.appendFile(path, contents, encoding),
  /** Rejects on iOS when `targetPath` exists. */
  copyFile: (sourcePath, targetPath) => RNFS.copyFile(sourcePath, targetPath),
  /** Rejects on iOS when `targetPath` exists. */
  moveFile: (sourcePath, targetPath) => RNFS.moveFile(sourcePath, targetPath),

  /** Deletes a file or a directory tree, if it exists. */
  async deletePath(path) {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },
};
