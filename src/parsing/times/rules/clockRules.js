import { followsMoveVerb } from '../../intent/rescheduleWording';
import { getWord, isPluralNoun } from '../../tokens/tokenQueries';
import { IDENTIFIER_WORDS } from '../../tokens/vocabulary';
import { createWordMap, createWordSet } from '../../tokens/wordLists';
import { isDayWord, MONTHS } from '../calendarWords';
import { markWeakUnless } from '../timeFields';
import { CLOCK, createExactClock, MERIDIEM, parseClock } from './clockFormat';
import { endsInQuantity } from './contextQueries';

const CLOCK_PREPOSITIONS = createWordSet(
  'at by around about before after until for to from',
);
const NON_CLOCK_CUES = createWordSet(
  'in of pace ratio scale odds psalm pb pr record',
);
const NON_CLOCK_RANGE_CUES = createWordSet(
  'scale count number numbers range ranges ages aged rate down grew rose',
);
const NAMED_HOURS = createWordMap([
  [12, 'noon lunchtime'],
  [17, 'eod'],
  [24, 'midnight'],
]);
const MINUTE_WORDS = createWordMap([
  [15, 'quarter'],
  [30, 'half'],
]);

/** "March 3 10 am" and "room 4 10 am" hold no time 3:10 or 4:10. */
function startsWithOtherNumber(clockText, { previousWord }) {
  return (
    /^\d+ 1[0-2]$/.test(clockText) &&
    (MONTHS.has(previousWord) || IDENTIFIER_WORDS.has(previousWord))
  );
}

/** "3pm", "six thirty p.m." */
function readMeridiemClock([clockText, meridiemLetter], context) {
  return startsWithOtherNumber(clockText, context)
    ? null
    : parseClock(clockText, meridiemLetter);
}

/** "at 6p", "7:30a"; not "seat 6a" or "50p". */
function readShortMeridiemClock(
  [clockText, meridiemLetter],
  { tokens, endIndex, previousWord },
) {
  const isClock =
    tokens[endIndex - 1].isAttached &&
    (previousWord === 'at' || clockText.includes(':'));
  return isClock ? parseClock(clockText, meridiemLetter) : null;
}

/** "six o'clock", "6ish" */
function readFullHour([clockText]) {
  return parseClock(clockText);
}

/** "at 1800 hours", "at 18h30" */
function readMilitaryClock([hourText, minuteText = '0'], { previousWord }) {
  return ['at', 'by'].includes(previousWord)
    ? createExactClock(Number(hourText), Number(minuteText))
    : null;
}

/** "7:45"; not "John 3:16" or "a mile in 7:45". */
function readColonClock([clockText], context) {
  const { previousWord } = context;
  const clock = parseClock(clockText);
  if (
    !clock ||
    NON_CLOCK_CUES.has(previousWord) ||
    IDENTIFIER_WORDS.has(previousWord)
  ) {
    return null;
  }
  const isRound = clock.minute % 5 === 0 && !endsInQuantity(context);
  return markWeakUnless(isRound || CLOCK_PREPOSITIONS.has(previousWord), clock);
}

/** "noon", "12 midnight"; not "a midnight snack". */
function readNamedHour([twelve, name], { previousWord }) {
  const isCertain =
    Boolean(twelve) ||
    name === 'eod' ||
    CLOCK_PREPOSITIONS.has(previousWord) ||
    (name === 'noon' && previousWord !== 'high');
  return markWeakUnless(isCertain, createExactClock(NAMED_HOURS.get(name)));
}

/** "by the end of the day"; "at the end of the day" is an idiom. */
function readEndOfDay([article], { previousWord }) {
  return ['at', 'the'].includes(previousWord) && article
    ? null
    : createExactClock(NAMED_HOURS.get('eod'));
}

/** "half past eight", "ten to five"; not "five to six people". */
function readMinutesFromHour(
  [amount, unit, direction, hourText, meridiemLetter],
  context,
) {
  const minutes = MINUTE_WORDS.get(amount) ?? Number(amount);
  const clock = NAMED_HOURS.has(hourText)
    ? createExactClock(NAMED_HOURS.get(hourText))
    : parseClock(hourText, meridiemLetter);
  if (
    !clock ||
    minutes >= 60 ||
    endsInQuantity(context) ||
    isPluralNoun(context.nextToken)
  ) {
    return null;
  }
  const result = {
    ...clock,
    minute: ['past', 'after'].includes(direction) ? minutes : -minutes,
  };
  if (unit || direction === 'past' || MINUTE_WORDS.has(amount)) {
    return result;
  }
  const opensDictation =
    context.previousWord === '' && context.tokens[context.startIndex].isSpelled;
  return minutes % 5 === 0 &&
    (opensDictation || ['at', 'by'].includes(context.previousWord))
    ? result
    : null;
}

/** The British "at half seven", which is 7:30. */
function readHalfHour([hourText], context) {
  return endsInQuantity(context)
    ? null
    : markWeakUnless(
        CLOCK_PREPOSITIONS.has(context.previousWord),
        parseClock(`${hourText}:30`),
      );
}

/** In "11 to 1pm" the start is the last 11:00 before the end. */
function getRangeStart(start, end) {
  if (start.meridiem !== undefined || end.meridiem === undefined) {
    return start;
  }
  const afternoonHour = (start.hour % 12) + 12;
  const isAfternoon = afternoonHour <= end.hour || start.hour % 12 > end.hour;
  return createExactClock(
    isAfternoon ? afternoonHour : start.hour % 12,
    start.minute,
  );
}

/** "3-5pm", "from two to four". "Moved from 3 to 4" is no range. */
function readClockRange(
  [startText, connector, endText, meridiemLetter],
  context,
) {
  const { tokens, startIndex, previousWord, nextWord, nextToken } = context;
  const start = parseClock(startText);
  const end = parseClock(endText, meridiemLetter);
  const isOtherRange =
    MONTHS.has(previousWord) ||
    NON_CLOCK_RANGE_CUES.has(getWord(tokens, startIndex - 2)) ||
    IDENTIFIER_WORDS.has(previousWord) ||
    (!meridiemLetter &&
      (endsInQuantity(context) ||
        isPluralNoun(nextToken) ||
        MONTHS.has(nextWord)));
  if (
    !start ||
    !end ||
    isOtherRange ||
    (connector === 'and' && previousWord !== 'between')
  ) {
    return null;
  }
  if (connector === 'to' && followsMoveVerb(tokens, startIndex)) {
    return null;
  }
  const isCertain =
    Boolean(meridiemLetter) ||
    startText.includes(':') ||
    ['from', 'between', 'at'].includes(previousWord);
  // "tomorrow 2-4" and "5 to 7 in the morning" are times; "problems 1-10 tomorrow" is not.
  const hasDayContext = isDayWord(previousWord) || nextWord === 'in';
  return isCertain || hasDayContext
    ? markWeakUnless(isCertain, getRangeStart(start, end))
    : null;
}

const MINUTE_AMOUNT = '(?:a )?(half|quarter|\\d\\d?)( minutes?| mins?)?';
const HOUR = '(\\d\\d?|noon|midnight)';
const OPTIONAL_MERIDIEM = `(?: o'clock)?(?: ${MERIDIEM})?`;

export const CLOCK_RULES = [
  { pattern: `${CLOCK}(?: o'clock)? ${MERIDIEM}`, read: readMeridiemClock },
  { pattern: `${CLOCK} ([ap])`, read: readShortMeridiemClock },
  { pattern: `${CLOCK}[' ]+o[' ]+clock`, read: readFullHour },
  { pattern: `${CLOCK} ish`, read: readFullHour },
  {
    pattern: '([01]\\d|2[0-3])([0-5]\\d) (?:hours|hrs)',
    read: readMilitaryClock,
  },
  { pattern: '([01]?\\d|2[0-3]) h(?: ([0-5]\\d))?', read: readMilitaryClock },
  { pattern: '(\\d\\d?:[0-5]\\d)(?::\\d\\d)?', read: readColonClock },
  {
    pattern: "(12 |12:00 |12 o'clock )?(noon|midnight|lunchtime|eod)",
    read: readNamedHour,
  },
  { pattern: '(?:the )?end of (the )?day', read: readEndOfDay },
  {
    pattern: `${MINUTE_AMOUNT} (past|after|to|until) ${HOUR}${OPTIONAL_MERIDIEM}`,
    read: readMinutesFromHour,
  },
  { pattern: 'half (\\d\\d?)', read: readHalfHour },
  {
    pattern: `${CLOCK} ?(-|to|until|and|or) ?${CLOCK}${OPTIONAL_MERIDIEM}`,
    read: readClockRange,
  },
];
