import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isWeekend } from 'date-fns/isWeekend';

/**
 * A recurrence in local wall-clock terms, so it keeps its time across daylight
 * saving and in a new time zone.
 *
 * @typedef {object} RepeatRule
 * @property {'daily'|'weekdays'|'weekly'|'monthly'|'yearly'} frequency
 * @property {number} hour
 * @property {number} minute
 * @property {number} [weekday] Weekly rules; 0 is Sunday.
 * @property {number} [dayOfMonth] Monthly and yearly rules.
 * @property {number} [month] Yearly rules; 0 is January.
 */

// Every valid rule matches at least one day in any span of this length.
const SEARCH_LIMIT_DAYS = 367;

// "The 31st" falls on the last day of a shorter month.
function matchesDayOfMonth(day, rule) {
  return day.getDate() === Math.min(rule.dayOfMonth, getDaysInMonth(day));
}

const DAY_MATCHERS = {
  daily: () => true,
  weekdays: day => !isWeekend(day),
  weekly: (day, rule) => day.getDay() === rule.weekday,
  monthly: matchesDayOfMonth,
  yearly: (day, rule) =>
    day.getMonth() === rule.month && matchesDayOfMonth(day, rule),
};

export const REPEAT_FREQUENCIES = Object.keys(DAY_MATCHERS);

/** Returns the rule that repeats the local date and time of the timestamp `dueAt`. */
export function createRepeatRule(frequency, dueAt) {
  const date = new Date(dueAt);
  const rule = { frequency, hour: date.getHours(), minute: date.getMinutes() };
  switch (frequency) {
    case 'daily':
    case 'weekdays':
      return rule;
    case 'weekly':
      return { ...rule, weekday: date.getDay() };
    case 'monthly':
      return { ...rule, dayOfMonth: date.getDate() };
    case 'yearly':
      return { ...rule, dayOfMonth: date.getDate(), month: date.getMonth() };
    default:
      throw new Error(`Unknown repeat frequency: ${frequency}`);
  }
}

/** Returns the timestamp of the first occurrence of `rule` strictly after `afterTimestamp`. */
export function getNextOccurrence(rule, afterTimestamp) {
  const after = new Date(afterTimestamp);
  const [year, month] = [after.getFullYear(), after.getMonth()];
  for (let offset = 0; offset <= SEARCH_LIMIT_DAYS; offset++) {
    // Noon, because some zones skip midnight when daylight saving starts.
    const day = new Date(year, month, after.getDate() + offset, 12);
    if (DAY_MATCHERS[rule.frequency](day, rule)) {
      const occurrence = day.setHours(rule.hour, rule.minute);
      if (occurrence > afterTimestamp) {
        return occurrence;
      }
    }
  }
  throw new Error(
    `Repeat rule ${JSON.stringify(rule)} has no occurrence after ${afterTimestamp}`,
  );
}
