import {
  createPrivacyClause,
  HAS_UNCHECKED_ITEM,
  noteTable,
} from './noteRepository';

/** The organizing queue, which is the notes' `aiStatus`, and the context that an organizer receives. */
export const organizingRepository = {
  async findOldestPendingNote(connection) {
    const [note] = await noteTable.select(
      connection,
      "WHERE aiStatus = 'pending' ORDER BY createdAt, id LIMIT 1",
    );
    return note ?? null;
  },

  listFailedNotes: (connection, maxAttemptCount) =>
    noteTable.select(
      connection,
      "WHERE aiStatus = 'failed' AND aiAttemptCount < ?",
      [maxAttemptCount],
    ),

  /** Notes that are not done and were captured into at or after `since`, newest first. */
  async listRecentNotes(
    connection,
    { excludedNoteId, since, limit, includesLocalOnly },
  ) {
    const rows = await connection.execute(
      `SELECT notes.id, notes.title, notes.summary, notebooks.name AS notebook, notes.lastCapturedAt AS updatedAt,
         ${HAS_UNCHECKED_ITEM} AS hasOpenList
       FROM notes CROSS JOIN notebooks ON notebooks.id = notes.notebookId
       WHERE notes.lastCapturedAt >= ? AND notes.id <> ?
         AND notes.isDone = 0 AND notes.aiStatus <> 'pending'
         ${createPrivacyClause(includesLocalOnly)}
       ORDER BY notes.lastCapturedAt DESC, notes.id DESC LIMIT ?`,
      [since, excludedNoteId, limit],
    );
    return rows.map(row => ({ ...row, hasOpenList: row.hasOpenList === 1 }));
  },

  /** The first utterance and the notebook name of the notes that the user moved, newest first. */
  listFilingExamples: (connection, limit) =>
    connection.execute(
      `SELECT notebooks.name AS notebook,
         (SELECT text FROM utterances WHERE noteId = notes.id ORDER BY capturedAt, id LIMIT 1) AS text
       FROM notes CROSS JOIN notebooks ON notebooks.id = notes.notebookId
       WHERE notes.movedAt IS NOT NULL
       ORDER BY notes.movedAt DESC LIMIT ?`,
      [limit],
    ),
};
