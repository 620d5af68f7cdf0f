import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { daysInWeek } from 'date-fns/constants';

export function quoteText(text) {
  return `“${text.replace(/\.$/, '')}”`;
}

/** "A", "A and B", "A, B and C". Hermes has no `Intl.ListFormat`. */
export function joinWithAnd(items) {
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
    : items[0];
}

/**
 * "Sunday" in the seven days from `weekStart`, otherwise "10 Jan". A review is
 * stored, so it never says "today" or "tomorrow".
 */
export function formatDueDay(dueAt, { weekStart, now }, formatter) {
  const dayIndex =
    weekStart === null ? -1 : differenceInCalendarDays(dueAt, weekStart);
  return dayIndex >= 0 && dayIndex < daysInWeek
    ? formatter.formatLongWeekday(dueAt)
    : formatter.formatDate(dueAt, now);
}
