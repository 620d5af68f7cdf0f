import { backupRepository } from '../../database/repositories/backupRepository';
import { MAX_VARIABLE_COUNT } from '../../database/sql';
import { groupBy, splitIntoChunks } from '../../utils/collections';
import { CHILD_TABLES } from './childTables';

const ROW_QUERIES = [
  { key: 'utterances', listRows: backupRepository.listUtterancesByNotes },
  ...CHILD_TABLES.map(({ key, repository }) => ({
    key,
    listRows: repository.listByNotes,
  })),
];

/** Loads every note, newest first, with its `utterances` and all its rows of `CHILD_TABLES`. */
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
