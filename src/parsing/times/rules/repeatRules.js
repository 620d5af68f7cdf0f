import { Weekday } from 'chrono-node/en';
import { isCurrencyName } from '../../money/currencies';
import { getWord, isContentWord, isNumber } from '../../tokens/tokenQueries';
import { DETERMINERS, REMINDER_WORDS } from '../../tokens/vocabulary';
import { createWordMap } from '../../tokens/wordLists';
import {
  DAY_PART,
  MONTH,
  MONTHS,
  WEEKDAY,
  WEEKDAY_NAMES,
  WEEKDAYS,
} from '../calendarWords';
import { markWeakUnless, TAGS } from '../timeFields';
import { precedesOtherContent } from './contextQueries';

const FREQUENCIES = createWordMap([
  ['daily', 'day daily everyday nightly'],
  ['weekdays', 'weekday workday'],
  ['weekly', 'week weekly'],
  ['monthly', 'month monthly'],
  ['yearly', 'year yearly annually'],
]);
const RECURRING_NOUNS = new Set([...REMINDER_WORDS, 'event', 'starting']);
const LAST_DAY_OF_MONTH = 31;

/** "every day", "each month" */
function readEveryUnit([unit]) {
  return { tags: [FREQUENCIES.get(unit)] };
}

/** "every morning" */
function readEveryDayPart([dayPart]) {
  return { tags: ['daily', dayPart] };
}

/** "every Monday", "Monday mornings" */
function readEveryWeekday([name, dayPart]) {
  const weekday = name === 'weekend' ? Weekday.SATURDAY : WEEKDAYS.get(name);
  return { weekday, tags: dayPart ? ['weekly', dayPart] : ['weekly'] };
}

/** "on Sundays", "Tuesdays at 6"; not "I hate Mondays". */
function readPluralWeekday(groups, { previousWord }) {
  return markWeakUnless(
    ['on', 'for', 'all', 'every', 'and'].includes(previousWord),
    readEveryWeekday(groups),
  );
}

/** "on weekdays", "Monday to Friday at 7" */
function readWorkingWeek([every], { previousWord }) {
  return markWeakUnless(Boolean(every) || previousWord === 'on', {
    tags: ['weekdays'],
  });
}

/** "take it daily", "a weekly reminder"; not "the weekly report" or "$15 monthly". */
function readFrequencyAdverb([adverb], context) {
  const { tokens, startIndex, previousWord, nextToken, nextWord } = context;
  const isAdjective =
    DETERMINERS.has(previousWord) ||
    (precedesOtherContent(context) && !isNumber(nextToken));
  const isRate =
    isCurrencyName(previousWord) ||
    isCurrencyName(getWord(tokens, startIndex - 2));
  if (isRate || (isAdjective && !RECURRING_NOUNS.has(nextWord))) {
    return null;
  }
  return {
    tags: adverb === 'nightly' ? ['daily', 'night'] : [FREQUENCIES.get(adverb)],
  };
}

/** The "every" of "every June 3rd". */
function readEveryDate() {
  return { tags: ['yearly', TAGS.weak] };
}

/** "every 15th"; not "every second day". */
function readEveryDayOfMonth([dayText], { tokens, endIndex, nextToken }) {
  const day = Number(dayText);
  const namesMonth = MONTHS.has(getWord(tokens, endIndex + 1));
  return isContentWord(nextToken) || namesMonth || day > LAST_DAY_OF_MONTH
    ? null
    : { day, tags: ['monthly'] };
}

/** "the last day of every month" */
function readEveryMonthEnd() {
  return { day: LAST_DAY_OF_MONTH, tags: ['monthly'] };
}

const EVERY = '(?:every|each)(?: single)?';
const DATE_AHEAD = `(?:\\d\\d?(?:th)? (?:of )?)?${MONTH}\\b`;

export const REPEAT_RULES = [
  {
    pattern: `${EVERY} (day|weekday|workday|week|month|year)`,
    read: readEveryUnit,
  },
  { pattern: `${EVERY} ${DAY_PART}`, read: readEveryDayPart },
  { pattern: `${EVERY} ${WEEKDAY}`, read: readEveryWeekday },
  { pattern: `${EVERY} (weekend)`, read: readEveryWeekday },
  { pattern: `${WEEKDAY} ${DAY_PART}s`, read: readEveryWeekday },
  { pattern: `(${WEEKDAY_NAMES.join('|')})s`, read: readPluralWeekday },
  { pattern: '(every )?(?:weekdays|workdays)', read: readWorkingWeek },
  {
    pattern: '(every) (?:week|work|working|business) day',
    read: readWorkingWeek,
  },
  {
    pattern: '(every )?monday (?:to |through |- )?friday',
    read: readWorkingWeek,
  },
  {
    pattern: '(daily|everyday|nightly|weekly|monthly|yearly|annually)',
    read: readFrequencyAdverb,
  },
  { pattern: `${EVERY}(?= ${DATE_AHEAD})`, read: readEveryDate },
  { pattern: `${EVERY} ([1-9]\\d?)th`, read: readEveryDayOfMonth },
  {
    pattern: `(?:the )?(?:end|last day) of ${EVERY} month`,
    read: readEveryMonthEnd,
  },
];
