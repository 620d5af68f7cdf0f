import { JOURNAL_NOTEBOOK_ID } from '../../constants/notebooks';
import { checklistItemRepository } from '../../database/repositories/checklistItemRepository';
import { moneyEntryRepository } from '../../database/repositories/moneyEntryRepository';
import { noteRepository } from '../../database/repositories/noteRepository';
import { reminderRepository } from '../../database/repositories/reminderRepository';
import { utteranceRepository } from '../../database/repositories/utteranceRepository';
import { isUnfinishedReminder } from '../../utils/reminderState';
import { indexNote } from '../search/indexNote';
import { findSupersededIds } from './supersededRows';

/**
 * The one write path for a note. Call it after changing the note's rows: it
 * applies `changes` and recomputes the superseded rows, kind, list order and
 * search terms.
 */
export async function writeNote(transaction, noteId, changes) {
  const note = {
    ...(await noteRepository.findById(transaction, noteId)),
    ...changes,
  };
  const utterances = await utteranceRepository.listByNote(transaction, noteId);
  const reminders = await reminderRepository.listByNote(transaction, noteId);
  const checklistItems = await checklistItemRepository.listByNote(
    transaction,
    noteId,
  );
  const moneyEntries = await moneyEntryRepository.listByNote(
    transaction,
    noteId,
  );

  const supersededIds = findSupersededIds({ reminders, checklistItems });
  await storeSupersededFlags(
    transaction,
    reminderRepository,
    reminders,
    supersededIds,
  );
  await storeSupersededFlags(
    transaction,
    checklistItemRepository,
    checklistItems,
    supersededIds,
  );

  await noteRepository.update(transaction, noteId, {
    ...changes,
    kind: getNoteKind({
      note,
      utterances,
      reminders,
      checklistItems,
      moneyEntries,
    }),
    // A new reminder reopens a done note.
    isDone: note.isDone && !reminders.some(isUnfinishedReminder),
    lastCapturedAt: utterances.at(-1).capturedAt,
  });
  await indexNote(transaction, { ...note, utterances });
}

async function storeSupersededFlags(
  transaction,
  repository,
  rows,
  supersededIds,
) {
  for (const row of rows) {
    const isSuperseded = supersededIds.has(row.id);
    if (row.isSuperseded !== isSuperseded) {
      await repository.update(transaction, row.id, { isSuperseded });
    }
  }
}

function getNoteKind({
  note,
  utterances,
  reminders,
  checklistItems,
  moneyEntries,
}) {
  if (moneyEntries.length > 0) {
    return 'money';
  }
  const isTodo =
    reminders.some(reminder => reminder.state !== 'cancelled') ||
    checklistItems.length > 0 ||
    utterances.some(utterance => utterance.isTask);
  if (isTodo) {
    return 'todo';
  }
  return note.notebookId === JOURNAL_NOTEBOOK_ID ? 'log' : 'note';
}
