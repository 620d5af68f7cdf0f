import { Weekday } from 'chrono-node/en';
import { add } from 'date-fns/add';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isWeekend } from 'date-fns/isWeekend';
import { nextDay } from 'date-fns/nextDay';
import { setDay } from 'date-fns/setDay';
import { DAY_PART_HOURS } from './calendarWords';
import { NIGHT_END_HOUR } from './timeFields';

// An hour with no am or pm means a time when people are awake.
const FIRST_WAKING_HOUR = 7;
const LAST_WAKING_HOUR = 22;

// Each range reaches the previous and the next occurrence, February 29 and the 31st included.
const CANDIDATE_YEAR_OFFSETS = [-1, 0, 1, 2, 3, 4];
const CANDIDATE_MONTH_OFFSETS = [-2, -1, 0, 1, 2];
const CANDIDATE_WEEK_OFFSETS = [-1, 0, 1];
const CANDIDATE_DAY_OFFSETS = [-1, 0, 1, 2, 3];

/** "Every week" with no day repeats on the day of capture. */
function fillRepeatDay(phrase, today) {
  const { frequency, weekday, day, month } = phrase;
  if (frequency === 'weekly' && day === undefined) {
    return { ...phrase, weekday: weekday ?? today.getDay() };
  }
  if (frequency === 'monthly' && weekday === undefined) {
    return { ...phrase, day: day ?? today.getDate() };
  }
  if (frequency === 'yearly') {
    return {
      ...phrase,
      day: day ?? today.getDate(),
      month: month ?? today.getMonth() + 1,
    };
  }
  return phrase;
}

function getCandidateMonths({ year, month }, today) {
  if (month === undefined) {
    return CANDIDATE_MONTH_OFFSETS.map(
      offset => new Date(today.getFullYear(), today.getMonth() + offset),
    );
  }
  const years =
    year === undefined
      ? CANDIDATE_YEAR_OFFSETS.map(offset => today.getFullYear() + offset)
      : [year];
  return years.map(candidateYear => new Date(candidateYear, month - 1));
}

function getCandidateDates(phrase, today) {
  const { day = 1, frequency } = phrase;
  return (
    getCandidateMonths(phrase, today)
      // Only a repeat falls back to the last day of a short month.
      .filter(month => frequency !== undefined || day <= getDaysInMonth(month))
      .map(month => addDays(month, Math.min(day, getDaysInMonth(month)) - 1))
  );
}

function getCandidateDays(phrase, today) {
  const { month, day, weekday, weekOffset, frequency } = phrase;
  if (month !== undefined || day !== undefined) {
    const dates = getCandidateDates(phrase, today);
    // In "every Monday starting tomorrow" the date only says when to begin.
    return frequency === 'weekly' && weekday !== undefined
      ? dates.map(date => nextDay(addDays(date, -1), weekday))
      : dates;
  }
  if (weekday !== undefined || weekOffset !== undefined) {
    const dayThisWeek = setDay(today, weekday ?? Weekday.MONDAY, {
      weekStartsOn: Weekday.MONDAY,
    });
    return (
      weekOffset === undefined ? CANDIDATE_WEEK_OFFSETS : [weekOffset]
    ).map(offset => addWeeks(dayThisWeek, offset));
  }
  const days = CANDIDATE_DAY_OFFSETS.map(offset => addDays(today, offset));
  return frequency === 'weekdays'
    ? days.filter(date => !isWeekend(date))
    : days;
}

/** Hours from 24 up are the small hours after that day: "tonight at 1". */
function getHourInDayPart({ hour, isHourExact, dayPart }) {
  const isAfterMidnight =
    dayPart === 'night' && (isHourExact ? hour : hour % 12) < NIGHT_END_HOUR;
  if (isAfterMidnight) {
    return 24 + (hour % 12);
  }
  if (isHourExact) {
    return hour;
  }
  return dayPart === 'morning' ? hour % 12 : (hour % 12) + 12;
}

function getCandidateHours(phrase, defaultReminderHour) {
  const { hour, isHourExact, dayPart, isPast } = phrase;
  if (hour === undefined) {
    return [DAY_PART_HOURS[dayPart] ?? defaultReminderHour];
  }
  if (dayPart) {
    return [getHourInDayPart(phrase)];
  }
  if (isHourExact) {
    return [hour];
  }
  const hours = [hour % 12, (hour % 12) + 12];
  const wakingHours = hours.filter(
    candidate =>
      candidate >= FIRST_WAKING_HOUR && candidate <= LAST_WAKING_HOUR,
  );
  const { month, day, weekday, weekOffset, frequency } = phrase;
  if (
    [month, day, weekday, weekOffset, frequency].some(
      field => field !== undefined,
    )
  ) {
    return [wakingHours[0]];
  }
  return isPast ? hours : wakingHours;
}

/**
 * Returns the timestamp that a `TimePhrase` means: its next occurrence, or its latest
 * one in the past tense. Returns undefined for a date that does not exist.
 */
export function resolveTimePhrase(phrase, { now, defaultReminderHour }) {
  if (phrase.timestamp !== undefined) {
    return phrase.timestamp;
  }
  const today = new Date(now);
  const hours = getCandidateHours(phrase, defaultReminderHour);
  const occurrences = getCandidateDays(
    fillRepeatDay(phrase, today),
    today,
  ).flatMap(day =>
    hours.map(hour => new Date(day).setHours(hour, phrase.minute ?? 0, 0, 0)),
  );
  const latest = occurrences.filter(timestamp => timestamp <= now).pop();
  const next = occurrences.find(timestamp => timestamp > now);
  const occurrence = phrase.isPast ? (latest ?? next) : (next ?? latest);
  return occurrence !== undefined && phrase.shift
    ? add(occurrence, phrase.shift).getTime()
    : occurrence;
}
