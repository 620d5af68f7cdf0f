import { chooseNextStep } from './chooseNextStep';
import { describeFocus } from './describeFocus';
import { describeOverdue } from './describeOverdue';
import { describeSpending } from './describeSpending';
import { findTopic } from './findTopic';

/**
 * A period with at least one note. Each listed note has `id`, `title`, `summary` and `dueAt`.
 *
 * @typedef {object} ReviewStats
 * @property {{period: 'week'|'month', start: number, end: number}} range
 * @property {number} now
 * @property {number} noteCount
 * @property {{id: string, name: string, noteCount: number}[]} notebooks Busiest first.
 * @property {object[]} focusNotes The busiest notebook's notes, newest first.
 * @property {number} overdueCount
 * @property {object[]} overdueNotes Oldest first.
 * @property {object[]} nextDueNotes Overdue or due soon at `now`, earliest first.
 * @property {object[]} openTodos Newest first.
 * @property {{currency: string, expenseMinor: number, incomeMinor: number}[]} moneyTotals
 * @property {{label: string, amountMinor: number}[]} largestExpenses In the first currency with an expense.
 */

/**
 * The on-device `Organizer.review`: writes the four sections from the period's notes.
 *
 * @param {ReviewStats} stats
 * @returns {Promise<{focus: string, overdue: string, spending: string, nextStep: string}>}
 */
export async function writeReview(stats, { formatter }) {
  const topic = findTopic(stats.focusNotes, stats.notebooks[0].name);
  return {
    focus: describeFocus(stats, topic, formatter),
    overdue: describeOverdue(stats, formatter),
    spending: describeSpending(stats, formatter),
    nextStep: chooseNextStep(stats, topic, formatter),
  };
}
