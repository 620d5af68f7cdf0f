import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import { MINOR_UNITS_PER_MAJOR_UNIT } from '../../../constants/limits';

const HEADER = ['Date', 'Label', 'Amount', 'Currency', 'Notebook', 'Note'];

/** A cell that a spreadsheet would evaluate. A negative amount is exempt, so that it stays a number. */
const FORMULA = /^(?!-\d+[.,]\d\d$)\s*[=+\-@]/;

/**
 * Formats the ledger for a spreadsheet in the phone's region. Where the decimal
 * separator is a comma, spreadsheets expect semicolons between cells.
 *
 * @returns {string[]} The file's consecutive parts: the mark that makes Excel read UTF-8, then each line.
 */
export function formatLedgerCsv(ledgerRows, formatter) {
  const hasDecimalComma = formatter.decimalSeparator === ',';
  const options = {
    delimiter: hasDecimalComma ? ';' : ',',
    escapeFormulae: FORMULA,
  };

  function formatAmount({ sign, amountMinor }) {
    const amount = ((sign * amountMinor) / MINOR_UNITS_PER_MAJOR_UNIT).toFixed(
      2,
    );
    return hasDecimalComma ? amount.replace('.', ',') : amount;
  }

  const rows = ledgerRows.map(row => [
    lightFormat(row.at, 'yyyy-MM-dd'),
    row.label,
    formatAmount(row),
    row.currency,
    row.notebookName,
    row.title,
  ]);
  return [
    Papa.BYTE_ORDER_MARK,
    ...[HEADER, ...rows].map(cells => `${Papa.unparse([cells], options)}\r\n`),
  ];
}
