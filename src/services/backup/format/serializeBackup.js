import { UserFacingError } from '../../../utils/errors';
import { NOTE_CHILD_TABLES } from '../../notes/noteChildTables';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  listNoteFilePaths,
  MANIFEST_PATH,
} from './layout';
import { preferencesSchema } from './manifestSchema';
import { noteSchema } from './noteFileSchema';

/** react-native-fs encodes a file in one blocking JavaScript call, so each file is kept small. */
const TARGET_NOTE_FILE_LENGTH = 250_000;

const removeNoteIds = rows => rows.map(({ noteId, ...row }) => row);

/** A note that a restore would refuse must fail now, while the user still has the phone. */
function validateNote(record) {
  const { success, error } = noteSchema.safeParse(record);
  if (!success) {
    throw new UserFacingError(
      `The note “${record.title}” has something that a backup can’t hold. Edit or delete it, then try again.`,
      { code: 'invalidNote', cause: error },
    );
  }
}

function serializeNote({ aiFailureCode, ...note }) {
  const record = {
    ...note,
    aiStatus: note.aiStatus === 'done' ? 'done' : 'skipped',
    utterances: removeNoteIds(note.utterances),
  };
  for (const { key } of NOTE_CHILD_TABLES) {
    record[key] = removeNoteIds(note[key]);
  }
  validateNote(record);
  return JSON.stringify(record);
}

/** Groups `lines` into files of about the target length. A longer line gets a file of its own. */
function groupIntoFiles(lines) {
  const files = [];
  let fileLength = 0;
  for (const line of lines) {
    if (
      files.length === 0 ||
      fileLength + line.length > TARGET_NOTE_FILE_LENGTH
    ) {
      files.push([]);
      fileLength = 0;
    }
    files.at(-1).push(line);
    fileLength += line.length;
  }
  return files;
}

/**
 * Builds the JSON files of a backup.
 *
 * @returns {{path: string, text: string}[]}
 */
export function serializeBackup({
  createdAt,
  settings,
  notebooks,
  reviews,
  notes,
}) {
  const noteFiles = groupIntoFiles(notes.map(serializeNote));
  const manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    noteFileCount: noteFiles.length,
    preferences: preferencesSchema.parse(settings),
    notebooks: notebooks
      .filter(notebook => !notebook.isSystem)
      .map(({ isSystem, ...notebook }) => notebook),
    reviews,
  };
  return [
    { path: MANIFEST_PATH, text: `${JSON.stringify(manifest, null, 2)}\n` },
    ...listNoteFilePaths(noteFiles.length).map((path, index) => ({
      path,
      text: `{"notes":[\n${noteFiles[index].join(',\n')}\n]}\n`,
    })),
  ];
}
