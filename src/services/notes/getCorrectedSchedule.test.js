import { correctFirstUtterance, createNote } from '../../../test/helpers/notes';
import {
  createReminderServices,
  listDueTimes,
} from '../../../test/helpers/reminders';

let services;

beforeEach(async () => {
  services = await createReminderServices({ now: '2027-01-13T10:00' });
});

test('a done note reopens for a corrected time that is still ahead', async () => {
  const note = await createNote(services, ['Vet tomorrow at 3pm']);
  await services.notes.setNoteDone(note.id, true);

  await correctFirstUtterance(services, note, 'Vet tomorrow at 4pm');

  expect(await listDueTimes(services)).toEqual(['2027-01-14T16:00']);
});

test('a done note stays done when the corrected time has passed', async () => {
  const note = await createNote(services, ['Vet tomorrow at 3pm']);
  await services.notes.setNoteDone(note.id, true);
  services.clock.setTime('2027-01-20T10:00');

  const { isDone } = await correctFirstUtterance(
    services,
    note,
    'Vet tomorrow at 4pm',
  );

  expect(isDone).toBe(true);
});

test('a removed reminder stays removed when only rescheduling words are corrected', async () => {
  const note = await createNote(services, ['Vet tomorrow at 3pm']);
  await services.reminders.removeReminder(note.reminders[0].id);

  await correctFirstUtterance(services, note, 'Vet tomorrow at 3pm instead');

  expect(await listDueTimes(services)).toEqual([]);
});

test('a repeat that is corrected days later continues at its next occurrence', async () => {
  const note = await createNote(services, ['Pills every day at 8am']);
  services.clock.setTime('2027-01-20T10:00');

  await correctFirstUtterance(services, note, 'Pills every day at 9am');

  expect(await listDueTimes(services)).toEqual(['2027-01-21T09:00']);
});

test('a repeat that the user added moves to the corrected time', async () => {
  const note = await createNote(services, ['Piano tomorrow at 3pm']);
  const [{ id, dueAt }] = note.reminders;
  await services.reminders.updateReminder(id, { dueAt, frequency: 'weekly' });

  await correctFirstUtterance(services, note, 'Piano tomorrow at 4pm');
  await services.reminders.completeReminder(id);

  expect(await listDueTimes(services)).toEqual(['2027-01-21T16:00']);
});
