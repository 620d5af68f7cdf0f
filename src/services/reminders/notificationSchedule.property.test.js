import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import {
  createReminder,
  createReminderServices,
} from '../../../test/helpers/reminders';
import { reminderTable } from '../../database/repositories/reminderRepository';
import { UserFacingError } from '../../utils/errors';
import { isOpenReminder } from '../../utils/reminderState';
import { getNextOccurrence, REPEAT_FREQUENCIES } from '../../utils/repeatRule';
import { parseNotificationId } from './notificationId';

const SENTENCES = [
  'Vet tomorrow at 3pm',
  'Pills every day at 8am',
  'Moved to Friday at 4pm instead',
];

/** Each takes the services and `{reminder, otherReminder, input, hourCount, text}`. */
const OPERATIONS = {
  create: (services, { input }) => createReminder(services, input.dueAt, input),
  add: ({ reminders }, { reminder, input }) =>
    reminders.addReminder(reminder.noteId, input),
  update: ({ reminders }, { reminder, input }) =>
    reminders.updateReminder(reminder.id, input),
  complete: ({ reminders }, { reminder }) =>
    reminders.completeReminder(reminder.id),
  snooze: ({ reminders }, { reminder }) =>
    reminders.snoozeReminder(reminder.id, 'hour'),
  remove: ({ reminders }, { reminder }) =>
    reminders.removeReminder(reminder.id),
  append: ({ capture }, { reminder, text }) =>
    capture.captureNote({ text, source: 'voice', noteId: reminder.noteId }),
  rename: ({ notes }, { reminder, text }) =>
    notes.updateHeading(reminder.noteId, { title: text, summary: '' }),
  completeNote: ({ notes }, { reminder }) =>
    notes.setNoteDone(reminder.noteId, true),
  deleteNote: ({ notes }, { reminder }) => notes.deleteNote(reminder.noteId),
  async merge({ notes }, { reminder, otherReminder }) {
    if (reminder.noteId !== otherReminder.noteId) {
      await notes.mergeNotes(reminder.noteId, otherReminder.noteId);
    }
  },
  async split({ notes }, { reminder }) {
    const { utterances } = await notes.getNote(reminder.noteId);
    await notes.splitUtterance(utterances.at(-1).id);
  },
  advanceClock: async ({ clock }, { hourCount }) =>
    clock.advanceTime(hourCount * millisecondsInHour),
  async deliverAndSnooze({ notifier }) {
    await notifier.deliverDue();
    const [notification] = await notifier.listDelivered();
    if (notification) {
      await notifier.pressNotification(notification.id, 'snooze');
    }
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  indexes: fc.tuple(fc.nat(4), fc.nat(4)),
  hourCount: fc.integer({ min: 1, max: 48 }),
  frequency: fc.constantFrom(null, ...REPEAT_FREQUENCIES),
  text: fc.constantFrom(...SENTENCES),
  shouldRestart: fc.boolean(),
});

/** Newest first, read without the queries that the sync uses. */
async function listOpenReminders({ database }) {
  const rows = await database.read(connection =>
    reminderTable.select(connection, 'ORDER BY rowid DESC'),
  );
  return rows.filter(isOpenReminder);
}

async function applyStep(services, step) {
  const reminders = await listOpenReminders(services);
  const [reminder, otherReminder] = step.indexes.map(
    index => reminders[index % reminders.length],
  );
  const dueAt = services.clock.now() + step.hourCount * millisecondsInHour;
  const input = { dueAt, frequency: step.frequency };
  try {
    await OPERATIONS[reminder ? step.name : 'create'](services, {
      ...step,
      reminder,
      otherReminder,
      input,
    });
  } catch (error) {
    // A refusal, such as splitting a note's only sentence, is a valid outcome.
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
  }
}

async function expectConsistentSchedule(services) {
  const now = services.clock.now();
  const reminders = await listOpenReminders(services);
  const scheduled = services.notifier.listScheduled();
  const notes = await services.database.read(connection =>
    connection.execute('SELECT id, title FROM notes'),
  );
  const titlesByReminderId = new Map(
    reminders.map(({ id, noteId }) => [
      id,
      notes.find(note => note.id === noteId).title,
    ]),
  );
  expect(scheduled.map(({ title }) => title)).toEqual(
    scheduled.map(({ id }) =>
      titlesByReminderId.get(parseNotificationId(id).reminderId),
    ),
  );

  const nextTimesByReminderId = new Map(
    reminders.map(({ id, dueAt, repeatRule }) => [
      id,
      dueAt <= now && repeatRule ? getNextOccurrence(repeatRule, now) : dueAt,
    ]),
  );
  const future = scheduled
    .map(({ id }) => parseNotificationId(id))
    .filter(({ dueAt }) => dueAt > now);
  const slotCount = 50 - (scheduled.length - future.length);
  const expectedTimes = [...nextTimesByReminderId.values()]
    .filter(dueAt => dueAt > now)
    .sort((first, second) => first - second)
    .slice(0, slotCount);
  const scheduledNextTimes = future
    .filter(
      ({ reminderId, dueAt }) =>
        nextTimesByReminderId.get(reminderId) === dueAt,
    )
    .map(({ dueAt }) => dueAt);
  expect(scheduledNextTimes).toEqual(expectedTimes);
}

test('every notification belongs to an open reminder, and no repeat displaces a next occurrence', async () => {
  const property = fc.asyncProperty(
    // 48 distant reminders bring the schedule to its limit within a few steps.
    fc.constantFrom(0, 48),
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }),
    async (distantCount, steps) => {
      let services = await createReminderServices();
      for (let index = 0; index < distantCount; index += 1) {
        await createReminder(services, new Date(2027, 8, 1 + index, 9));
      }
      for (const step of steps) {
        await applyStep(services, step);
        if (step.shouldRestart) {
          services = await createReminderServices({ adapters: services });
        }
        await services.reminders.syncNotifications();
        await expectConsistentSchedule(services);
      }
      expect(services.deviceLog.listValues('error')).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 20270113, numRuns: 25 });
});
