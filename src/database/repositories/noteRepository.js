import { defineTable } from '../defineTable';

/**
 * @typedef {object} Note
 * @property {string} id
 * @property {string} notebookId
 * @property {string} title
 * @property {string} summary
 * @property {'note'|'todo'|'money'|'log'} kind
 * @property {boolean} isDone
 * @property {'pending'|'done'|'skipped'|'failed'} aiStatus
 * @property {number} aiAttemptCount Failed attempts, not counting those made offline.
 * @property {?string} aiFailureCode A key of `ORGANIZER_FAILURE_MESSAGES`.
 * @property {boolean} isUserEdited The user changed something, so it is never merged automatically.
 * @property {boolean} isTextEdited The user wrote the title or summary, so no organizer replaces them.
 * @property {?number} movedAt When the user chose its notebook.
 * @property {number} lastCapturedAt Time of its newest utterance, which orders lists.
 */

export const noteTable = defineTable('notes', {
  columns: [
    'id',
    'notebookId',
    'title',
    'summary',
    'kind',
    'isDone',
    'aiStatus',
    'aiAttemptCount',
    'aiFailureCode',
    'isUserEdited',
    'isTextEdited',
    'movedAt',
    'lastCapturedAt',
    'createdAt',
    'updatedAt',
  ],
});

/** SQL condition on `notes`. */
export const HAS_UNCHECKED_ITEM =
  'EXISTS (SELECT 1 FROM checklistItems WHERE noteId = notes.id AND isChecked = 0 AND isSuperseded = 0)';

/** Continues a WHERE clause on `notes`. It can exclude those with an utterance that no server may receive. */
export function createPrivacyClause(includesLocalOnly) {
  return includesLocalOnly
    ? ''
    : 'AND NOT EXISTS (SELECT 1 FROM utterances WHERE noteId = notes.id AND isLocalOnly = 1)';
}

export const noteRepository = {
  ...noteTable.operations,

  /** Finds the note with `noteId` or, after a merge, the note that it went into. */
  async findFollowingMerge(connection, noteId) {
    const [note] = await noteTable.select(
      connection,
      `WHERE id = COALESCE(
         (SELECT id FROM notes WHERE id = ?),
         (SELECT noteId FROM utterances WHERE mergedFromNoteId = ?)
       )`,
      [noteId, noteId],
    );
    return note ?? null;
  },

  async countAll(connection) {
    const [{ noteCount }] = await connection.execute(
      'SELECT COUNT(*) AS noteCount FROM notes',
    );
    return noteCount;
  },
};
