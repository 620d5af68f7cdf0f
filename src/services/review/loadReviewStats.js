import { addDays } from 'date-fns/addDays';
import { ledgerRepository } from '../../database/repositories/ledgerRepository';
import { periodRepository } from '../../database/repositories/periodRepository';
import { reminderRepository } from '../../database/repositories/reminderRepository';
import { sumBy } from '../../utils/collections';
import { getOverdueRange, listDays } from './reviewRange';

/** Bounds the time to find the busiest notebook's topic. */
const MAX_FOCUS_NOTE_COUNT = 200;
/** A review names at most two of anything, and compares no more than that. */
const MAX_NAMED_COUNT = 2;
/** Enough to pass over the to-dos that are due much later. */
const MAX_OPEN_TODO_COUNT = 20;
/** A reminder that is due later than this is not a next step yet. */
const UPCOMING_HORIZON_DAYS = 7;

/**
 * The figures of a period. They include notes that were captured with AI off.
 *
 * @typedef {object} PeriodFigures
 * @property {number[]} dailyCounts Utterances on each local day.
 * @property {number} noteCount
 * @property {{id: string, name: string, noteCount: number}[]} notebooks Busiest first.
 * @property {number} overdueCount
 * @property {{currency: string, expenseMinor: number, incomeMinor: number}[]} moneyTotals The default currency first.
 */

/** @returns {Promise<PeriodFigures>} */
export async function loadFigures(connection, { range, now, currency }) {
  const notebooks = await periodRepository.countNotesByNotebook(
    connection,
    range,
  );
  return {
    dailyCounts: await periodRepository.countCaptures(
      connection,
      listDays(range),
    ),
    noteCount: sumBy(notebooks, notebook => notebook.noteCount),
    notebooks,
    overdueCount: await reminderRepository.countOpenBefore(
      connection,
      getOverdueRange(range, now).end,
    ),
    moneyTotals: await ledgerRepository.listPeriodTotals(
      connection,
      range,
      currency,
    ),
  };
}

/**
 * Loads what the on-device organizer writes a review from. None of it is for a server.
 *
 * @returns {Promise<?import('../../organizer/review/writeReview').ReviewStats>} Null when the range has no notes.
 */
export async function loadReviewStats(connection, { range, now, currency }) {
  const figures = await loadFigures(connection, { range, now, currency });
  if (figures.noteCount === 0) {
    return null;
  }
  const listDueNotes = dueRange =>
    periodRepository.listDueNotes(connection, dueRange, {
      includesLocalOnly: true,
      limit: MAX_NAMED_COUNT,
    });
  const firstExpenseTotal = figures.moneyTotals.find(
    total => total.expenseMinor > 0,
  );
  return {
    ...figures,
    range,
    now,
    focusNotes: await periodRepository.listNotebookNotes(connection, range, {
      notebookId: figures.notebooks[0].id,
      limit: MAX_FOCUS_NOTE_COUNT,
    }),
    overdueNotes: await listDueNotes(getOverdueRange(range, now)),
    nextDueNotes: await listDueNotes({
      start: 0,
      end: addDays(now, UPCOMING_HORIZON_DAYS).getTime(),
    }),
    openTodos: await periodRepository.listOpenTodos(connection, range, {
      limit: MAX_OPEN_TODO_COUNT,
    }),
    largestExpenses: await periodRepository.sumExpensesByLabel(
      connection,
      range,
      {
        currency: firstExpenseTotal?.currency ?? currency,
        limit: MAX_NAMED_COUNT,
      },
    ),
  };
}
