import { notebookRepository } from '../../../database/repositories/notebookRepository';
import { noteRepository } from '../../../database/repositories/noteRepository';
import { noteTermRepository } from '../../../database/repositories/noteTermRepository';
import { reviewRepository } from '../../../database/repositories/reviewRepository';
import { utteranceRepository } from '../../../database/repositories/utteranceRepository';
import { splitIntoChunks } from '../../../utils/collections';
import { writeNote } from '../../notes/writeNote';
import { computeTermWeights } from '../../search/indexNote';
import { NOTE_CHILD_TABLES } from '../../notes/noteChildTables';
import { mapWithProgress } from '../progress';

/** Enough rows to fill most INSERT statements, and few enough to keep the progress bar moving. */
const NOTES_PER_BATCH = 250;

const ROW_TABLES = [
  { key: 'utterances', repository: utteranceRepository },
  ...NOTE_CHILD_TABLES,
];

function listTermRows({ noteId, newNote }) {
  return Array.from(computeTermWeights(newNote), ([term, weight]) => ({
    term,
    noteId,
    weight,
  }));
}

async function insertBatch(transaction, additions) {
  await noteRepository.insertAll(
    transaction,
    additions.flatMap(({ newNote }) => newNote ?? []),
  );
  for (const { key, repository } of ROW_TABLES) {
    const rows = additions.flatMap(addition =>
      addition[key].map(row => ({ ...row, noteId: addition.noteId })),
    );
    await repository.insertAll(transaction, rows);
  }

  // `writeNote` takes several statements a note, so whole notes only get their search terms.
  const wholeNotes = additions.filter(addition => addition.isWholeNote);
  await noteTermRepository.insertAll(
    transaction,
    wholeNotes.flatMap(listTermRows),
  );
  for (const { noteId } of additions.filter(
    addition => !addition.isWholeNote,
  )) {
    await writeNote(transaction, noteId, {});
  }
}

/** Inserts the result of `planRestore`. */
export async function insertPlannedRows(transaction, plan, onProgress) {
  await notebookRepository.insertAll(transaction, plan.notebooks);
  await reviewRepository.insertAll(transaction, plan.reviews);
  await mapWithProgress(
    splitIntoChunks(plan.additions, NOTES_PER_BATCH),
    onProgress,
    additions => insertBatch(transaction, additions),
  );
}
