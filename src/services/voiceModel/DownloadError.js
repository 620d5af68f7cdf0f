/**
 * An expected failure of the voice model download.
 *
 * @typedef {'offline'|'unreachable'|'stalled'|'badResponse'|'checksum'|'storageFull'} DownloadErrorCode
 */
export class DownloadError extends Error {
  /** @param {DownloadErrorCode} code */
  constructor(code, cause) {
    super(`Voice model download failed with code "${code}"`);
    this.name = 'DownloadError';
    this.code = code;
    this.cause = cause;
  }
}
