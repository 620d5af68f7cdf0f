import { defineTable } from '../defineTable';

export const notebookTable = defineTable('notebooks', {
  columns: ['id', 'name', 'icon', 'hue', 'isSystem', 'sortOrder', 'createdAt'],
});

export const notebookRepository = {
  ...notebookTable.operations,

  listAll: connection => notebookTable.select(connection, 'ORDER BY sortOrder'),
};
