import { Mutex } from 'async-mutex';
import {
  createNotificationPermission,
  getPermissionWarning,
} from './createNotificationPermission';
import { createSystemSchedule } from './createSystemSchedule';
import { filterCurrentNotifications } from './filterCurrentNotifications';
import { loadNextOccurrences } from './loadNextOccurrences';

const FAILURE_MESSAGE = 'A reminder was saved, but its alert couldn’t be set.';

/**
 * Runs one reconciliation at a time, and none while the reminders are unchanged.
 * No function rejects: a failure becomes the `warning` of `store`, and the next sync retries.
 */
export function createNotificationSync(dependencies, store) {
  const { database, clock, errors } = dependencies;
  const systemSchedule = createSystemSchedule(dependencies);
  const notificationPermission = createNotificationPermission(dependencies);
  const mutex = new Mutex();
  let queuedSync = null;
  /** What the last successful reconciliation saw, or null when the next sync must reconcile. */
  let snapshot = null;

  async function matchesSnapshot(nextOccurrences, now) {
    if (snapshot?.occurrencesJson !== JSON.stringify(nextOccurrences)) {
      return false;
    }
    const { dueNotifications } = snapshot;
    const current = await filterCurrentNotifications(
      database,
      dueNotifications,
      now,
    );
    return current.length === dueNotifications.length;
  }

  async function requestPermission() {
    await notificationPermission.requestPermission();
    await rescheduleNotifications();
  }

  async function runSync() {
    const now = clock.now();
    const nextOccurrences = await loadNextOccurrences(database, now);
    if (await matchesSnapshot(nextOccurrences, now)) {
      return;
    }
    const hasReminders = nextOccurrences.length > 0;
    const permission = await notificationPermission.getStatus();
    if (hasReminders && permission.canRequest) {
      // Not awaited, so that a dialog that never reports back cannot block every later sync.
      errors.runInBackground(requestPermission, FAILURE_MESSAGE);
    }
    const { dueNotifications, failures } = await systemSchedule.reconcile(
      nextOccurrences,
      { now, isExact: permission.isExact },
    );
    // Without permission the system may refuse to schedule, which the warning covers.
    if (failures.length > 0 && permission.isAllowed) {
      throw failures[0];
    }
    snapshot = {
      occurrencesJson: JSON.stringify(nextOccurrences),
      dueNotifications,
    };
    store.setState({ warning: getPermissionWarning(permission, hasReminders) });
  }

  function recordFailure(error) {
    snapshot = null;
    if (store.getState().warning === 'schedulingFailed') {
      errors.logError(error);
    } else {
      store.setState({ warning: 'schedulingFailed' });
      errors.reportError(error, FAILURE_MESSAGE);
    }
  }

  /** Calls that arrive before a queued sync starts share it. */
  function syncNotifications() {
    queuedSync ??= mutex.runExclusive(() => {
      queuedSync = null;
      return runSync().catch(recordFailure);
    });
    return queuedSync;
  }

  /** Reconciles even if no reminder changed: a delivery frees a slot. */
  async function refillNotifications() {
    await mutex.runExclusive(() => {
      snapshot = null;
    });
    await syncNotifications();
  }

  /** Schedules everything again: a force stop or revoked permission clears alarms but leaves their ids listed. */
  async function rescheduleNotifications() {
    await mutex.runExclusive(systemSchedule.clearCache);
    await refillNotifications();
  }

  return { syncNotifications, refillNotifications, rescheduleNotifications };
}
