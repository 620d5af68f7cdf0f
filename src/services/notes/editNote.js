import { noteRepository } from '../../database/repositories/noteRepository';
import { requireRow } from './requireRow';
import { writeNote } from './writeNote';

/** `writeNote` for a change that the user made. Such a note is never merged automatically. */
export function writeUserEdit(transaction, { noteId, now, changes }) {
  return writeNote(transaction, noteId, {
    ...changes,
    isUserEdited: true,
    updatedAt: now,
  });
}

/**
 * Commits the user's edit of one note.
 *
 * @param {(transaction: object, note: object) => Promise<object|void>} edit
 *   Changes the note's rows, and may resolve with changes to the note's own columns.
 */
export function editNote({ database, clock }, noteId, edit) {
  return database.runInTransaction(async transaction => {
    const note = await requireRow(transaction, noteRepository, noteId);
    const changes = await edit(transaction, note);
    await writeUserEdit(transaction, { noteId, now: clock.now(), changes });
  });
}

/** `editNote`, starting from one of the note's rows: calls `edit(transaction, row)`. */
export function editNoteRow({ database, clock }, { repository, id }, edit) {
  return database.runInTransaction(async transaction => {
    const row = await requireRow(transaction, repository, id);
    const changes = await edit(transaction, row);
    await writeUserEdit(transaction, {
      noteId: row.noteId,
      now: clock.now(),
      changes,
    });
  });
}
