import { memoize } from '../../utils/memoize';
import { createRequestGroup } from './createRequestGroup';
import { downloadRange } from './downloadRange';
import { listRanges } from './listRanges';
import { requireFreeSpace } from './requireFreeSpace';

/**
 * Extends the partial file to the model's full size, one range at a time. The
 * native downloader cannot append, so each range passes through a chunk file.
 *
 * @param {{signal: AbortSignal, stallTimeoutMs: number, onProgress: (bytesDone: number) => void}} options
 */
export async function downloadMissingBytes(
  dependencies,
  { onProgress, ...requestOptions },
) {
  const { storage, appState, backgroundTask, config } = dependencies;
  const { sizeBytes } = config.voiceModel;
  const ranges = listRanges(
    await storage.getSize(storage.partialPath),
    sizeBytes,
  );
  const requestGroup = createRequestGroup(dependencies, requestOptions);
  const downloadRangeOnce = memoize(range =>
    downloadRange(dependencies, requestGroup, range),
  );
  // Until this is known, each enqueued request could fetch the whole model.
  let serverHonorsRange = false;

  /** iOS suspends the app, and continues only the requests that it has been given. */
  function enqueueRangesBeforeSuspension() {
    const willSuspend =
      appState.isInBackground() && !backgroundTask.preventsSuspension;
    if (willSuspend && serverHonorsRange) {
      // The loop below receives each result or error when it reaches that range.
      Promise.allSettled(ranges.map(range => downloadRangeOnce(range)));
    }
  }

  const unsubscribe = appState.onBackground(enqueueRangesBeforeSuspension);
  try {
    for (const range of ranges) {
      const { path, isWholeFile } = await downloadRangeOnce(range);
      if (isWholeFile) {
        await replacePartialFile(dependencies, path);
        onProgress(sizeBytes);
        return;
      }
      serverHonorsRange = true;
      enqueueRangesBeforeSuspension();
      await appendChunk(dependencies, path);
      onProgress(range.end);
    }
  } finally {
    unsubscribe();
    requestGroup.close();
  }
}

async function appendChunk({ fileSystem, storage }, chunkPath) {
  // On iOS the error from `appendFile` does not say that the disk is full.
  await requireFreeSpace(fileSystem, await fileSystem.getSize(chunkPath));
  const contents = await fileSystem.readFile(chunkPath, 'base64');
  await fileSystem.appendFile(storage.partialPath, contents, 'base64');
  await fileSystem.deletePath(chunkPath);
}

async function replacePartialFile({ fileSystem, storage }, sourcePath) {
  await fileSystem.deletePath(storage.partialPath);
  await fileSystem.moveFile(sourcePath, storage.partialPath);
}
