import { createTestServices } from '../../../test/helpers/createTestServices';
import { runMigrations } from './runMigrations';

const createTable = name => transaction =>
  transaction.execute(`CREATE TABLE ${name} (id)`);
const getVersion = sqlite =>
  sqlite.query('PRAGMA user_version')[0].user_version;

test('a migration that was applied does not run again', async () => {
  const { database } = await createTestServices();
  const firstMigration = jest.fn();

  await runMigrations(database, [firstMigration, createTable('second')]);

  expect(firstMigration).not.toHaveBeenCalled();
});

test('a failed migration leaves the version of the last one that committed', async () => {
  const { database, sqlite } = await createTestServices();
  const migrations = [jest.fn(), createTable('second'), createTable('second')];

  await expect(runMigrations(database, migrations)).rejects.toThrow(
    'already exists',
  );

  expect(getVersion(sqlite)).toBe(2);
});

test('a database from a newer version is refused and left unchanged', async () => {
  const { database, sqlite } = await createTestServices();
  sqlite.query('PRAGMA user_version = 99');

  await expect(runMigrations(database)).rejects.toMatchObject({
    code: 'databaseTooNew',
  });

  expect(getVersion(sqlite)).toBe(99);
});
