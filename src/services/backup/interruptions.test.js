import {
  createBackupFile,
  createRichNote,
  readStoredData,
  restoreFile,
} from '../../../test/helpers/backup';
import {
  createTestServices,
  restartServices,
} from '../../../test/helpers/createTestServices';
import { createNote } from '../../../test/helpers/notes';

let existingFile, incomingFile;

async function createFileWithRichNote() {
  const services = await createTestServices();
  await createRichNote(services);
  return createBackupFile(services);
}

beforeAll(async () => {
  existingFile = await createFileWithRichNote();
  incomingFile = await createFileWithRichNote();
});

async function createPhoneWithData() {
  const services = await createTestServices();
  await restoreFile(services, existingFile);
  return services;
}

/** Launches again, lets the launch's cleanup finish, and reads all rows and files. */
async function readDataAfterRestart(previousServices) {
  const services = await restartServices(previousServices);
  const runInBackground = jest.spyOn(services.errors, 'runInBackground');
  services.photos.start();
  services.backup.start();
  await Promise.all(runInBackground.mock.results.map(({ value }) => value));
  return readStoredData(services);
}

describe.each([
  ['a backup', services => services.backup.saveBackup()],
  [
    'a restore',
    services =>
      restoreFile(services, incomingFile, { includesPreferences: true }),
  ],
  ['deleting all data', services => services.backup.deleteAllData()],
])('%s', (_description, runOperation) => {
  let before, after, writeIndexes;

  beforeAll(async () => {
    const services = await createPhoneWithData();
    before = readStoredData(services);
    const initialWriteCount = services.writeFaults.getWriteCount();
    await runOperation(services);
    writeIndexes = [
      ...Array(services.writeFaults.getWriteCount() - initialWriteCount).keys(),
    ];
    after = readStoredData(services);
  });

  test('whichever write fails, it is applied whole if confirmed, and never by half', async () => {
    for (const writeIndex of writeIndexes) {
      const services = await createPhoneWithData();
      services.writeFaults.failWrite(writeIndex);

      const [{ status }] = await Promise.allSettled([runOperation(services)]);

      expect(status === 'fulfilled' ? [after] : [before, after]).toContainEqual(
        await readDataAfterRestart(services),
      );
    }
  });

  test('whichever write the app is killed at, it is applied whole or not at all', async () => {
    for (const writeIndex of writeIndexes) {
      const services = await createPhoneWithData();

      await Promise.race([
        services.writeFaults.crashAtWrite(writeIndex),
        runOperation(services),
      ]);

      expect([before, after]).toContainEqual(
        await readDataAfterRestart(services),
      );
    }
  });
});

test('a restore whose transaction fails leaves no photo file, even without a restart', async () => {
  const services = await createPhoneWithData();
  const expectedData = readStoredData(services);
  jest
    .spyOn(services.database, 'runInTransaction')
    .mockRejectedValue(new Error('disk I/O error'));

  await expect(restoreFile(services, incomingFile)).rejects.toThrow(
    'disk I/O error',
  );

  expect(readStoredData(services)).toEqual(expectedData);
});

test('finishing an interrupted deletion keeps a note taken since', async () => {
  const services = await createPhoneWithData();
  jest
    .spyOn(services.photos, 'deleteOrphanFiles')
    .mockRejectedValue(new Error('disk I/O error'));
  await expect(services.backup.deleteAllData()).rejects.toThrow(
    'disk I/O error',
  );
  const { id } = await createNote(services, ['buy cat food']);

  const { notes } = await readDataAfterRestart(services);

  expect(notes).toMatchObject([{ id }]);
});
