import { UserFacingError } from '../../../utils/errors';

const REFUSAL_MESSAGES = {
  unreadable:
    'This file is damaged, or isn’t a zip file. If you downloaded it, try downloading it again.',
  notBackup: 'This zip file isn’t a Saykeep backup.',
  severalBackups:
    'This zip file holds more than one backup. Zip each one on its own.',
  encrypted:
    'This zip file has a password. Unzip it, then zip it again without one.',
  unsafePath:
    'This file has entries that point outside the backup, so it isn’t safe to open.',
  newerVersion:
    'This backup is from a newer version of Saykeep. Update the app, then try again.',
};

/** @param {keyof REFUSAL_MESSAGES} code Why the file cannot be restored. */
export function createRefusal(code, cause) {
  return new UserFacingError(REFUSAL_MESSAGES[code], { code, cause });
}

/** @param {string} problem Completes the message: "notes/1.json is missing". */
export function createDamageRefusal(problem, cause) {
  return new UserFacingError(`This backup is damaged: ${problem}.`, {
    code: 'damaged',
    cause,
  });
}
