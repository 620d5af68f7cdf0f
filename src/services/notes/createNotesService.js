import { draftRepository } from '../../database/repositories/draftRepository';
import { notebookRepository } from '../../database/repositories/notebookRepository';
import { notePreviewRepository } from '../../database/repositories/notePreviewRepository';
import { noteRepository } from '../../database/repositories/noteRepository';
import { photoRepository } from '../../database/repositories/photoRepository';
import { sanitizeLine } from '../../utils/text';
import { validateText } from '../../utils/validateText';
import { correctUtterance } from './correctUtterance';
import { editNote } from './editNote';
import { loadNoteDetail } from './loadNoteDetail';
import { mergeNotes } from './mergeNotes';
import { SUMMARY_RULE, TITLE_RULE } from './noteHeading';
import { requireRow } from './requireRow';
import { setNoteDone } from './setNoteDone';
import { splitUtterance, undoMerge } from './splitUtterance';

/** Reads notes and applies the user's changes to them. */
export function createNotesService(dependencies) {
  const { database, clock, organizing, photos } = dependencies;

  function updateHeading(noteId, { title, summary }) {
    return editNote(dependencies, noteId, async () => ({
      title: validateText(sanitizeLine(title), TITLE_RULE),
      summary: validateText(sanitizeLine(summary), SUMMARY_RULE),
      isTextEdited: true,
    }));
  }

  /** The moved note also becomes a filing example for the on-device organizer. */
  function moveNote(noteId, notebookId) {
    return editNote(dependencies, noteId, async transaction => {
      await requireRow(transaction, notebookRepository, notebookId);
      return { notebookId, movedAt: clock.now() };
    });
  }

  async function deleteNote(noteId) {
    const deletedPhotos = await database.runInTransaction(async transaction => {
      const notePhotos = await photoRepository.listByNote(transaction, noteId);
      await draftRepository.deleteByNote(transaction, noteId);
      await noteRepository.deleteById(transaction, noteId);
      return notePhotos;
    });
    await photos.deleteFiles(deletedPhotos);
  }

  return {
    getNote: noteId =>
      database.read(connection => loadNoteDetail(connection, noteId)),
    /** One page of previews, newest first: `{items, nextCursor}`. */
    listNotes: ({ notebookId, cursor } = {}) =>
      database.read(connection =>
        notePreviewRepository.listPage(connection, { notebookId, cursor }),
      ),
    countNotes: () => database.read(noteRepository.countAll),
    updateHeading,
    moveNote,
    deleteNote,
    setNoteDone: (noteId, isDone) => setNoteDone(dependencies, noteId, isDone),
    mergeNotes: (sourceNoteId, targetNoteId) =>
      mergeNotes(dependencies, sourceNoteId, targetNoteId),
    undoMerge: utteranceId => undoMerge(dependencies, utteranceId),
    splitUtterance: utteranceId => splitUtterance(dependencies, utteranceId),
    async correctUtterance(utteranceId, text) {
      await correctUtterance(dependencies, utteranceId, text);
      organizing.processQueue();
    },
  };
}
