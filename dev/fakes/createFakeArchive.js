import { unzipSync, zipSync } from 'fflate';

const isDirectory = path => path.endsWith('/');

/** Reads and writes real zip files on the fake file system. Unlike the phone, it verifies no checksum. */
export function createFakeArchive({ fileSystem }) {
  async function createArchive(directory, archivePath) {
    const files = fileSystem
      .listAllFiles()
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => [
        path.slice(directory.length + 1),
        fileSystem.readBytes(path),
      ]);
    await fileSystem.writeBytes(
      archivePath,
      zipSync(Object.fromEntries(files), { level: 0 }),
    );
  }

  async function listEntries(archivePath) {
    const entries = [];
    unzipSync(fileSystem.readBytes(archivePath), {
      filter({ name: path, originalSize: size }) {
        entries.push({
          path,
          size,
          isDirectory: isDirectory(path),
          isEncrypted: false,
        });
        return false;
      },
    });
    return entries;
  }

  async function extractArchive(archivePath, directory, onProgress) {
    const entries = Object.entries(
      unzipSync(fileSystem.readBytes(archivePath)),
    );
    for (const [index, [name, bytes]] of entries.entries()) {
      const path = `${directory}/${name}`;
      await fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
      if (!isDirectory(path)) {
        await fileSystem.writeBytes(path, bytes);
      }
      onProgress((index + 1) / entries.length);
    }
  }

  return { createArchive, listEntries, extractArchive };
}
