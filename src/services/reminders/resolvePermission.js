/** Android reports "denied" before the first request too, so the request itself is recorded. */
const REQUESTED_STORAGE_KEY = 'hasRequestedNotificationPermission';

/**
 * Reads the notification permission, and asks for it once, with the first reminder.
 *
 * @returns {Promise<{isAllowed: boolean, isExact: boolean, wasRequested: boolean}>}
 */
export async function resolvePermission(
  { notifier, keyValueStore, appState },
  hasReminders,
) {
  const permission = await notifier.permission();
  const wasRequested =
    (await keyValueStore.getItem(REQUESTED_STORAGE_KEY)) !== null;
  const shouldRequest =
    hasReminders &&
    !permission.isAllowed &&
    !wasRequested &&
    !appState.isInBackground();
  if (!shouldRequest) {
    return { ...permission, wasRequested };
  }
  await notifier.requestPermission();
  await keyValueStore.setItem(REQUESTED_STORAGE_KEY, 'true');
  return { ...(await notifier.permission()), wasRequested: true };
}

/** @returns {'notificationsOff'|'exactAlarmsOff'|null} */
export function getPermissionWarning(permission, hasReminders) {
  if (!permission.isAllowed) {
    return permission.wasRequested ? 'notificationsOff' : null;
  }
  return hasReminders && !permission.isExact ? 'exactAlarmsOff' : null;
}
