import { defineTable } from '../defineTable';

/**
 * @typedef {object} Utterance
 * @property {string} id
 * @property {string} noteId
 * @property {string} text
 * @property {'voice'|'keyboard'} source
 * @property {number} capturedAt
 * @property {?string} mergedFromNoteId
 * @property {boolean} isLocalOnly Captured with AI off; keeps its note out of server requests.
 * @property {boolean} isTask It has task wording.
 * @property {boolean} isListAddition It joined a checklist, so a single item counts as a list.
 * @property {?string} outOfRangeAmount The amount, as written, that made no money entry.
 * @property {?string} suggestedNotebookId The organizer's result, which undo and split use.
 * @property {?string} suggestedTitle Null until the utterance has been organized.
 * @property {?string} suggestedSummary
 */

export const utteranceTable = defineTable('utterances', {
  columns: [
    'id',
    'noteId',
    'text',
    'source',
    'capturedAt',
    'mergedFromNoteId',
    'isLocalOnly',
    'isTask',
    'isListAddition',
    'outOfRangeAmount',
    'suggestedNotebookId',
    'suggestedTitle',
    'suggestedSummary',
  ],
});

export const utteranceRepository = {
  ...utteranceTable.operations,

  /** Oldest first. */
  listByNote: (connection, noteId) =>
    utteranceTable.select(
      connection,
      'WHERE noteId = ? ORDER BY capturedAt, id',
      [noteId],
    ),

  mergeIntoNote: (transaction, sourceNoteId, targetNoteId) =>
    transaction.execute(
      'UPDATE utterances SET noteId = ?, mergedFromNoteId = noteId WHERE noteId = ?',
      [targetNoteId, sourceNoteId],
    ),

  setLocalOnly: (transaction, noteId, isLocalOnly) =>
    transaction.execute(
      'UPDATE utterances SET isLocalOnly = ? WHERE noteId = ?',
      [Number(isLocalOnly), noteId],
    ),
};
