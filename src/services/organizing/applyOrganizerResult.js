import { INBOX_NOTEBOOK_ID } from '../../constants/notebooks';
import { moneyEntryRepository } from '../../database/repositories/moneyEntryRepository';
import { notebookRepository } from '../../database/repositories/notebookRepository';
import { noteRepository } from '../../database/repositories/noteRepository';
import { utteranceRepository } from '../../database/repositories/utteranceRepository';
import { isSameSentence } from '../../utils/text';
import { findNotebookByName } from '../notebooks/findNotebookByName';
import { findExceededMergeLimit, moveNoteContents } from '../notes/mergeNotes';
import { writeNote } from '../notes/writeNote';
import { applyOrganizerFindings } from './applyOrganizerFindings';

/**
 * Files or merges a note by a validated result, in one transaction. Whatever the
 * user changed while the organizer worked wins over the result.
 */
export function applyOrganizerResult(dependencies, { utterance, result }) {
  return dependencies.database.runInTransaction(async transaction => {
    const stored = await utteranceRepository.findById(
      transaction,
      utterance.id,
    );
    const isResultStale =
      stored?.noteId !== utterance.noteId || stored.text !== utterance.text;
    if (isResultStale) {
      return;
    }
    const now = dependencies.clock.now();
    const note = await noteRepository.findById(transaction, utterance.noteId);
    const suggestion = await resolveSuggestion(transaction, result);

    const isFirstResult = stored.suggestedTitle === null;
    if (isFirstResult) {
      await applyOrganizerFindings(dependencies, transaction, {
        note,
        utterance,
        result,
      });
    }
    await utteranceRepository.update(transaction, utterance.id, {
      suggestedNotebookId: suggestion.notebookId,
      suggestedTitle: suggestion.title,
      suggestedSummary: suggestion.summary,
    });

    if (await canMerge(transaction, note, result.mergeIntoNoteId)) {
      await moveNoteContents(transaction, note.id, result.mergeIntoNoteId);
      await writeNote(transaction, result.mergeIntoNoteId, { updatedAt: now });
    } else {
      await writeNote(transaction, note.id, {
        ...getFilingChanges(note, suggestion),
        updatedAt: now,
      });
    }
  });
}

async function resolveSuggestion(transaction, { notebook, title, summary }) {
  const notebooks = await notebookRepository.listAll(transaction);
  return {
    notebookId:
      findNotebookByName(notebooks, notebook)?.id ?? INBOX_NOTEBOOK_ID,
    title,
    summary: isSameSentence(summary, title) ? '' : summary,
  };
}

function getFilingChanges(note, { notebookId, title, summary }) {
  const isUnfiled =
    note.notebookId === INBOX_NOTEBOOK_ID && note.movedAt === null;
  return {
    ...(isUnfiled && { notebookId }),
    ...(!note.isTextEdited && { title, summary }),
    aiStatus: 'done',
    aiFailureCode: null,
  };
}

async function canMerge(transaction, note, targetNoteId) {
  if (targetNoteId === null || note.isUserEdited) {
    return false;
  }
  const target = await noteRepository.findById(transaction, targetNoteId);
  if (!target || target.isDone) {
    return false;
  }
  // A second payment must stay visible as its own note.
  if (
    (await hasMoney(transaction, note.id)) &&
    (await hasMoney(transaction, target.id))
  ) {
    return false;
  }
  return (
    (await findExceededMergeLimit(transaction, note.id, target.id)) === null
  );
}

async function hasMoney(transaction, noteId) {
  const entries = await moneyEntryRepository.listByNote(transaction, noteId);
  return entries.length > 0;
}
