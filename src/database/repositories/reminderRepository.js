import { PAGE_SIZE } from '../../constants/limits';
import {
  defineNoteChildTable,
  DERIVED_ROW_COLUMNS,
} from '../defineNoteChildTable';
import { createPage, createPlaceholders } from '../sql';

/**
 * @typedef {object} Reminder
 * @property {number} dueAt For a repeating reminder, its current occurrence.
 * @property {number} originalDueAt The time as first said or picked, which no snooze or edit changes.
 * @property {?object} repeatRule See `utils/repeatRule`.
 * @property {'scheduled'|'fired'|'done'|'snoozed'|'cancelled'} state
 * @property {boolean} isReschedule It was said as the replacement of an earlier time.
 * @property {?object} statedFields The day or time of day of a replacement that names only one of them.
 * @property {boolean} isSuperseded A later reminder of the note repeats or replaces it.
 * @property {boolean} isDoneWithNote It was completed by marking the note done, and reopens with it.
 */

export const reminderTable = defineNoteChildTable('reminders', {
  columns: [
    ...DERIVED_ROW_COLUMNS,
    'dueAt',
    'originalDueAt',
    'repeatRule',
    'state',
    'isReschedule',
    'statedFields',
    'isSuperseded',
    'isDoneWithNote',
  ],
  jsonColumns: ['repeatRule', 'statedFields'],
});

/** SQL form of `isOpenReminder`. Its first term matches the partial index on `dueAt`. */
export const IS_OPEN_REMINDER =
  "reminders.state IN ('scheduled', 'fired', 'snoozed') AND reminders.isSuperseded = 0";

/**
 * Selects open reminders, each with its note's `title`, `summary` and `notebook`.
 * `clauses` continues the WHERE clause.
 */
async function selectOpenReminders(connection, clauses, parameters) {
  // CROSS JOIN keeps `reminders` as the outer loop, so that its index supplies the order.
  const rows = await connection.execute(
    `SELECT reminders.*, title, summary, name, icon, hue
     FROM reminders
       CROSS JOIN notes ON notes.id = reminders.noteId
       CROSS JOIN notebooks ON notebooks.id = notes.notebookId
     WHERE ${IS_OPEN_REMINDER} AND ${clauses}`,
    parameters,
  );
  return rows.map(({ name, icon, hue, ...row }) => ({
    ...reminderTable.decodeRow(row),
    notebook: { name, icon, hue },
  }));
}

const EARLIEST_FIRST = 'ORDER BY dueAt, reminders.id';
const EARLIEST_CURSOR = { timestamp: 0, id: '' };

export const reminderRepository = {
  ...reminderTable.operations,

  /** A snoozed reminder keeps its state, which says that `dueAt` is not a time of its rule. */
  markFired: (transaction, id) =>
    transaction.execute(
      "UPDATE reminders SET state = 'fired' WHERE id = ? AND state = 'scheduled'",
      [id],
    ),

  /** One page, earliest first. */
  async listOpenPage(connection, cursor) {
    const { timestamp, id } = cursor ?? EARLIEST_CURSOR;
    const reminders = await selectOpenReminders(
      connection,
      `dueAt >= ? AND (dueAt > ? OR reminders.id > ?) ${EARLIEST_FIRST} LIMIT ${PAGE_SIZE}`,
      [timestamp, timestamp, id],
    );
    return createPage(reminders, 'dueAt');
  },

  listOpenBefore: (connection, timestamp, limit) =>
    selectOpenReminders(
      connection,
      `dueAt < ? ${EARLIEST_FIRST} LIMIT ${limit}`,
      [timestamp],
    ),

  async countOpenBefore(connection, timestamp) {
    const [{ reminderCount }] = await connection.execute(
      `SELECT COUNT(*) AS reminderCount FROM reminders WHERE ${IS_OPEN_REMINDER} AND dueAt < ?`,
      [timestamp],
    );
    return reminderCount;
  },

  listOpenNonRepeatingAfter: (connection, timestamp, limit) =>
    selectOpenReminders(
      connection,
      `repeatRule IS NULL AND dueAt > ? ${EARLIEST_FIRST} LIMIT ${limit}`,
      [timestamp],
    ),

  /** In no particular order. */
  listOpenRepeating: connection =>
    selectOpenReminders(connection, 'repeatRule IS NOT NULL'),

  /** In no particular order. */
  listOpenByIds: (connection, ids) =>
    selectOpenReminders(
      connection,
      `reminders.id IN (${createPlaceholders(ids)})`,
      ids,
    ),
};
