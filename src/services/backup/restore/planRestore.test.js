import {
  createBackupFile,
  createRichNote,
  readStoredData,
  restoreFile,
} from '../../../../test/helpers/backup';
import { createTestServices } from '../../../../test/helpers/createTestServices';
import { captureWithAiOff, createNote } from '../../../../test/helpers/notes';

const CAMPING = { name: 'Camping', icon: 'tent', hue: 'teal' };

let services;

beforeEach(async () => {
  services = await createTestServices({
    now: '2027-01-13T10:00',
    settings: { aiEnabled: false },
  });
});

/** The sentences of each note, by its title. */
function readSentences() {
  const { notes, utterances } = readStoredData(services);
  return Object.fromEntries(
    notes.map(({ id, title }) => [
      title,
      utterances.filter(({ noteId }) => noteId === id).map(({ text }) => text),
    ]),
  );
}

describe('restoring an older backup', () => {
  test.each([
    [
      'a new title',
      note =>
        services.notes.updateHeading(note.id, { title: 'New', summary: '' }),
    ],
    [
      'a correction',
      note =>
        services.notes.correctUtterance(note.utterances[0].id, 'Call the vet'),
    ],
    ['a split', note => services.notes.splitUtterance(note.utterances[1].id)],
    [
      'a merge',
      async note =>
        services.notes.mergeNotes(
          note.id,
          (await createNote(services, ['Miso'])).id,
        ),
    ],
    ['deleting a photo', note => services.photos.deletePhoto(note.photos[0])],
    [
      'deleting an amount',
      note => services.money.deleteEntry(note.moneyEntries[0].id),
    ],
    [
      'deleting a checklist item',
      note => services.checklists.removeItem(note.checklistItems[0].id),
    ],
    [
      'removing a reminder',
      note => services.reminders.removeReminder(note.reminders[0].id),
    ],
  ])('changes nothing after %s', async (_description, changeNote) => {
    const note = await createRichNote(services);
    const file = await createBackupFile(services);
    await changeNote(note);
    const expectedData = readStoredData(services);

    await restoreFile(services, file);

    expect(readStoredData(services)).toEqual(expectedData);
  });

  test.each([
    ['a deleted note', note => services.notes.deleteNote(note.id)],
    ['a photo’s lost file', note => services.photos.deleteFiles(note.photos)],
  ])('brings back %s', async (_description, loseData) => {
    const note = await createRichNote(services);
    const file = await createBackupFile(services);
    const expectedData = readStoredData(services);
    await loseData(note);

    await restoreFile(services, file);

    expect(readStoredData(services)).toEqual(expectedData);
  });

  test('a sentence that was split out and deleted comes back as its own note', async () => {
    const note = await createNote(services, ['Sunrise', 'Sunset']);
    const file = await createBackupFile(services);
    const splitNote = await services.notes.splitUtterance(
      note.utterances[1].id,
    );
    await services.notes.deleteNote(splitNote.id);

    await restoreFile(services, file);

    expect(readSentences()).toEqual({
      Sunrise: ['Sunrise'],
      Sunset: ['Sunset'],
    });
  });

  test('a deleted note comes back without the sentence, and title, that were split out of it', async () => {
    const note = await createNote(services, ['Sunrise', 'Sunset']);
    const file = await createBackupFile(services);
    await services.notes.splitUtterance(note.utterances[0].id);
    await services.notes.deleteNote(note.id);

    await restoreFile(services, file);

    expect(readSentences()).toEqual({
      Sunrise: ['Sunrise'],
      Sunset: ['Sunset'],
    });
  });

  test('a renamed notebook is not added again under its old name', async () => {
    const { id } = await services.notebooks.createNotebook(CAMPING);
    const file = await createBackupFile(services);
    await services.notebooks.updateNotebook(id, { ...CAMPING, name: 'Hiking' });

    expect(await restoreFile(services, file)).toMatchObject({
      notebookCount: 0,
    });
  });
});

describe('restoring a later backup of the same note from another phone', () => {
  let otherPhone, noteId;

  beforeEach(async () => {
    noteId = (await createNote(services, ['Sunrise'])).id;
    otherPhone = await createTestServices({
      now: '2027-01-14T10:00',
      settings: { aiEnabled: false },
    });
    await restoreFile(otherPhone, await createBackupFile(services));
  });

  const addSentence = (phone, text) =>
    phone.capture.captureNote({ text, source: 'keyboard', noteId });
  const restoreOtherPhone = async () =>
    restoreFile(services, await createBackupFile(otherPhone));

  test('a new sentence joins the note', async () => {
    await addSentence(otherPhone, 'Sunset');

    await restoreOtherPhone();

    expect(readSentences()).toEqual({ Sunrise: ['Sunrise', 'Sunset'] });
  });

  test('search finds the sentence that joined', async () => {
    await addSentence(otherPhone, 'Lighthouse');

    await restoreOtherPhone();

    expect(
      await services.search.searchNotes({ query: 'lighthouse' }),
    ).toMatchObject([{ note: { id: noteId } }]);
  });

  test('a new checklist item joins the note', async () => {
    await otherPhone.checklists.addItem(noteId, 'Tripod');

    await restoreOtherPhone();

    expect((await services.notes.getNote(noteId)).checklistItems).toMatchObject(
      [{ text: 'Tripod' }],
    );
  });

  test('a sentence past the limit of 50 gets its own note', async () => {
    const laterTexts = Array(49).fill('Noon');
    for (const text of laterTexts) {
      await addSentence(services, text);
    }
    await addSentence(otherPhone, 'Sunset');

    await restoreOtherPhone();

    expect(readSentences()).toEqual({
      Sunrise: ['Sunrise', ...laterTexts],
      Sunset: ['Sunset'],
    });
  });

  test('photos past the limit of 10 are left out and counted', async () => {
    services.photoPicker.setSelectionCount(9);
    await services.photos.addPhotos(noteId, 'library');
    otherPhone.photoPicker.setSelectionCount(3);
    await otherPhone.photos.addPhotos(noteId, 'library');

    expect(await restoreOtherPhone()).toMatchObject({
      photoCount: 1,
      skippedPhotoCount: 2,
    });
    expect(services.fileSystem.listAllFiles()).toHaveLength(10);
  });

  test('a notebook is matched by name, ignoring case', async () => {
    const notebook = await services.notebooks.createNotebook({
      ...CAMPING,
      name: 'CAMPING',
    });
    const otherNotebook = await otherPhone.notebooks.createNotebook(CAMPING);
    const note = await createNote(otherPhone, ['Tent pegs']);
    await otherPhone.notes.moveNote(note.id, otherNotebook.id);

    await restoreOtherPhone();

    expect((await services.notes.getNote(note.id)).notebookId).toBe(
      notebook.id,
    );
  });
});

test('an edited heading stays local when its sentence captured with AI off is in another note', async () => {
  const { noteId, utteranceId } = await captureWithAiOff(services, 'Secret');
  await services.notes.updateHeading(noteId, {
    title: 'Secret',
    summary: 'Urgent',
  });
  await services.capture.captureNote({
    text: 'Public',
    source: 'voice',
    noteId,
  });
  const file = await createBackupFile(services);
  await services.notes.splitUtterance(utteranceId);
  await services.notes.deleteNote(noteId);

  await restoreFile(services, file);

  expect((await services.notes.getNote(noteId)).utterances).toMatchObject([
    { text: 'Public', isLocalOnly: true },
  ]);
});
