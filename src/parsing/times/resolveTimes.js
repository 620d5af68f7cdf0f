import { add } from 'date-fns/add';
import { isSameDay } from 'date-fns/isSameDay';
import { createRepeatRule } from '../../utils/repeatRule';
import { scaleDuration } from './durations';
import { getStatedFields } from './getStatedFields';
import { resolveTimePhrase } from './resolveTimePhrase';

// Three months of "every other Tuesday", in few enough rows to read on the note.
const SERIES_LENGTH = 6;

function createRepeat({ frequency, interval, day, shift, hour }, at) {
  if (!frequency || interval) {
    return null;
  }
  const rule = createRepeatRule(frequency, at);
  // "The 31st" stays the 31st when its first occurrence is in a shorter month.
  const keepsStatedDay = day > rule.dayOfMonth && !shift && hour !== 24;
  return keepsStatedDay ? { ...rule, dayOfMonth: day } : rule;
}

/** In the past tense these are a duration and a habit: "ran it in 25 minutes", "swam every day". */
function namesNoMoment({ isPast, isOffset, frequency, interval }) {
  return isPast && Boolean(isOffset || frequency || interval);
}

/** Each is counted from `firstAt`, so that a series on the 31st does not drift after February. */
function listOccurrences({ interval }, firstAt) {
  return interval
    ? Array.from({ length: SERIES_LENGTH }, (_value, index) =>
        add(firstAt, scaleDuration(interval, index)).getTime(),
      )
    : [firstAt];
}

function createTime(phrase, resolvedAt, options) {
  const { now } = options;
  const isToday = isSameDay(resolvedAt, now);
  // "Went running this morning", said at 8, is not about 9:00.
  const at = phrase.isPast && isToday ? Math.min(resolvedAt, now) : resolvedAt;
  return {
    start: phrase.start,
    end: phrase.end,
    at,
    repeat: createRepeat(phrase, at),
    statedFields: getStatedFields(phrase, at, options),
    isToday,
    isPastTense: phrase.isPastTense,
    hasClockTime: phrase.hour !== undefined,
    hasDayPart: phrase.dayPart !== undefined,
  };
}

/**
 * Resolves the `TimePhrase`s that name a moment to
 * `{start, end, at, repeat, statedFields, isToday, isPastTense, hasClockTime, hasDayPart}`.
 */
export function resolveTimes(phrases, options) {
  return phrases
    .filter(phrase => !phrase.isIgnored && !namesNoMoment(phrase))
    .flatMap(phrase => {
      const firstAt = resolveTimePhrase(phrase, options);
      return firstAt === undefined
        ? []
        : listOccurrences(phrase, firstAt).map(at =>
            createTime(phrase, at, options),
          );
    });
}
