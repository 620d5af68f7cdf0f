/** Relative to `fileSystem.storageDirectory`. */
export const PHOTO_DIRECTORY = 'photos';

/** The `filePath` of a photo, relative to `fileSystem.storageDirectory`. */
export function getPhotoFilePath(photoId) {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

/** The photo files, addressed by their relative `filePath`. */
export function createPhotoStorage(fileSystem) {
  const resolvePath = filePath => `${fileSystem.storageDirectory}/${filePath}`;
  const directory = resolvePath(PHOTO_DIRECTORY);

  async function importFile(sourcePath, filePath) {
    await fileSystem.createDirectory(directory);
    await fileSystem.copyFile(sourcePath, resolvePath(filePath));
  }

  async function listFilePaths() {
    if (!(await fileSystem.exists(directory))) {
      return [];
    }
    const names = await fileSystem.listNames(directory);
    return names.map(name => `${PHOTO_DIRECTORY}/${name}`);
  }

  async function deleteFiles(filePaths) {
    for (const filePath of filePaths) {
      await fileSystem.deletePath(resolvePath(filePath));
    }
  }

  return {
    getUri: filePath => fileSystem.toUri(resolvePath(filePath)),
    importFile,
    listFilePaths,
    deleteFiles,
  };
}
