import { ledgerRepository } from '../../database/repositories/ledgerRepository';
import { moneyEntryRepository } from '../../database/repositories/moneyEntryRepository';
import { editNote, editNoteRow } from '../notes/editNote';
import { createUserRow } from '../notes/parsedRows';
import { addLedgerEntry } from './addLedgerEntry';
import { loadLedgerPage, loadTotals } from './loadLedger';
import { validateEntry } from './validateEntry';

/** Reads the ledger and applies the user's changes to money entries. */
export function createMoneyService(dependencies) {
  const { database, clock, settings, region } = dependencies;

  const editEntry = (id, edit) =>
    editNoteRow(dependencies, { repository: moneyEntryRepository, id }, edit);

  /** @param {import('./validateEntry').EntryValues} values */
  function addEntry(noteId, values) {
    return editNote(dependencies, noteId, transaction =>
      moneyEntryRepository.insert(
        transaction,
        createUserRow({ noteId, now: clock.now() }, validateEntry(values)),
      ),
    );
  }

  function changeEntry(entryId, getChanges) {
    return editEntry(entryId, (transaction, entry) =>
      moneyEntryRepository.update(transaction, entryId, {
        ...validateEntry({ ...entry, ...getChanges(entry) }),
        isUserEdited: true,
      }),
    );
  }

  function listEntries({ cursor } = {}) {
    return database.read(connection =>
      loadLedgerPage(connection, {
        cursor,
        now: clock.now(),
        weekStartsOn: region.getFormatter().weekStartsOn,
        currency: settings.get().currency,
      }),
    );
  }

  return {
    getTotals: () =>
      database.read(connection =>
        loadTotals(connection, settings.get().currency),
      ),
    listEntries,
    /** The notes in Expenses that have no entry, and so no row in the ledger. */
    listNotesWithoutAmount: ({ cursor } = {}) =>
      database.read(connection =>
        ledgerRepository.listNotesWithoutAmount(connection, cursor),
      ),
    countNotesWithoutAmount: () =>
      database.read(ledgerRepository.countNotesWithoutAmount),
    addEntry,
    addLedgerEntry: values => addLedgerEntry(dependencies, values),
    updateEntry: (entryId, changes) => changeEntry(entryId, () => changes),
    flipSign: entryId => changeEntry(entryId, ({ sign }) => ({ sign: -sign })),
    deleteEntry: entryId =>
      editEntry(entryId, transaction =>
        moneyEntryRepository.deleteById(transaction, entryId),
      ),
  };
}
