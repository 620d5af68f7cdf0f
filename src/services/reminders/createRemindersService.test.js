import { setImmediate as flushPromises } from 'timers/promises';
import {
  createReminder,
  createReminderServices,
  listScheduledTimes,
} from '../../../test/helpers/reminders';

let services;

beforeEach(async () => {
  services = await createReminderServices({ now: '2027-01-13T10:00' });
});

async function createReminders(count, time) {
  for (let index = 0; index < count; index += 1) {
    await createReminder(services, time);
  }
}

test('the summary counts overdue reminders and those due before midnight', async () => {
  await createReminder(services, '2027-01-13T11:00');
  await createReminder(services, '2027-01-14T23:59');
  await createReminder(services, '2027-01-15T00:00');
  services.clock.setTime('2027-01-14T10:00');

  expect(await services.reminders.getDueSummary()).toMatchObject({ count: 2 });
});

test('the summary lists five of seven due reminders', async () => {
  await createReminders(7, '2027-01-13T15:00');

  const { count, reminders } = await services.reminders.getDueSummary();

  expect([count, reminders.length]).toEqual([7, 5]);
});

test('pages neither skip nor repeat reminders that share a due time', async () => {
  await createReminders(35, '2027-01-13T15:00');

  const firstPage = await services.reminders.listReminders();
  const secondPage = await services.reminders.listReminders(
    firstPage.nextCursor,
  );

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([35, 35]);
});

describe('once started', () => {
  let stopService;

  beforeEach(() => {
    stopService = services.reminders.start();
  });
  afterEach(() => stopService());

  test('a commit is followed by a sync', async () => {
    await createReminder(services, '2027-01-13T15:00');
    await flushPromises();

    expect(listScheduledTimes(services)).toEqual(['2027-01-13T15:00']);
  });

  test('advancing a missed repeat commits once', async () => {
    await createReminder(services, '2027-01-14T08:00', { frequency: 'daily' });
    const handleCommit = jest.fn();
    services.database.onCommit(handleCommit);
    services.clock.setTime('2027-01-20T10:00');

    services.appState.setState('active');
    await flushPromises();

    expect(handleCommit).toHaveBeenCalledTimes(1);
  });

  test('permission granted later schedules what the system had refused', async () => {
    services.notifier.setAllowed(false);
    services.notifier.failSchedules(1);
    await createReminder(services, '2027-01-13T15:00');
    await flushPromises();
    expect(services.reminders.store.getState().warning).toBe(
      'notificationsOff',
    );

    services.notifier.setAllowed(true);
    services.appState.setState('active');
    await flushPromises();

    expect(listScheduledTimes(services)).toEqual(['2027-01-13T15:00']);
  });

  test('exact alarms allowed later replace the inexact ones', async () => {
    services.notifier.setExactAlarmsAllowed(false);
    await createReminder(services, '2027-01-13T15:00');
    await flushPromises();

    services.notifier.setExactAlarmsAllowed(true);
    services.appState.setState('active');
    await flushPromises();

    expect(services.notifier.listScheduled()).toMatchObject([
      { isExact: true },
    ]);
  });

  test('where deliveries are not reported, the 50th repeat says to open Saykeep', async () => {
    services.notifier.reportsBackgroundDelivery = false;

    await createReminder(services, '2027-01-14T08:00', { frequency: 'daily' });
    await flushPromises();

    expect(services.notifier.listScheduled()[49].body).toMatch(/^Open Saykeep/);
  });
});
