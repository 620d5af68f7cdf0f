import { createNote } from '../../../test/helpers/notes';
import {
  createReminder,
  createReminderInput,
  createReminderServices,
  listDueTimes,
} from '../../../test/helpers/reminders';

let services;
let reminders;

beforeEach(async () => {
  services = await createReminderServices({ now: '2027-01-13T10:00' });
  ({ reminders } = services);
});

describe('adding and editing', () => {
  test.each(['2027-01-13T09:59', '2027-01-13T10:00'])(
    'refuses %s as past',
    async time => {
      await expect(createReminder(services, time)).rejects.toMatchObject({
        code: 'pastTime',
      });
    },
  );

  test('refuses a time that the note already has', async () => {
    const note = await createNote(services, ['Call the vet tomorrow at 3pm']);

    await expect(
      reminders.addReminder(note.id, createReminderInput('2027-01-14T15:00')),
    ).rejects.toMatchObject({ code: 'duplicateReminder' });
  });

  test.each([
    ['Pills every day at 8am', 'daily'],
    ['Bins every Monday at 8am', 'weekly'],
    ['Rent on the 1st of every month at 8am', 'monthly'],
  ])('refuses the repeat that "%s" already has', async (text, frequency) => {
    const note = await createNote(services, [text]);

    await expect(
      reminders.addReminder(
        note.id,
        createReminderInput('2027-02-01T08:00', frequency),
      ),
    ).rejects.toMatchObject({ code: 'duplicateReminder' });
  });

  test('a weekday repeat picked on a Saturday starts on Monday', async () => {
    await createReminder(services, '2027-01-16T08:00', {
      frequency: 'weekdays',
    });

    expect(await listDueTimes(services)).toEqual(['2027-01-18T08:00']);
  });

  test('a new time reopens a done reminder', async () => {
    const { id } = await createReminder(services, '2027-01-13T15:00');
    await reminders.completeReminder(id);

    await reminders.updateReminder(id, createReminderInput('2027-01-14T15:00'));

    expect(await listDueTimes(services)).toEqual(['2027-01-14T15:00']);
  });

  test('a changed frequency applies from the next occurrence', async () => {
    const { id } = await createReminder(services, '2027-01-14T08:00', {
      frequency: 'daily',
    });

    await reminders.updateReminder(
      id,
      createReminderInput('2027-01-14T08:00', 'weekly'),
    );
    await reminders.completeReminder(id);

    expect(await listDueTimes(services)).toEqual(['2027-01-21T08:00']);
  });

  test('changing the hour of "the 31st" in February keeps the 31st', async () => {
    const { id } = await createReminder(services, '2027-01-31T09:00', {
      frequency: 'monthly',
    });
    await reminders.completeReminder(id);

    await reminders.updateReminder(
      id,
      createReminderInput('2027-02-28T11:00', 'monthly'),
    );
    await reminders.completeReminder(id);

    expect(await listDueTimes(services)).toEqual(['2027-03-31T11:00']);
  });
});

describe('completing', () => {
  test('a single reminder closes', async () => {
    const { id } = await createReminder(services, '2027-01-13T15:00');

    await reminders.completeReminder(id);

    expect(await listDueTimes(services)).toEqual([]);
  });

  test.each([
    ['before its time', '2027-01-14T07:00', '2027-01-15T08:00'],
    ['after its time', '2027-01-14T08:30', '2027-01-15T08:00'],
    ['days late', '2027-01-18T12:00', '2027-01-19T08:00'],
  ])(
    'a daily reminder done %s moves to the next future occurrence',
    async (_, now, expectedTime) => {
      const { id } = await createReminder(services, '2027-01-14T08:00', {
        frequency: 'daily',
      });
      services.clock.setTime(now);

      await reminders.completeReminder(id);

      expect(await listDueTimes(services)).toEqual([expectedTime]);
    },
  );
});

describe('snoozing a reminder due on 13 January at 11:30', () => {
  test.each([
    ['hour', '2027-01-13T10:00', '2027-01-13T12:30'],
    ['hour', '2027-01-13T14:10', '2027-01-13T15:10'],
    ['tomorrow', '2027-01-13T10:00', '2027-01-14T09:00'],
    ['tomorrow', '2027-01-20T23:59', '2027-01-21T09:00'],
  ])('%s at %s gives %s', async (duration, now, expectedTime) => {
    const { id } = await createReminder(services, '2027-01-13T11:30');
    services.clock.setTime(now);

    await reminders.snoozeReminder(id, duration);

    expect(await listDueTimes(services)).toEqual([expectedTime]);
  });

  test('a snooze ends at the next repeat', async () => {
    const { id } = await createReminder(services, '2027-01-13T11:30', {
      frequency: 'daily',
    });
    services.clock.setTime('2027-01-14T10:00');

    await reminders.snoozeReminder(id, 'tomorrow');

    expect(await listDueTimes(services)).toEqual(['2027-01-14T11:30']);
  });
});

describe.each([undefined, 'daily'])('undo with frequency %s', frequency => {
  test.each([
    ['Done', id => reminders.completeReminder(id)],
    ['Snooze', id => reminders.snoozeReminder(id, 'hour')],
    ['Remove', id => reminders.removeReminder(id)],
  ])('restoreReminder reverses %s', async (_, changeReminder) => {
    const reminder = await createReminder(services, '2027-01-13T15:00', {
      frequency,
    });
    await changeReminder(reminder.id);

    await reminders.restoreReminder(reminder);

    const note = await services.notes.getNote(reminder.noteId);
    expect(note.reminders).toEqual([reminder]);
  });
});
