import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { createStore } from 'zustand/vanilla';
import { reminderRepository } from '../../database/repositories/reminderRepository';
import { createNotificationHandler } from './createNotificationHandler';
import { createNotificationSync } from './createNotificationSync';
import { createReminderEdits } from './createReminderEdits';

/** Rows in Home's Today strip. */
const SUMMARY_ROW_COUNT = 5;

/** Advances repeats when no delivery is reported, and retries a failed sync. */
const SYNC_INTERVAL_MS = millisecondsInMinute;

/**
 * @typedef {object} RemindersState
 * @property {'notificationsOff'|'exactAlarmsOff'|'schedulingFailed'|null} warning
 * @property {?string} pressedNoteId The note of a tapped notification, until navigation takes it.
 */

/** Reads and changes reminders, and keeps the system's notifications in step with them. */
export function createRemindersService(dependencies) {
  const { database, clock, notifier, appState, errors } = dependencies;
  const store = createStore(() => ({ warning: null, pressedNoteId: null }));
  const edits = createReminderEdits(dependencies);
  const sync = createNotificationSync(dependencies, store);
  const handleEvent = createNotificationHandler(dependencies, {
    edits,
    sync,
    store,
  });

  /** How many reminders are overdue or due today, and the earliest of them. */
  function getDueSummary() {
    const tomorrow = startOfDay(addDays(clock.now(), 1)).getTime();
    return database.read(async connection => ({
      count: await reminderRepository.countOpenBefore(connection, tomorrow),
      reminders: await reminderRepository.listOpenBefore(
        connection,
        tomorrow,
        SUMMARY_ROW_COUNT,
      ),
    }));
  }

  function registerBackgroundHandlers() {
    notifier.setEventHandler(event =>
      errors.runInBackground(
        () => handleEvent(event),
        'That reminder couldn’t be updated.',
      ),
    );
  }

  async function openLaunchNotification() {
    const id = await notifier.getLaunchNotificationId();
    if (id) {
      await handleEvent({ type: 'press', id });
    }
  }

  function start() {
    errors.runInBackground(openLaunchNotification, 'That note didn’t open.');
    sync.rescheduleNotifications();
    const timer = setInterval(sync.syncNotifications, SYNC_INTERVAL_MS);
    const stopFunctions = [
      database.onCommit(sync.syncNotifications),
      appState.onForeground(sync.rescheduleNotifications),
      () => clearInterval(timer),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  return {
    ...edits,
    store,
    /** One page of open reminders, earliest first: `{items, nextCursor}`. */
    listReminders: cursor =>
      database.read(connection =>
        reminderRepository.listOpenPage(connection, cursor),
      ),
    getDueSummary,
    syncNotifications: sync.syncNotifications,
    rescheduleNotifications: sync.rescheduleNotifications,
    clearPressedNote: () => store.setState({ pressedNoteId: null }),
    registerBackgroundHandlers,
    start,
  };
}
