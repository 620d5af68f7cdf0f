import { createPlaceholders } from '../sql';
import { noteTable } from './noteRepository';
import { reviewTable } from './reviewRepository';
import { utteranceTable } from './utteranceRepository';

const NOTE_CHILD_TABLE_NAMES = [
  'entities',
  'reminders',
  'moneyEntries',
  'checklistItems',
  'photos',
];

/** Children before parents, so that no deletion has to cascade. */
const USER_TABLE_NAMES = [
  ...NOTE_CHILD_TABLE_NAMES,
  'noteTerms',
  'utterances',
  'notes',
  'reviews',
  'drafts',
];

/** Reads and deletes across whole tables, for backup, restore, export and "Delete all data". */
export const backupRepository = {
  /** Newest first. */
  listNotes: connection =>
    noteTable.select(connection, 'ORDER BY lastCapturedAt DESC, id DESC'),

  listUtterancesByNotes: (connection, noteIds) =>
    utteranceTable.select(
      connection,
      `WHERE noteId IN (${createPlaceholders(noteIds)}) ORDER BY noteId, capturedAt, id`,
      noteIds,
    ),

  listReviews: connection => reviewTable.select(connection, 'ORDER BY id'),

  /** Every money entry, oldest first, with its note's title and notebook name. */
  listLedgerRows: connection =>
    connection.execute(
      `SELECT at, label, sign, amountMinor, currency, notes.title, notebooks.name AS notebookName
       FROM moneyEntries
       CROSS JOIN notes ON notes.id = moneyEntries.noteId
       CROSS JOIN notebooks ON notebooks.id = notes.notebookId
       ORDER BY at, moneyEntries.id`,
    ),

  listNoteStates: connection =>
    connection.execute(
      `SELECT id, updatedAt,
         (SELECT COUNT(*) FROM utterances WHERE noteId = notes.id) AS utteranceCount,
         (SELECT COUNT(*) FROM photos WHERE noteId = notes.id) AS photoCount
       FROM notes`,
    ),

  listUtteranceIds: connection =>
    connection.execute('SELECT id, noteId FROM utterances'),

  /** Ids of all entities, reminders, money entries, checklist items and photos. */
  async listChildIds(connection) {
    const rows = await connection.execute(
      NOTE_CHILD_TABLE_NAMES.map(
        tableName => `SELECT id FROM ${tableName}`,
      ).join(' UNION ALL '),
    );
    return rows.map(row => row.id);
  },

  /** Leaves only the built-in notebooks. */
  async deleteUserRows(transaction) {
    for (const tableName of USER_TABLE_NAMES) {
      await transaction.execute(`DELETE FROM ${tableName}`);
    }
    await transaction.execute('DELETE FROM notebooks WHERE isSystem = 0');
  },

  /**
   * Rewrites the database file without its free pages, and empties the rollback journal
   * or write-ahead log, either of which keeps old pages. Fails inside a transaction.
   */
  async compactFiles(connection) {
    await connection.execute('PRAGMA journal_size_limit = 0');
    await connection.execute('VACUUM');
    await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  },
};
