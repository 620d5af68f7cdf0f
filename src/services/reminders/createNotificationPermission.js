/** Android reports "denied" before the first request too, so the request itself is recorded. */
const REQUESTED_STORAGE_KEY = 'hasRequestedNotificationPermission';

/** Reads the notification permission, and asks for it once. */
export function createNotificationPermission({
  notifier,
  keyValueStore,
  appState,
}) {
  let isRequesting = false;

  /** @returns {Promise<{isAllowed: boolean, isExact: boolean, wasRequested: boolean, canRequest: boolean}>} */
  async function getStatus() {
    const canShowDialog = !isRequesting && !appState.isInBackground();
    const { isAllowed, isExact } = await notifier.permission();
    const wasRequested =
      (await keyValueStore.getItem(REQUESTED_STORAGE_KEY)) !== null;
    const canRequest = canShowDialog && !isAllowed && !wasRequested;
    return { isAllowed, isExact, wasRequested, canRequest };
  }

  async function requestPermission() {
    isRequesting = true;
    try {
      await notifier.requestPermission();
      await keyValueStore.setItem(REQUESTED_STORAGE_KEY, 'true');
    } finally {
      isRequesting = false;
    }
  }

  return { getStatus, requestPermission };
}

/** @returns {'notificationsOff'|'exactAlarmsOff'|null} */
export function getPermissionWarning(permission, hasReminders) {
  if (!permission.isAllowed) {
    return permission.wasRequested ? 'notificationsOff' : null;
  }
  return hasReminders && !permission.isExact ? 'exactAlarmsOff' : null;
}
