import {
  chooseBackupFile,
  createBackupFile,
  createRichNote,
  editJsonEntry,
  readStoredData,
  replaceEntries,
} from '../../../../test/helpers/backup';
import { createTestServices } from '../../../../test/helpers/createTestServices';

let file, note, services, emptyData;

beforeAll(async () => {
  const oldPhone = await createTestServices();
  note = await createRichNote(oldPhone);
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

async function expectRefusal(refusedFile, expectedMessage) {
  await expect(chooseBackupFile(services, refusedFile)).rejects.toMatchObject({
    name: 'UserFacingError',
    message: expect.stringContaining(expectedMessage),
  });
  expect(readStoredData(services)).toEqual(emptyData);
}

/** Returns a copy of the backup in which the JSON file at `path` has `value` at "notes[0].title" or the like. */
function setField(path, field, value) {
  const keys = field.match(/\w+/g);
  return editJsonEntry(file, path, json => {
    const parent = keys.slice(0, -1).reduce((object, key) => object[key], json);
    parent[keys.at(-1)] = value;
  });
}

describe('is refused with the cause, and nothing changes:', () => {
  test.each([0, 10, 2000])('a file cut off after %i bytes', byteCount =>
    expectRefusal(file.slice(0, byteCount), 'damaged, or isn’t a zip file'),
  );

  test('a file whose checksum fails during extraction', () => {
    jest
      .spyOn(services.archive, 'extractArchive')
      .mockRejectedValue(new Error('crc verification failed'));

    return expectRefusal(file, 'damaged, or isn’t a zip file');
  });

  test.each([
    '../note.txt',
    'photos/../../note.txt',
    '/note.txt',
    '..\\note.txt',
    'C:/note.txt',
  ])('the entry %s', path =>
    expectRefusal(
      replaceEntries(file, { [path]: 'text' }),
      'point outside the backup',
    ),
  );

  test.each([
    [{ 'backup.json': null }, 'isn’t a Saykeep backup'],
    [{ 'backup.json': '{"contacts": []}' }, 'isn’t a Saykeep backup'],
    [
      { 'backup.json': '{"format": "saykeep-backup", "version": 2}' },
      'newer version of Saykeep',
    ],
    [{ 'older/backup.json': '{}' }, 'more than one backup'],
    [{ 'notes/1.json': null }, 'notes/1.json is missing'],
    [{ 'notes/1.json': '{"notes": [' }, 'notes/1.json can’t be read'],
    [{ 'notes/1.json': '[]' }, 'notes/1.json has the wrong contents'],
  ])('the entries %j', (changes, expectedMessage) =>
    expectRefusal(replaceEntries(file, changes), expectedMessage),
  );

  test('a photo without its file', () => {
    const [{ filePath }] = note.photos;

    return expectRefusal(
      replaceEntries(file, { [filePath]: null }),
      `${filePath} is missing`,
    );
  });

  test.each([
    ['up to 32 GB', [{ path: 'photos/a.jpg', size: 32e9 + 1 }]],
    [
      'up to 20 MB of text in one file',
      [{ path: 'backup.json', size: 20e6 + 1 }],
    ],
    [
      'up to 200 MB of text',
      Array.from({ length: 11 }, (_value, index) => ({
        path: `${index}.json`,
        size: 20e6,
      })),
    ],
    ['has a password', [{ path: 'backup.json', size: 1, isEncrypted: true }]],
    [
      'the same name',
      [
        { path: 'backup.json', size: 1 },
        { path: 'backup.json', size: 1 },
      ],
    ],
    ['backup.json has the wrong size', [{ path: 'backup.json', size: 1 }]],
  ])('a list of entries that gives "%s"', (expectedMessage, entries) => {
    jest.spyOn(services.archive, 'listEntries').mockResolvedValue(entries);

    return expectRefusal(file, expectedMessage);
  });

  test('a backup that does not fit in the free storage', () => {
    services.fileSystem.setFreeBytes(100);

    return expectRefusal(file, 'more free storage');
  });

  test.each([
    ['backup.json', 'notebooks[0].icon', 'skull'],
    ['backup.json', 'notebooks[0].hue', 'black'],
    ['backup.json', 'notebooks[0].id', 'inbox'],
    ['backup.json', 'notebooks[0].name', ' '],
    ['backup.json', 'preferences.defaultReminderHour', 24],
    ['notes/1.json', 'notes[0].id', '1'],
    ['notes/1.json', 'notes[0].title', ''],
    ['notes/1.json', 'notes[0].title', undefined],
    ['notes/1.json', 'notes[0].aiStatus', 'pending'],
    ['notes/1.json', 'notes[0].createdAt', 9e15],
    ['notes/1.json', 'notes[0].utterances', []],
    ['notes/1.json', 'notes[0].utterances[0].text', 'a\0b'],
    ['notes/1.json', 'notes[0].utterances[0].text', '\uD83D'],
    ['notes/1.json', 'notes[0].moneyEntries[0].amountMinor', 0.5],
    ['notes/1.json', 'notes[0].moneyEntries[0].currency', '$'],
    [
      'notes/1.json',
      'notes[0].photos[0].filePath',
      'photos/../voice-model/model.bin',
    ],
  ])('in %s, %s set to %j', (path, field, value) =>
    expectRefusal(
      setField(path, field, value),
      `${path} has a missing or invalid value at ${field}.`,
    ),
  );

  test.each([
    [
      'backup.json',
      'preferences.organizerMode',
      'server',
      'an unknown field, preferences.organizerMode',
    ],
    [
      'notes/1.json',
      'notes[0].notebookId',
      'unknown',
      'refers to a missing notebook',
    ],
    [
      'notes/1.json',
      'notes[0].reminders[0].utteranceId',
      '00000000-0000-7000-8000-000000000000',
      'refers to a missing sentence',
    ],
    [
      'notes/1.json',
      'notes[0].reminders[0].repeatRule',
      { frequency: 'weekly', hour: 8, minute: 0 },
      'repeatRule.weekday',
    ],
  ])('in %s, %s set to %j', (path, field, value, expectedMessage) =>
    expectRefusal(setField(path, field, value), expectedMessage),
  );

  test('a link that is not http or https', () => {
    const field = `notes[0].entities[${note.entities.findIndex(({ type }) => type === 'link')}].value`;

    return expectRefusal(
      setField('notes/1.json', field, 'saykeep://record'),
      field,
    );
  });

  test('an id that is used twice', () =>
    expectRefusal(
      setField('notes/1.json', 'notes[0].reminders[0].id', note.id),
      'is used twice',
    ));
});
