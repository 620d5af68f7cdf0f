import { reminderRepository } from '../../database/repositories/reminderRepository';
import { isUnfinishedReminder } from '../../utils/reminderState';
import { editNote } from './editNote';

/** Marks a note done together with its reminders, or reopens it with the reminders that this completed. */
export function setNoteDone(dependencies, noteId, isDone) {
  return editNote(dependencies, noteId, async transaction => {
    const reminders = await reminderRepository.listByNote(transaction, noteId);
    const affectedReminders = isDone
      ? reminders.filter(isUnfinishedReminder)
      : reminders.filter(
          ({ state, isDoneWithNote }) => state === 'done' && isDoneWithNote,
        );
    for (const { id } of affectedReminders) {
      await reminderRepository.update(transaction, id, {
        state: isDone ? 'done' : 'scheduled',
        isDoneWithNote: isDone,
      });
    }
    return { isDone };
  });
}
