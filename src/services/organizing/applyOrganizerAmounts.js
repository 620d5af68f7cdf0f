import { MINOR_UNITS_PER_MAJOR_UNIT } from '../../constants/limits';
import { moneyEntryRepository } from '../../database/repositories/moneyEntryRepository';
import { listWrittenAmounts } from '../money/listWrittenAmounts';
import { isAmountInRange, resolveLabel } from '../money/validateEntry';
import { createUtteranceRow, isAddedByUser } from '../notes/parsedRows';

/** Gives each of an organizer's amounts the `sourceIndex` of an equal one of the parser, or null. */
function matchFindings(money, parsedEntries) {
  const findings = [];
  for (const { amount, sign, label } of money) {
    const amountMinor = Math.round(amount * MINOR_UNITS_PER_MAJOR_UNIT);
    const matchIndex = parsedEntries.findIndex(
      (entry, index) =>
        entry.amountMinor === amountMinor &&
        !findings.some(finding => finding.sourceIndex === index),
    );
    findings.push({
      amountMinor,
      sign,
      label,
      sourceIndex: matchIndex === -1 ? null : matchIndex,
    });
  }
  return findings;
}

/**
 * The values of the entries that the parser missed. Where the parser read an amount, the
 * organizer's is a further one only if it lists more amounts and the text has a separate number for it.
 */
function listMissedEntries(findings, { utterance, parsedRows, currency }) {
  const { moneyEntries, utteranceColumns } = parsedRows;
  if (findings.length <= moneyEntries.length) {
    return [];
  }
  const hasParsedAmount =
    moneyEntries.length > 0 || utteranceColumns.outOfRangeAmount !== null;
  const unparsedAmounts = listWrittenAmounts(utterance.text, currency).filter(
    ({ amountMinor }) =>
      !moneyEntries.some(entry => entry.amountMinor === amountMinor),
  );
  const findInText = finding =>
    unparsedAmounts.find(
      ({ amountMinor }) => amountMinor === finding.amountMinor,
    );

  return findings
    .filter(finding => isAmountInRange(finding.amountMinor))
    .filter(finding => !hasParsedAmount || findInText(finding))
    .map(finding => ({
      ...finding,
      label: resolveLabel(finding),
      currency: findInText(finding)?.currency ?? currency,
      at: utterance.capturedAt,
    }));
}

/**
 * Gives the parser's entries the organizer's sign and label, and adds those that the parser missed.
 *
 * @param {{utterance: object, parsedRows: object, currency: string}} source
 */
export async function applyOrganizerAmounts(transaction, money, source) {
  const { utterance, parsedRows } = source;
  const findings = matchFindings(money, parsedRows.moneyEntries);
  const entries = await moneyEntryRepository.listByNote(
    transaction,
    utterance.noteId,
  );

  for (const { sourceIndex, sign, label } of findings) {
    const entry = entries.find(
      row =>
        row.utteranceId === utterance.id && row.sourceIndex === sourceIndex,
    );
    if (entry && !entry.isUserEdited) {
      await moneyEntryRepository.update(transaction, entry.id, {
        sign,
        label: resolveLabel({ label: label || entry.label, sign }),
      });
    }
  }

  // An amount that the user added by hand is most likely the one that the parser missed.
  if (!entries.some(isAddedByUser)) {
    await moneyEntryRepository.insertAll(
      transaction,
      listMissedEntries(findings, source).map(values =>
        createUtteranceRow(utterance, values),
      ),
    );
  }
}
