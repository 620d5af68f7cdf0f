/** How SQLite, Android and iOS word a full disk. */
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** An expected failure whose message is written for the app's user. */
export class UserFacingError extends Error {
  /**
   * @param {string} message Shown as is.
   * @param {{code?: string, cause?: unknown}} [options] `code` lets a caller branch on the failure.
   */
  constructor(message, { code, cause } = {}) {
    super(message);
    this.name = 'UserFacingError';
    this.code = code;
    this.cause = cause;
  }
}

export function isStorageFullError(error) {
  return STORAGE_FULL_PATTERN.test(error.message);
}

/** Describes `error` in the user's words, with `fallbackMessage` for an unexpected one. */
export function getUserMessage(error, fallbackMessage) {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  return isStorageFullError(error)
    ? 'Your phone is out of storage. Free some space and try again.'
    : fallbackMessage;
}
