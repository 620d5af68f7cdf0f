import {
  defineNoteChildTable,
  DERIVED_ROW_COLUMNS,
} from '../defineNoteChildTable';

export const moneyEntryTable = defineNoteChildTable('moneyEntries', {
  columns: [
    ...DERIVED_ROW_COLUMNS,
    'amountMinor',
    'sign',
    'currency',
    'label',
    'at',
  ],
});

export const moneyEntryRepository = moneyEntryTable.operations;
