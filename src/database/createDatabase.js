import { Mutex } from 'async-mutex';
import { createEmitter } from '../utils/createEmitter';
import { runMigrations } from './migrations/runMigrations';

/** A ceiling that holds about 10,000 notes. With the default 2 MB, scans and restores reread pages. */
const MAX_CACHE_KIB = 32_000;

/**
 * @typedef {object} Connection
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} execute
 *   Runs one statement and resolves with its rows.
 */

/**
 * Serializes all access to one SQLite connection. Reads share the mutex, so they
 * never see an open transaction. `work` must use the connection that it is
 * given: a nested `read` or `runInTransaction` deadlocks.
 *
 * @param {{open: () => Promise<Connection>}} driver
 */
export function createDatabase(driver) {
  const mutex = new Mutex();
  const commits = createEmitter();
  let connection;

  /** Runs `work(connection)` outside a transaction. */
  function read(work) {
    return mutex.runExclusive(() => work(connection));
  }

  /**
   * Commits all of `work(transaction)` or none of it. `isSilent` skips the
   * commit listeners, for rows that no query or notification depends on.
   */
  async function runInTransaction(work, { isSilent = false } = {}) {
    const result = await mutex.runExclusive(() =>
      commitOrRollBack(connection, work),
    );
    if (!isSilent) {
      commits.emit();
    }
    return result;
  }

  async function open() {
    connection ??= await driver.open();
    await read(configureConnection);
    await runMigrations({ read, runInTransaction });
  }

  return { open, read, runInTransaction, onCommit: commits.subscribe };
}

async function configureConnection(connection) {
  await connection.execute(`PRAGMA cache_size = -${MAX_CACHE_KIB}`);
  // Overwrites deleted text, which would otherwise stay readable in the file.
  await connection.execute('PRAGMA secure_delete = ON');
  await connection.execute('PRAGMA foreign_keys = ON');
  const [{ foreign_keys: value }] = await connection.execute(
    'PRAGMA foreign_keys',
  );
  if (value !== 1) {
    throw new Error(`PRAGMA foreign_keys is ${value}, expected 1`);
  }
}

async function commitOrRollBack(connection, work) {
  await connection.execute('BEGIN');
  try {
    const result = await work(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails too.
    await connection.execute('ROLLBACK').catch(rollbackError => {
      throw new Error(
        `${error.message}; ROLLBACK failed: ${rollbackError.message}`,
        { cause: error },
      );
    });
    throw error;
  }
}
