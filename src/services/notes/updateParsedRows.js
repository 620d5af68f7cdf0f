import { matchParsedValues } from './matchParsedValues';
import { createUtteranceRow, PARSED_TABLES } from './parsedRows';

/**
 * Makes an utterance's rows follow a correction. Only what differs between the
 * two parses is written, so a flipped sign, ticked item or deleted row stays as
 * the user left it.
 */
export async function updateParsedRows(
  transaction,
  utterance,
  previousRows,
  correctedRows,
) {
  for (const table of PARSED_TABLES) {
    await updateTableRows(transaction, {
      table,
      utterance,
      matches: matchParsedValues(
        previousRows[table.key],
        correctedRows[table.key],
      ),
    });
  }
}

async function updateTableRows(transaction, { table, utterance, matches }) {
  const { repository, initialState } = table;
  const storedRows = await repository.listByUtterance(
    transaction,
    utterance.id,
  );

  for (const [sourceIndex, { previousIndex, changes }] of matches.entries()) {
    const isChanged = Object.keys(changes).length > 0;
    const columns = { ...(isChanged && initialState), ...changes, sourceIndex };
    const storedRow = storedRows.find(row => row.sourceIndex === previousIndex);
    if (previousIndex === null) {
      await repository.insert(
        transaction,
        createUtteranceRow(utterance, columns),
      );
    } else if (storedRow) {
      await repository.update(transaction, storedRow.id, columns);
    }
  }

  for (const row of storedRows.filter(storedRow =>
    isOutdated(storedRow, matches, utterance),
  )) {
    if (row.isUserEdited) {
      await repository.update(transaction, row.id, { sourceIndex: null });
    } else {
      await repository.deleteById(transaction, row.id);
    }
  }
}

function isOutdated(row, matches, utterance) {
  const isFromParser = row.sourceIndex !== null;
  if (isFromParser) {
    return !matches.some(match => match.previousIndex === row.sourceIndex);
  }
  // An organizer's place lasts while the text names it; its amount or time, until the parser finds one.
  return row.type === 'place'
    ? !utterance.text.includes(row.raw)
    : matches.some(match => match.previousIndex === null);
}
