import { TASK_VERBS } from '../../intent/taskWording';
import { FUNCTION_WORDS, REMINDER_WORDS } from '../../tokens/vocabulary';
import { createWordSet } from '../../tokens/wordLists';
import {
  ALL_FIELDS,
  areCompatible,
  CLOCK_FIELDS,
  copyFields,
  DATE_FIELDS,
  DAY_PART_FIELDS,
  findTag,
  hasFields,
  hasTag,
  inheritFields,
  REPEAT_FIELDS,
  TAGS,
} from '../timeFields';

// Beyond this, two phrases are about different things.
const MAX_GAP_TOKENS = 20;
const LIST_CONNECTORS = createWordSet('and , at on again');
const CLAUSE_CONNECTORS = createWordSet('and then but also');
// Words that go on about the same event: "Dentist on Friday. It starts at 3."
const CONTINUATION_WORDS = new Set([
  ...REMINDER_WORDS,
  ...createWordSet(
    ', : set make put add schedule mark start starts starting begins time',
  ),
]);

function isContinuation(word) {
  return CONTINUATION_WORDS.has(word) || FUNCTION_WORDS.has(word);
}

/** Whether the words `gap` between two phrases open another task or event. */
function opensOtherTopic(gap) {
  if (gap.includes('.')) {
    return !gap.slice(gap.indexOf('.') + 1).every(isContinuation);
  }
  const words = gap.filter(word => word !== ',');
  if (CLAUSE_CONNECTORS.has(words[0])) {
    return !words.every(isContinuation);
  }
  return words.some(
    (word, index) =>
      TASK_VERBS.has(word) &&
      !isContinuation(word) &&
      CLAUSE_CONNECTORS.has(words[index - 1]),
  );
}

function hasDays(phrase) {
  return (
    hasFields(phrase, DATE_FIELDS) ||
    findTag(phrase, ['daily', 'weekdays']) !== undefined
  );
}

function hasTimeOfDay(phrase) {
  return hasFields(phrase, CLOCK_FIELDS) || hasFields(phrase, DAY_PART_FIELDS);
}

/** "next week" and "on Tuesday" */
function isWeekAndWeekday(left, right) {
  return (
    [left, right].every(
      phrase =>
        !phrase.start.isCertain('month') && !phrase.start.isCertain('day'),
    ) &&
    left.start.isCertain('weekday') !== right.start.isCertain('weekday') &&
    [left, right].every(phrase => hasFields(phrase, DATE_FIELDS))
  );
}

/** "on May 6 at the clinic at 11 a.m."; not "at 5 about tomorrow's meeting". */
function isOneMoment(left, right, gap) {
  const isComplementary =
    !(hasDays(left) && hasDays(right)) || isWeekAndWeekday(left, right);
  return (
    isComplementary &&
    !right.text.endsWith("'s") &&
    !opensOtherTopic(gap) &&
    areCompatible(left, right)
  );
}

/** "Monday, Tuesday", "8am and 8pm"; not "at 6, tomorrow at 9". */
function isList(left, right, gap) {
  const areAlike = /^\d/.test(left.text) === /^\d/.test(right.text);
  return (
    gap.every(word => LIST_CONNECTORS.has(word)) &&
    (areAlike || gap.includes('and'))
  );
}

function shareBetween(left, right, gap) {
  if (isOneMoment(left, right, gap)) {
    ALL_FIELDS.forEach(fields => {
      copyFields(left, right, fields);
      copyFields(right, left, fields);
    });
  } else if (isList(left, right, gap)) {
    // "every Monday and Thursday at 6", "at 8am and 8pm tomorrow"
    inheritFields(
      right,
      left,
      right.start.isCertain('year') ? [] : [DATE_FIELDS, REPEAT_FIELDS],
    );
    inheritFields(
      left,
      right,
      hasTimeOfDay(left) ? [DATE_FIELDS, REPEAT_FIELDS] : ALL_FIELDS,
    );
  } else if (!gap.includes('.') && !hasDays(right)) {
    // "tomorrow gym at 7 and dentist at 3"
    inheritFields(right, left, [DATE_FIELDS, REPEAT_FIELDS]);
  }
}

/**
 * Completes each phrase from its neighbors. A date and a time that other words separate
 * end up equal, and so make one reminder while each keeps its own span.
 */
export function shareFields(phrases, tokenText) {
  const candidates = phrases.filter(
    phrase =>
      !hasTag(phrase, TAGS.ignored) &&
      !phrase.start.isCertain('timezoneOffset'),
  );
  const pairs = candidates
    .slice(1)
    .map((right, index) => {
      const left = candidates[index];
      return { left, right, gap: tokenText.getWordsBetween(left, right) };
    })
    .filter(
      ({ left, right, gap }) =>
        gap.length <= MAX_GAP_TOKENS &&
        hasTag(left, TAGS.past) === hasTag(right, TAGS.past),
    );
  // The second, backward pass carries the time of "Monday, Tuesday and Friday at 6" to Monday.
  for (const { left, right, gap } of [...pairs, ...[...pairs].reverse()]) {
    shareBetween(left, right, gap);
  }
  return phrases;
}
