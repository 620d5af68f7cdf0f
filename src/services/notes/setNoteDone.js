import { reminderRepository } from '../../database/repositories/reminderRepository';
import { isUnfinishedReminder } from '../../utils/reminderState';
import { isOccurrence } from '../reminders/occurrences';
import { editNote } from './editNote';

/** A repeating reminder whose `dueAt` is no time of its rule had been snoozed. */
function getReopenedState({ repeatRule, dueAt }) {
  return repeatRule && !isOccurrence(repeatRule, dueAt)
    ? 'snoozed'
    : 'scheduled';
}

/** Marks a note done together with its reminders, or reopens it with the reminders that this completed. */
export function setNoteDone(dependencies, noteId, isDone) {
  return editNote(dependencies, noteId, async transaction => {
    const reminders = await reminderRepository.listByNote(transaction, noteId);
    const affectedReminders = isDone
      ? reminders.filter(isUnfinishedReminder)
      : reminders.filter(reminder => reminder.isDoneWithNote);
    for (const reminder of affectedReminders) {
      await reminderRepository.update(transaction, reminder.id, {
        state: isDone ? 'done' : getReopenedState(reminder),
        isDoneWithNote: isDone,
      });
    }
    return { isDone };
  });
}
