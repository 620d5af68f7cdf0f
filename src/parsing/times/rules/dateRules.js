import { casual, GB } from 'chrono-node/en';
import { TASK_VERBS } from '../../intent/taskWording';
import { getWord, isNumber, isPluralNoun } from '../../tokens/tokenQueries';
import {
  AUXILIARY_VERBS,
  CLOCK_SUFFIXES,
  IDENTIFIER_WORDS,
} from '../../tokens/vocabulary';
import { createWordSet } from '../../tokens/wordLists';
import { isCurrencyName } from '../../money/currencies';
import { MONTH, MONTHS, WEEKDAYS } from '../calendarWords';
import { getStated, markWeakUnless } from '../timeFields';
import { endsInQuantity, precedesOtherContent } from './contextQueries';

// Each numeric date runs all of chrono's own parsers, which is slow on Hermes.
const MAX_NUMERIC_DATE_COUNT = 50;

const DATE_CUES = createWordSet(
  'on by due until before after from starting starts expires deadline between',
);
const LOOSE_DATE_CUES = createWordSet("for to is it's");

const RANKED_NOUNS = createWordSet(`
  1 floor level street st avenue ave hole page row line shelf try attempt time day week lap
  round inning grade anniversary birthday century edition
`);

const HOLIDAYS = new Map([
  ['christmas eve', { month: 12, day: 24 }],
  ['christmas', { month: 12, day: 25 }],
  ["new year's eve", { month: 12, day: 31 }],
  ["new year's", { month: 1, day: 1 }],
  ["valentine's", { month: 2, day: 14 }],
  ['halloween', { month: 10, day: 31 }],
]);

function createDate(monthName, dayText, yearText) {
  const date = { month: MONTHS.get(monthName), day: parseInt(dayText, 10) };
  if (date.day < 1 || date.day > 31) {
    return null;
  }
  // A spoken year arrives as two numbers: "20 27".
  return yearText ? { ...date, year: Number(yearText.replace(' ', '')) } : date;
}

function precedesNoun(context) {
  return (
    precedesOtherContent(context) &&
    !isNumber(context.nextToken) &&
    !TASK_VERBS.has(context.nextWord)
  );
}

/** "March 3rd", "May 6, 2027"; not "ask June 3 questions". */
function readMonthAndDay([monthName, dayText, yearText], context) {
  const isOtherNumber =
    !yearText &&
    !dayText.endsWith('th') &&
    !DATE_CUES.has(context.previousWord) &&
    (endsInQuantity(context) || isPluralNoun(context.nextToken));
  return isOtherNumber || CLOCK_SUFFIXES.has(context.nextWord)
    ? null
    : createDate(monthName, dayText, yearText);
}

/** "the 22nd of June", "3-5 March"; not "the first may be wrong" or "room 4 March 3rd". */
function readDayAndMonth(
  [dayText, monthName, yearText],
  { previousWord, nextWord },
) {
  const isModalVerb =
    monthName === 'may' && ['be', 'have', 'not', 'need'].includes(nextWord);
  const isOtherNumber =
    !dayText.endsWith('th') &&
    (IDENTIFIER_WORDS.has(previousWord) ||
      isCurrencyName(previousWord) ||
      /^\d+th$/.test(nextWord) ||
      (previousWord === 'at' && /^\d\d?$/.test(nextWord)));
  return isModalVerb || isOtherNumber
    ? null
    : createDate(monthName, dayText, yearText);
}

/** "on the 28th", "Monday 24th"; not "on the 3rd floor". */
function readDayOfMonth([article, dayText, monthSuffix], context) {
  const { tokens, endIndex, previousWord, nextWord } = context;
  const day = Number(dayText);
  if (day < 1 || day > 31 || RANKED_NOUNS.has(nextWord)) {
    return null;
  }
  if (monthSuffix || WEEKDAYS.has(previousWord)) {
    return { day };
  }
  if (nextWord === 'of') {
    return getWord(tokens, endIndex + 2) === 'month' ? { day } : null;
  }
  // Things are mostly ranked from first to third: "the second one", "on the third beat".
  const mayBeRank = day <= 3;
  if (precedesNoun(context)) {
    return article && !mayBeRank && DATE_CUES.has(previousWord)
      ? { day }
      : null;
  }
  const hasLooseCue =
    Boolean(article) &&
    (LOOSE_DATE_CUES.has(previousWord) || AUXILIARY_VERBS.has(nextWord));
  const isSpokenRank = mayBeRank && tokens[endIndex - 1].isSpelled;
  return markWeakUnless(
    DATE_CUES.has(previousWord) || (hasLooseCue && !isSpokenRank),
    { day },
  );
}

/** "on 3/4", "11/30/2026", "2027-03-04"; not "3/4 cup" or "version 1.2.10". */
function readNumericDate([dateText], context) {
  const { previousWord, now, isDayFirst } = context;
  const hasYear = dateText.split(/\D/).length === 3;
  const isFraction =
    !hasYear &&
    (endsInQuantity(context) || dateText === '24/7' || previousWord === 'a');
  if (
    isFraction ||
    IDENTIFIER_WORDS.has(previousWord) ||
    previousWord === 'v'
  ) {
    return null;
  }
  const [result] = (isDayFirst ? GB : casual).parse(dateText, now);
  if (result?.text !== dateText || !result.start.isCertain('day')) {
    return null;
  }
  const date = {
    month: result.start.get('month'),
    day: result.start.get('day'),
  };
  if (hasYear) {
    return { ...date, year: getStated(result, 'year') };
  }
  // "1/2" and "8/10" may be a fraction or a rating; "1/22" is neither.
  const isUnlikeFraction = !/^[1-9]0?\/(?:[2-58]|10)$/.test(dateText);
  return markWeakUnless(
    DATE_CUES.has(previousWord) ||
      (isUnlikeFraction && !['got', 'scored'].includes(previousWord)),
    date,
  );
}

/** "on Christmas Eve"; not "the Christmas list". */
function readHoliday([name], context) {
  return precedesNoun(context)
    ? null
    : markWeakUnless(
        ['on', 'by'].includes(context.previousWord),
        HOLIDAYS.get(name),
      );
}

const DAY = '(\\d\\d?(?:th)?)';
const RANGE_END = '(?: ?(?:-|to|and|until|through) ?(?:the )?\\d\\d?(?:th)?)?';
const YEAR = '(?: ,| of)? (19\\d\\d|20\\d\\d|20 [23]\\d)';

export const DATE_RULES = [
  {
    pattern: `${MONTH} (?:the |/ )?${DAY}(?:-\\d\\d?(?:th)?)?(?:${YEAR})?`,
    read: readMonthAndDay,
  },
  {
    pattern: `(?:the )?${DAY}${RANGE_END} (?:of |day of |/ )?${MONTH}(?:${YEAR})?`,
    read: readDayAndMonth,
  },
  { pattern: '(the )?(\\d\\d?)th( of the month)?', read: readDayOfMonth },
  {
    pattern: '([0-3]?\\d/[0-3]?\\d)(?:-\\d\\d?/\\d\\d?)?',
    read: readNumericDate,
    maxMatchCount: MAX_NUMERIC_DATE_COUNT,
  },
  {
    pattern: '(\\d{1,4}[-/]\\d\\d?[-/]\\d{1,4}|\\d\\d?\\.\\d\\d?\\.\\d{4})',
    read: readNumericDate,
    maxMatchCount: MAX_NUMERIC_DATE_COUNT,
  },
  {
    pattern: `(${[...HOLIDAYS.keys()].join('|')})(?: day)?`,
    read: readHoliday,
  },
];
