import { millisecondsInDay } from 'date-fns/constants';
import { filterCurrentNotifications } from './filterCurrentNotifications';
import { parseNotificationId } from './notificationId';
import { MAX_SCHEDULED_COUNT, planNotifications } from './planNotifications';

/** An alert later than this is no longer useful, and Today lists its reminder as overdue. */
const MAX_DELIVERY_DELAY_MS = millisecondsInDay;

/** A due alarm that is set again, after a rename or a force stop, needs a future time. */
const RETRY_DELAY_MS = 5000;

function isAwaitingDelivery(notificationId, now) {
  const delayMs = now - parseNotificationId(notificationId).dueAt;
  return delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
}

const getId = notification => notification.id;

/** Makes the system's scheduled and delivered notifications match the reminders. */
export function createSystemSchedule({ notifier, database, clock }) {
  /** What this process has scheduled, as JSON by notification id. */
  const requestsById = new Map();

  /** Continues after a failure, so that one notification cannot block the rest. Resolves with the errors. */
  async function scheduleChanged(planned, { scheduledIds, isExact }) {
    const failures = [];
    for (const { id, dueAt, title, body } of planned) {
      const request = JSON.stringify([title, body, isExact]);
      const isUpToDate =
        scheduledIds.includes(id) && requestsById.get(id) === request;
      // The time can pass during a sync, and the notifier rejects a past one.
      if (!isUpToDate && dueAt > clock.now()) {
        try {
          await notifier.schedule(id, dueAt, title, { body, isExact });
          requestsById.set(id, request);
        } catch (error) {
          failures.push(error);
        }
      }
    }
    return failures;
  }

  async function cancelExcept(existingIds, keptNotifications) {
    const keptIds = new Set(keptNotifications.map(getId));
    for (const id of existingIds.filter(other => !keptIds.has(other))) {
      await notifier.cancel(id);
    }
    for (const id of requestsById.keys()) {
      if (!keptIds.has(id)) {
        requestsById.delete(id);
      }
    }
  }

  /**
   * @returns {Promise<{dueNotifications: object[], failures: Error[]}>} `dueNotifications`
   *   are those left in the tray, and the inexact alarms that are due but not yet delivered.
   */
  async function reconcile(nextOccurrences, { now, isExact }) {
    const scheduledIds = await notifier.listScheduledIds();
    const delivered = await notifier.listDelivered();
    const deliveredIds = delivered.map(getId);
    const delayed = scheduledIds
      .filter(id => isAwaitingDelivery(id, now) && !deliveredIds.includes(id))
      .map(id => ({ id }));

    const keptDelayed = await filterCurrentNotifications(
      database,
      delayed,
      now,
    );
    const keptDelivered = await filterCurrentNotifications(
      database,
      delivered,
      now,
    );
    const dueNotifications = [...keptDelayed, ...keptDelivered];
    const planned = planNotifications(nextOccurrences, {
      slotCount: MAX_SCHEDULED_COUNT - keptDelayed.length,
      canRunOut: !notifier.reportsBackgroundDelivery,
    });

    await cancelExcept(
      [...scheduledIds, ...deliveredIds],
      [...dueNotifications, ...planned],
    );
    const retries = keptDelayed.map(notification => ({
      ...notification,
      dueAt: clock.now() + RETRY_DELAY_MS,
    }));
    const failures = await scheduleChanged([...retries, ...planned], {
      scheduledIds,
      isExact,
    });
    return { dueNotifications, failures };
  }

  return { reconcile, clearCache: () => requestsById.clear() };
}
