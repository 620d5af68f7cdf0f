import { unzipSync } from 'fflate';
import {
  createBackupFile,
  createRichNote,
  readEntry,
  readStoredData,
  restoreFile,
} from '../../../test/helpers/backup';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { MAX_BACKUP_BYTES } from './format/layout';

let services, note;

beforeEach(async () => {
  services = await createTestServices({ now: '2027-01-13T10:00' });
  note = await createRichNote(services);
});

const getSavedFile = () => services.documentPicker.dialogs.getSavedFile();

test('the file is named after the day', async () => {
  await services.backup.saveBackup();

  expect(getSavedFile()).toMatchObject({
    name: 'Saykeep-backup-2027-01-13.zip',
    mimeType: 'application/zip',
  });
});

test('the zip file holds the manifest, the notes and the photos', async () => {
  const file = await createBackupFile(services);

  expect(Object.keys(unzipSync(file))).toEqual([
    'backup.json',
    'notes/1.json',
    note.photos[0].filePath,
  ]);
});

test.each(['secret-key', 'ai.example.com'])(
  'the server setting %s is not in the file',
  async value => {
    await services.server.saveServer({
      address: 'ai.example.com',
      model: 'small',
      key: 'secret-key',
    });

    const file = await createBackupFile(services);

    expect(Buffer.concat(Object.values(unzipSync(file))).includes(value)).toBe(
      false,
    );
  },
);

test('a photo whose file is missing is left out and counted', async () => {
  await services.photos.deleteFiles(note.photos);

  expect(await services.backup.saveBackup()).toEqual({
    noteCount: 1,
    photoCount: 0,
    missingPhotoCount: 1,
  });
});

test('a backup that left out a photo can be restored', async () => {
  await services.photos.deleteFiles(note.photos);

  const result = await restoreFile(
    await createTestServices(),
    await createBackupFile(services),
  );

  expect(result).toMatchObject({ noteCount: 1, photoCount: 0 });
});

test('long notes are spread over several files, which all restore', async () => {
  await services.settings.update({ aiEnabled: false });
  await services.capture.captureNote({ text: 'Lecture', source: 'voice' });
  services.sqlite.query('UPDATE utterances SET text = ?', [
    'word '.repeat(40_000),
  ]);

  const file = await createBackupFile(services);

  expect(JSON.parse(readEntry(file, 'backup.json')).noteFileCount).toBe(2);
  expect(await restoreFile(await createTestServices(), file)).toMatchObject({
    noteCount: 2,
  });
});

test('a backup that a restore would refuse for its size is not saved', async () => {
  jest
    .spyOn(services.archive, 'listEntries')
    .mockResolvedValue([{ path: 'photos/a.jpg', size: MAX_BACKUP_BYTES + 1 }]);

  await expect(services.backup.saveBackup()).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(getSavedFile()).toBeNull();
});

test('a note that a restore would refuse stops the backup, and is named', async () => {
  services.sqlite.query("UPDATE moneyEntries SET currency = '$'");

  await expect(services.backup.saveBackup()).rejects.toThrow(
    `The note “${note.title}”`,
  );
  expect(getSavedFile()).toBeNull();
});

test('a stored title over the limit is backed up, and restores shortened', async () => {
  const newPhone = await createTestServices();
  services.sqlite.query('UPDATE notes SET title = ?', ['x'.repeat(81)]);

  await restoreFile(newPhone, await createBackupFile(services));

  expect((await newPhone.notes.getNote(note.id)).title).toBe(
    `${'x'.repeat(79)}…`,
  );
});

test('a zip file that lacks one of the files is not saved', async () => {
  jest.spyOn(services.archive, 'listEntries').mockResolvedValue([]);

  await expect(services.backup.saveBackup()).rejects.toThrow(
    'Archive entry "backup.json"',
  );
  expect(getSavedFile()).toBeNull();
});

test('too little free storage is reported with the amount needed', async () => {
  services.fileSystem.setFreeBytes(0);

  await expect(services.backup.saveBackup()).rejects.toThrow(
    'needs 1 MB more free storage',
  );
});

test('cancelling the save dialog resolves with null and leaves no scratch file', async () => {
  const expectedData = readStoredData(services);
  services.documentPicker.dialogs.setCancelling(true);

  expect(await services.backup.saveBackup()).toBeNull();
  expect(readStoredData(services)).toEqual(expectedData);
});

test('progress advances with each of the three files', async () => {
  const percents = [];

  await services.backup.saveBackup(fraction =>
    percents.push(Math.round(fraction * 100)),
  );

  expect(percents).toEqual([0, 30, 50, 70, 90]);
});

test('no photo is read into memory by a backup or a restore', async () => {
  const readFile = jest.spyOn(services.fileSystem, 'readFile');

  const file = await createBackupFile(services);
  await services.backup.deleteAllData();
  await restoreFile(services, file);

  expect(readFile.mock.calls.map(([path]) => path.split('/').pop())).toEqual([
    'backup.json',
    '1.json',
  ]);
});
