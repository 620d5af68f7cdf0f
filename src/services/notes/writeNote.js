import { JOURNAL_NOTEBOOK_ID } from '../../constants/notebooks';
import { checklistItemRepository } from '../../database/repositories/checklistItemRepository';
import { moneyEntryRepository } from '../../database/repositories/moneyEntryRepository';
import { noteRepository } from '../../database/repositories/noteRepository';
import { reminderRepository } from '../../database/repositories/reminderRepository';
import { utteranceRepository } from '../../database/repositories/utteranceRepository';
import { isUnfinishedReminder } from '../../utils/reminderState';
import { indexNote } from '../search/indexNote';
import { completeRescheduledTimes } from './completeRescheduledTimes';
import { findSupersededIds } from './supersededRows';

/**
 * The one write path for a note. Call it after changing the note's rows: it
 * applies `changes` and recomputes the rescheduled times, superseded rows, kind,
 * list order and search terms.
 */
export async function writeNote(transaction, noteId, changes) {
  const listRows = repository => repository.listByNote(transaction, noteId);
  const note = {
    ...(await noteRepository.findById(transaction, noteId)),
    ...changes,
    utterances: await listRows(utteranceRepository),
    reminders: await storeRescheduledTimes(
      transaction,
      await listRows(reminderRepository),
    ),
    checklistItems: await listRows(checklistItemRepository),
    moneyEntries: await listRows(moneyEntryRepository),
  };

  await storeSupersededFlags(transaction, note);
  await noteRepository.update(transaction, noteId, {
    ...changes,
    kind: getNoteKind(note),
    // A new reminder reopens a done note.
    isDone: note.isDone && !note.reminders.some(isUnfinishedReminder),
    lastCapturedAt: note.utterances.at(-1).capturedAt,
  });
  await indexNote(transaction, note);
}

async function storeRescheduledTimes(transaction, storedReminders) {
  const reminders = completeRescheduledTimes(storedReminders);
  for (const [index, { id, dueAt }] of reminders.entries()) {
    if (dueAt !== storedReminders[index].dueAt) {
      await reminderRepository.update(transaction, id, { dueAt });
    }
  }
  return reminders;
}

async function storeSupersededFlags(transaction, note) {
  const supersededIds = findSupersededIds(note);

  async function updateRows(repository, rows) {
    for (const row of rows) {
      const isSuperseded = supersededIds.has(row.id);
      if (row.isSuperseded !== isSuperseded) {
        await repository.update(transaction, row.id, { isSuperseded });
      }
    }
  }

  await updateRows(reminderRepository, note.reminders);
  await updateRows(checklistItemRepository, note.checklistItems);
}

function getNoteKind(note) {
  if (note.moneyEntries.length > 0) {
    return 'money';
  }
  const isTodo =
    note.reminders.some(reminder => reminder.state !== 'cancelled') ||
    note.checklistItems.length > 0 ||
    note.utterances.some(utterance => utterance.isTask);
  if (isTodo) {
    return 'todo';
  }
  return note.notebookId === JOURNAL_NOTEBOOK_ID ? 'log' : 'note';
}
