import { defineTable } from '../defineTable';

const draftTable = defineTable('drafts', {
  columns: ['id', 'noteId', 'source', 'text', 'isLocalOnly', 'updatedAt'],
});

export const draftRepository = {
  ...draftTable.operations,

  listBySource: (connection, source) =>
    draftTable.select(connection, 'WHERE source = ? ORDER BY updatedAt', [
      source,
    ]),

  moveNoteRows: (transaction, sourceNoteId, targetNoteId) =>
    transaction.execute('UPDATE drafts SET noteId = ? WHERE noteId = ?', [
      targetNoteId,
      sourceNoteId,
    ]),

  deleteByNote: (transaction, noteId) =>
    transaction.execute('DELETE FROM drafts WHERE noteId = ?', [noteId]),
};
