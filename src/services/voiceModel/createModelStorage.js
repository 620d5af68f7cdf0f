import { createId } from '../../utils/createId';

/** `<generation>-<sizeBytes>-<sha256>.bin`. Only a verified file gets such a name. */
const MODEL_NAME_PATTERN = /^(\d+)-(\d+)-([0-9a-f]{64})\.bin$/;
const CHUNK_EXTENSION = '.chunk';

/**
 * The voice model's files. They are its only stored state, so no record can
 * disagree with them after a crash.
 */
export function createModelStorage({ fileSystem, config }) {
  const { sha256 } = config.voiceModel;
  const directory = `${fileSystem.storageDirectory}/voice-model`;
  // The checksum in these names keeps bytes of different models apart.
  const partialPath = `${directory}/${sha256}.partial`;
  const chunkPathPrefix = `${directory}/${sha256}-`;

  const isResumableFile = path =>
    path === partialPath ||
    (path.startsWith(chunkPathPrefix) && path.endsWith(CHUNK_EXTENSION));

  async function listNames() {
    return (await fileSystem.exists(directory))
      ? fileSystem.listNames(directory)
      : [];
  }

  /** The size of the file at `path`, or 0 when it is missing. */
  async function getSize(path) {
    return (await fileSystem.exists(path)) ? fileSystem.getSize(path) : 0;
  }

  /** Newest first. */
  async function listModels() {
    return (await listNames())
      .map(name => MODEL_NAME_PATTERN.exec(name))
      .filter(Boolean)
      .map(([name, generation, sizeBytes, checksum]) => ({
        path: `${directory}/${name}`,
        generation: Number(generation),
        sizeBytes: Number(sizeBytes),
        sha256: checksum,
      }))
      .sort((first, second) => second.generation - first.generation);
  }

  /** The newest model that still has the size it was verified at, or null. */
  async function findInstalledModel() {
    for (const model of await listModels()) {
      if ((await getSize(model.path)) === model.sizeBytes) {
        return model;
      }
    }
    return null;
  }

  /** Renames the partial file, which the caller has verified to match `model`. */
  async function installPartialFile(model) {
    const [newestModel] = await listModels();
    const generation = (newestModel?.generation ?? 0) + 1;
    await fileSystem.moveFile(
      partialPath,
      `${directory}/${generation}-${model.sizeBytes}-${model.sha256}.bin`,
    );
  }

  const hasPartialFile = () => fileSystem.exists(partialPath);

  /** The partial file, even when empty, marks a download that the next launch continues. */
  async function createPartialFile() {
    if (!(await hasPartialFile())) {
      await fileSystem.createDirectory(directory);
      await fileSystem.writeFile(partialPath, '', 'utf8');
    }
  }

  /** Keeps only the installed model and the bytes of an unfinished download. */
  async function deleteUnusedFiles() {
    const installedModel = await findInstalledModel();
    const isDownloading = await hasPartialFile();
    for (const name of await listNames()) {
      const path = `${directory}/${name}`;
      const isUsed =
        path === installedModel?.path ||
        (isDownloading && isResumableFile(path));
      if (!isUsed) {
        await fileSystem.deletePath(path);
      }
    }
  }

  /** Makes the next download start from byte 0. */
  async function discardDownload() {
    await fileSystem.deletePath(partialPath);
    await deleteUnusedFiles();
  }

  return {
    directory,
    partialPath,
    /** Holds the complete range that begins at `startOffset`, until it is appended. */
    getChunkPath: startOffset =>
      `${chunkPathPrefix}${startOffset}${CHUNK_EXTENSION}`,
    /** Unique, because a cancelled request on Android can still truncate its target. */
    createResponsePath: () => `${directory}/${createId()}.response`,
    getSize,
    findInstalledModel,
    installPartialFile,
    hasPartialFile,
    createPartialFile,
    deleteUnusedFiles,
    discardDownload,
  };
}
