import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import {
  createReminder,
  createReminderServices,
  deliverAt,
} from '../../test/helpers/reminders';
import { renderApp } from '../../test/helpers/renderApp';

const DETAIL_LABEL = 'Edit reminder, Today, 3:00 PM';
let services;
let notification;

beforeEach(async () => {
  services = await createReminderServices({ now: '2027-01-13T10:00' });
  await createReminder(services, '2027-01-13T15:00');
  [notification] = await deliverAt(services, '2027-01-13T15:00');
});

test('a tapped notification opens its note in the running app', async () => {
  await renderApp(services);

  await services.notifier.pressNotification(notification.id);

  expect(await screen.findByLabelText(DETAIL_LABEL)).toBeOnTheScreen();
});

test.each([
  ['as the launch notification', 'setLaunchNotificationId'],
  ['as an event before the first screen', 'pressNotification'],
])(
  'a tapped notification opens its note from a cold start, reported %s',
  async (_, methodName) => {
    await services.settings.update({ hasCompletedFirstRun: true });
    await services.notifier[methodName](notification.id);

    render(<App services={services} />);

    expect(await screen.findByLabelText(DETAIL_LABEL)).toBeOnTheScreen();
  },
);

test('a tapped notification does not leave first run', async () => {
  render(<App services={services} />);
  await screen.findByText(/Just say it/);

  await services.notifier.pressNotification(notification.id);

  await waitFor(() =>
    expect(services.reminders.store.getState().pressedNoteId).toBeNull(),
  );
  expect(screen.getByText(/Just say it/)).toBeOnTheScreen();
});
