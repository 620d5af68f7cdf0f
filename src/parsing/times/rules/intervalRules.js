import { WEEKDAY, WEEKDAYS } from '../calendarWords';
import { readDuration } from '../durations';
import { createIntervalTag } from '../timeFields';

// Repeats that a `RepeatRule` cannot hold. `resolveTimes` turns each into a series of reminders.

const FORTNIGHT_TAG = createIntervalTag({ weeks: 2 });

/** "every other week" */
function readEveryOtherUnit([unit]) {
  return { tags: [createIntervalTag({ [`${unit}s`]: 2 })] };
}

/** "every other Tuesday" */
function readEveryOtherWeekday([name]) {
  return { weekday: WEEKDAYS.get(name), tags: [FORTNIGHT_TAG] };
}

function readFortnightly() {
  return { tags: [FORTNIGHT_TAG] };
}

/** "every three months"; not "every ten minutes", which describes and does not schedule. */
function readEveryDuration(_groups, { tokens, startIndex }) {
  const length = readDuration(tokens, startIndex + 1);
  return length?.duration.seconds === 0
    ? { endIndex: length.endIndex, tags: [createIntervalTag(length.duration)] }
    : null;
}

export const INTERVAL_RULES = [
  { pattern: 'every other (day|week|month|year)', read: readEveryOtherUnit },
  { pattern: `every other ${WEEKDAY}`, read: readEveryOtherWeekday },
  { pattern: 'fortnightly|every fortnight', read: readFortnightly },
  { pattern: 'every [1-9]\\d?', read: readEveryDuration },
];
