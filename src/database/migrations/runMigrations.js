import { UserFacingError } from '../../utils/errors';
import { createInitialSchema } from './001-createInitialSchema';

/** Append only: the migration at index `n` upgrades schema version `n` to `n + 1`. */
const MIGRATIONS = [createInitialSchema];

/** Commits each missing migration together with its version number. Refuses a newer schema. */
export async function runMigrations(database, migrations = MIGRATIONS) {
  const [{ user_version: storedVersion }] = await database.read(connection =>
    connection.execute('PRAGMA user_version'),
  );
  if (storedVersion > migrations.length) {
    throw new UserFacingError(
      'Your notes were saved by a newer version of Saykeep. Update the app to open them.',
      { code: 'databaseTooNew' },
    );
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await database.runInTransaction(async transaction => {
      await migrations[version](transaction);
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
