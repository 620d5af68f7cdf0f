import {
  defineNoteChildTable,
  DERIVED_ROW_COLUMNS,
} from '../defineNoteChildTable';

/** `isPast` marks a datetime that had passed at capture, and so set no reminder. */
const entityTable = defineNoteChildTable('entities', {
  columns: [...DERIVED_ROW_COLUMNS, 'type', 'raw', 'value', 'isPast'],
});

export const entityRepository = entityTable.operations;
