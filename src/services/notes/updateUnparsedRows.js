import { entityRepository } from '../../database/repositories/entityRepository';
import { moneyEntryRepository } from '../../database/repositories/moneyEntryRepository';
import { reminderRepository } from '../../database/repositories/reminderRepository';
import { listWrittenAmounts } from '../money/listWrittenAmounts';
import { isAmountInRange } from '../money/validateEntry';
import { matchParsedValues } from './matchParsedValues';

/**
 * Makes the rows of an utterance that the parser did not produce follow a correction.
 * They are an organizer's findings, and edited rows that outlasted an earlier correction.
 *
 * @param {import('./correctUtterance').Correction} correction
 */
export async function updateUnparsedRows(transaction, correction) {
  const { utterance, text, previousRows, correctedRows } = correction;

  async function listUnparsedRows(repository) {
    const rows = await repository.listByUtterance(transaction, utterance.id);
    return rows.filter(row => row.sourceIndex === null);
  }

  for (const place of await listUnparsedRows(entityRepository)) {
    if (!text.includes(place.raw)) {
      await entityRepository.deleteById(transaction, place.id);
    }
  }

  const hasNewTime =
    correctedRows.reminders.length > previousRows.reminders.length;
  for (const reminder of await listUnparsedRows(reminderRepository)) {
    if (hasNewTime && !reminder.isUserEdited) {
      await reminderRepository.deleteById(transaction, reminder.id);
    }
  }

  for (const entry of await listUnparsedRows(moneyEntryRepository)) {
    const correctedEntry = correctEntry(entry, correction);
    await (correctedEntry
      ? moneyEntryRepository.update(transaction, entry.id, correctedEntry)
      : moneyEntryRepository.deleteById(transaction, entry.id));
  }
}

/** Follows the number in the text that `entry` stands for. Null when it is gone, or the parser now counts it. */
function correctEntry(entry, correction) {
  const { utterance, text, currency, previousRows, correctedRows } = correction;
  const parsedEntries = correctedRows.moneyEntries;
  const hasNewEntry = parsedEntries.length > previousRows.moneyEntries.length;

  const previousAmounts = listWrittenAmounts(utterance.text, currency);
  const index = previousAmounts.findIndex(
    ({ amountMinor }) => amountMinor === entry.amountMinor,
  );
  if (index === -1) {
    return hasNewEntry ? null : entry;
  }

  const matches = matchParsedValues(
    previousAmounts,
    listWrittenAmounts(text, currency),
  );
  const match = matches.find(({ previousIndex }) => previousIndex === index);
  if (!match) {
    return entry.isUserEdited ? entry : null;
  }

  const correctedEntry = { ...entry, ...match.changes };
  const { amountMinor } = correctedEntry;
  const isParsed =
    hasNewEntry &&
    parsedEntries.some(parsed => parsed.amountMinor === amountMinor);
  return isAmountInRange(amountMinor) && !isParsed ? correctedEntry : null;
}
