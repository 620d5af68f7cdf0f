import { createWordMap } from '../tokens/wordLists';

/** Month numbers as chrono counts them, from 1. */
export const MONTHS = createWordMap([
  [1, 'january jan'],
  [2, 'february feb'],
  [3, 'march mar'],
  [4, 'april apr'],
  [5, 'may'],
  [6, 'june jun'],
  [7, 'july jul'],
  [8, 'august aug'],
  [9, 'september sept sep'],
  [10, 'october oct'],
  [11, 'november nov'],
  [12, 'december dec'],
]);

export const WEEKDAYS = createWordMap([
  [0, 'sunday sun'],
  [1, 'monday'],
  [2, 'tuesday'],
  [3, 'wednesday wed'],
  [4, 'thursday'],
  [5, 'friday'],
  [6, 'saturday sat'],
]);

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
