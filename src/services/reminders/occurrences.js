import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { getNextOccurrence } from '../../utils/repeatRule';

/** Every zone from Hawaii to New Zealand has its midnight less than a day after this offset's. */
const EASTERNMOST_UTC_OFFSET_MS = 13 * millisecondsInHour;

/** The first occurrence of `rule` at or after `timestamp`. */
export function getFirstOccurrence(rule, timestamp) {
  return getNextOccurrence(rule, timestamp - 1);
}

/** True when `rule` has an occurrence at `timestamp` in the current time zone. */
export function isOccurrence(rule, timestamp) {
  return getFirstOccurrence(rule, timestamp) === timestamp;
}

/** The future occurrence that follows a repeating reminder's current one. */
export function getFollowingOccurrence({ repeatRule, dueAt }, now) {
  return getNextOccurrence(repeatRule, Math.max(dueAt, now));
}

/** Moves an occurrence that was computed in another time zone to the same date in the current one. */
function localizeOccurrence(rule, timestamp) {
  if (isOccurrence(rule, timestamp)) {
    return timestamp;
  }
  const timeOfDayMs =
    rule.hour * millisecondsInHour + rule.minute * millisecondsInMinute;
  const date = new Date(timestamp - timeOfDayMs + EASTERNMOST_UTC_OFFSET_MS);
  const localMidnight = new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
  );
  return getFirstOccurrence(rule, localMidnight.getTime());
}

/**
 * The `dueAt` that a repeating reminder should have at `now`: in the current time
 * zone, and at the latest of its missed occurrences, so that it shows once.
 */
export function getCurrentDueAt({ repeatRule, dueAt, state }, now) {
  let current =
    state === 'snoozed' ? dueAt : localizeOccurrence(repeatRule, dueAt);
  while (current < now) {
    const next = getNextOccurrence(repeatRule, current);
    if (next > now) {
      break;
    }
    current = next;
  }
  return current;
}

/** True when a notification that was scheduled for `timestamp` stands for the reminder's `dueAt`. */
export function isCurrentOccurrence({ repeatRule, dueAt }, timestamp, now) {
  if (timestamp === dueAt) {
    return true;
  }
  // After a zone change, iOS delivers at the local time, under the previous zone's timestamp.
  return (
    repeatRule !== null &&
    dueAt <= now &&
    localizeOccurrence(repeatRule, timestamp) === dueAt
  );
}
