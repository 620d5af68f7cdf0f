import { Weekday } from 'chrono-node/en';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { isWeekend } from 'date-fns/isWeekend';
import { lastDayOfISOWeek } from 'date-fns/lastDayOfISOWeek';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { nextDay } from 'date-fns/nextDay';
import { previousDay } from 'date-fns/previousDay';
import { startOfDay } from 'date-fns/startOfDay';
import { MONTH, MONTHS, WEEKDAY, WEEKDAYS } from '../calendarWords';
import { getDayComponents, markWeakUnless, TAGS } from '../timeFields';

// A week or a month is a range, so it means its first day unless a day is named.

const PERIOD_OFFSETS = { last: -1, next: 1 };

function getRelativeMonth(now, modifier) {
  return addMonths(now, PERIOD_OFFSETS[modifier] ?? 0);
}

/** "next week", "last month"; "this week" counts only beside a day, and "the last week" not at all. */
function readPeriod([modifier, unit], { now, previousWord }) {
  if (previousWord === 'the') {
    return null;
  }
  const tags = modifier === 'last' ? [TAGS.past] : [];
  const { year, month } = getDayComponents(getRelativeMonth(now, modifier));
  const period =
    unit === 'week'
      ? { tags: [...tags, `${modifier}Week`] }
      : { year, month, tags };
  return markWeakUnless(modifier !== 'this', period);
}

/** "next year", beside a date. */
function readYear([modifier], { now }) {
  return {
    year: now.getFullYear() + (PERIOD_OFFSETS[modifier] ?? 0),
    tags: [TAGS.weak],
  };
}

/** "this weekend", "over the weekend" */
function readWeekend([modifier], { now }) {
  const tags = { next: ['nextWeek'], last: ['lastWeek', TAGS.past] }[modifier];
  // Once the weekend has begun, its Sunday is what remains of it.
  if (!tags && isWeekend(now)) {
    return getDayComponents(lastDayOfISOWeek(now));
  }
  return { weekday: Weekday.SATURDAY, tags };
}

/** "the end of the month", "end of next week" */
function readEndOfPeriod([modifier, unit], { now }) {
  if (unit === 'week') {
    return {
      weekday: Weekday.FRIDAY,
      tags: modifier === 'next' ? ['nextWeek'] : [],
    };
  }
  return getDayComponents(lastDayOfMonth(getRelativeMonth(now, modifier)));
}

function getNthWeekday(year, monthIndex, weekday, position) {
  if (position === 'last') {
    return previousDay(new Date(year, monthIndex + 1, 1), weekday);
  }
  return addWeeks(
    nextDay(new Date(year, monthIndex, 0), weekday),
    parseInt(position, 10) - 1,
  );
}

/** "the first Monday of March", "the last Friday of the month" */
function readNthWeekday([position, weekdayName, monthName, modifier], { now }) {
  const monthIndex = monthName
    ? MONTHS.get(monthName) - 1
    : now.getMonth() + (PERIOD_OFFSETS[modifier] ?? 0);
  const getDate = index =>
    getNthWeekday(
      now.getFullYear(),
      index,
      WEEKDAYS.get(weekdayName),
      position,
    );
  const date = getDate(monthIndex);
  return getDayComponents(
    date >= startOfDay(now) ? date : getDate(monthIndex + (monthName ? 12 : 1)),
  );
}

const ANY_MONTH = `(?:${MONTH}|(the|this|next|every|each) month)`;

export const PERIOD_RULES = [
  { pattern: '(this|next|last) (week|month)', read: readPeriod },
  { pattern: '(this|next|last) year', read: readYear },
  { pattern: '(this|next|last|(?:over|on|at) the) weekend', read: readWeekend },
  {
    pattern: '(?:the )?(?:end|last day) of (?:(the|this|next) )?(week|month)',
    read: readEndOfPeriod,
  },
  {
    pattern: `(?:the )?([1-4]th|last) ${WEEKDAY} (?:of|in) ${ANY_MONTH}`,
    read: readNthWeekday,
  },
];
