import { createPrivacyClause, HAS_UNCHECKED_ITEM } from './noteRepository';
import { IS_OPEN_REMINDER } from './reminderRepository';

const IS_CAPTURED_IN_RANGE = 'capturedAt >= ? AND capturedAt < ?';
const IS_NOTE_IN_RANGE = `notes.id IN (SELECT noteId FROM utterances WHERE ${IS_CAPTURED_IN_RANGE})`;

/**
 * @typedef {object} PeriodNote
 * @property {string} id
 * @property {string} title
 * @property {string} summary
 * @property {string} kind
 * @property {boolean} isDone
 * @property {?number} dueAt Of an open reminder.
 */

/** Checking a note's last reminder or item completes it too, although its own flag stays unset. */
const IS_COMPLETED_NOTE = `(notes.isDone = 1 OR (
  (EXISTS (SELECT 1 FROM reminders WHERE noteId = notes.id AND state = 'done')
    OR EXISTS (SELECT 1 FROM checklistItems WHERE noteId = notes.id))
  AND NOT EXISTS (SELECT 1 FROM reminders WHERE noteId = notes.id AND ${IS_OPEN_REMINDER})
  AND NOT ${HAS_UNCHECKED_ITEM}
))`;

const NOTE_COLUMNS = `notes.id, notes.title, notes.summary, notes.kind, ${IS_COMPLETED_NOTE} AS isDone`;

const decodeNote = row => ({ ...row, isDone: row.isDone === 1 });

async function selectNotes(
  connection,
  { start, end },
  { clause, parameters = [], limit },
) {
  const rows = await connection.execute(
    `SELECT ${NOTE_COLUMNS},
       (SELECT MIN(dueAt) FROM reminders WHERE noteId = notes.id AND ${IS_OPEN_REMINDER}) AS dueAt
     FROM notes WHERE ${IS_NOTE_IN_RANGE} ${clause}
     ORDER BY notes.lastCapturedAt DESC, notes.id DESC LIMIT ${limit}`,
    [start, end, ...parameters],
  );
  return rows.map(decodeNote);
}

/**
 * Reads what happened from `start` until before `end`. A note belongs to each
 * range in which one of its utterances was captured.
 */
export const periodRepository = {
  async hasCaptures(connection, { start, end }) {
    const rows = await connection.execute(
      `SELECT 1 FROM utterances WHERE ${IS_CAPTURED_IN_RANGE} LIMIT 1`,
      [start, end],
    );
    return rows.length > 0;
  },

  /** Returns the number of utterances in each of `ranges`. */
  async countCaptures(connection, ranges) {
    const columns = ranges.map(
      (_range, index) =>
        `(SELECT COUNT(*) FROM utterances WHERE ${IS_CAPTURED_IN_RANGE}) AS count${index}`,
    );
    const [row] = await connection.execute(
      `SELECT ${columns.join(', ')}`,
      ranges.flatMap(({ start, end }) => [start, end]),
    );
    return ranges.map((_range, index) => row[`count${index}`]);
  },

  /** @returns {Promise<{id: string, name: string, noteCount: number}[]>} Busiest first. */
  countNotesByNotebook: (connection, { start, end }) =>
    connection.execute(
      `SELECT notebooks.id, notebooks.name, COUNT(*) AS noteCount
       FROM notes CROSS JOIN notebooks ON notebooks.id = notes.notebookId
       WHERE ${IS_NOTE_IN_RANGE}
       GROUP BY notebooks.id ORDER BY noteCount DESC, notebooks.sortOrder`,
      [start, end],
    ),

  /** @returns {Promise<PeriodNote[]>} Newest first, as in the next two. */
  listNotes: (connection, range, { includesLocalOnly, limit }) =>
    selectNotes(connection, range, {
      clause: createPrivacyClause(includesLocalOnly),
      limit,
    }),

  listNotebookNotes: (connection, range, { notebookId, limit }) =>
    // The unary plus keeps SQLite from walking the notebook's whole history.
    selectNotes(connection, range, {
      clause: 'AND +notes.notebookId = ?',
      parameters: [notebookId],
      limit,
    }),

  listOpenTodos: (connection, range, { limit }) =>
    selectNotes(connection, range, {
      clause: `AND notes.kind = 'todo' AND NOT ${IS_COMPLETED_NOTE}`,
      limit,
    }),

  /** @returns {Promise<PeriodNote[]>} One for each open reminder that is due in the range, earliest first. */
  async listDueNotes(connection, { start, end }, { includesLocalOnly, limit }) {
    const rows = await connection.execute(
      `SELECT ${NOTE_COLUMNS}, dueAt
       FROM reminders CROSS JOIN notes ON notes.id = reminders.noteId
       WHERE ${IS_OPEN_REMINDER} AND dueAt >= ? AND dueAt < ? ${createPrivacyClause(includesLocalOnly)}
       ORDER BY dueAt, reminders.id LIMIT ${limit}`,
      [start, end],
    );
    return rows.map(decodeNote);
  },

  /** @returns {Promise<{label: string, amountMinor: number}[]>} Largest first. */
  sumExpensesByLabel: (connection, { start, end }, { currency, limit }) =>
    connection.execute(
      // The unary plus selects the index on `at` over the one on `currency`.
      `SELECT MIN(label) AS label, SUM(amountMinor) AS amountMinor FROM moneyEntries
       WHERE at >= ? AND at < ? AND sign = -1 AND +currency = ?
       GROUP BY moneyEntries.label COLLATE NOCASE ORDER BY SUM(moneyEntries.amountMinor) DESC LIMIT ${limit}`,
      [start, end, currency],
    ),
};
