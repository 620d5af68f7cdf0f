/** The names and limits of the backup format; see docs/backup.md. */
export const FORMAT_NAME = 'saykeep-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'backup.json';
export const NOTE_DIRECTORY = 'notes';

/** The paths of a backup's note files, relative to its manifest. */
export function listNoteFilePaths(noteFileCount) {
  return Array.from(
    { length: noteFileCount },
    (_value, index) => `${NOTE_DIRECTORY}/${index + 1}.json`,
  );
}

/** Room for tens of thousands of photos. */
export const MAX_BACKUP_BYTES = 32e9;
/** A restore holds all parsed JSON in memory. This is room for over 100,000 notes. */
export const MAX_TOTAL_JSON_BYTES = 200e6;
/** Reading a file takes many times its size in memory. */
export const MAX_JSON_FILE_BYTES = 20e6;
export const MAX_NOTE_FILE_COUNT = 10_000;
