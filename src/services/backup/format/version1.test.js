import { zipSync } from 'fflate';
import manifest from '../../../../test/fixtures/backupVersion1/backup.json';
import noteFile from '../../../../test/fixtures/backupVersion1/notes/1.json';
import {
  createBackupFile,
  readEntry,
  replaceEntries,
  restoreFile,
} from '../../../../test/helpers/backup';
import { createTestServices } from '../../../../test/helpers/createTestServices';

// Users hold files like this fixture, so it must never be edited to make the test pass.
test('a version 1 backup restores, and backs up again with the same contents', async () => {
  const services = await createTestServices({
    now: new Date(manifest.createdAt).toISOString(),
  });
  const version1File = replaceEntries(zipSync({}), {
    'backup.json': JSON.stringify(manifest),
    'notes/1.json': JSON.stringify(noteFile),
    [noteFile.notes[0].photos[0].filePath]: 'photo',
  });

  await restoreFile(services, version1File, { includesPreferences: true });
  const file = await createBackupFile(services);

  expect(JSON.parse(readEntry(file, 'backup.json'))).toEqual(manifest);
  expect(JSON.parse(readEntry(file, 'notes/1.json'))).toEqual(noteFile);
});
