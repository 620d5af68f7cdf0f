/** Android's limit in Notifee. */
const MAX_TRIGGER_COUNT = 50;

/**
 * A notifier with Notifee's awkward parts: it rejects a past time, reports "not
 * allowed" before the first request, and keeps listing an alarm that will never fire.
 */
export function createFakeNotifier({ clock, deviceLog }) {
  const triggers = new Map();
  const armedIds = new Set();
  const tray = new Map();
  const calls = [];
  const permission = { isAllowed: false, isExact: true };
  let isRequestGranted = true;
  let scheduleFailureCount = 0;
  let launchNotificationId = null;
  let handleEvent = async () => {};

  const nativeMethods = {
    permission: () => ({ ...permission }),
    requestPermission() {
      deviceLog.record('requestNotificationPermission', isRequestGranted);
      permission.isAllowed = isRequestGranted;
    },
    schedule(id, dueAt, title, { body, isExact }) {
      if (dueAt <= clock.now()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      if (scheduleFailureCount > 0) {
        scheduleFailureCount -= 1;
        throw new Error(`Could not schedule notification ${id}`);
      }
      if (!triggers.has(id) && triggers.size >= MAX_TRIGGER_COUNT) {
        throw new Error(`More than ${MAX_TRIGGER_COUNT} triggers`);
      }
      triggers.set(id, { id, dueAt, title, body, isExact });
      if (permission.isExact || !isExact) {
        armedIds.add(id);
      }
    },
    cancel(id) {
      triggers.delete(id);
      armedIds.delete(id);
      tray.delete(id);
    },
    listScheduledIds: () => [...triggers.keys()],
    listDelivered: () => [...tray.values()],
    getLaunchNotificationId: () => launchNotificationId,
    openNotificationSettings: () =>
      deviceLog.record('openSettings', 'notifications'),
    openAlarmSettings: () => deviceLog.record('openSettings', 'alarms'),
  };

  const recordedMethods = Object.entries(nativeMethods).map(
    ([name, method]) => [
      name,
      async (...parameters) => {
        calls.push(name);
        return method(...parameters);
      },
    ],
  );

  const listScheduled = () =>
    [...triggers.values()].sort((first, second) => first.dueAt - second.dueAt);

  const notifier = {
    ...Object.fromEntries(recordedMethods),
    /** Set it to false to behave as iOS does with the app closed. */
    reportsBackgroundDelivery: true,
    setEventHandler(handler) {
      handleEvent = handler;
    },

    /** The scheduled notifications, earliest first. */
    listScheduled,
    /** Returns the names of the native calls since the last `takeCalls`. */
    takeCalls: () => calls.splice(0),

    /** Fires the alarms whose time has come. Until then they count as delayed. */
    async deliverDue() {
      const due = listScheduled().filter(
        ({ id, dueAt }) => armedIds.has(id) && dueAt <= clock.now(),
      );
      for (const { id, title, body } of due) {
        nativeMethods.cancel(id);
        if (permission.isAllowed) {
          tray.set(id, { id, title });
          deviceLog.record('notification', `${title}: ${body}`);
        }
      }
      if (notifier.reportsBackgroundDelivery) {
        await Promise.all(
          due.map(({ id }) => handleEvent({ type: 'delivered', id })),
        );
      }
    },
    /** @param {'press'|'done'|'snooze'} type */
    pressNotification(id, type = 'press') {
      tray.delete(id);
      return handleEvent({ type, id });
    },
    setLaunchNotificationId(id) {
      launchNotificationId = id;
    },
    /** The user's choice, in the system settings and in any later dialog. */
    setAllowed(isAllowed) {
      isRequestGranted = isAllowed;
      permission.isAllowed = isAllowed;
    },
    setExactAlarmsAllowed(isExact) {
      permission.isExact = isExact;
      if (!isExact) {
        listScheduled()
          .filter(trigger => trigger.isExact)
          .forEach(({ id }) => armedIds.delete(id));
      }
    },
    forceStop: () => armedIds.clear(),
    failSchedules(count) {
      scheduleFailureCount = count;
    },
  };
  return notifier;
}
