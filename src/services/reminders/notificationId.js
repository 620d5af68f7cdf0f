const SEPARATOR = '@';

/** The id of the notification for one occurrence of a reminder. It is derived, and never stored. */
export function createNotificationId(reminderId, dueAt) {
  return `${reminderId}${SEPARATOR}${dueAt}`;
}

/** @returns {{reminderId: string, dueAt: number}} */
export function parseNotificationId(notificationId) {
  const [reminderId, dueAt] = notificationId.split(SEPARATOR);
  return { reminderId, dueAt: Number(dueAt) };
}
