import { createTestAdapters } from '../helpers/createTestServices';

/** The native half of react-native-sqlite-storage, on sql.js. */
export async function createNativeSqliteModule() {
  const { sqlite } = await createTestAdapters();

  function executeStatement({ sql, params }) {
    try {
      return { type: 'success', result: { rows: sqlite.query(sql, params) } };
    } catch (error) {
      return { type: 'error', result: { code: 0, message: error.message } };
    }
  }

  return {
    open: jest.fn((options, onSuccess) => setImmediate(onSuccess)),
    backgroundExecuteSqlBatch: ({ executes }, onSuccess) =>
      setImmediate(() => onSuccess(executes.map(executeStatement))),
  };
}
