import { isSameDay } from 'date-fns/isSameDay';
import { createRepeatRule } from '../../utils/repeatRule';
import { resolveTimePhrase } from './resolveTimePhrase';

function createRepeat({ frequency, day, shift, hour }, at) {
  if (!frequency) {
    return null;
  }
  const rule = createRepeatRule(frequency, at);
  // "The 31st" stays the 31st when its first occurrence is in a shorter month.
  const keepsStatedDay = day > rule.dayOfMonth && !shift && hour !== 24;
  return keepsStatedDay ? { ...rule, dayOfMonth: day } : rule;
}

/** In the past tense these are a duration and a habit: "ran it in 25 minutes", "swam every day". */
function isNarration({ isPast, isOffset, frequency }) {
  return isPast && (isOffset || frequency !== undefined);
}

function createTime(phrase, resolvedAt, now) {
  const isToday = isSameDay(resolvedAt, now);
  // "Went running this morning", said at 8, is not about 9:00.
  const at = phrase.isPast && isToday ? Math.min(resolvedAt, now) : resolvedAt;
  return {
    start: phrase.start,
    end: phrase.end,
    at,
    repeat: createRepeat(phrase, at),
    isToday,
    hasClockTime: phrase.hour !== undefined,
    hasDayPart: phrase.dayPart !== undefined,
  };
}

/**
 * Resolves the `TimePhrase`s that name a moment to
 * `{start, end, at, repeat, isToday, hasClockTime, hasDayPart}`.
 */
export function resolveTimes(phrases, options) {
  return phrases
    .filter(phrase => !phrase.isIgnored && !isNarration(phrase))
    .flatMap(phrase => {
      const at = resolveTimePhrase(phrase, options);
      return at === undefined ? [] : [createTime(phrase, at, options.now)];
    });
}
