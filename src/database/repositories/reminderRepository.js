import {
  defineNoteChildTable,
  DERIVED_ROW_COLUMNS,
} from '../defineNoteChildTable';

/**
 * @typedef {object} Reminder
 * @property {number} dueAt
 * @property {number} originalDueAt The time as first said. It identifies duplicates after a snooze or edit.
 * @property {?object} repeatRule See `utils/repeatRule`.
 * @property {'scheduled'|'fired'|'done'|'snoozed'|'cancelled'} state
 * @property {boolean} isReschedule It was said as the replacement of an earlier time.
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
    'isSuperseded',
    'isDoneWithNote',
  ],
  jsonColumns: ['repeatRule'],
});

/** SQL form of `isOpenReminder`. Its first term matches the partial index on `dueAt`. */
export const IS_OPEN_REMINDER =
  "reminders.state IN ('scheduled', 'fired', 'snoozed') AND reminders.isSuperseded = 0";

export const reminderRepository = {
  ...reminderTable.operations,
};
