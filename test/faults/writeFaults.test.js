import {
  createTestServices,
  restartServices,
} from '../helpers/createTestServices';
import { listOrphanRows } from '../helpers/databaseChecks';
import { captureAndOrganize, createNote } from '../helpers/notes';

/** Each receives the services, a note with every kind of row, and a plain note. */
const OPERATIONS = {
  capture: services =>
    captureAndOrganize(
      services,
      'Paid $20 for parking, pick up the car tomorrow at 3pm',
    ),
  'automatic merge': services => captureAndOrganize(services, 'need cat food'),
  'merge by hand': ({ notes }, richNote, plainNote) =>
    notes.mergeNotes(richNote.id, plainNote.id),
  split: ({ notes }, richNote) =>
    notes.splitUtterance(richNote.utterances[1].id),
  correction: ({ notes }, richNote) =>
    notes.correctUtterance(richNote.utterances[1].id, 'Paid the $14 deposit'),
  'adding a photo': ({ photos }, richNote) =>
    photos.addPhotos(richNote.id, 'library'),
  'deleting a photo': ({ photos }, richNote) =>
    photos.deletePhoto(richNote.photos[0]),
  'deleting a note': ({ notes }, richNote) => notes.deleteNote(richNote.id),
};

async function prepareOperation(operationName) {
  const services = await createTestServices();
  const plainNote = await createNote(services, ['buy cat food']);
  const { id } = await createNote(services, [
    'Call the vet on 555 010 0123 on Friday',
    'Paid the $40 deposit',
  ]);
  await services.photos.addPhotos(id, 'library');
  const richNote = await services.notes.getNote(id);
  return {
    services,
    run: () => OPERATIONS[operationName](services, richNote, plainNote),
  };
}

/** Launches again, lets the recovery work finish, and describes the stored data without its ids. */
async function readStateAfterRestart(previousServices) {
  const services = await restartServices(previousServices);
  await services.organizing.retryFailedNotes();
  await services.photos.deleteOrphanFiles();
  const countRows = table =>
    `(SELECT COUNT(*) FROM ${table} WHERE noteId = notes.id) AS ${table}`;
  const counts = [
    'utterances',
    'entities',
    'reminders',
    'photos',
    'noteTerms',
  ].map(countRows);
  return {
    notes: services.sqlite.query(
      `SELECT title, notebookId, aiStatus, ${counts} FROM notes ORDER BY id`,
    ),
    texts: services.sqlite.query('SELECT text FROM utterances ORDER BY id'),
    amounts: services.sqlite.query(
      'SELECT amountMinor FROM moneyEntries ORDER BY id',
    ),
    photoFileCount: services.fileSystem
      .listAllFiles()
      .filter(path => path.includes('/photos/')).length,
    orphanRows: listOrphanRows(services),
  };
}

/** The states without and with the operation, and the number of writes that it makes. */
async function measureOperation(operationName) {
  const before = await readStateAfterRestart(
    (await prepareOperation(operationName)).services,
  );
  const { services, run } = await prepareOperation(operationName);
  const initialWriteCount = services.writeFaults.getWriteCount();
  await run();
  const writeCount = services.writeFaults.getWriteCount() - initialWriteCount;
  return { before, after: await readStateAfterRestart(services), writeCount };
}

describe.each(Object.keys(OPERATIONS))('%s', operationName => {
  let before, after, writeCount;

  beforeAll(async () => {
    ({ before, after, writeCount } = await measureOperation(operationName));
  });

  test('without a fault, it changes the stored data', () => {
    expect(after).not.toEqual(before);
  });

  test('whichever write fails, it is applied whole if confirmed, and never by half', async () => {
    for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
      const { services, run } = await prepareOperation(operationName);
      services.writeFaults.failWrite(writeIndex);

      const [{ status }] = await Promise.allSettled([run()]);

      const allowedStates = status === 'fulfilled' ? [after] : [before, after];
      expect(allowedStates).toContainEqual(
        await readStateAfterRestart(services),
      );
    }
  });

  test('whichever write the app is killed at, it is applied whole or not at all', async () => {
    for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
      const { services, run } = await prepareOperation(operationName);

      await Promise.race([
        services.writeFaults.crashAtWrite(writeIndex),
        run(),
      ]);

      expect([before, after]).toContainEqual(
        await readStateAfterRestart(services),
      );
    }
  });
});
