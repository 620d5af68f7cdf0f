import { lightFormat } from 'date-fns/lightFormat';
import { createTestServices } from './createTestServices';

/** `createTestServices` with the notification handler registered, as an entry file does. AI is off, so titles are as typed. */
export async function createReminderServices(options) {
  const services = await createTestServices({
    settings: { aiEnabled: false },
    ...options,
  });
  services.reminders.registerBackgroundHandlers();
  return services;
}

/**
 * Creates a note with one hand-added reminder, and resolves with the reminder.
 *
 * @param {string|number} time A local ISO time or epoch milliseconds.
 */
export async function createReminder(
  services,
  time,
  { title = 'Call the vet', frequency } = {},
) {
  const { noteId } = await services.capture.captureNote({
    text: title,
    source: 'keyboard',
  });
  const dueAt = new Date(time).getTime();
  await services.reminders.addReminder(noteId, { dueAt, frequency });
  const note = await services.notes.getNote(noteId);
  return note.reminders[0];
}

/** Syncs, moves the clock to `time`, fires what is due, and resolves with the tray. */
export async function deliverAt(services, time) {
  await services.reminders.syncNotifications();
  services.clock.setTime(time);
  await services.notifier.deliverDue();
  return services.notifier.listDelivered();
}

const formatDueTime = ({ dueAt }) => lightFormat(dueAt, "yyyy-MM-dd'T'HH:mm");

/** The local due times of the first page of open reminders. */
export async function listDueTimes(services) {
  const { items } = await services.reminders.listReminders();
  return items.map(formatDueTime);
}

/** The local times of the scheduled notifications. */
export function listScheduledTimes(services) {
  return services.notifier.listScheduled().map(formatDueTime);
}

/** The argument of `addReminder` and `updateReminder` for a local ISO `time`. */
export function createReminderInput(time, frequency) {
  return { dueAt: Date.parse(time), frequency };
}
