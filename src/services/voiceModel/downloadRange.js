import { DownloadError } from './DownloadError';

const HTTP_OK = 200;
const HTTP_PARTIAL_CONTENT = 206;
const HTTP_RANGE_NOT_SATISFIABLE = 416;
const TEMPORARY_FAILURE_STATUS_CODES = [408, 429, 500, 502, 503, 504];

/**
 * Downloads `range` into a file of its own, unless an earlier attempt did.
 * A server that ignores the Range header sends the whole model instead.
 *
 * @returns {Promise<{path: string, isWholeFile: boolean}>}
 */
export async function downloadRange(
  { fileSystem, storage, config },
  requestGroup,
  { start, end },
) {
  const { url, sizeBytes } = config.voiceModel;
  const chunkPath = storage.getChunkPath(start);
  if (await fileSystem.exists(chunkPath)) {
    return { path: chunkPath, isWholeFile: false };
  }

  const responsePath = storage.createResponsePath();
  const { statusCode } = await requestGroup.downloadFile({
    url,
    // With compression, offsets would refer to the compressed bytes.
    headers: {
      Range: `bytes=${start}-${end - 1}`,
      'Accept-Encoding': 'identity',
    },
    targetPath: responsePath,
  });
  const responseBytes = await storage.getSize(responsePath);

  if (statusCode === HTTP_PARTIAL_CONTENT && responseBytes === end - start) {
    await fileSystem.moveFile(responsePath, chunkPath);
    return { path: chunkPath, isWholeFile: false };
  }
  if (statusCode === HTTP_OK && responseBytes === sizeBytes) {
    return { path: responsePath, isWholeFile: true };
  }
  if (statusCode === HTTP_RANGE_NOT_SATISFIABLE) {
    // The server's file is shorter than `sizeBytes`, so the bytes on disk may belong to another model.
    await storage.discardDownload();
  }
  const isTemporary = TEMPORARY_FAILURE_STATUS_CODES.includes(statusCode);
  throw new DownloadError(
    isTemporary ? 'unreachable' : 'badResponse',
    new Error(`statusCode=${statusCode}, responseBytes=${responseBytes}`),
  );
}
