import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subWeeks } from 'date-fns/subWeeks';

/**
 * A section of a notebook or the ledger. Periods never overlap.
 *
 * @typedef {object} ListPeriod
 * @property {'thisWeek'|'lastWeek'|'partialMonth'|'month'} kind A partial month ends where last week starts.
 * @property {number} start
 * @property {number} end Exclusive. This week has no end, so that it also holds future times.
 */

/** @returns {ListPeriod} The period that holds `timestamp`. */
export function getListPeriod(timestamp, { now, weekStartsOn }) {
  const thisWeekStart = startOfWeek(now, { weekStartsOn }).getTime();
  if (timestamp >= thisWeekStart) {
    return {
      kind: 'thisWeek',
      start: thisWeekStart,
      end: Number.MAX_SAFE_INTEGER,
    };
  }
  const lastWeekStart = subWeeks(thisWeekStart, 1).getTime();
  if (timestamp >= lastWeekStart) {
    return { kind: 'lastWeek', start: lastWeekStart, end: thisWeekStart };
  }
  const start = startOfMonth(timestamp).getTime();
  const monthEnd = addMonths(start, 1).getTime();
  return monthEnd > lastWeekStart
    ? { kind: 'partialMonth', start, end: lastWeekStart }
    : { kind: 'month', start, end: monthEnd };
}
