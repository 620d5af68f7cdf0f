import { screen, waitFor } from '@testing-library/react-native';
import { createBackupFile, createRichNote } from '../../../test/helpers/backup';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { captureAndOrganize } from '../../../test/helpers/notes';
import { createServicesWithOrganizerServer } from '../../../test/helpers/organizerServer';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';

async function openSettings(services) {
  const appServices = await renderApp(services);
  await pressControl('Settings');
  return appServices;
}

async function createServicesWithNote(settings) {
  const services = await createTestServices({ settings });
  await createRichNote(services);
  return services;
}

/** Opens the summary of a backup from a phone that counts in euros. */
async function openRestoreSheet() {
  const file = await createBackupFile(
    await createServicesWithNote({ currency: 'EUR' }),
  );
  const services = await openSettings();
  services.documentPicker.dialogs.setFileToOpen(file);
  await pressControl('Restore');
  return services;
}

test.each([
  ['Review schedule, Weekly', 'Monthly', { reviewCadence: 'month' }],
  ['Default reminder time, 9:00 AM', '7:00 PM', { defaultReminderHour: 19 }],
  ['Currency, US dollar', 'Euro, EUR', { currency: 'EUR' }],
  ['Appearance, Automatic', 'Dark', { appearance: 'dark' }],
])('"%s" changes to "%s"', async (rowLabel, optionLabel, expectedSettings) => {
  const services = await openSettings();

  await pressControl(rowLabel);
  await pressControl(optionLabel);

  await waitFor(() =>
    expect(services.settings.get()).toMatchObject(expectedSettings),
  );
});

describe('AI organizing', () => {
  test('the switch turns AI organizing off', async () => {
    const services = await createTestServices();
    await openSettings(services);

    await pressControl('AI organizing');

    expect(await screen.findByText(/nothing is sent/)).toBeOnTheScreen();
    expect(services.settings.get().aiEnabled).toBe(false);
  });

  test('choosing Server says what is sent', async () => {
    await openSettings();

    await pressControl('Server');

    expect(
      await screen.findByText('Sends text only, never audio or photos.'),
    ).toBeOnTheScreen();
  });

  test('a missing server is flagged', async () => {
    await openSettings(
      await createTestServices({
        config: { organizer: { url: null, model: null } },
        settings: { organizerMode: 'server' },
      }),
    );

    expect(await screen.findByText('No server set')).toBeOnTheScreen();
  });

  test('a server that could not be reached is flagged', async () => {
    const { services } = await createServicesWithOrganizerServer({
      fault: 'drop',
    });
    await captureAndOrganize(services, 'buy cat food');

    await openSettings(services);

    expect(
      await screen.findByLabelText(/^Server settings.*couldn’t be reached/),
    ).toBeOnTheScreen();
  });
});

test('the reminder time follows a 24-hour clock', async () => {
  await openSettings(
    await createTestServices({
      region: { countryCode: 'GB', uses24HourClock: true },
      settings: { defaultReminderHour: 18 },
    }),
  );

  expect(await screen.findByText('18:00')).toBeOnTheScreen();
});

test('a running backup shows its progress', async () => {
  const services = await openSettings(await createServicesWithNote());
  jest
    .spyOn(services.archive, 'createArchive')
    .mockReturnValue(new Promise(() => {}));

  await pressControl('Back up');

  await waitFor(() =>
    expect(screen.getByLabelText('Backing up')).toHaveAccessibilityValue({
      now: 70,
    }),
  );
});

test('a backup tells the user about a photo that it left out', async () => {
  const services = await openSettings(await createServicesWithNote());
  await services.fileSystem.deletePath('/app/documents/photos');

  await pressControl('Back up');

  expect(await screen.findByText('1 photo was left out')).toBeOnTheScreen();
});

test('Restore shows what the file holds before it adds anything', async () => {
  const services = await openRestoreSheet();

  expect(await screen.findByLabelText('Notes, 1')).toBeOnTheScreen();
  expect(await services.notes.countNotes()).toBe(0);
});

test('on a new phone, confirming restores the notes and the preferences', async () => {
  await openRestoreSheet();

  await pressControl('Add what’s missing');

  expect(
    await screen.findByText(
      'Added 1 note and 1 photo. Your preferences are back.',
    ),
  ).toBeOnTheScreen();
});

test('unchecking the preferences keeps the phone’s currency', async () => {
  const services = await openRestoreSheet();

  await pressControl('Use its preferences, Changes: currency');
  await pressControl('Add what’s missing');
  await screen.findByText('Backup restored');

  expect(services.settings.get().currency).toBe('USD');
});

test('a refused file shows the cause', async () => {
  const services = await openSettings();
  services.documentPicker.dialogs.setFileToOpen([1, 2, 3]);

  await pressControl('Restore');

  expect(await screen.findByText(/isn’t a zip file/)).toBeOnTheScreen();
});

test.each([
  ['Notes, Markdown', 'Saykeep-notes-2027-01-13.md'],
  ['Ledger, CSV spreadsheet', 'Saykeep-ledger-2027-01-13.csv'],
])('exporting "%s" saves %s', async (label, expectedName) => {
  const services = await openSettings(await createServicesWithNote());

  await pressControl('Export');
  await pressControl(label);
  await screen.findByText('Export saved');

  expect(services.documentPicker.dialogs.getSavedFile().name).toBe(
    expectedName,
  );
});

test('Delete everything removes the notes', async () => {
  const services = await openSettings(await createServicesWithNote());

  await pressControl('Delete all data');
  await pressControl('Delete everything');
  await screen.findByText('All data deleted');

  expect(await services.notes.countNotes()).toBe(0);
});

test('after Back up first, the question returns with nothing deleted', async () => {
  const services = await openSettings(await createServicesWithNote());

  await pressControl('Delete all data');
  await pressControl('Back up first');
  await pressControl('Done');

  expect(await screen.findByLabelText('Delete everything')).toBeOnTheScreen();
  expect(await services.notes.countNotes()).toBe(1);
});
