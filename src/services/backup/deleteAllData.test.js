import { createFakeOrganizer } from '../../../dev/fakes/createFakeOrganizer';
import {
  chooseBackupFile,
  createBackupFile,
  createRichNote,
  readStoredData,
} from '../../../test/helpers/backup';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { installVoiceModel } from '../../../test/helpers/installVoiceModel';
import { createNote } from '../../../test/helpers/notes';
import { createVoiceServices, sayPhrase } from '../../../test/helpers/speech';
import { getReviewRange } from '../review/reviewRange';

const generateReview = ({ review, clock }) =>
  review.generateReview(
    getReviewRange({ period: 'week', now: clock.now(), weekStartsOn: 0 }),
  );

const readEmptyData = async () => readStoredData(await createTestServices());

/** Puts "Zanzibar" in a note, a notebook, a draft and the search terms, and fills every other table. */
async function createUsedPhone() {
  const services = await createTestServices();
  await createRichNote(services);
  const note = await createNote(services, ['Book flights to Zanzibar']);
  const notebook = await services.notebooks.createNotebook({
    name: 'Zanzibar',
    icon: 'tent',
    hue: 'teal',
  });
  await services.notes.moveNote(note.id, notebook.id);
  await services.capture.saveDraft({
    id: 'keyboard:new',
    source: 'keyboard',
    text: 'Zanzibar visa',
  });
  await generateReview(services);
  return services;
}

test('rows and files are those of a new installation, an opened backup’s files included', async () => {
  const services = await createUsedPhone();
  await chooseBackupFile(services, await createBackupFile(services));

  await services.backup.deleteAllData();

  expect(readStoredData(services)).toEqual(await readEmptyData());
});

test('deleted text is no longer in the database file', async () => {
  const services = await createUsedPhone();
  const hasText = () =>
    /zanzibar/i.test(
      Buffer.from(services.sqlite.exportFile()).toString('latin1'),
    );
  expect(hasText()).toBe(true);

  await services.backup.deleteAllData();

  expect(hasText()).toBe(false);
});

test('notifications are cancelled', async () => {
  const services = await createUsedPhone();
  await services.reminders.syncNotifications();
  expect(services.notifier.listScheduled()).toHaveLength(1);

  await services.backup.deleteAllData();

  expect(services.notifier.listScheduled()).toEqual([]);
});

test('the server key is deleted', async () => {
  const services = await createTestServices();
  await services.server.saveServer({
    address: 'ai.example.com',
    model: 'small',
    key: 'secret-key',
  });

  await services.backup.deleteAllData();

  expect(await services.keychain.getCredential()).toBeNull();
});

test('the voice model stays', async () => {
  const services = await createTestServices();
  await installVoiceModel(services);

  await services.backup.deleteAllData();

  expect(
    await services.fileSystem.exists(services.voiceModel.getModelPath()),
  ).toBe(true);
});

test('AI organizing stays off', async () => {
  const services = await createTestServices({ settings: { aiEnabled: false } });

  await services.backup.deleteAllData();

  expect(services.settings.get().aiEnabled).toBe(false);
});

test.each([
  ['filing', services => createNote(services, ['taxi, 45'])],
  ['review', generateReview],
])(
  'the reply to a %s request that was in flight stores nothing',
  async (_description, sendRequest) => {
    const serverOrganizer = createFakeOrganizer();
    const services = await createTestServices({ serverOrganizer });
    await createNote(services, ['buy cat food']);
    serverOrganizer.overrideResult(() => services.backup.deleteAllData());

    await Promise.allSettled([sendRequest(services)]);

    expect(readStoredData(services)).toEqual(await readEmptyData());
  },
);

test('a dictation that is waiting to be saved again is discarded', async () => {
  const services = await createVoiceServices();
  services.writeFaults.fillDisk();
  const dictation = services.speech.dictateNote();
  await sayPhrase(services, 'Zanzibar visa');
  services.speech.release();
  await dictation;
  services.writeFaults.clear();

  await services.backup.deleteAllData();

  expect(services.speech.unsavedNotesStore.getState().notes).toEqual([]);
});
