import { defineTable } from '../defineTable';

const notebookTable = defineTable('notebooks', {
  columns: ['id', 'name', 'icon', 'hue', 'isSystem', 'sortOrder', 'createdAt'],
});

async function selectWithNoteCount(connection, clauses, parameters) {
  const rows = await connection.execute(
    `SELECT *, (SELECT COUNT(*) FROM notes WHERE notebookId = notebooks.id) AS noteCount
     FROM notebooks ${clauses}`,
    parameters,
  );
  return rows.map(notebookTable.decodeRow);
}

export const notebookRepository = {
  ...notebookTable.operations,

  listAll: connection => notebookTable.select(connection, 'ORDER BY sortOrder'),

  listWithNoteCounts: connection =>
    selectWithNoteCount(connection, 'ORDER BY sortOrder'),

  async findWithNoteCount(connection, id) {
    const [notebook] = await selectWithNoteCount(connection, 'WHERE id = ?', [
      id,
    ]);
    return notebook ?? null;
  },

  /** Clears `movedAt`, because the user did not choose the target for these notes. */
  moveAllNotes: (transaction, { sourceNotebookId, targetNotebookId, now }) =>
    transaction.execute(
      'UPDATE notes SET notebookId = ?, movedAt = NULL, updatedAt = ? WHERE notebookId = ?',
      [targetNotebookId, now, sourceNotebookId],
    ),
};
