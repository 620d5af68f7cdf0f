import { checklistItemRepository } from '../../database/repositories/checklistItemRepository';
import { entityRepository } from '../../database/repositories/entityRepository';
import { moneyEntryRepository } from '../../database/repositories/moneyEntryRepository';
import { notebookRepository } from '../../database/repositories/notebookRepository';
import { noteRepository } from '../../database/repositories/noteRepository';
import { photoRepository } from '../../database/repositories/photoRepository';
import { reminderRepository } from '../../database/repositories/reminderRepository';
import { utteranceRepository } from '../../database/repositories/utteranceRepository';

/**
 * Loads a note with its `notebook`, `utterances`, `entities`, `reminders`,
 * `moneyEntries`, `checklistItems` and `photos`, without superseded or cancelled
 * rows. For a merged note it loads the merge target; for a deleted one, null.
 */
export async function loadNoteDetail(connection, noteId) {
  const note = await noteRepository.findFollowingMerge(connection, noteId);
  if (!note) {
    return null;
  }
  const reminders = await reminderRepository.listByNote(connection, note.id);
  const checklistItems = await checklistItemRepository.listByNote(
    connection,
    note.id,
  );
  return {
    ...note,
    notebook: await notebookRepository.findById(connection, note.notebookId),
    utterances: await utteranceRepository.listByNote(connection, note.id),
    entities: await entityRepository.listByNote(connection, note.id),
    moneyEntries: await moneyEntryRepository.listByNote(connection, note.id),
    photos: await photoRepository.listByNote(connection, note.id),
    reminders: reminders.filter(
      ({ isSuperseded, state }) => !isSuperseded && state !== 'cancelled',
    ),
    checklistItems: checklistItems.filter(item => !item.isSuperseded),
  };
}
