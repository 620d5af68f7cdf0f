/** The native half of react-native-fs, on the fake `fileSystem`. It has the methods that a launch calls. */
export function createNativeFileSystemModule(fileSystem) {
  return {
    RNFSDocumentDirectoryPath: fileSystem.storageDirectory,
    RNFSCachesDirectoryPath: '/app/caches',
    RNFSTemporaryDirectoryPath: '/app/tmp/',
    RNFSExternalCachesDirectoryPath: '/external/cache',
    RNFSExternalDirectoryPath: '/external/files',

    exists: fileSystem.exists,
    unlink: fileSystem.deletePath,
    stat: async path => ({ size: await fileSystem.getSize(path) }),

    async readDir(directory) {
      const names = await fileSystem.listNames(directory);
      return names.map(name => ({ name, path: `${directory}/${name}` }));
    },
  };
}
