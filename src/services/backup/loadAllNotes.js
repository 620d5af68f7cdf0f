import { backupRepository } from '../../database/repositories/backupRepository';
import { MAX_VARIABLE_COUNT } from '../../database/sql';
import { groupBy, splitIntoChunks } from '../../utils/collections';
import { NOTE_CHILD_TABLES } from '../notes/noteChildTables';

const ROW_QUERIES = [
  { key: 'utterances', listRows: backupRepository.listUtterancesByNotes },
  ...NOTE_CHILD_TABLES.map(({ key, repository }) => ({
    key,
    listRows: repository.listByNotes,
  })),
];

/** Loads every note, newest first, with its `utterances` and all its rows of `NOTE_CHILD_TABLES`. */
export async function loadAllNotes(connection) {
  const notes = await backupRepository.listNotes(connection);
  for (const chunk of splitIntoChunks(notes, MAX_VARIABLE_COUNT)) {
    const noteIds = chunk.map(note => note.id);
    for (const { key, listRows } of ROW_QUERIES) {
      const rowsByNoteId = groupBy(
        await listRows(connection, noteIds),
        row => row.noteId,
      );
      for (const note of chunk) {
        note[key] = rowsByNoteId.get(note.id) ?? [];
      }
    }
  }
  return notes;
}
