import { sumBy } from '../../../utils/collections';
import { UserFacingError } from '../../../utils/errors';
import {
  MANIFEST_PATH,
  MAX_BACKUP_BYTES,
  MAX_JSON_FILE_BYTES,
  MAX_TOTAL_JSON_BYTES,
} from './layout';
import { createDamageRefusal, createRefusal } from './refusals';

/** An absolute path, a drive letter or a ".." segment, with either separator. */
const ESCAPING_PATH = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

export const sumEntrySizes = entries => sumBy(entries, entry => entry.size);

function createSizeError(limit) {
  return new UserFacingError(
    `This is too large. A backup can hold up to ${limit}.`,
    { code: 'tooLarge' },
  );
}

/** Throws when a zip file, or its contents, of `byteCount` bytes is over the limit. */
export function checkBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw createSizeError(`${MAX_BACKUP_BYTES / 1e9} GB`);
  }
}

function checkSizes(entries) {
  checkBackupSize(sumEntrySizes(entries));
  const jsonEntries = entries.filter(({ path }) => path.endsWith('.json'));
  if (sumEntrySizes(jsonEntries) > MAX_TOTAL_JSON_BYTES) {
    throw createSizeError(`${MAX_TOTAL_JSON_BYTES / 1e6} MB of text`);
  }
  if (jsonEntries.some(({ size }) => size > MAX_JSON_FILE_BYTES)) {
    throw createSizeError(
      `${MAX_JSON_FILE_BYTES / 1e6} MB of text in one file`,
    );
  }
}

/** Throws unless the entries of a zip file are safe to extract and within the size limits. */
export function checkEntries(entries) {
  if (entries.some(({ path }) => ESCAPING_PATH.test(path))) {
    throw createRefusal('unsafePath');
  }
  if (entries.some(entry => entry.isEncrypted)) {
    throw createRefusal('encrypted');
  }
  if (new Set(entries.map(entry => entry.path)).size < entries.length) {
    throw createDamageRefusal('two of its files have the same name');
  }
  checkSizes(entries);
}

/** Returns '', or the directory that a desktop wrapped the backup in, with its trailing slash. */
export function findRootPrefix(entries) {
  const manifests = entries.filter(
    ({ path }) => path.split('/').pop() === MANIFEST_PATH,
  );
  if (manifests.length !== 1) {
    throw createRefusal(
      manifests.length === 0 ? 'notBackup' : 'severalBackups',
    );
  }
  return manifests[0].path.slice(0, -MANIFEST_PATH.length);
}
