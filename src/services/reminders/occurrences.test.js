/** @jest-environment ./test/TimeZoneEnvironment.js */
import {
  createReminder,
  createReminderServices,
  deliverAt,
  listDueTimes,
  listScheduledTimes,
} from '../../../test/helpers/reminders';

test.each([
  [
    'the start of daylight saving',
    'daily',
    ['2027-03-13T08:00', '2027-03-14T08:00', '2027-03-15T08:00'],
  ],
  [
    'the skipped hour',
    'daily',
    ['2027-03-13T02:30', '2027-03-14T03:30', '2027-03-15T02:30'],
  ],
  [
    'the end of daylight saving',
    'daily',
    ['2027-11-06T08:00', '2027-11-07T08:00', '2027-11-08T08:00'],
  ],
  [
    'the repeated hour',
    'daily',
    ['2027-11-06T01:30', '2027-11-07T01:30', '2027-11-08T01:30'],
  ],
  [
    'a month without a 31st',
    'monthly',
    ['2027-01-31T09:00', '2027-02-28T09:00', '2027-03-31T09:00'],
  ],
])(
  'a repeat is scheduled by local time across %s',
  async (_, frequency, expectedTimes) => {
    const services = await createReminderServices();
    await createReminder(services, expectedTimes[0], { frequency });

    await services.reminders.syncNotifications();

    expect(listScheduledTimes(services).slice(0, 3)).toEqual(expectedTimes);
  },
);

test.each([
  ['tomorrow', '2027-03-13T23:30-05:00', '2027-03-14T09:00-04:00'],
  ['tomorrow', '2027-11-06T10:00-04:00', '2027-11-07T09:00-05:00'],
  ['hour', '2027-03-14T01:30-05:00', '2027-03-14T03:30-04:00'],
  ['hour', '2027-11-07T01:30-05:00', '2027-11-07T02:30-05:00'],
])('snooze "%s" at %s gives %s', async (duration, now, expectedTime) => {
  const services = await createReminderServices();
  const { id } = await createReminder(services, '2027-01-14T08:00');
  services.clock.setTime(now);

  await services.reminders.snoozeReminder(id, duration);

  const { items } = await services.reminders.listReminders();
  expect(items).toMatchObject([{ dueAt: Date.parse(expectedTime) }]);
});

test('a daily reminder missed for a week shows once, at its latest occurrence', async () => {
  const services = await createReminderServices();
  await createReminder(services, '2027-01-14T08:00', { frequency: 'daily' });
  services.clock.setTime('2027-01-21T10:00');

  await services.reminders.syncNotifications();

  expect(await listDueTimes(services)).toEqual(['2027-01-21T08:00']);
});

test.each([
  ['America/New_York', 'America/Los_Angeles'],
  ['America/New_York', 'Asia/Tokyo'],
  ['Asia/Kolkata', 'Europe/London'],
  ['Pacific/Auckland', 'Pacific/Honolulu'],
  ['Pacific/Honolulu', 'Pacific/Auckland'],
])(
  'a repeat keeps its local date and time from %s to %s',
  async (origin, destination) => {
    global.setTimeZone(origin);
    const services = await createReminderServices();
    await createReminder(services, '2027-01-16T08:00', { frequency: 'daily' });
    await services.reminders.syncNotifications();

    global.setTimeZone(destination);
    await services.reminders.syncNotifications();

    expect(listScheduledTimes(services).slice(0, 2)).toEqual([
      '2027-01-16T08:00',
      '2027-01-17T08:00',
    ]);
  },
);

test('a single reminder keeps its instant from New York to Los Angeles', async () => {
  const services = await createReminderServices();
  await createReminder(services, '2027-01-14T15:00');

  global.setTimeZone('America/Los_Angeles');
  await services.reminders.syncNotifications();

  expect(listScheduledTimes(services)).toEqual(['2027-01-14T12:00']);
});

test('Done works on a repeat that was scheduled in the previous zone', async () => {
  const services = await createReminderServices();
  await createReminder(services, '2027-01-14T08:00', { frequency: 'daily' });
  const [notification] = await deliverAt(services, '2027-01-14T08:00');
  global.setTimeZone('Europe/London');

  await services.notifier.pressNotification(notification.id, 'done');

  expect(await listDueTimes(services)).toEqual(['2027-01-15T08:00']);
});
