import { DownloadError } from './DownloadError';
import { downloadMissingBytes } from './downloadMissingBytes';
import { requireFreeSpace } from './requireFreeSpace';

/**
 * Reads the files on disk and downloads the configured model if it is missing,
 * unfinished or `isForced`. An installed model stays until its replacement is verified.
 *
 * @param {object} options Also takes `signal` and `stallTimeoutMs` for `downloadMissingBytes`.
 * @param {boolean} options.isForced
 * @param {(changes: object) => void} options.updateState
 */
export async function updateModel(dependencies, { isForced, ...options }) {
  const { storage, config } = dependencies;
  const { url, sha256 } = config.voiceModel;
  const { updateState } = options;

  async function loadInstalledModel() {
    const model = await storage.findInstalledModel();
    updateState({ isReady: model !== null, modelPath: model?.path ?? null });
    await storage.deleteUnusedFiles();
    return model;
  }

  let model = await loadInstalledModel();
  const needsDownload =
    isForced || model?.sha256 !== sha256 || (await storage.hasPartialFile());
  if (url && needsDownload) {
    await downloadPartialFile(dependencies, options);
    updateState({ status: 'verifying', failureCode: null });
    await verifyPartialFile(dependencies);
    await storage.installPartialFile(config.voiceModel);
    model = await loadInstalledModel();
  }

  const sizeBytes = model?.sizeBytes ?? 0;
  updateState({
    status: model ? 'ready' : 'absent',
    failureCode: null,
    bytesDone: sizeBytes,
    bytesTotal: sizeBytes,
  });
}

async function downloadPartialFile(dependencies, { updateState, ...options }) {
  const { storage, fileSystem, connectivity, config } = dependencies;
  const bytesTotal = config.voiceModel.sizeBytes;
  const bytesOnDisk = await storage.getSize(storage.partialPath);
  updateState({ bytesDone: bytesOnDisk, bytesTotal });
  if (bytesOnDisk >= bytesTotal) {
    return;
  }

  await requireFreeSpace(fileSystem, bytesTotal - bytesOnDisk);
  await storage.createPartialFile();
  if (!(await connectivity.isOnline())) {
    throw new DownloadError('offline');
  }
  updateState({ status: 'downloading', failureCode: null });
  await startBackgroundTask(dependencies);
  await downloadMissingBytes(dependencies, {
    ...options,
    onProgress: bytesDone => updateState({ bytesDone }),
  });
}

async function startBackgroundTask({ backgroundTask, appState, errors }) {
  // Android lets only a visible app start one.
  if (appState.isInBackground()) {
    return;
  }
  try {
    await backgroundTask.start({ title: 'Downloading voice model' });
  } catch (error) {
    // The download still works while the app is open.
    errors.logError(error);
  }
}

async function verifyPartialFile({ storage, fileSystem, config }) {
  const sha256 = await fileSystem.computeSha256(storage.partialPath);
  if (sha256 !== config.voiceModel.sha256) {
    await storage.discardDownload();
    throw new DownloadError('checksum');
  }
}
