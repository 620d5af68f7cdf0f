import { reminderRepository } from '../../database/repositories/reminderRepository';
import { filterCurrentNotifications } from './filterCurrentNotifications';
import { advanceRepeatingReminders } from './loadNextOccurrences';
import { parseNotificationId } from './notificationId';

/**
 * Returns the handler of the notifier's events. The system may call it with the app closed.
 *
 * @returns {(event: {type: 'delivered'|'press'|'done'|'snooze', id: string}) => Promise<void>}
 */
export function createNotificationHandler(
  dependencies,
  { edits, sync, store },
) {
  const { database, clock } = dependencies;
  // Android reports a tap that launches the app twice: as an event and as the launch notification.
  const pressedIds = new Set();

  async function requestNavigation(notificationId) {
    if (pressedIds.has(notificationId)) {
      return;
    }
    pressedIds.add(notificationId);
    const { reminderId } = parseNotificationId(notificationId);
    const reminder = await database.read(connection =>
      reminderRepository.findById(connection, reminderId),
    );
    store.setState({ pressedNoteId: reminder?.noteId ?? null });
  }

  const updatesByEventType = {
    delivered: reminderId =>
      database.runInTransaction(
        transaction => reminderRepository.markFired(transaction, reminderId),
        { isSilent: true },
      ),
    done: edits.completeReminder,
    snooze: reminderId => edits.snoozeReminder(reminderId, 'hour'),
  };

  /** Does nothing for an earlier occurrence, or a reminder that is no longer open. */
  async function updateReminder({ type, id }) {
    const now = clock.now();
    await advanceRepeatingReminders(database, now);
    const current = await filterCurrentNotifications(database, [{ id }], now);
    if (current.length > 0) {
      await updatesByEventType[type](parseNotificationId(id).reminderId);
    }
  }

  return async function handleEvent(event) {
    await dependencies.lifecycle.openStorage();
    if (event.type === 'press') {
      await requestNavigation(event.id);
    } else {
      await updateReminder(event).finally(sync.refillNotifications);
    }
  };
}
