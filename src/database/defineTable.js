import { splitIntoChunks } from '../utils/collections';
import { createPlaceholders, MAX_VARIABLE_COUNT } from './sql';

const isBooleanColumn = column => /^is[A-Z]/.test(column);

/**
 * Builds the statements that every repository needs. A column named `isX` is a
 * boolean that defaults to false; any other omitted column is stored as NULL.
 *
 * `operations` is for the repository to export. `select` and `decodeRow` take or
 * follow SQL, so they stay inside it.
 *
 * @param {string} tableName
 * @param {{columns: string[], jsonColumns?: string[]}} definition
 */
export function defineTable(tableName, { columns, jsonColumns = [] }) {
  const booleanColumns = columns.filter(isBooleanColumn);
  const rowPlaceholders = `(${createPlaceholders(columns)})`;
  const maxRowsPerInsert = Math.floor(MAX_VARIABLE_COUNT / columns.length);

  function encodeValue(column, value = null) {
    if (booleanColumns.includes(column)) {
      return value ? 1 : 0;
    }
    return value !== null && jsonColumns.includes(column)
      ? JSON.stringify(value)
      : value;
  }

  function decodeRow(storedRow) {
    const row = { ...storedRow };
    for (const column of booleanColumns) {
      row[column] = storedRow[column] === 1;
    }
    for (const column of jsonColumns) {
      row[column] = JSON.parse(storedRow[column]);
    }
    return row;
  }

  async function select(connection, clauses, parameters) {
    const rows = await connection.execute(
      `SELECT * FROM ${tableName} ${clauses}`,
      parameters,
    );
    return rows.map(decodeRow);
  }

  async function findById(connection, id) {
    const [row] = await select(connection, 'WHERE id = ?', [id]);
    return row ?? null;
  }

  async function insertAll(transaction, rows) {
    for (const chunk of splitIntoChunks(rows, maxRowsPerInsert)) {
      await transaction.execute(
        `INSERT INTO ${tableName} (${columns.join(', ')})
         VALUES ${chunk.map(() => rowPlaceholders).join(', ')}`,
        chunk.flatMap(row =>
          columns.map(column => encodeValue(column, row[column])),
        ),
      );
    }
  }

  function insert(transaction, row) {
    return insertAll(transaction, [row]);
  }

  async function update(transaction, id, changes) {
    const changedColumns = Object.keys(changes);
    const unknownColumn = changedColumns.find(
      column => !columns.includes(column),
    );
    if (unknownColumn) {
      throw new Error(`Table ${tableName} has no column "${unknownColumn}"`);
    }
    const assignments = changedColumns
      .map(column => `${column} = ?`)
      .join(', ');
    await transaction.execute(
      `UPDATE ${tableName} SET ${assignments} WHERE id = ?`,
      [
        ...changedColumns.map(column => encodeValue(column, changes[column])),
        id,
      ],
    );
  }

  async function deleteById(transaction, id) {
    await transaction.execute(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
  }

  return {
    select,
    decodeRow,
    operations: { findById, insert, insertAll, update, deleteById },
  };
}
