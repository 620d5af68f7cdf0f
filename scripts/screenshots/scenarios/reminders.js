import { createLongTitledNote, createNote } from '../../../test/browser/notes';

const REPEATING_NOTES = [
  'Take the pills every day at 8am',
  'Pay the rent on the 1st of every month',
  'Water the seedlings in the greenhouse and check that the heater is still running every Wednesday at 7pm',
];

async function addNotes(app, texts) {
  for (const text of texts) {
    await createNote(app, [text]);
  }
}

async function openToday(app, expectedText) {
  await app.page.getByRole('tab', { name: /^Today/ }).click();
  await app.waitForText(expectedText);
}

async function setTime(app, time) {
  await app.callService('clock.setTime', time);
  await app.callService('appState.setState', 'active');
}

async function openReminderSheet(app) {
  await openToday(app, 'Upcoming');
  await app.press('Vet visit for Miso, Tomorrow, 4:30 PM');
  await app.press('Edit reminder, Tomorrow, 4:30 PM');
}

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  {
    name: 'today-list',
    hasSampleNotes: true,
    run: app => openToday(app, 'Upcoming'),
  },
  { name: 'today-empty', run: app => openToday(app, 'Nothing due today') },
  {
    name: 'today-only-upcoming',
    prepare: app => addNotes(app, ['Call the plumber tomorrow at 3pm']),
    run: app => openToday(app, 'Upcoming'),
  },
  {
    name: 'today-snooze-notifications-off',
    hasSampleNotes: true,
    prepare: app => app.callService('notifier.setAllowed', false),
    async run(app) {
      await openToday(app, 'Notifications are off');
      await app.press('Snooze, Send Q1 budget to Priya');
    },
  },
  {
    name: 'today-exact-alarms-off',
    hasSampleNotes: true,
    prepare: app => app.callService('notifier.setExactAlarmsAllowed', false),
    run: app => openToday(app, 'Reminders may be late'),
  },
  {
    name: 'today-scheduling-failed',
    async prepare(app) {
      await app.callService('notifier.failSchedules', 100);
      await addNotes(app, ['Call the plumber at 3pm']);
    },
    run: app => openToday(app, 'Some alerts aren’t set'),
  },
  {
    name: 'today-done-undo',
    hasSampleNotes: true,
    async run(app) {
      await openToday(app, 'Upcoming');
      await app.press('Done, Pay the electricity bill');
      await app.waitForText('Undo');
    },
  },
  {
    name: 'today-after-midnight',
    hasSampleNotes: true,
    async run(app) {
      await openToday(app, 'Upcoming');
      await setTime(app, '2027-01-14T00:00');
      await app.waitForText('Yesterday, 3:00 PM');
    },
  },
  {
    name: 'today-repeating',
    prepare: app => addNotes(app, REPEATING_NOTES),
    async run(app) {
      await openToday(app, 'Upcoming');
      await setTime(app, '2027-01-20T10:00');
      await app.waitForText('Today, 8:00 AM');
      await app.press(/^Snooze, Take the pills/);
    },
  },
  {
    name: 'today-long-titles',
    async prepare(app) {
      await createLongTitledNote(app, ['Call every Wednesday at 11:30am']);
      await createNote(app, [
        'اتصل بالطبيب البيطري بخصوص القطة',
        'Today at 3pm',
      ]);
    },
    run: app => openToday(app, 'Every Wednesday'),
  },
  {
    name: 'home-over-five-due',
    hasSampleNotes: true,
    async run(app) {
      await app.waitForText('See all');
      await setTime(app, '2027-01-16T10:00');
      await app.waitForText('Today · 7 to do');
    },
  },
  {
    name: 'reminder-add',
    hasSampleNotes: true,
    async run(app) {
      await app.pressText('Weekend groceries');
      await app.press('Add reminder');
      await app.press('Every Thursday');
    },
  },
  { name: 'reminder-edit', hasSampleNotes: true, run: openReminderSheet },
  {
    name: 'reminder-past-time',
    hasSampleNotes: true,
    async run(app) {
      await openReminderSheet(app);
      await app.press('Date, Tomorrow');
      await app.fill('Date picker', '2027-01-12');
      await app.press('Save');
      await app.waitForText(/already passed/);
    },
  },
  {
    name: 'reminder-rows',
    async prepare(app) {
      await createNote(app, [
        'Give Miso her eye drops at 11am',
        'Again at 2pm',
        'Then every day at 8am',
      ]);
      await app.callService('clock.setTime', '2027-01-13T15:00');
    },
    async run(app) {
      await app.press(/, Overdue$/);
      await app.press('Done, Today, 11:00 AM');
      await app.waitForText('Undo');
    },
  },
];
