import { createFakeOrganizer } from '../../../../dev/fakes/createFakeOrganizer';
import {
  createBackupFile,
  createRichNote,
  restoreFile,
} from '../../../../test/helpers/backup';
import { createTestServices } from '../../../../test/helpers/createTestServices';
import { captureAndOrganize, createNote } from '../../../../test/helpers/notes';

let oldPhone, newPhone;

beforeEach(async () => {
  oldPhone = await createTestServices();
  newPhone = await createTestServices({ storageDirectory: '/new/files' });
});

const transferBackup = async options =>
  restoreFile(newPhone, await createBackupFile(oldPhone), options);

test('a restored photo opens', async () => {
  const [{ filePath }] = (await createRichNote(oldPhone)).photos;

  await transferBackup();

  expect(newPhone.photos.getUri(filePath)).toBe(
    oldPhone.photos.getUri(filePath),
  );
});

test('a restored reminder is scheduled', async () => {
  await createNote(oldPhone, ['Call the plumber tomorrow at 3pm']);

  await transferBackup();

  expect(newPhone.notifier.listScheduled()).toMatchObject([
    { dueAt: Date.parse('2027-01-14T15:00') },
  ]);
});

test('search finds a restored note', async () => {
  const { id } = await createRichNote(oldPhone);

  await transferBackup();

  expect(await newPhone.search.searchNotes({ query: 'deposit' })).toMatchObject(
    [{ note: { id } }],
  );
});

test('40 notes are inserted with one statement a table', async () => {
  await oldPhone.settings.update({ aiEnabled: false });
  for (let index = 0; index < 40; index += 1) {
    await createNote(oldPhone, ['Sunset']);
  }
  const statements = [];
  await newPhone.database.read(connection => {
    const { execute } = connection;
    connection.execute = (sql, parameters) => {
      statements.push(sql);
      return execute(sql, parameters);
    };
  });

  await transferBackup();

  expect(statements.join().match(/INSERT INTO \w+/g)).toEqual([
    'INSERT INTO notes',
    'INSERT INTO utterances',
    'INSERT INTO noteTerms',
  ]);
});

describe('preferences', () => {
  test('the currency reaches the new phone, so its running total is right', async () => {
    await oldPhone.settings.update({ currency: 'EUR' });
    await createNote(oldPhone, ['taxi, 45']);

    await transferBackup({ includesPreferences: true });

    expect((await newPhone.money.getTotals()).runningTotal).toMatchObject({
      currency: 'EUR',
      totalMinor: -4500,
    });
  });

  test('the phone keeps its own when the user declines them', async () => {
    await oldPhone.settings.update({ currency: 'EUR' });

    await transferBackup({ includesPreferences: false });

    expect(newPhone.settings.get().currency).toBe('USD');
  });

  test('AI organizing is never switched on or to a server', async () => {
    await oldPhone.settings.update({
      organizerMode: 'server',
      serverUrl: 'https://ai.example.com',
    });
    await newPhone.settings.update({ aiEnabled: false });

    await transferBackup({ includesPreferences: true });

    expect(newPhone.settings.get()).toMatchObject({
      aiEnabled: false,
      organizerMode: 'device',
      serverUrl: '',
    });
  });

  test('AI organizing that was off stays off on the new phone', async () => {
    await oldPhone.settings.update({ aiEnabled: false });

    await transferBackup({ includesPreferences: true });

    expect(newPhone.settings.get().aiEnabled).toBe(false);
  });
});

describe('on a phone in Server mode', () => {
  let serverOrganizer;

  beforeEach(async () => {
    serverOrganizer = createFakeOrganizer();
    newPhone = await createTestServices({ serverOrganizer });
  });

  test.each(['pending', 'failed'])(
    'a note that was %s is not sent',
    async aiStatus => {
      await createNote(oldPhone, ['buy cat food']);
      oldPhone.sqlite.query('UPDATE notes SET aiStatus = ?', [aiStatus]);

      await transferBackup();
      await newPhone.organizing.retryFailedNotes();

      expect(serverOrganizer.calls).toEqual([]);
    },
  );

  test('a note captured with AI off stays out of later requests', async () => {
    await oldPhone.settings.update({ aiEnabled: false });
    await createNote(oldPhone, ['A private thought']);

    await transferBackup();
    await captureAndOrganize(newPhone, 'buy cat food');

    expect(serverOrganizer.calls).toMatchObject([{ recentNotes: [] }]);
  });
});
