import { Chrono } from 'chrono-node/en';
import { REPEAT_FREQUENCIES } from '../../utils/repeatRule';
import { getSpan, getWord } from '../tokens/tokenQueries';
import { HEDGES } from '../tokens/vocabulary';
import { createWordSet } from '../tokens/wordLists';
import { DAY_PARTS } from './calendarWords';
import { createTimeParsers } from './createTimeParsers';
import { createTokenText } from './createTokenText';
import { joinFragments, removeOverlaps } from './refiners/joinFragments';
import { shareFields } from './refiners/shareFields';
import { tagEveningEvents } from './refiners/tagEveningEvents';
import { tagIgnoredPhrases, tagPastTense } from './refiners/tagPhrases';
import { attachShifts } from './attachShifts';
import {
  findTag,
  getInterval,
  getStated,
  hasTag,
  TAGS,
  WEEK_OFFSETS,
} from './timeFields';

/**
 * What one stretch of time wording states; a field that it leaves open is undefined.
 *
 * @typedef {object} TimePhrase
 * @property {number} start Offset in the original text, prepositions included.
 * @property {number} end
 * @property {number} [year]
 * @property {number} [month] From 1.
 * @property {number} [day]
 * @property {number} [weekday]
 * @property {number} [weekOffset] 1 for "next week".
 * @property {number} [hour] From 1 to 12 unless `isHourExact`.
 * @property {number} [minute] Negative for "ten to five".
 * @property {boolean} isHourExact
 * @property {string} [dayPart]
 * @property {string} [frequency]
 * @property {object} [interval] The date-fns duration of "every other week".
 * @property {number} [timestamp] The exact moment of "in ten minutes".
 * @property {object} [shift] The date-fns duration of "two days before".
 * @property {boolean} isPast
 * @property {boolean} isPastTense
 * @property {boolean} isOffset
 * @property {boolean} isIgnored
 */

const REFINERS = [
  removeOverlaps,
  joinFragments,
  tagPastTense,
  tagIgnoredPhrases,
  tagEveningEvents,
  shareFields,
];

const LEADING_PREPOSITIONS = createWordSet(`
  at on in by for from to until through before after around between within starting
`);
const TIME_MODIFIERS = new Set([
  ...HEDGES,
  ...createWordSet('exactly another early later sometime'),
]);
const ADVERBIAL_OPENERS = createWordSet(
  'today tonight tomorrow yesterday next last every each',
);
const STRANDED_PREPOSITIONS = createWordSet('on in at about');

function getWeekOffset(result) {
  const tag = findTag(result, Object.keys(WEEK_OFFSETS));
  // With no weekday, "this week" narrows nothing.
  return tag === 'thisWeek' && !result.start.isCertain('weekday')
    ? undefined
    : WEEK_OFFSETS[tag];
}

function createPhrase(result, tokenText) {
  return {
    startIndex: tokenText.getStartIndex(result),
    endIndex: tokenText.getEndIndex(result),
    year: getStated(result, 'year'),
    month: getStated(result, 'month'),
    day: getStated(result, 'day'),
    weekday: getStated(result, 'weekday'),
    weekOffset: getWeekOffset(result),
    hour: getStated(result, 'hour'),
    minute: getStated(result, 'minute'),
    isHourExact: result.start.isCertain('meridiem'),
    dayPart: findTag(result, DAY_PARTS),
    frequency: findTag(result, REPEAT_FREQUENCIES),
    interval: getInterval(result),
    timestamp: result.start.isCertain('timezoneOffset')
      ? result.date().getTime()
      : undefined,
    isPast: hasTag(result, TAGS.past),
    isPastTense: hasTag(result, TAGS.pastTense),
    isOffset: hasTag(result, TAGS.offset),
    isIgnored: hasTag(result, TAGS.ignored),
  };
}

/** Returns the index of the "at" in "at about 3", which is at least `minIndex`. */
function findPrepositionIndex(tokens, { startIndex, endIndex }, minIndex) {
  // In "for tomorrow's meeting" and "turn it on tomorrow" the word belongs to something else.
  const firstWord = getWord(tokens, startIndex);
  const previousWord = getWord(tokens, startIndex - 1);
  if (
    getWord(tokens, endIndex - 1).endsWith("'s") ||
    LEADING_PREPOSITIONS.has(firstWord) ||
    (ADVERBIAL_OPENERS.has(firstWord) &&
      STRANDED_PREPOSITIONS.has(previousWord))
  ) {
    return startIndex;
  }
  const modifierIndex = TIME_MODIFIERS.has(previousWord)
    ? startIndex - 1
    : startIndex;
  const hasPreposition = LEADING_PREPOSITIONS.has(
    getWord(tokens, modifierIndex - 1),
  );
  return Math.max(minIndex, hasPreposition ? modifierIndex - 1 : modifierIndex);
}

/** Returns the `TimePhrase`s of `tokens` in order. `now` is a timestamp. */
export function findTimePhrases(tokens, { now, isDayFirst }) {
  const tokenText = createTokenText(tokens);
  const referenceDate = new Date(now);
  const chrono = new Chrono({
    parsers: createTimeParsers(tokenText, { now: referenceDate, isDayFirst }),
    refiners: REFINERS.map(refiner => ({
      refine: (context, results) => refiner(results, tokenText, context),
    })),
  });
  const results = chrono.parse(tokenText.text, referenceDate);
  const phrases = attachShifts(
    results.map(result => createPhrase(result, tokenText)),
    tokens,
  );
  return phrases.map((phrase, index) => {
    const startIndex = findPrepositionIndex(
      tokens,
      phrase,
      phrases[index - 1]?.endIndex ?? 0,
    );
    return { ...phrase, ...getSpan(tokens.slice(startIndex, phrase.endIndex)) };
  });
}
