import { getFollowingOccurrence } from '../../services/reminders/occurrences';
import { getNextOccurrence } from '../../utils/repeatRule';

/**
 * The time that the reminder sheet opens with. For a repeating reminder it is a
 * future time of the rule, so that saving after a snooze does not shift the rule.
 */
export function getInitialDueAt(reminder, { now, defaultReminderHour }) {
  if (!reminder) {
    const rule = { frequency: 'daily', hour: defaultReminderHour, minute: 0 };
    return getNextOccurrence(rule, now);
  }
  const isSnoozedOrDue = reminder.state === 'snoozed' || reminder.dueAt <= now;
  return reminder.repeatRule && isSnoozedOrDue
    ? getFollowingOccurrence(reminder, now)
    : reminder.dueAt;
}
