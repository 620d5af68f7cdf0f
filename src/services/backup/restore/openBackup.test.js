import { unzipSync, zipSync } from 'fflate';
import {
  chooseBackupFile,
  createBackupFile,
  createRichNote,
  readEntry,
  readStoredData,
  replaceEntries,
  restoreFile,
} from '../../../../test/helpers/backup';
import { createTestServices } from '../../../../test/helpers/createTestServices';

let oldPhone, file, services, emptyData;

beforeAll(async () => {
  oldPhone = await createTestServices({
    now: '2027-01-13T10:00',
    settings: { currency: 'EUR' },
  });
  await createRichNote(oldPhone);
  await oldPhone.notebooks.createNotebook({
    name: 'Camping',
    icon: 'tent',
    hue: 'teal',
  });
  file = await createBackupFile(oldPhone);
});

beforeEach(async () => {
  services = await createTestServices();
  emptyData = readStoredData(services);
});

test('the summary says what the file holds', async () => {
  expect(await chooseBackupFile(services, file)).toEqual({
    createdAt: Date.parse('2027-01-13T10:00'),
    counts: { notes: 1, photos: 1, reminders: 1, amounts: 1, notebooks: 1 },
    storedNoteCount: 0,
    preferenceChanges: { currency: 'EUR' },
  });
});

test('the summary counts the notes that the phone already has', async () => {
  await restoreFile(services, file);

  expect(await chooseBackupFile(services, file)).toMatchObject({
    storedNoteCount: 1,
  });
});

test('cancelling the file dialog resolves with null', async () => {
  services.documentPicker.dialogs.setCancelling(true);

  expect(await chooseBackupFile(services, file)).toBeNull();
});

test('discarding a chosen backup leaves no row or file', async () => {
  await chooseBackupFile(services, file);

  await services.backup.discardChosenBackup();

  expect(readStoredData(services)).toEqual(emptyData);
});

describe('a backup that a desktop zipped again', () => {
  test('restores from a wrapping directory, beside the files that macOS adds', async () => {
    const wrappedFile = replaceEntries(
      zipSync({ 'My backup (1)': unzipSync(file) }),
      {
        'My backup (1)/.DS_Store': 'metadata',
        '__MACOSX/My backup (1)/._backup.json': 'metadata',
      },
    );

    await restoreFile(services, wrappedFile);

    expect(readStoredData(services)).toEqual(readStoredData(oldPhone));
  });

  test.each(['backup.json', 'notes/1.json'])(
    'restores with a byte order mark and CRLF in %s',
    async path => {
      const text = `\uFEFF${readEntry(file, path).replaceAll('\n', '\r\n')}`;

      await restoreFile(services, replaceEntries(file, { [path]: text }));

      expect(readStoredData(services)).toEqual(readStoredData(oldPhone));
    },
  );
});
