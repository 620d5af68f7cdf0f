import { restartServices } from '../../../test/helpers/createTestServices';
import {
  createReminder,
  createReminderServices,
  deliverAt,
} from '../../../test/helpers/reminders';

let services;
let reminders;
let notifier;

beforeEach(async () => {
  services = await createReminderServices({ now: '2027-01-13T10:00' });
  ({ reminders, notifier } = services);
});

const getWarning = () => reminders.store.getState().warning;

describe('permission', () => {
  const countRequests = () =>
    services.deviceLog.listValues('requestNotificationPermission').length;

  test('is not requested before the first reminder', async () => {
    await reminders.syncNotifications();

    expect(countRequests()).toBe(0);
    expect(getWarning()).toBeNull();
  });

  test('is requested once, even across a restart', async () => {
    notifier.setAllowed(false);
    await createReminder(services, '2027-01-13T15:00');
    await reminders.syncNotifications();

    const restarted = await restartServices(services);
    await restarted.reminders.syncNotifications();

    expect(countRequests()).toBe(1);
  });

  test('an unanswered dialog neither blocks scheduling nor opens again', async () => {
    const requestPermission = jest
      .spyOn(notifier, 'requestPermission')
      .mockReturnValue(new Promise(() => {}));

    for (const time of ['2027-01-13T15:00', '2027-01-13T16:00']) {
      await createReminder(services, time);
      await reminders.syncNotifications();
    }

    expect(notifier.listScheduled()).toHaveLength(2);
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is not requested from the background', async () => {
    services.appState.setState('background');
    await createReminder(services, '2027-01-13T15:00');

    await reminders.syncNotifications();

    expect(countRequests()).toBe(0);
  });

  test('without exact alarms, a reminder still fires', async () => {
    notifier.setExactAlarmsAllowed(false);
    await createReminder(services, '2027-01-13T15:00');

    expect(await deliverAt(services, '2027-01-13T15:10')).toHaveLength(1);
  });
});
