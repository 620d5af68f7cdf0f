import { getCorrectedSchedule } from './getCorrectedSchedule';
import { matchParsedValues } from './matchParsedValues';
import { createUtteranceRow, PARSED_TABLES } from './parsedRows';

/**
 * Makes the parser's rows of an utterance follow a correction. Only what differs
 * between the two parses is written, so a flipped sign, checked item or deleted
 * row stays as the user left it.
 *
 * @param {import('./correctUtterance').Correction} correction
 */
export async function updateParsedRows(transaction, correction) {
  for (const table of PARSED_TABLES) {
    await updateTableRows(transaction, table, correction);
  }
}

async function updateTableRows(
  transaction,
  { key, repository },
  { utterance, previousRows, correctedRows, now },
) {
  const matches = matchParsedValues(previousRows[key], correctedRows[key]);
  const storedRows = await repository.listByUtterance(
    transaction,
    utterance.id,
  );

  for (const row of storedRows.filter(stored => stored.sourceIndex !== null)) {
    const sourceIndex = matches.findIndex(
      match => match.previousIndex === row.sourceIndex,
    );
    if (sourceIndex !== -1) {
      const { changes } = matches[sourceIndex];
      const columns =
        key === 'reminders' ? getCorrectedSchedule(row, changes, now) : changes;
      await repository.update(transaction, row.id, { ...columns, sourceIndex });
    } else if (row.isUserEdited) {
      await repository.update(transaction, row.id, { sourceIndex: null });
    } else {
      await repository.deleteById(transaction, row.id);
    }
  }

  for (const [sourceIndex, values] of correctedRows[key].entries()) {
    if (matches[sourceIndex].previousIndex === null) {
      await repository.insert(
        transaction,
        createUtteranceRow(utterance, { ...values, sourceIndex }),
      );
    }
  }
}
