import { PAGE_SIZE } from '../../constants/limits';
import { groupBy } from '../../utils/collections';
import { createPage, createPlaceholders, FIRST_PAGE_CURSOR } from '../sql';
import { checklistItemRepository } from './checklistItemRepository';
import { moneyEntryRepository } from './moneyEntryRepository';
import { IS_OPEN_REMINDER } from './reminderRepository';

/**
 * What a card or list row shows of a note.
 *
 * @typedef {object} NotePreview
 * @property {string} id
 * @property {string} title
 * @property {string} summary
 * @property {boolean} isDone
 * @property {string} aiStatus
 * @property {number} lastCapturedAt
 * @property {{id: string, name: string, icon: string, hue: string}} notebook
 * @property {number} utteranceCount
 * @property {?string} photoPath Its first photo.
 * @property {?number} nextReminderAt Its earliest open reminder.
 * @property {object[]} checklistItems
 * @property {object[]} moneyEntries
 */

/** Selects the notebook of a joined row, for `extractNotebook`. */
export const NOTEBOOK_COLUMNS = `notebooks.id AS notebookId, notebooks.name AS notebookName,
  notebooks.icon AS notebookIcon, notebooks.hue AS notebookHue`;

/** Replaces a row's `NOTEBOOK_COLUMNS` with one `notebook` object. */
export function extractNotebook({
  notebookId,
  notebookName,
  notebookIcon,
  notebookHue,
  ...row
}) {
  return {
    ...row,
    notebook: {
      id: notebookId,
      name: notebookName,
      icon: notebookIcon,
      hue: notebookHue,
    },
  };
}

/** Loads the previews of the notes that `clauses` (WHERE, ORDER BY, LIMIT) select. */
async function selectNotePreviews(connection, clauses, parameters) {
  // CROSS JOIN keeps `notes` as the outer loop, so that its index supplies the order.
  const rows = await connection.execute(
    `SELECT notes.id, title, summary, isDone, aiStatus, lastCapturedAt, ${NOTEBOOK_COLUMNS},
       (SELECT COUNT(*) FROM utterances WHERE noteId = notes.id) AS utteranceCount,
       (SELECT filePath FROM photos WHERE noteId = notes.id ORDER BY addedAt, id LIMIT 1) AS photoPath,
       (SELECT MIN(dueAt) FROM reminders WHERE noteId = notes.id AND ${IS_OPEN_REMINDER}) AS nextReminderAt
     FROM notes CROSS JOIN notebooks ON notebooks.id = notes.notebookId
     ${clauses}`,
    parameters,
  );
  const noteIds = rows.map(row => row.id);
  const items = await checklistItemRepository.listByNotes(connection, noteIds);
  const entries = await moneyEntryRepository.listByNotes(connection, noteIds);
  const itemsByNote = groupBy(
    items.filter(item => !item.isSuperseded),
    item => item.noteId,
  );
  const entriesByNote = groupBy(entries, entry => entry.noteId);

  return rows.map(row => ({
    ...extractNotebook(row),
    isDone: row.isDone === 1,
    checklistItems: itemsByNote.get(row.id) ?? [],
    moneyEntries: entriesByNote.get(row.id) ?? [],
  }));
}

/** Loads one page, newest first, of the notes that meet the SQL `condition`. */
export async function selectNotePreviewPage(
  connection,
  { condition, parameters = [], cursor },
) {
  const { timestamp, id } = cursor ?? FIRST_PAGE_CURSOR;
  const previews = await selectNotePreviews(
    connection,
    `WHERE ${condition} AND lastCapturedAt <= ? AND (lastCapturedAt < ? OR notes.id < ?)
     ORDER BY lastCapturedAt DESC, notes.id DESC LIMIT ${PAGE_SIZE}`,
    [...parameters, timestamp, timestamp, id],
  );
  return createPage(previews, 'lastCapturedAt');
}

export const notePreviewRepository = {
  /** One page of all notes, or of one notebook's. */
  listPage(connection, { notebookId, cursor }) {
    const filter = notebookId
      ? { condition: 'notes.notebookId = ?', parameters: [notebookId] }
      : { condition: '1' };
    return selectNotePreviewPage(connection, { ...filter, cursor });
  },

  /** In no particular order. */
  listByIds: (connection, noteIds) =>
    selectNotePreviews(
      connection,
      `WHERE notes.id IN (${createPlaceholders(noteIds)})`,
      noteIds,
    ),
};
