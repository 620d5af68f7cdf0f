import { reminderRepository } from '../../database/repositories/reminderRepository';
import { parseNotificationId } from './notificationId';
import { isCurrentOccurrence } from './occurrences';
import { getNotificationText } from './planNotifications';

/**
 * Keeps the notifications that stand for the current occurrence of an open
 * reminder. One that has a `title` must also have its note's.
 *
 * @param {{id: string, title?: string}[]} notifications
 * @returns {Promise<{id: string, title: string, body: string}[]>}
 */
export async function filterCurrentNotifications(database, notifications, now) {
  if (notifications.length === 0) {
    return [];
  }
  const reminderIds = notifications.map(
    ({ id }) => parseNotificationId(id).reminderId,
  );
  const reminders = await database.read(connection =>
    reminderRepository.listOpenByIds(connection, reminderIds),
  );
  return notifications.flatMap(({ id, title }) => {
    const { reminderId, dueAt } = parseNotificationId(id);
    const reminder = reminders.find(row => row.id === reminderId);
    const isCurrent =
      reminder !== undefined &&
      isCurrentOccurrence(reminder, dueAt, now) &&
      (title === undefined || title === reminder.title);
    return isCurrent ? [{ id, ...getNotificationText(reminder) }] : [];
  });
}
