const MAX_VARIABLE_COUNT = 999;
const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|COMMIT|CREATE|VACUUM)/;

/** As on Android, where a query's parameters are bound as strings and null as ''. */
function bindLikeAndroid(sql, parameters) {
  if (parameters.length > MAX_VARIABLE_COUNT) {
    throw new Error(`too many SQL variables: ${parameters.length}`);
  }
  return WRITE_STATEMENT.test(sql)
    ? parameters
    : parameters.map(value => String(value ?? ''));
}

/**
 * The SQLite driver on a sql.js `database`.
 *
 * @param {{database: object, writeFaults: object, onCommit?: () => Promise<void>}} options
 */
export function createFakeSqlite({ database, writeFaults, onCommit }) {
  let currentConnection = null;
  let isInTransaction = false;

  /** Runs a statement at once. Tests use it to inspect tables. */
  function query(sql, parameters = []) {
    const statement = database.prepare(sql, bindLikeAndroid(sql, parameters));
    try {
      const columns = statement.getColumnNames();
      const rows = [];
      while (statement.step()) {
        rows.push(
          Object.fromEntries(
            statement.get().map((value, index) => [columns[index], value]),
          ),
        );
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async function execute(sql, parameters) {
    if (WRITE_STATEMENT.test(sql)) {
      await writeFaults.beforeWrite();
    }
    const rows = query(sql, parameters);
    if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(sql)) {
      isInTransaction = sql === 'BEGIN';
    }
    if (sql === 'COMMIT') {
      await onCommit?.();
    }
    return rows;
  }

  /** A second call models a restart: uncommitted work is lost, and the old connection never answers. */
  async function open() {
    if (isInTransaction) {
      await execute('ROLLBACK');
    }
    const connection = {
      execute: (sql, parameters) =>
        connection === currentConnection
          ? execute(sql, parameters)
          : new Promise(() => {}),
    };
    currentConnection = connection;
    return connection;
  }

  /** The bytes of the database file. sql.js reopens the file to export it, which resets the pragmas. */
  function exportFile() {
    const pragmas = ['foreign_keys', 'secure_delete'].map(
      name => `PRAGMA ${name} = ${query(`PRAGMA ${name}`)[0][name]}`,
    );
    const bytes = database.export();
    pragmas.forEach(pragma => query(pragma));
    return bytes;
  }

  return { open, query, exportFile };
}
