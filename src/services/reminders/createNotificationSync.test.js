import { millisecondsInHour } from 'date-fns/constants';
import { createNote } from '../../../test/helpers/notes';
import {
  createReminder,
  createReminderServices,
  deliverAt,
  listScheduledTimes,
} from '../../../test/helpers/reminders';

let services;
let reminders;
let notifier;

beforeEach(async () => {
  services = await createReminderServices({ now: '2027-01-13T10:00' });
  ({ reminders, notifier } = services);
});

const getWarning = () => reminders.store.getState().warning;
const listScheduledTitles = () =>
  notifier.listScheduled().map(({ title }) => title);
const renameNote = noteId =>
  services.notes.updateHeading(noteId, { title: 'Renamed', summary: '' });

const CLOSING_CHANGES = [
  ['done', noteId => services.notes.setNoteDone(noteId, true)],
  ['deleted', noteId => services.notes.deleteNote(noteId)],
];

describe('with one reminder scheduled for 15:00', () => {
  let noteId;

  beforeEach(async () => {
    notifier.setAllowed(true);
    ({ noteId } = await createReminder(services, '2027-01-13T15:00'));
    await reminders.syncNotifications();
  });

  test.each(CLOSING_CHANGES)(
    'a %s note loses its scheduled notification',
    async (_, changeNote) => {
      await changeNote(noteId);
      await reminders.syncNotifications();

      expect(notifier.listScheduled()).toEqual([]);
    },
  );

  test.each([...CLOSING_CHANGES, ['renamed', renameNote]])(
    'the delivered notification of a %s note leaves the tray',
    async (_, changeNote) => {
      expect(await deliverAt(services, '2027-01-13T15:00')).toHaveLength(1);

      await changeNote(noteId);
      await reminders.syncNotifications();

      expect(await notifier.listDelivered()).toEqual([]);
    },
  );

  test('a renamed note is scheduled under its new title', async () => {
    await renameNote(noteId);
    await reminders.syncNotifications();

    expect(listScheduledTitles()).toEqual(['Renamed']);
  });

  test('a merged note is scheduled under the title of the target', async () => {
    const target = await createNote(services, ['Miso is unwell']);

    await services.notes.mergeNotes(noteId, target.id);
    await reminders.syncNotifications();

    expect(listScheduledTitles()).toEqual(['Miso is unwell']);
  });

  test('a split sentence is scheduled under the title of its new note', async () => {
    const { utteranceId } = await services.capture.captureNote({
      text: 'Dentist tomorrow at 9am',
      source: 'keyboard',
      noteId,
    });
    await reminders.syncNotifications();

    await services.notes.splitUtterance(utteranceId);
    await reminders.syncNotifications();

    expect(listScheduledTitles()).toEqual([
      'Call the vet',
      expect.stringContaining('Dentist'),
    ]);
  });

  test('an unrelated change makes no native call', async () => {
    await createNote(services, ['A tool library for our street']);
    notifier.takeCalls();

    await reminders.syncNotifications();

    expect(notifier.takeCalls()).toEqual([]);
  });

  test('a second reminder does not schedule the first again', async () => {
    await createReminder(services, '2027-01-13T16:00');
    notifier.takeCalls();

    await reminders.syncNotifications();

    expect(
      notifier.takeCalls().filter(name => name === 'schedule'),
    ).toHaveLength(1);
  });

  test('a notification that belongs to no reminder is cancelled', async () => {
    await notifier.schedule(
      'unknown',
      Date.parse('2027-01-13T12:00'),
      'Orphan',
      {},
    );

    await reminders.rescheduleNotifications();

    expect(listScheduledTitles()).toEqual(['Call the vet']);
  });

  test('an alarm that is due but not yet delivered is kept', async () => {
    services.clock.setTime('2027-01-13T15:20');

    await reminders.syncNotifications();

    expect(listScheduledTimes(services)).toEqual(['2027-01-13T15:00']);
  });

  test('an alarm that is due but not yet delivered follows a rename', async () => {
    services.clock.setTime('2027-01-13T15:20');
    await reminders.syncNotifications();

    await renameNote(noteId);

    expect(await deliverAt(services, '2027-01-13T15:21')).toMatchObject([
      { title: 'Renamed' },
    ]);
  });

  test('an alarm that came due during a force stop fires on return', async () => {
    notifier.forceStop();
    services.clock.setTime('2027-01-13T15:20');

    await reminders.rescheduleNotifications();

    expect(await deliverAt(services, '2027-01-13T15:21')).toHaveLength(1);
  });

  test('an alarm that is a day late gives up its slot', async () => {
    services.clock.setTime('2027-01-14T15:00');

    await reminders.rescheduleNotifications();

    expect(notifier.listScheduled()).toEqual([]);
  });

  test('a launch after a force stop sets the alarm again', async () => {
    notifier.forceStop();

    const restarted = await createReminderServices({ adapters: services });

    expect(await deliverAt(restarted, '2027-01-13T15:00')).toHaveLength(1);
  });
});

test('200 pending reminders all fire, in order, without the app being opened', async () => {
  const titles = Array.from({ length: 200 }, (_, index) => `Task ${index}`);
  for (const [index, title] of titles.entries()) {
    const dueAt = services.clock.now() + (index + 1) * millisecondsInHour;
    await createReminder(services, dueAt, { title });
  }
  await reminders.syncNotifications();

  for (let hour = 0; hour < 200; hour += 1) {
    services.clock.advanceTime(millisecondsInHour);
    await notifier.deliverDue();
  }

  expect(services.deviceLog.listValues('notification')).toEqual(
    titles.map(title => `${title}: Reminder`),
  );
});

describe('when a scheduling call fails', () => {
  beforeEach(async () => {
    notifier.setAllowed(true);
    await createReminder(services, '2027-01-13T15:00');
    await createReminder(services, '2027-01-13T16:00');
    notifier.failSchedules(1);
    await reminders.syncNotifications();
  });

  test('the other reminders are scheduled', () => {
    expect(listScheduledTimes(services)).toEqual(['2027-01-13T16:00']);
  });

  test('the failure is logged and shown', () => {
    expect(services.deviceLog.listValues('error')).toHaveLength(1);
    expect(getWarning()).toBe('schedulingFailed');
  });

  test('the next sync retries it', async () => {
    await reminders.syncNotifications();

    expect(listScheduledTimes(services)).toEqual([
      '2027-01-13T15:00',
      '2027-01-13T16:00',
    ]);
    expect(getWarning()).toBeNull();
  });
});
