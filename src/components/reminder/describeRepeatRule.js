import { setDay } from 'date-fns/setDay';

const ORDINAL_SUFFIXES = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};
/** A leap year, so that it has the day of every yearly rule. */
const SAMPLE_YEAR = 2028;

const DESCRIBERS = {
  daily: () => 'Every day',
  weekdays: () => 'Every weekday',
  weekly({ weekday }, formatter) {
    const date = setDay(new Date(SAMPLE_YEAR, 0, 15, 12), weekday);
    return `Every ${formatter.formatLongWeekday(date)}`;
  },
  monthly: ({ dayOfMonth }) =>
    `Monthly on the ${dayOfMonth}${ORDINAL_SUFFIXES[dayOfMonth] ?? 'th'}`,
  yearly({ month, dayOfMonth }, formatter) {
    const date = new Date(SAMPLE_YEAR, month, dayOfMonth, 12);
    return `Yearly on ${formatter.formatDate(date, date)}`;
  },
};

/** "Every Thursday", "Monthly on the 31st". */
export function describeRepeatRule(rule, formatter) {
  return DESCRIBERS[rule.frequency](rule, formatter);
}
