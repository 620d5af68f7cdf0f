import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

/**
 * One week or month of the local calendar.
 *
 * @typedef {object} ReviewRange
 * @property {'week'|'month'} period
 * @property {number} start
 * @property {number} end Exclusive.
 * @property {string} startDate As yyyy-MM-dd.
 * @property {string} endDate Inclusive.
 */

const CALENDAR_FUNCTIONS = {
  week: { addPeriods: addWeeks, getStart: startOfWeek },
  month: { addPeriods: addMonths, getStart: startOfMonth },
};

const formatIsoDate = timestamp =>
  formatISO(timestamp, { representation: 'date' });

/**
 * Returns the week or month that is `offset` periods after the one that holds `now`.
 *
 * @returns {ReviewRange}
 */
export function getReviewRange({ period, offset = 0, now, weekStartsOn }) {
  const { addPeriods, getStart } = CALENDAR_FUNCTIONS[period];
  const getBoundary = periodCount =>
    getStart(addPeriods(now, periodCount), { weekStartsOn }).getTime();
  const start = getBoundary(offset);
  const end = getBoundary(offset + 1);
  return {
    period,
    start,
    end,
    startDate: formatIsoDate(start),
    endDate: formatIsoDate(end - 1),
  };
}

/** Returns the `start` and exclusive `end` of each local day of the range. */
export function listDays({ start, end }) {
  return eachDayOfInterval({ start, end: end - 1 }).map(day => ({
    start: day.getTime(),
    end: startOfDay(addDays(day, 1)).getTime(),
  }));
}

/** The due times that count as overdue in `range`. What slipped earlier and is still open is included. */
export function getOverdueRange(range, now) {
  return { start: 0, end: Math.min(range.end, now) };
}
