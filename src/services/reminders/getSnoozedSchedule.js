import { addDays } from 'date-fns/addDays';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { getFollowingOccurrence } from './occurrences';

const SNOOZE_TOMORROW_HOUR = 9;

const SNOOZE_TARGETS = {
  hour(dueAt, now) {
    const start = Math.max(dueAt, now);
    // `startOfMinute` would jump back an hour while the end of daylight saving repeats one.
    return start - (start % millisecondsInMinute) + millisecondsInHour;
  },
  tomorrow: (dueAt, now) =>
    addDays(now, 1).setHours(SNOOZE_TOMORROW_HOUR, 0, 0, 0),
};

/**
 * The `dueAt` and `state` of `reminder` after a snooze. A snooze that would pass
 * the next repeat ends there, so that the rule loses no occurrence.
 *
 * @param {'hour'|'tomorrow'} duration
 * @returns {{dueAt: number, state: 'snoozed'|'scheduled'}}
 */
export function getSnoozedSchedule(reminder, duration, now) {
  const dueAt = SNOOZE_TARGETS[duration](reminder.dueAt, now);
  const nextRepeatAt = reminder.repeatRule
    ? getFollowingOccurrence(reminder, now)
    : Infinity;
  return dueAt < nextRepeatAt
    ? { dueAt, state: 'snoozed' }
    : { dueAt: nextRepeatAt, state: 'scheduled' };
}
