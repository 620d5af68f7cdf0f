import {
  defineNoteChildTable,
  DERIVED_ROW_COLUMNS,
} from '../defineNoteChildTable';

/** `isSuperseded` hides an item that a later item of the note repeats. */
const checklistItemTable = defineNoteChildTable('checklistItems', {
  columns: [...DERIVED_ROW_COLUMNS, 'text', 'isChecked', 'isSuperseded'],
});

export const checklistItemRepository = checklistItemTable.operations;
