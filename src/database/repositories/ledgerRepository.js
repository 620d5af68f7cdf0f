import { PAGE_SIZE } from '../../constants/limits';
import { EXPENSES_NOTEBOOK_ID } from '../../constants/notebooks';
import { createPage, FIRST_PAGE_CURSOR } from '../sql';
import { moneyEntryTable } from './moneyEntryRepository';
import {
  extractNotebook,
  NOTEBOOK_COLUMNS,
  selectNotePreviewPage,
} from './notePreviewRepository';

/**
 * @typedef {object} CurrencyTotal
 * @property {string} currency
 * @property {number} incomeMinor
 * @property {number} expenseMinor Not negative.
 * @property {number} totalMinor Income minus expense.
 */

const IS_EXPENSES_NOTE_WITHOUT_AMOUNT = `notes.notebookId = '${EXPENSES_NOTEBOOK_ID}' AND notes.kind <> 'money'`;

const TOTAL_COLUMNS = `currency,
  SUM(CASE sign WHEN 1 THEN amountMinor ELSE 0 END) AS incomeMinor,
  SUM(CASE sign WHEN -1 THEN amountMinor ELSE 0 END) AS expenseMinor,
  SUM(sign * amountMinor) AS totalMinor`;

/** Reads money entries across all notes. */
export const ledgerRepository = {
  /** @returns {Promise<CurrencyTotal[]>} */
  listTotals: connection =>
    connection.execute(
      `SELECT ${TOTAL_COLUMNS} FROM moneyEntries GROUP BY currency ORDER BY currency`,
    ),

  /** `listTotals` for the entries from `start` until before `end`, with `defaultCurrency` first. */
  listPeriodTotals: (connection, { start, end }, defaultCurrency) =>
    connection.execute(
      `SELECT ${TOTAL_COLUMNS} FROM moneyEntries WHERE at >= ? AND at < ?
       GROUP BY currency ORDER BY currency <> ?, currency`,
      [start, end, defaultCurrency],
    ),

  /** One page of entries, newest first, each with its note's `notebook`. */
  async listPage(connection, cursor) {
    const { timestamp, id } = cursor ?? FIRST_PAGE_CURSOR;
    const rows = await connection.execute(
      `SELECT moneyEntries.*, ${NOTEBOOK_COLUMNS}
       FROM moneyEntries
       CROSS JOIN notes ON notes.id = moneyEntries.noteId
       CROSS JOIN notebooks ON notebooks.id = notes.notebookId
       WHERE at <= ? AND (at < ? OR moneyEntries.id < ?)
       ORDER BY at DESC, moneyEntries.id DESC LIMIT ${PAGE_SIZE}`,
      [timestamp, timestamp, id],
    );
    return createPage(
      rows.map(moneyEntryTable.decodeRow).map(extractNotebook),
      'at',
    );
  },

  async countNotesWithoutAmount(connection) {
    const [{ noteCount }] = await connection.execute(
      `SELECT COUNT(*) AS noteCount FROM notes WHERE ${IS_EXPENSES_NOTE_WITHOUT_AMOUNT}`,
    );
    return noteCount;
  },

  listNotesWithoutAmount: (connection, cursor) =>
    selectNotePreviewPage(connection, {
      condition: IS_EXPENSES_NOTE_WITHOUT_AMOUNT,
      cursor,
    }),
};
