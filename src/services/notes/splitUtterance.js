import { noteRepository } from '../../database/repositories/noteRepository';
import { utteranceRepository } from '../../database/repositories/utteranceRepository';
import { UserFacingError } from '../../utils/errors';
import { createSplitNoteRow } from './createNoteRow';
import { writeUserEdit } from './editNote';
import { loadNoteDetail } from './loadNoteDetail';
import { NOTE_CHILD_TABLES } from './noteChildTables';
import { getUtteranceHeading, isTitledAfter } from './noteHeading';
import { requireRow } from './requireRow';

/** Gives an utterance its own note in the same notebook. Resolves with the new note's detail. */
export function splitUtterance(dependencies, utteranceId) {
  return extractUtterance(
    dependencies,
    utteranceId,
    ({ note }) => note.notebookId,
  );
}

/** Like `splitUtterance`, but files the new note where the organizer would have. */
export function undoMerge(dependencies, utteranceId) {
  return extractUtterance(
    dependencies,
    utteranceId,
    ({ note, utterance }) => utterance.suggestedNotebookId ?? note.notebookId,
  );
}

function extractUtterance({ database, clock }, utteranceId, getNotebookId) {
  return database.runInTransaction(async transaction => {
    const utterance = await requireRow(
      transaction,
      utteranceRepository,
      utteranceId,
    );
    const note = await noteRepository.findById(transaction, utterance.noteId);
    const utterances = await utteranceRepository.listByNote(
      transaction,
      note.id,
    );
    const remainingUtterances = utterances.filter(
      ({ id }) => id !== utteranceId,
    );
    if (remainingUtterances.length === 0) {
      throw new UserFacingError(
        'This is the note’s only sentence, so it can’t be split out.',
      );
    }

    const newNote = createSplitNoteRow(utterance, {
      notebookId: getNotebookId({ note, utterance }),
      isDone: note.isDone,
    });
    await noteRepository.insert(transaction, newNote);
    await moveUtterance(transaction, utteranceId, newNote.id);
    // An edited heading stays, and may still quote the utterance that no server may receive.
    if (utterance.isLocalOnly && note.isTextEdited) {
      await utteranceRepository.setLocalOnly(transaction, note.id, true);
    }

    const now = clock.now();
    await writeUserEdit(transaction, { noteId: newNote.id, now });
    await writeUserEdit(transaction, {
      noteId: note.id,
      now,
      changes: isTitledAfter(note, utterance)
        ? getUtteranceHeading(remainingUtterances[0])
        : {},
    });
    return loadNoteDetail(transaction, newNote.id);
  });
}

async function moveUtterance(transaction, utteranceId, noteId) {
  await utteranceRepository.update(transaction, utteranceId, {
    noteId,
    mergedFromNoteId: null,
  });
  for (const { repository } of NOTE_CHILD_TABLES) {
    await repository.moveUtteranceRows(transaction, utteranceId, noteId);
  }
}
