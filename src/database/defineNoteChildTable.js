import { defineTable } from './defineTable';
import { createPlaceholders } from './sql';

/** Columns that entities, reminders, money entries and checklist items share. */
export const DERIVED_ROW_COLUMNS = [
  'id',
  'noteId',
  'utteranceId',
  'sourceIndex',
  'isUserEdited',
  'createdAt',
];

/**
 * `defineTable` for rows that belong to a note and follow their utterance when
 * it moves. Lists are ordered by `timestampColumn`, oldest first.
 */
export function defineNoteChildTable(
  tableName,
  { timestampColumn = 'createdAt', ...definition },
) {
  const table = defineTable(tableName, definition);
  const order = `ORDER BY ${timestampColumn}, id`;

  const operations = {
    ...table.operations,

    listByNote: (connection, noteId) =>
      table.select(connection, `WHERE noteId = ? ${order}`, [noteId]),

    listByNotes: (connection, noteIds) =>
      table.select(
        connection,
        `WHERE noteId IN (${createPlaceholders(noteIds)}) ${order}`,
        noteIds,
      ),

    listByUtterance: (connection, utteranceId) =>
      table.select(connection, `WHERE utteranceId = ? ${order}`, [utteranceId]),

    moveNoteRows: (transaction, sourceNoteId, targetNoteId) =>
      transaction.execute(
        `UPDATE ${tableName} SET noteId = ? WHERE noteId = ?`,
        [targetNoteId, sourceNoteId],
      ),

    moveUtteranceRows: (transaction, utteranceId, targetNoteId) =>
      transaction.execute(
        `UPDATE ${tableName} SET noteId = ? WHERE utteranceId = ?`,
        [targetNoteId, utteranceId],
      ),
  };

  return { ...table, operations };
}
