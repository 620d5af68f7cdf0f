import { defineNoteChildTable } from '../defineNoteChildTable';

/**
 * `filePath` is relative to app storage. A merge sets `utteranceId`, so that
 * undoing it returns the photo with that utterance.
 */
const photoTable = defineNoteChildTable('photos', {
  columns: [
    'id',
    'noteId',
    'utteranceId',
    'filePath',
    'width',
    'height',
    'addedAt',
  ],
  timestampColumn: 'addedAt',
});

export const photoRepository = {
  ...photoTable.operations,

  async listFilePaths(connection) {
    const rows = await connection.execute('SELECT filePath FROM photos');
    return rows.map(row => row.filePath);
  },

  /** Ties the note's photos that have no utterance to `utterance`. */
  attachToUtterance: (transaction, utterance) =>
    transaction.execute(
      'UPDATE photos SET utteranceId = ? WHERE noteId = ? AND utteranceId IS NULL',
      [utterance.id, utterance.noteId],
    ),
};
