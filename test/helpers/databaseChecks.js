const UTTERANCE_CHILD_TABLES = [
  'entities',
  'reminders',
  'moneyEntries',
  'checklistItems',
  'photos',
];

const ORPHAN_QUERIES = [
  'PRAGMA foreign_key_check',
  'SELECT * FROM notes WHERE id NOT IN (SELECT noteId FROM utterances)',
  ...UTTERANCE_CHILD_TABLES.map(
    table => `SELECT child.* FROM ${table} AS child
      JOIN utterances ON utterances.id = child.utteranceId
      WHERE utterances.noteId <> child.noteId`,
  ),
];

/** Rows without a parent, notes without an utterance, and rows in another note than their utterance. */
export function listOrphanRows({ sqlite }) {
  return ORPHAN_QUERIES.flatMap(sql => sqlite.query(sql));
}
