import { isInPastTense } from '../../intent/pastTense';
import {
  CORRECTION_WORDS,
  isMovePreposition,
} from '../../intent/rescheduleWording';
import {
  getPrecedingWords,
  getWord,
  isPluralNoun,
} from '../../tokens/tokenQueries';
import {
  HEDGES,
  IDENTIFIER_WORDS,
  REMINDER_WORDS,
} from '../../tokens/vocabulary';
import { isAlphanumeric } from '../../tokens/tokenizeText';
import { createWordSet } from '../../tokens/wordLists';
import { isCurrencyName } from '../../money/currencies';
import { isMoneyNoun } from '../../money/moneyWords';
import { DAY_PARTS, isDayWord, MONTHS } from '../calendarWords';
import { markWeakUnless } from '../timeFields';
import { CLOCK, createExactClock, parseClock } from './clockFormat';
import { endsInQuantity, precedesOtherContent } from './contextQueries';

// A number with no am, pm or colon is a time only where its context says so.

const QUANTITY_CUES = createWordSet(`
  look looked looking priced valued rated capped fixed stuck sold sell selling bake roast
  increase increased decrease reduce raise cut divide divided multiply
  won lost beat spent paid cost costs tipped invite
`);
const ALARM_WORDS = new Set([
  ...REMINDER_WORDS,
  ...createWordSet(
    'wake set schedule scheduled rescheduled appointment meeting',
  ),
]);
const LOOSE_PREPOSITIONS = createWordSet('by around before after until');

const QUARTER_HOUR_ENDING = /(?:00|15|30|45)$/;
const COMPACT_CLOCK = /^\d{3,4}$/;
// "530" and "0800" are times; "350" and "1200" are more often temperatures and prices.
const LIKELY_COMPACT_CLOCK = /^0|(?:15|30|45)$/;

/** "at 3", "at about 3" */
function followsAt({ tokens, startIndex, previousWord }) {
  return (
    getWord(tokens, startIndex - (HEDGES.has(previousWord) ? 2 : 1)) === 'at'
  );
}

/** "at 3, make that 4", "at 8, no wait, 8.30" */
function correctsEarlierHour(context) {
  const words = getPrecedingWords(context.tokens, context.startIndex);
  return (
    words.slice(0, 2).some(word => CORRECTION_WORDS.has(word)) &&
    words.some(
      (word, index) => /^\d/.test(word) && words[index + 1] === 'at',
    ) &&
    !precedesOtherContent(context)
  );
}

/** "by 5", "moved to 4" */
function followsLoosePreposition(context) {
  const { tokens, startIndex, previousWord } = context;
  const hasPreposition =
    LOOSE_PREPOSITIONS.has(previousWord) ||
    isMovePreposition(tokens, startIndex - 1);
  // "8 by 10" is a size.
  const isDimension =
    previousWord === 'by' &&
    /^\d+$/.test(getWord(tokens, startIndex - 2)) &&
    !MONTHS.has(getWord(tokens, startIndex - 3));
  return hasPreposition && !isDimension && !precedesOtherContent(context);
}

/** "alarm for 7", "book it for six thirty"; not "table for 7". */
function followsAlarmWording(context, clockText) {
  const { tokens, startIndex, previousWord } = context;
  return (
    previousWord === 'for' &&
    !precedesOtherContent(context) &&
    getPrecedingWords(tokens, startIndex, clockText.includes(' ') ? 8 : 3).some(
      word => ALARM_WORDS.has(word),
    )
  );
}

/** "4 in the afternoon", "8 tonight", "7 tomorrow morning" */
function precedesDayPart({ tokens, endIndex, previousWord, nextWord }) {
  const secondWord = getWord(tokens, endIndex + 1);
  if (nextWord === 'in' || nextWord === 'at') {
    return DAY_PARTS.includes(
      secondWord === 'the' ? getWord(tokens, endIndex + 2) : secondWord,
    );
  }
  // "table for 4 tonight", "coffee 4 this morning"
  if (
    ['for', 'of', ','].includes(previousWord) ||
    (nextWord === 'this' && isMoneyNoun(previousWord))
  ) {
    return false;
  }
  return (
    nextWord === 'tonight' ||
    ((nextWord === 'this' || isDayWord(nextWord)) &&
      DAY_PARTS.includes(secondWord))
  );
}

/** "dentist tomorrow 3", "Friday six thirty"; "Monday 12.50" is more likely a price. */
function followsDay(context, clockText) {
  const [dayWord, modifier] = getPrecedingWords(
    context.tokens,
    context.startIndex,
    3,
  ).filter(word => word !== ',');
  const isAfterDay =
    modifier !== 'last' &&
    (isDayWord(dayWord) ||
      (DAY_PARTS.includes(dayWord) && modifier !== 'this'));
  const isPriceLike =
    clockText.includes('.') && !QUARTER_HOUR_ENDING.test(clockText);
  // "Paid for lunch on Monday, 12" reports an amount.
  return (
    isAfterDay &&
    !isPriceLike &&
    !precedesOtherContent(context) &&
    !isInPastTense(context.tokens, context.startIndex, context.endIndex)
  );
}

function isOtherNumber(context, clockText) {
  const { tokens, startIndex, endIndex, previousWord, nextToken, nextWord } =
    context;
  const continuesInDigits =
    /^\d+$/.test(nextWord) && !MONTHS.has(getWord(tokens, endIndex + 1));
  return (
    endsInQuantity(context) ||
    continuesInDigits ||
    // "at Five Guys", "at 7-Eleven"
    (previousWord === 'at' &&
      tokens[endIndex - 1].isCapitalized &&
      !tokens[startIndex - 1].isCapitalized) ||
    (isAlphanumeric(nextToken) && nextToken.isAttached) ||
    (COMPACT_CLOCK.test(clockText) && !LIKELY_COMPACT_CLOCK.test(clockText)) ||
    isCurrencyName(previousWord) ||
    IDENTIFIER_WORDS.has(previousWord) ||
    QUANTITY_CUES.has(previousWord) ||
    QUANTITY_CUES.has(getWord(tokens, startIndex - 2))
  );
}

const HOUR_CONTEXTS = [
  followsAt,
  correctsEarlierHour,
  followsLoosePreposition,
  followsAlarmWording,
  precedesDayPart,
  followsDay,
];

function readBareHour([clockText], context) {
  const hasHourContext = HOUR_CONTEXTS.some(matchesContext =>
    matchesContext(context, clockText),
  );
  const isSpokenClock =
    context.tokens[context.startIndex].isSpelled && clockText.includes(' ');
  if (!(hasHourContext || isSpokenClock) || isOtherNumber(context, clockText)) {
    return null;
  }
  // "at 3 apartments" is a count, but "Friday at 7 drinks with Sam" is a time.
  const isCertain = hasHourContext && !isPluralNoun(context.nextToken);
  const hour = Number(clockText);
  // "tomorrow at 15" is a 24-hour time; "at 15" alone may be an age.
  if (hour > 12 && hour < 24 && followsAt(context)) {
    return markWeakUnless(false, createExactClock(hour));
  }
  return markWeakUnless(isCertain, parseClock(clockText));
}

export const BARE_HOUR_RULES = [{ pattern: CLOCK, read: readBareHour }];
