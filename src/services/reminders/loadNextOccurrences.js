import { reminderRepository } from '../../database/repositories/reminderRepository';
import { getCurrentDueAt, getFollowingOccurrence } from './occurrences';
import { MAX_SCHEDULED_COUNT } from './planNotifications';

/**
 * @typedef {object} Occurrence
 * @property {string} reminderId
 * @property {number} dueAt
 * @property {?object} repeatRule
 * @property {string} title
 * @property {string} summary
 */

/**
 * Stores the current `dueAt` of each open repeating reminder, and resolves with them.
 * It commits only when one has moved, so the sync that follows the commit writes nothing.
 */
export async function advanceRepeatingReminders(database, now) {
  const isOutdated = reminder =>
    getCurrentDueAt(reminder, now) !== reminder.dueAt;
  const reminders = await database.read(reminderRepository.listOpenRepeating);
  if (!reminders.some(isOutdated)) {
    return reminders;
  }
  return database.runInTransaction(async transaction => {
    const latestRows = await reminderRepository.listOpenRepeating(transaction);
    for (const reminder of latestRows.filter(isOutdated)) {
      await reminderRepository.update(transaction, reminder.id, {
        dueAt: getCurrentDueAt(reminder, now),
        state: 'scheduled',
      });
    }
    return reminderRepository.listOpenRepeating(transaction);
  });
}

/**
 * The next future occurrence of each reminder that could get a notification.
 *
 * @returns {Promise<Occurrence[]>}
 */
export async function loadNextOccurrences(database, now) {
  const repeating = await advanceRepeatingReminders(database, now);
  // One more than fits, to tell whether the schedule is complete.
  const nonRepeating = await database.read(connection =>
    reminderRepository.listOpenNonRepeatingAfter(
      connection,
      now,
      MAX_SCHEDULED_COUNT + 1,
    ),
  );
  return [...repeating, ...nonRepeating].map(reminder => ({
    reminderId: reminder.id,
    dueAt:
      reminder.dueAt > now
        ? reminder.dueAt
        : getFollowingOccurrence(reminder, now),
    repeatRule: reminder.repeatRule,
    title: reminder.title,
    summary: reminder.summary,
  }));
}
