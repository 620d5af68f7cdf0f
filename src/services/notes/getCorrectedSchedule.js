import { getNextOccurrence } from '../../utils/repeatRule';
import { resolveRepeatRule } from '../reminders/validateSchedule';

/** A repeat that the correction does not mention moves to the corrected time. */
function getCorrectedRule(reminder, changes) {
  if ('repeatRule' in changes) {
    return changes.repeatRule;
  }
  const { repeatRule } = reminder;
  return resolveRepeatRule(
    { dueAt: changes.dueAt, frequency: repeatRule?.frequency },
    repeatRule,
  );
}

/**
 * The columns to store for `reminder`, given the `changes` between two parses of its utterance.
 * A corrected time reopens a done or removed reminder only while that time is ahead.
 */
export function getCorrectedSchedule(reminder, changes, now) {
  if (!('dueAt' in changes || 'repeatRule' in changes)) {
    return changes;
  }
  const repeatRule = getCorrectedRule(reminder, changes);
  const firstDueAt = changes.dueAt ?? reminder.dueAt;
  const dueAt =
    repeatRule && firstDueAt <= now
      ? getNextOccurrence(repeatRule, now)
      : firstDueAt;
  const schedule = { ...changes, dueAt, repeatRule };
  return dueAt > now
    ? { ...schedule, state: 'scheduled', isDoneWithNote: false }
    : schedule;
}
