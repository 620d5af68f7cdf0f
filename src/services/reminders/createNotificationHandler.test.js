import {
  createReminder,
  createReminderServices,
  deliverAt,
  listDueTimes,
  listScheduledTimes,
} from '../../../test/helpers/reminders';
import { createServices } from '../createServices';

let services;

beforeEach(async () => {
  services = await createReminderServices({ now: '2027-01-13T10:00' });
});

const getPressedNoteId = () =>
  services.reminders.store.getState().pressedNoteId;

describe('a single reminder delivered at 15:00', () => {
  let reminder;
  let notification;

  beforeEach(async () => {
    reminder = await createReminder(services, '2027-01-13T15:00');
    [notification] = await deliverAt(services, '2027-01-13T15:00');
  });

  test('is marked as fired', async () => {
    const note = await services.notes.getNote(reminder.noteId);

    expect(note.reminders).toMatchObject([{ state: 'fired' }]);
  });

  test('Done works in a process that has not opened storage', async () => {
    const headless = createServices({
      adapters: services,
      config: services.config,
    });
    headless.reminders.registerBackgroundHandlers();

    await services.notifier.pressNotification(notification.id, 'done');

    expect(await listDueTimes(headless)).toEqual([]);
  });

  test('Snooze schedules it an hour from now', async () => {
    services.clock.setTime('2027-01-13T15:20');

    await services.notifier.pressNotification(notification.id, 'snooze');

    expect(listScheduledTimes(services)).toEqual(['2027-01-13T16:20']);
  });

  test('Snooze does not reopen it once it is done', async () => {
    await services.reminders.completeReminder(reminder.id);

    await services.notifier.pressNotification(notification.id, 'snooze');

    expect(await listDueTimes(services)).toEqual([]);
  });

  test('a tap asks for its note', async () => {
    await services.notifier.pressNotification(notification.id);

    expect(getPressedNoteId()).toBe(reminder.noteId);
  });

  test('a tap that is reported twice asks once', async () => {
    await services.notifier.pressNotification(notification.id);
    services.reminders.clearPressedNote();

    await services.notifier.pressNotification(notification.id);

    expect(getPressedNoteId()).toBeNull();
  });

  test.each(['press', 'done', 'snooze'])(
    '%s after its note was deleted does nothing',
    async type => {
      await services.notes.deleteNote(reminder.noteId);
      const showMessage = jest.fn();
      services.errors.onMessage(showMessage);

      await services.notifier.pressNotification(notification.id, type);

      expect(getPressedNoteId()).toBeNull();
      expect(showMessage).not.toHaveBeenCalled();
    },
  );
});

describe('a daily reminder first delivered on 14 January at 8:00', () => {
  let firstNotification;

  beforeEach(async () => {
    await createReminder(services, '2027-01-14T08:00', { frequency: 'daily' });
    [firstNotification] = await deliverAt(services, '2027-01-14T08:00');
  });

  test('Done completes that occurrence only', async () => {
    await services.notifier.pressNotification(firstNotification.id, 'done');

    expect(await listDueTimes(services)).toEqual(['2027-01-15T08:00']);
  });

  test('Snooze does not shift the rule', async () => {
    await services.notifier.pressNotification(firstNotification.id, 'snooze');

    expect(listScheduledTimes(services).slice(0, 3)).toEqual([
      '2027-01-14T09:00',
      '2027-01-15T08:00',
      '2027-01-16T08:00',
    ]);
  });

  test('Done works on the notification of a snooze', async () => {
    await services.notifier.pressNotification(firstNotification.id, 'snooze');
    const [notification] = await deliverAt(services, '2027-01-14T09:00');

    await services.notifier.pressNotification(notification.id, 'done');

    expect(await listDueTimes(services)).toEqual(['2027-01-15T08:00']);
  });

  test.each(['done', 'snooze'])(
    '%s on it two days later leaves the later occurrence open',
    async type => {
      services.clock.setTime('2027-01-16T10:00');

      await services.notifier.pressNotification(firstNotification.id, type);

      expect(await listDueTimes(services)).toEqual(['2027-01-16T08:00']);
    },
  );

  test('the next delivery replaces it in the tray', async () => {
    const tray = await deliverAt(services, '2027-01-15T08:00');

    expect(tray).toHaveLength(1);
    expect(tray).not.toContainEqual(firstNotification);
  });

  test('it keeps firing for 60 more days without Done', async () => {
    for (let day = 1; day <= 60; day += 1) {
      services.clock.setTime(new Date(2027, 0, 14 + day, 8));
      await services.notifier.deliverDue();
    }

    expect(services.deviceLog.listValues('notification')).toHaveLength(61);
  });
});
