import { parseWordList } from '../tokens/wordLists';

export const MONTH_NAMES = parseWordList(`
  january february march april may june july august september october november december
`);
export const WEEKDAY_NAMES = parseWordList(
  'sunday monday tuesday wednesday thursday friday saturday',
);

/** Returns `[word, number]` pairs for each of `names` and for its first three letters. */
function numberNames(names, firstNumber) {
  return names.flatMap((name, index) => [
    [name, firstNumber + index],
    [name.slice(0, 3), firstNumber + index],
  ]);
}

/** Month and weekday numbers as chrono counts them: January is 1, and Sunday is 0. */
export const MONTHS = new Map([...numberNames(MONTH_NAMES, 1), ['sept', 9]]);
export const WEEKDAYS = new Map(numberNames(WEEKDAY_NAMES, 0));

/** The hour that each part of the day means when no clock time is given. */
export const DAY_PART_HOURS = {
  morning: 9,
  afternoon: 15,
  evening: 18,
  night: 20,
};
export const DAY_PARTS = Object.keys(DAY_PART_HOURS);

// Pattern fragments, each with one capture group.
export const MONTH = `(${[...MONTHS.keys()].join('|')})`;
export const WEEKDAY = `(${[...WEEKDAYS.keys()].join('|')})`;
export const DAY_PART = `(${DAY_PARTS.join('|')})`;

/** Whether `word` names a day still to come. */
export function isDayWord(word) {
  return word === 'tomorrow' || word === 'tonight' || WEEKDAYS.has(word);
}

export function isCalendarWord(word) {
  return MONTHS.has(word) || WEEKDAYS.has(word) || DAY_PARTS.includes(word);
}
