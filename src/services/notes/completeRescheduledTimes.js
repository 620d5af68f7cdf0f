import { set } from 'date-fns/set';
import { findReplacedReminder } from './supersededRows';

/** A time that the user has since edited, snoozed or completed stays where it is. */
const isUnchangedPartialTime = ({ statedFields, state, isUserEdited }) =>
  statedFields !== null && state === 'scheduled' && !isUserEdited;

function getCompletedDueAt(reminder, earlierReminders) {
  const replaced = findReplacedReminder(earlierReminders, reminder);
  if (!replaced) {
    return reminder.originalDueAt;
  }
  const dueAt = set(replaced.dueAt, reminder.statedFields).getTime();
  return dueAt > reminder.createdAt ? dueAt : reminder.originalDueAt;
}

/**
 * "Moved to Friday" keeps the hour of the reminder that it replaces, and "moved to 3"
 * keeps its day. With nothing to replace, as after a split, the time is as it was parsed.
 *
 * @param {object[]} reminders A note's, oldest first.
 * @returns {object[]} The same reminders, with those times in `dueAt`.
 */
export function completeRescheduledTimes(reminders) {
  const completed = [];
  for (const reminder of reminders) {
    completed.push(
      isUnchangedPartialTime(reminder)
        ? { ...reminder, dueAt: getCompletedDueAt(reminder, completed) }
        : reminder,
    );
  }
  return completed;
}
