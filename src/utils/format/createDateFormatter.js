import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { getWeekStartByRegion } from 'weekstart';
import { memoize } from '../memoize';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const DECEMBER_31 = new Date(2000, 11, 31, 12);

/** The examples in this file are for the United Kingdom with a 12-hour clock. */
export function createDateFormatter(
  languageTag,
  { countryCode, uses24HourClock },
) {
  const patterns = {
    time: {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    },
    weekday: { weekday: 'short' },
    longWeekday: { weekday: 'long' },
    numericDate: { day: 'numeric', month: 'numeric' },
    date: { day: 'numeric', month: 'short' },
    dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
    weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
    longWeekdayDate: { weekday: 'long', day: 'numeric', month: 'short' },
    month: { month: 'long', year: 'numeric' },
  };
  // Constructing a DateTimeFormat is slow on Hermes, so each is built on first use.
  const getFormat = memoize(
    name => new Intl.DateTimeFormat(languageTag, patterns[name]),
  );
  const format = (name, timestamp) => getFormat(name).format(timestamp);

  /** "4:30 PM" or "16:30". */
  const formatTime = timestamp =>
    format('time', timestamp).replace(/\s/g, ' ').toUpperCase();

  /** "14 Jan", with the year when it is not that of `now`. */
  const formatDate = (timestamp, now) =>
    format(isSameYear(timestamp, now) ? 'date' : 'dateWithYear', timestamp);

  /** "Thu 14 Jan", or "14 Jan 2026" in another year. */
  const formatWeekdayDate = (timestamp, now) =>
    format(
      isSameYear(timestamp, now) ? 'weekdayDate' : 'dateWithYear',
      timestamp,
    ).replace(/^(\w{3}),/, '$1');

  /** "Yesterday", "Today", "Tomorrow" or "Thu 14 Jan". */
  const formatDay = (timestamp, now) =>
    RELATIVE_DAY_NAMES[differenceInCalendarDays(timestamp, now)] ??
    formatWeekdayDate(timestamp, now);

  return {
    /** 0 is Sunday, as in date-fns. */
    weekStartsOn: getWeekStartByRegion(countryCode),
    /** True where 3/4 is the 3rd of April. */
    isDayFirst: format('numericDate', DECEMBER_31).startsWith('31'),
    uses24HourClock,
    formatTime,
    formatDate,
    formatWeekdayDate,
    formatDay,
    /** "Tomorrow, 4:30 PM". */
    formatDayAndTime: (timestamp, now) =>
      `${formatDay(timestamp, now)}, ${formatTime(timestamp)}`,
    /** "Thu". */
    formatWeekday: timestamp => format('weekday', timestamp),
    /** "Thursday". */
    formatLongWeekday: timestamp => format('longWeekday', timestamp),
    /** "Thursday 14 Jan". */
    formatLongWeekdayDate: timestamp => format('longWeekdayDate', timestamp),
    /** "January 2027". */
    formatMonth: timestamp => format('month', timestamp),
  };
}
