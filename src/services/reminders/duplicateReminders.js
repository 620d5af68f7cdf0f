import { reminderRepository } from '../../database/repositories/reminderRepository';
import { groupCurrentReminders } from '../notes/supersededRows';

/** Applies `changes` to `reminder` and to the duplicates that it hides, which would otherwise reappear. */
export async function updateWithDuplicates(transaction, reminder, changes) {
  const reminders = await reminderRepository.listByNote(
    transaction,
    reminder.noteId,
  );
  const group = groupCurrentReminders(reminders).find(rows =>
    rows.some(({ id }) => id === reminder.id),
  );
  // A reminder is in no group when a new time replaced it while its sheet or toast was open.
  for (const { id } of group ?? [reminder]) {
    await reminderRepository.update(transaction, id, changes);
  }
}
