import { splitIntoChunks } from '../../utils/collections';
import { defineTable } from '../defineTable';
import { createPlaceholders, MAX_VARIABLE_COUNT } from '../sql';

const noteTermTable = defineTable('noteTerms', {
  columns: ['term', 'noteId', 'weight'],
});

/** Maintains the term table, which `searchRepository` queries. */
export const noteTermRepository = {
  insertAll: noteTermTable.operations.insertAll,

  listByNote: (connection, noteId) =>
    connection.execute('SELECT term, weight FROM noteTerms WHERE noteId = ?', [
      noteId,
    ]),

  async deleteTerms(transaction, noteId, terms) {
    for (const chunk of splitIntoChunks(terms, MAX_VARIABLE_COUNT - 1)) {
      await transaction.execute(
        `DELETE FROM noteTerms WHERE noteId = ? AND term IN (${createPlaceholders(chunk)})`,
        [noteId, ...chunk],
      );
    }
  },
};
