import { EXPENSES_NOTEBOOK_ID } from '../../constants/notebooks';
import { moneyEntryRepository } from '../../database/repositories/moneyEntryRepository';
import { noteRepository } from '../../database/repositories/noteRepository';
import { utteranceRepository } from '../../database/repositories/utteranceRepository';
import { createId } from '../../utils/createId';
import { createNoteRow } from '../notes/createNoteRow';
import { writeUserEdit } from '../notes/editNote';
import { createUtteranceRow } from '../notes/parsedRows';
import { SIGN_NAMES, validateEntry } from './validateEntry';

/** Every note has an utterance. This one parses back to the entry, so correcting it updates the amount. */
function describeEntry(
  { label, sign, amountMinor, currency },
  { formatMoney },
) {
  const payment = `${sign > 0 ? 'Received' : 'Paid'} ${formatMoney(amountMinor, currency)}`;
  return label === SIGN_NAMES[sign] ? payment : `${payment} for ${label}`;
}

/** Creates a note in Expenses that holds one entry. Resolves with `{noteId}`. */
export function addLedgerEntry({ database, clock, settings, region }, values) {
  return database.runInTransaction(async transaction => {
    const entry = validateEntry(values);
    const now = clock.now();
    const text = describeEntry(entry, region.getFormatter());
    const note = {
      ...createNoteRow({ text, capturedAt: now }),
      notebookId: EXPENSES_NOTEBOOK_ID,
      title: entry.label,
      aiStatus: 'done',
    };
    const utterance = {
      id: createId(),
      noteId: note.id,
      text,
      source: 'keyboard',
      capturedAt: now,
      isLocalOnly: !settings.get().aiEnabled,
      suggestedNotebookId: note.notebookId,
      suggestedTitle: note.title,
      suggestedSummary: note.summary,
    };

    await noteRepository.insert(transaction, note);
    await utteranceRepository.insert(transaction, utterance);
    await moneyEntryRepository.insert(
      transaction,
      createUtteranceRow(utterance, {
        ...entry,
        sourceIndex: 0,
        isUserEdited: true,
      }),
    );
    await writeUserEdit(transaction, { noteId: note.id, now });
    return { noteId: note.id };
  });
}
