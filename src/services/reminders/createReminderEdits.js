import { reminderRepository } from '../../database/repositories/reminderRepository';
import { editNote, editNoteRow } from '../notes/editNote';
import { createUserRow } from '../notes/parsedRows';
import { updateWithDuplicates } from './duplicateReminders';
import { getSnoozedSchedule } from './getSnoozedSchedule';
import { getFollowingOccurrence } from './occurrences';
import { validateSchedule } from './validateSchedule';

/** The user's changes to reminders. An `input` is `{dueAt, frequency?}`. */
export function createReminderEdits(dependencies) {
  const { clock } = dependencies;

  /** Commits the columns that `getChanges(reminder, transaction)` returns. */
  function changeReminder(id, getChanges) {
    const row = { repository: reminderRepository, id };
    return editNoteRow(dependencies, row, async (transaction, reminder) => {
      const changes = await getChanges(reminder, transaction);
      await updateWithDuplicates(transaction, reminder, {
        ...changes,
        isDoneWithNote: false,
      });
    });
  }

  function addReminder(noteId, input) {
    return editNote(dependencies, noteId, async transaction => {
      const now = clock.now();
      const otherReminders = await reminderRepository.listByNote(
        transaction,
        noteId,
      );
      const schedule = validateSchedule(input, { now, otherReminders });
      const values = { ...schedule, originalDueAt: schedule.dueAt };
      await reminderRepository.insert(
        transaction,
        createUserRow({ noteId, now }, values),
      );
    });
  }

  function updateReminder(id, input) {
    return changeReminder(id, async (reminder, transaction) => {
      const now = clock.now();
      const reminders = await reminderRepository.listByNote(
        transaction,
        reminder.noteId,
      );
      const schedule = validateSchedule(input, {
        now,
        otherReminders: reminders.filter(other => other.id !== id),
        previousRule: reminder.repeatRule,
      });
      // A reopened reminder counts as new, so that no earlier rescheduling words replace it.
      return reminder.state === 'done'
        ? { ...schedule, createdAt: now }
        : schedule;
    });
  }

  /** The row stays, cancelled, so that the reminder it replaced stays hidden. */
  function removeReminder(id) {
    return changeReminder(id, () => ({ state: 'cancelled' }));
  }

  /** A repeating reminder stays open and moves to its next occurrence. */
  function completeReminder(id) {
    return changeReminder(id, reminder =>
      reminder.repeatRule
        ? {
            state: 'scheduled',
            dueAt: getFollowingOccurrence(reminder, clock.now()),
          }
        : { state: 'done' },
    );
  }

  /** @param {'hour'|'tomorrow'} duration */
  function snoozeReminder(id, duration) {
    return changeReminder(id, reminder =>
      getSnoozedSchedule(reminder, duration, clock.now()),
    );
  }

  /** Undoes a completion, snooze or removal, given the reminder as it was before. */
  function restoreReminder({ id, dueAt, state }) {
    return changeReminder(id, () => ({ dueAt, state }));
  }

  return {
    addReminder,
    updateReminder,
    removeReminder,
    completeReminder,
    snoozeReminder,
    restoreReminder,
  };
}
