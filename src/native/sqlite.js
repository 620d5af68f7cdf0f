import SQLite from 'react-native-sqlite-storage';

// On iOS, 'default' is a directory that the system excludes from backups.
const OPEN_OPTIONS = { name: 'saykeep.db', location: 'default' };

/** The library reports some failures as plain objects. */
const toError = failure => new Error(`SQLite: ${failure.message}`);

function createConnection(database) {
  return {
    // Not `database.transaction`, which commits at the first await.
    execute: (sql, parameters = []) =>
      new Promise((resolve, reject) => {
        database.executeSql(
          sql,
          parameters,
          result => resolve(result.rows.raw()),
          failure => reject(toError(failure)),
        );
      }),
  };
}

/** The driver for `createDatabase`. */
export const sqlite = {
  open: () =>
    new Promise((resolve, reject) => {
      SQLite.openDatabase(
        { ...OPEN_OPTIONS },
        database => resolve(createConnection(database)),
        failure => reject(toError(failure)),
      );
    }),
};
