import { matchExtraHalf } from '../tokens/numberWords';
import { getWord } from '../tokens/tokenQueries';
import { createPhraseMatcher, createWordMap } from '../tokens/wordLists';

// Days and months follow the calendar, so they are kept apart from seconds.
const UNITS = createWordMap([
  [{ field: 'seconds', size: 1 }, 'seconds sec secs'],
  [{ field: 'seconds', size: 60 }, 'minute minutes min mins m'],
  [{ field: 'seconds', size: 3600 }, 'hour hours hr hrs h'],
  [{ field: 'days', size: 1 }, "day days day's"],
  [{ field: 'days', size: 7 }, "week weeks week's wk wks"],
  [{ field: 'days', size: 14 }, 'fortnight'],
  [{ field: 'months', size: 1 }, "month months month's"],
  [{ field: 'months', size: 12 }, "year years year's yr yrs"],
]);

const matchCountPhrase = createPhraseMatcher([
  [0.25, 'a quarter of an, quarter of an, a quarter'],
  [0.5, 'half an, half a, a half, half, 1/2, 1/2 an, ½'],
  [0.75, '3 quarters of an'],
  [1, 'a, an, another'],
  [2, 'a couple of, a couple, couple of'],
  [3, 'a few'],
]);

const COUNT = /^\d{1,3}(?:[-.]\d\d?)?$/;

/** A range counts as its start: "5-10", "two or three". */
function readCount(tokens, index) {
  const phrase = matchCountPhrase(tokens, index);
  const word = getWord(tokens, index);
  if (phrase || !COUNT.test(word)) {
    return (
      phrase && { value: phrase.value, endIndex: index + phrase.words.length }
    );
  }
  const isRange =
    ['or', 'to'].includes(getWord(tokens, index + 1)) &&
    COUNT.test(getWord(tokens, index + 2));
  return { value: parseFloat(word), endIndex: index + (isRange ? 3 : 1) };
}

/** "ten minutes", "two and a half hours", "an hour and a half" */
function readTerm(tokens, index) {
  const count = readCount(tokens, index);
  if (!count) {
    return null;
  }
  const halfBefore = matchExtraHalf(tokens, count.endIndex);
  const unitIndex = count.endIndex + (halfBefore?.words.length ?? 0);
  const unit = UNITS.get(getWord(tokens, unitIndex));
  if (!unit) {
    return null;
  }
  const halfAfter = matchExtraHalf(tokens, unitIndex + 1);
  const total = count.value + ((halfBefore ?? halfAfter)?.value ?? 0);
  return {
    field: unit.field,
    amount: Math.round(total * unit.size),
    endIndex: unitIndex + 1 + (halfAfter?.words.length ?? 0),
  };
}

/**
 * Reads a length of time of one or two terms ("1 hour and 20 minutes") at `tokens[index]`.
 *
 * @returns {{duration: {months: number, days: number, seconds: number}, endIndex: number}|null}
 */
export function readDuration(tokens, index) {
  const first = readTerm(tokens, index);
  if (!first) {
    return null;
  }
  const second = readTerm(
    tokens,
    first.endIndex + (getWord(tokens, first.endIndex) === 'and' ? 1 : 0),
  );
  const duration = {
    months: 0,
    days: 0,
    seconds: 0,
    [first.field]: first.amount,
  };
  // "20 minutes a day" is a rate, not a sum.
  if (!second || ['a', 'an'].includes(getWord(tokens, first.endIndex))) {
    return { duration, endIndex: first.endIndex };
  }
  duration[second.field] += second.amount;
  return { duration, endIndex: second.endIndex };
}

/** Multiplies each field of a date-fns `duration` by `factor`. */
export function scaleDuration(duration, factor) {
  return Object.fromEntries(
    Object.entries(duration).map(([field, amount]) => [field, amount * factor]),
  );
}
