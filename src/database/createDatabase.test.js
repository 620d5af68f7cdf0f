import { createTestAdapters } from '../../test/helpers/createTestServices';
import { createDatabase } from './createDatabase';

const RENAME_INBOX = "UPDATE notebooks SET name = 'Renamed' WHERE id = 'inbox'";

async function openDatabase() {
  const adapters = await createTestAdapters();
  const database = createDatabase(adapters.sqlite);
  await database.open();
  return { database, ...adapters };
}

async function readInboxName(database) {
  const [{ name }] = await database.read(connection =>
    connection.execute("SELECT name FROM notebooks WHERE id = 'inbox'"),
  );
  return name;
}

function renameInboxAndThrow(database) {
  return database.runInTransaction(async transaction => {
    await transaction.execute(RENAME_INBOX);
    throw new Error('work failed');
  });
}

test('a new database has the 32 built-in notebooks', async () => {
  const { sqlite } = await openDatabase();

  expect(sqlite.query('SELECT id FROM notebooks')).toHaveLength(32);
});

test('a transaction that throws is rolled back', async () => {
  const { database } = await openDatabase();

  await expect(renameInboxAndThrow(database)).rejects.toThrow('work failed');

  expect(await readInboxName(database)).toBe('Inbox');
});

test('a transaction whose COMMIT fails is rolled back', async () => {
  const { database, writeFaults } = await openDatabase();
  writeFaults.failWrite(1);

  const renaming = database.runInTransaction(transaction =>
    transaction.execute(RENAME_INBOX),
  );

  await expect(renaming).rejects.toThrow('disk I/O error');
  expect(await readInboxName(database)).toBe('Inbox');
});

test('a read does not see an open transaction', async () => {
  const { database } = await openDatabase();

  const [, reading] = await Promise.allSettled([
    renameInboxAndThrow(database),
    readInboxName(database),
  ]);

  expect(reading.value).toBe('Inbox');
});

test('foreign keys are enforced', async () => {
  const { database } = await openDatabase();

  const insertion = database.runInTransaction(transaction =>
    transaction.execute(
      "INSERT INTO noteTerms (term, noteId, weight) VALUES ('cat', 'missing', 1)",
    ),
  );

  await expect(insertion).rejects.toThrow('FOREIGN KEY');
});

test.each([
  { isSilent: false, expectedCallCount: 1 },
  { isSilent: true, expectedCallCount: 0 },
])(
  'a commit with isSilent $isSilent calls a listener $expectedCallCount times',
  async ({ isSilent, expectedCallCount }) => {
    const { database } = await openDatabase();
    const listener = jest.fn();
    database.onCommit(listener);

    await database.runInTransaction(
      transaction => transaction.execute(RENAME_INBOX),
      { isSilent },
    );

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  },
);
