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

const addSentence = (noteId, text) =>
  services.capture.captureNote({ text, source: 'keyboard', noteId });

test('saying the time of an edited hand-added reminder keeps one', async () => {
  const { id, noteId } = await createReminder(services, '2027-01-14T15:00');
  await reminders.updateReminder(id, createReminderInput('2027-01-14T17:00'));

  await addSentence(noteId, 'Vet tomorrow at 5pm');

  expect(await listDueTimes(services)).toEqual(['2027-01-14T17:00']);
});

test('saying the former time of a snoozed hand-added reminder keeps both', async () => {
  const { id, noteId } = await createReminder(services, '2027-01-13T15:00');
  await reminders.snoozeReminder(id, 'hour');

  await addSentence(noteId, 'Vet today at 3pm');

  expect(await listDueTimes(services)).toEqual([
    '2027-01-13T15:00',
    '2027-01-13T16:00',
  ]);
});

test('adding the former time of a snoozed spoken reminder keeps both', async () => {
  const note = await createNote(services, ['Call the vet today at 3pm']);
  await reminders.snoozeReminder(note.reminders[0].id, 'hour');

  await reminders.addReminder(note.id, createReminderInput('2027-01-13T15:00'));

  expect(await listDueTimes(services)).toEqual([
    '2027-01-13T15:00',
    '2027-01-13T16:00',
  ]);
});

test('a reminder moved to the time of a removed one stays open', async () => {
  const { id, noteId } = await createReminder(services, '2027-01-13T15:00');
  await addSentence(noteId, 'Vet today at 4pm');
  const note = await services.notes.getNote(noteId);
  await reminders.removeReminder(note.reminders[1].id);

  await reminders.snoozeReminder(id, 'hour');

  expect(await listDueTimes(services)).toEqual(['2027-01-13T16:00']);
});

test('undoing a snooze onto another reminder of the note brings both back', async () => {
  const reminder = await createReminder(services, '2027-01-13T15:00');
  await reminders.addReminder(
    reminder.noteId,
    createReminderInput('2027-01-13T16:00'),
  );
  await reminders.snoozeReminder(reminder.id, 'hour');

  await reminders.restoreReminder(reminder);

  expect(await listDueTimes(services)).toEqual([
    '2027-01-13T15:00',
    '2027-01-13T16:00',
  ]);
});

test('removing a time that was said twice leaves none', async () => {
  const note = await createNote(services, [
    'Call the vet tomorrow at 3pm',
    'Vet tomorrow at 3pm',
  ]);

  await reminders.removeReminder(note.reminders[0].id);

  expect(await listDueTimes(services)).toEqual([]);
});

test('stopping a repeat that was said twice stops both', async () => {
  const note = await createNote(services, [
    'Take the pills every day at 8am',
    'Pills every day at 8am',
  ]);

  await reminders.updateReminder(
    note.reminders[0].id,
    createReminderInput('2027-01-14T08:00'),
  );

  const { items } = await reminders.listReminders();
  expect(items).toMatchObject([{ repeatRule: null }]);
});

test.each([
  ['done', id => reminders.completeReminder(id)],
  ['removed', id => reminders.removeReminder(id)],
])(
  'merging in a %s reminder keeps an open one of the same time',
  async (_state, closeReminder) => {
    const target = await createNote(services, ['Call the vet tomorrow at 3pm']);
    const source = await createNote(services, ['Vet tomorrow at 3pm']);
    await closeReminder(source.reminders[0].id);

    await services.notes.mergeNotes(source.id, target.id);

    expect(await listDueTimes(services)).toEqual(['2027-01-14T15:00']);
  },
);

test('saying the former time of an edited spoken reminder keeps both', async () => {
  const note = await createNote(services, ['Call the vet tomorrow at 3pm']);
  await reminders.updateReminder(
    note.reminders[0].id,
    createReminderInput('2027-01-18T09:00'),
  );

  await addSentence(note.id, 'Vet tomorrow at 3pm');

  expect(await listDueTimes(services)).toEqual([
    '2027-01-14T15:00',
    '2027-01-18T09:00',
  ]);
});

test('saying the time of an edited spoken reminder keeps one', async () => {
  const note = await createNote(services, ['Call the vet tomorrow at 3pm']);
  await reminders.updateReminder(
    note.reminders[0].id,
    createReminderInput('2027-01-14T17:00'),
  );

  await addSentence(note.id, 'Vet tomorrow at 5pm');

  expect(await listDueTimes(services)).toEqual(['2027-01-14T17:00']);
});

test('a split does not reopen a completed time that was said twice', async () => {
  const note = await createNote(services, [
    'Call the vet tomorrow at 3pm',
    'Vet tomorrow at 3pm',
  ]);
  await reminders.completeReminder(note.reminders[0].id);

  await services.notes.splitUtterance(note.utterances[1].id);

  expect(await listDueTimes(services)).toEqual([]);
});

test('a new time for a done reminder is not replaced by earlier rescheduling words', async () => {
  const note = await createNote(services, ['Call the vet tomorrow at 3pm']);
  const [{ id }] = note.reminders;
  await reminders.completeReminder(id);
  await addSentence(note.id, 'Check-up moved to Friday at 9am');
  services.clock.advanceTime(1000);

  await reminders.updateReminder(id, createReminderInput('2027-01-18T09:00'));

  expect(await listDueTimes(services)).toEqual([
    '2027-01-15T09:00',
    '2027-01-18T09:00',
  ]);
});
