import fc from 'fast-check';
import {
  createBackupFile,
  readStoredData,
  restoreFile,
} from '../../../test/helpers/backup';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { listOrphanRows } from '../../../test/helpers/databaseChecks';
import { captureAndOrganize } from '../../../test/helpers/notes';
import { getReviewRange } from '../review/reviewRange';

const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 15 };

const SENTENCES = [
  'buy cat food',
  'need cat food',
  'buy milk, eggs and bread',
  'call the plumber tomorrow at 3pm on +1 555 0100 123',
  'call the plumber on Friday instead',
  'put the bins out every Monday at 8am',
  'pay rent on the 1st of every month',
  'renew the domain example.com every year on March 3',
  'met Ana yesterday at 12 Baker Street',
  'taxi, 45',
  'received 1.250,50 € from Zoë',
  'paid $99,000,000 for the island',
  '買い物 🐈‍⬛ "quoted" \\ back\nsecond line',
];

const OPERATIONS = {
  capture: ({ services, text }) => captureAndOrganize(services, text),
  append: ({ services, note, text }) =>
    services.capture.captureNote({ text, source: 'voice', noteId: note.id }),
  correct: ({ services, note, text }) =>
    services.notes.correctUtterance(note.utterances[0].id, text),
  rename: ({ services, note }) =>
    services.notes.updateHeading(note.id, {
      title: '🐈'.repeat(80),
      summary: 'Edited',
    }),
  complete: ({ services, note }) => services.notes.setNoteDone(note.id, true),
  delete: ({ services, note }) => services.notes.deleteNote(note.id),
  addItem: ({ services, note }) => services.checklists.addItem(note.id, 'Milk'),
  addPhoto: ({ services, note }) =>
    services.photos.addPhotos(note.id, 'library'),
  merge: ({ services, note, otherNoteId }) =>
    note.id !== otherNoteId && services.notes.mergeNotes(note.id, otherNoteId),
  split: ({ services, note }) =>
    note.utterances.length > 1 &&
    services.notes.splitUtterance(note.utterances[0].id),
  toggleAi: ({ services: { settings } }) =>
    settings.update({ aiEnabled: !settings.get().aiEnabled }),
  review: ({ services: { settings, review, clock } }) =>
    settings.get().aiEnabled &&
    review.generateReview(
      getReviewRange({ period: 'week', now: clock.now(), weekStartsOn: 0 }),
    ),
  async moveToNewNotebook({ services, note }) {
    const name = `Trip ${services.clock.now()}`;
    const { id } = await services.notebooks.createNotebook({
      name,
      icon: 'tent',
      hue: 'teal',
    });
    await services.notes.moveNote(note.id, id);
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom('capture', 'capture', ...Object.keys(OPERATIONS)),
    text: fc.constantFrom(...SENTENCES),
    noteIndex: fc.nat(),
    otherNoteIndex: fc.nat(),
  }),
  { minLength: 12, maxLength: 24 },
);

async function applySteps(services, steps) {
  for (const { name, text, noteIndex, otherNoteIndex } of steps) {
    services.clock.advanceTime(60_000);
    const ids = services.sqlite
      .query('SELECT id FROM notes ORDER BY id')
      .map(({ id }) => id);
    const note = await services.notes.getNote(ids[noteIndex % ids.length]);
    const applyOperation = note ? OPERATIONS[name] : OPERATIONS.capture;
    await applyOperation({
      services,
      text,
      note,
      otherNoteId: ids[otherNoteIndex % ids.length],
    });
    await services.organizing.processQueue();
  }
}

/** Backs up after some steps, applies more, restores, and calls `check`. */
function checkAfterRestoreOverChanges(check) {
  const property = fc.asyncProperty(
    stepsArbitrary,
    stepsArbitrary,
    async (earlierSteps, laterSteps) => {
      const services = await createTestServices();
      await applySteps(services, earlierSteps);
      const file = await createBackupFile(services);
      const backedUpData = readStoredData(services);
      await applySteps(services, laterSteps);
      const changedData = readStoredData(services);
      await restoreFile(services, file);
      await check({ services, file, backedUpData, changedData });
    },
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

test('a backup restored into an empty app, under another storage directory, gives equal data', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const oldPhone = await createTestServices({
        storageDirectory: '/old/documents',
      });
      const newPhone = await createTestServices({
        storageDirectory: '/new/files',
      });
      await applySteps(oldPhone, steps);

      await restoreFile(newPhone, await createBackupFile(oldPhone));

      expect(readStoredData(newPhone)).toEqual(readStoredData(oldPhone));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  ));

test('after later changes, each sentence is on the phone once, in the phone’s version if it had one', () =>
  checkAfterRestoreOverChanges(({ services, backedUpData, changedData }) => {
    const mapTexts = utterances =>
      new Map(utterances.map(({ id, text }) => [id, text]));

    expect(mapTexts(readStoredData(services).utterances)).toEqual(
      mapTexts([...backedUpData.utterances, ...changedData.utterances]),
    );
  }));

test('after later changes, no note on the phone is changed', () =>
  checkAfterRestoreOverChanges(({ services, changedData }) => {
    expect(readStoredData(services).notes).toEqual(
      expect.arrayContaining(changedData.notes),
    );
  }));

test('after later changes, no row is orphaned', () =>
  checkAfterRestoreOverChanges(({ services }) => {
    expect(listOrphanRows(services)).toEqual([]);
  }));

test('restoring twice changes nothing', () =>
  checkAfterRestoreOverChanges(async ({ services, file }) => {
    const expectedData = readStoredData(services);

    await restoreFile(services, file);

    expect(readStoredData(services)).toEqual(expectedData);
  }));
