import { screen, waitFor } from '@testing-library/react-native';
import { openNote, renderNote } from '../../../test/helpers/openNote';
import { pickDateTime } from '../../../test/helpers/pickDateTime';
import {
  createReminder,
  createReminderServices,
  listScheduledTimes,
} from '../../../test/helpers/reminders';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';

let services;

beforeEach(async () => {
  services = await createReminderServices({ now: '2027-01-13T10:00' });
});

const waitForSchedule = expectedTimes =>
  waitFor(() => expect(listScheduledTimes(services)).toEqual(expectedTimes));

async function openEditSheet(frequency) {
  await createReminder(services, '2027-01-14T15:00', { frequency });
  await renderApp(services);
  await openNote('Call the vet');
  await pressControl('Edit reminder, Tomorrow, 3:00 PM');
}

test('a reminder is added at the picked date and time', async () => {
  await renderNote(['Call the vet'], { services });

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

  await waitForSchedule([]);
});

test('Undo restores a removed reminder', async () => {
  await openEditSheet();
  await pressControl('Remove reminder');
  await waitForSchedule([]);

  await pressControl('Undo');

  await waitForSchedule(['2027-01-14T15:00']);
});

test('closing with a changed time asks before discarding it', async () => {
  await openEditSheet();
  await pickDateTime('Time', '16:30');

  await pressControl('Close');

  expect(await screen.findByLabelText('Discard')).toBeOnTheScreen();
});

test('Done on the row of a done reminder reopens it', async () => {
  const { id } = await createReminder(services, '2027-01-14T15:00');
  await services.reminders.completeReminder(id);
  await renderApp(services);
  await openNote('Call the vet');

  await pressControl('Done, Tomorrow, 3:00 PM');

  await waitForSchedule(['2027-01-14T15:00']);
});
