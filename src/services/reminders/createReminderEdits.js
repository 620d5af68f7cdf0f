import { reminderRepository } from '../../database/repositories/reminderRepository';
import { editNote, editNoteRow } from '../notes/editNote';
import { createUserRow } from '../notes/parsedRows';
import { insertReminder, moveReminder } from './duplicateReminders';
import { getSnoozedSchedule } from './getSnoozedSchedule';
import { getFollowingOccurrence } from './occurrences';
import { validateSchedule } from './validateSchedule';

/** The user's changes to reminders. An `input` is `{dueAt, frequency?}`. */
export function createReminderEdits(dependencies) {
  const { clock } = dependencies;

  const editReminder = (id, edit) =>
    editNoteRow(dependencies, { repository: reminderRepository, id }, edit);

  function addReminder(noteId, input) {
    return editNote(dependencies, noteId, async transaction => {
      const now = clock.now();
      const otherReminders = await reminderRepository.listByNote(
        transaction,
        noteId,
      );
      const schedule = validateSchedule(input, { now, otherReminders });
      const values = { ...schedule, originalDueAt: schedule.dueAt };
      await insertReminder(transaction, createUserRow({ noteId, now }, values));
    });
  }

  function updateReminder(id, input) {
    return editReminder(id, async (transaction, reminder) => {
      const reminders = await reminderRepository.listByNote(
        transaction,
        reminder.noteId,
      );
      const schedule = validateSchedule(input, {
        now: clock.now(),
        otherReminders: reminders.filter(other => other.id !== id),
        previousRule: reminder.repeatRule,
      });
      await moveReminder(transaction, reminder, schedule);
    });
  }

  /** The row stays, cancelled, so that the reminders it superseded stay hidden. */
  function removeReminder(id) {
    return editReminder(id, transaction =>
      reminderRepository.update(transaction, id, { state: 'cancelled' }),
    );
  }

  /** A repeating reminder stays open and moves to its next occurrence. */
  function completeReminder(id) {
    return editReminder(id, (transaction, reminder) => {
      const changes = reminder.repeatRule
        ? {
            state: 'scheduled',
            dueAt: getFollowingOccurrence(reminder, clock.now()),
          }
        : { state: 'done' };
      return reminderRepository.update(transaction, id, changes);
    });
  }

  /** @param {'hour'|'tomorrow'} duration */
  function snoozeReminder(id, duration) {
    return editReminder(id, (transaction, reminder) => {
      const schedule = getSnoozedSchedule(reminder, duration, clock.now());
      return moveReminder(transaction, reminder, schedule);
    });
  }

  /** Undoes a completion, snooze or removal, given the reminder as it was before. */
  function restoreReminder({ id, dueAt, state }) {
    return editReminder(id, (transaction, reminder) =>
      moveReminder(transaction, reminder, { dueAt, state }),
    );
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
