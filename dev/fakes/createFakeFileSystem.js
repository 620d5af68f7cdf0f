import { Buffer } from 'buffer';

const DIRECTORY = 'directory';
const DEFAULT_FREE_BYTES = 8e9;

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

/**
 * An in-memory file system that is as strict as iOS: a write needs its parent
 * directory, and a copy or move refuses an existing target.
 *
 * @param {object} options
 * @param {Map<string, Uint8Array|'directory'>} options.entries Contents by absolute path.
 */
export function createFakeFileSystem({
  entries,
  writeFaults,
  onChange,
  storageDirectory = '/app/documents',
}) {
  let freeBytes = DEFAULT_FREE_BYTES;
  entries.set(storageDirectory, DIRECTORY);

  function requireEntry(path) {
    if (!entries.has(path)) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return entries.get(path);
  }

  const readBytes = path => Buffer.from(requireEntry(path));

  async function applyChange(change) {
    await writeFaults.beforeWrite();
    change();
    await onChange?.();
  }

  function storeBytes(path, bytes) {
    requireEntry(getParentPath(path));
    entries.set(path, bytes);
  }

  function storeCopy(sourcePath, targetPath) {
    if (entries.has(targetPath)) {
      throw new Error(`An item already exists at '${targetPath}'`);
    }
    storeBytes(targetPath, requireEntry(sourcePath));
  }

  const writeBytes = (path, bytes) =>
    applyChange(() => storeBytes(path, bytes));

  return {
    storageDirectory,
    temporaryDirectory: '/app/caches/temporary',

    toUri: path =>
      entries.has(path)
        ? `data:image/jpeg;base64,${readBytes(path).toString('base64')}`
        : `file://${path}`,
    exists: async path => entries.has(path),
    async listNames(directory) {
      requireEntry(directory);
      const paths = [...entries.keys()].filter(
        path => getParentPath(path) === directory,
      );
      return paths.map(path => path.slice(directory.length + 1));
    },
    getSize: async path => requireEntry(path).length,
    getFreeBytes: async () => freeBytes,
    computeSha256: async path =>
      Buffer.from(
        await crypto.subtle.digest('SHA-256', readBytes(path)),
      ).toString('hex'),
    readFile: async (path, encoding) => readBytes(path).toString(encoding),

    createDirectory: directory =>
      applyChange(() => {
        for (let path = directory; path !== ''; path = getParentPath(path)) {
          entries.set(path, DIRECTORY);
        }
      }),
    writeFile: (path, contents, encoding) =>
      writeBytes(path, Buffer.from(contents, encoding)),
    appendFile(path, contents, encoding) {
      const existingBytes = entries.has(path)
        ? readBytes(path)
        : Buffer.alloc(0);
      return writeBytes(
        path,
        Buffer.concat([existingBytes, Buffer.from(contents, encoding)]),
      );
    },
    copyFile: (sourcePath, targetPath) =>
      applyChange(() => storeCopy(sourcePath, targetPath)),
    moveFile: (sourcePath, targetPath) =>
      applyChange(() => {
        storeCopy(sourcePath, targetPath);
        entries.delete(sourcePath);
      }),
    deletePath: deletedPath =>
      applyChange(() => {
        for (const path of entries.keys()) {
          if (path === deletedPath || path.startsWith(`${deletedPath}/`)) {
            entries.delete(path);
          }
        }
      }),

    // For tests and other fakes.
    readBytes,
    writeBytes,
    listAllFiles: () =>
      [...entries.keys()].filter(path => entries.get(path) !== DIRECTORY),
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
  };
}
