import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../../App';
import { dictate } from '../helpers/dictate';
import { installVoiceModel } from '../helpers/installVoiceModel';
import { createNote } from '../helpers/notes';
import { openNote } from '../helpers/openNote';
import { pickDateTime } from '../helpers/pickDateTime';
import {
  createReminder,
  createReminderServices,
  deliverAt,
  listScheduledTimes,
} from '../helpers/reminders';
import { pressControl, renderApp } from '../helpers/renderApp';

let services;

beforeEach(async () => {
  services = await createReminderServices({ now: '2027-01-13T10:00' });
});

const waitForSchedule = expectedTimes =>
  waitFor(() => expect(listScheduledTimes(services)).toEqual(expectedTimes));

test('acceptance 4: a spoken time sets a reminder that is under Today the next day', async () => {
  await services.settings.update({ aiEnabled: true });
  await installVoiceModel(services);
  await renderApp(services);

  await dictate(services, 'call the plumber tomorrow at 3pm');
  await waitForSchedule(['2027-01-14T15:00']);

  services.clock.setTime('2027-01-14T08:00');
  services.appState.setState('active');
  await pressControl('Today, 1 to do');

  expect(
    await screen.findByRole('heading', { name: 'Today' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Call the plumber, 3:00 PM')).toBeOnTheScreen();
});

describe('tapping a notification', () => {
  const DETAIL_LABEL = 'Edit reminder, Today, 3:00 PM';
  let notification;

  beforeEach(async () => {
    await createReminder(services, '2027-01-13T15:00');
    [notification] = await deliverAt(services, '2027-01-13T15:00');
  });

  test('opens its note in the running app', async () => {
    await renderApp(services);

    await services.notifier.pressNotification(notification.id);

    expect(await screen.findByLabelText(DETAIL_LABEL)).toBeOnTheScreen();
  });

  test.each([
    ['as the launch notification', 'setLaunchNotificationId'],
    ['as an event before the first screen', 'pressNotification'],
  ])('opens its note from a cold start, reported %s', async (_, methodName) => {
    await services.settings.update({ hasCompletedFirstRun: true });
    await services.notifier[methodName](notification.id);

    render(<App services={services} />);

    expect(await screen.findByLabelText(DETAIL_LABEL)).toBeOnTheScreen();
  });

  test('does not leave first run', async () => {
    render(<App services={services} />);
    await screen.findByText(/Just say it/);

    await services.notifier.pressNotification(notification.id);

    await waitFor(() =>
      expect(services.reminders.store.getState().pressedNoteId).toBeNull(),
    );
    expect(screen.getByText(/Just say it/)).toBeOnTheScreen();
  });
});

describe('on a note', () => {
  async function openEditSheet(frequency) {
    await createReminder(services, '2027-01-14T15:00', { frequency });
    await renderApp(services);
    await openNote('Call the vet');
    await pressControl('Edit reminder, Tomorrow, 3:00 PM');
  }

  test('a reminder is added at the picked date and time', async () => {
    await createNote(services, ['Call the vet']);
    await renderApp(services);
    await openNote('Call the vet');

    await pressControl('Add reminder');
    await pickDateTime('Date', '2027-01-20');
    await pickDateTime('Time', '16:30');
    await pressControl('Save');

    await waitForSchedule(['2027-01-20T16:30']);
  });

  test('a past time is refused with a reason', async () => {
    await openEditSheet();

    await pickDateTime('Date', '2027-01-12');
    await pressControl('Save');

    expect(
      await screen.findByText(
        'That time has already passed. Choose a later one.',
      ),
    ).toBeOnTheScreen();
  });

  test('a repeat can be stopped', async () => {
    await openEditSheet('daily');

    await pressControl('Never');
    await pressControl('Save');

    await waitForSchedule(['2027-01-14T15:00']);
  });

  test('a reminder can be removed', async () => {
    await openEditSheet();

    await pressControl('Remove reminder');
    await userEvent.press(await screen.findByText('Reminder removed'));

    await waitForSchedule([]);
  });

  test('Done on a done reminder reopens it', async () => {
    const { id } = await createReminder(services, '2027-01-14T15:00');
    await services.reminders.completeReminder(id);
    await renderApp(services);
    await openNote('Call the vet');

    await pressControl('Done, Tomorrow, 3:00 PM');

    await waitForSchedule(['2027-01-14T15:00']);
  });
});
