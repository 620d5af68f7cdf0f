import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createReminder,
  createReminderServices,
} from '../../../test/helpers/reminders';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';

let services;

beforeEach(async () => {
  services = await createReminderServices({ now: '2027-01-13T10:00' });
});

async function openToday() {
  await renderApp(services);
  await pressControl(/^Today(, \d+ to do)?$/);
}

const findHeading = name => screen.findByRole('heading', { name });
const findOpenCheckbox = () =>
  screen.findByRole('checkbox', { checked: false });

test('without reminders, Add a note switches to Home', async () => {
  await openToday();

  await pressControl('Add a note');

  expect(await screen.findByLabelText('Type a note')).toBeOnTheScreen();
});

test('See all on Home opens Today', async () => {
  await createReminder(services, '2027-01-13T15:00');
  await renderApp(services);

  await pressControl('See all');

  expect(await findHeading('Your day')).toBeOnTheScreen();
});

test('a reminder becomes overdue while the screen is open', async () => {
  await createReminder(services, '2027-01-13T15:00');
  services.clock.setTime('2027-01-13T14:59:59.800');
  await openToday();
  await findHeading('Today');

  services.clock.setTime('2027-01-13T15:00:00.010');

  expect(await findHeading('Overdue')).toBeOnTheScreen();
});

test('at midnight, an upcoming reminder moves to Today and into the count', async () => {
  await createReminder(services, '2027-01-14T15:00');
  services.clock.setTime('2027-01-13T23:59:59.800');
  await openToday();
  await screen.findByText('Nothing due today');

  services.clock.setTime('2027-01-14T00:00');

  expect(await screen.findByLabelText('Today, 1 to do')).toBeOnTheScreen();
  expect(await findHeading('Today')).toBeOnTheScreen();
});

test('Undo brings back a reminder that was marked done', async () => {
  await createReminder(services, '2027-01-13T15:00');
  await openToday();
  await pressControl('Done, Call the vet');
  await screen.findByText('Nothing due today');

  await pressControl('Undo');

  expect(await findOpenCheckbox()).toBeOnTheScreen();
});

test('Done on a repeat shows its next occurrence unchecked', async () => {
  await createReminder(services, '2027-01-13T15:00', { frequency: 'daily' });
  await openToday();

  await pressControl('Done, Call the vet');

  await screen.findByLabelText('Call the vet, Tomorrow, 3:00 PM, Every day');
  expect(await findOpenCheckbox()).toBeOnTheScreen();
});

test('a Done that cannot be saved clears the checkbox', async () => {
  await createReminder(services, '2027-01-13T15:00');
  await openToday();
  services.writeFaults.fillDisk();

  await pressControl('Done, Call the vet');

  await userEvent.press(await screen.findByText(/out of storage/));
  expect(await findOpenCheckbox()).toBeOnTheScreen();
});

test.each([
  ['1 hour, 4:00 PM', 'Call the vet, 4:00 PM'],
  ['Tomorrow, 9:00 AM', 'Call the vet, Tomorrow, 9:00 AM'],
])(
  'the snooze choice "%s" gives the row "%s"',
  async (choice, expectedLabel) => {
    await createReminder(services, '2027-01-13T15:00');
    await openToday();

    await pressControl('Snooze, Call the vet');
    await pressControl(choice);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test.each([
  ['Notifications are off', 'notifications', 'setAllowed'],
  ['Reminders may be late', 'alarms', 'setExactAlarmsAllowed'],
])(
  'the banner "%s" opens the %s settings',
  async (title, expectedScreen, methodName) => {
    services.notifier[methodName](false);
    await createReminder(services, '2027-01-13T15:00');
    await openToday();
    await screen.findByText(title);

    await pressControl('Open Settings');

    expect(services.deviceLog.listValues('openSettings')).toEqual([
      expectedScreen,
    ]);
  },
);

test('Try again schedules a reminder whose scheduling failed', async () => {
  services.notifier.failSchedules(Infinity);
  await createReminder(services, '2027-01-13T15:00');
  await openToday();
  await screen.findByText('Some alerts aren’t set');
  services.notifier.failSchedules(0);

  await pressControl('Try again');

  await waitFor(() =>
    expect(services.notifier.listScheduled()).toHaveLength(1),
  );
});
