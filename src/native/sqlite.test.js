import { NativeModules } from 'react-native';
import { createNativeSqliteModule } from '../../test/nativeModules/createNativeSqliteModule';
import { createDatabase } from '../database/createDatabase';
import { sqlite } from './sqlite';

// The library's own JavaScript runs here, and keeps one connection for the whole file.
const database = createDatabase(sqlite);
const execute = (sql, parameters) =>
  database.read(connection => connection.execute(sql, parameters));

beforeAll(async () => {
  NativeModules.SQLite = await createNativeSqliteModule();
  await database.open();
});

test('the file is opened in the location that iOS does not back up', () => {
  expect(NativeModules.SQLite.open.mock.calls[0][0]).toMatchObject({
    name: 'saykeep.db',
    dblocation: 'nosync',
  });
});

test('a query resolves with its rows', async () => {
  expect(
    await execute('SELECT name FROM notebooks WHERE id = ?', ['pets']),
  ).toEqual([{ name: 'Pets' }]);
});

test('a failed statement rejects with an Error', async () => {
  await expect(execute('SELECT * FROM missing')).rejects.toEqual(
    new Error('SQLite: no such table: missing'),
  );
});

test('a transaction spans awaits, and rolls back after a failed statement', async () => {
  const failingTransaction = database.runInTransaction(async transaction => {
    await transaction.execute("DELETE FROM notebooks WHERE id = 'work'");
    await transaction.execute('DELETE FROM missing');
  });

  await expect(failingTransaction).rejects.toThrow('no such table');
  expect(
    await execute("SELECT id FROM notebooks WHERE id = 'work'"),
  ).toHaveLength(1);
});
