import { DownloadError } from './DownloadError';

/** Room for the chunk that is being appended, and for the notes that the user takes meanwhile. */
const RESERVED_SPACE_BYTES = 20_000_000;

/** Rejects with the code 'storageFull' unless `byteCount` more bytes fit on the disk. */
export async function requireFreeSpace(fileSystem, byteCount) {
  if ((await fileSystem.getFreeBytes()) < byteCount + RESERVED_SPACE_BYTES) {
    throw new DownloadError('storageFull');
  }
}
