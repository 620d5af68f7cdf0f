import {
  MAX_TYPED_TEXT_LENGTH,
  MAX_UTTERANCES_PER_NOTE,
} from '../../constants/limits';
import { draftRepository } from '../../database/repositories/draftRepository';
import { noteRepository } from '../../database/repositories/noteRepository';
import { utteranceRepository } from '../../database/repositories/utteranceRepository';
import { createId } from '../../utils/createId';
import { sanitizeText } from '../../utils/text';
import { validateText } from '../../utils/validateText';
import { createNoteRow } from '../notes/createNoteRow';
import { hasChecklist } from '../notes/mergeNotes';
import { insertParsedRows, parseRows } from '../notes/parsedRows';
import { writeNote } from '../notes/writeNote';

/**
 * Commits an utterance, its note, everything parsed from it and the removal of
 * its draft in one transaction. It joins the note `noteId` while that exists and
 * has room, and starts a new Inbox note otherwise.
 *
 * @returns {Promise<{noteId: string, utteranceId: string}>}
 */
export async function saveUtterance(
  dependencies,
  { text: input, source, capturedAt, isLocalOnly, noteId, draftId },
) {
  const text = validateText(sanitizeText(input), {
    label: 'A note',
    maxLength: source === 'keyboard' ? MAX_TYPED_TEXT_LENGTH : Infinity,
  });

  return dependencies.database.runInTransaction(async transaction => {
    const existingNote = noteId
      ? await findNoteWithRoom(transaction, noteId)
      : null;
    const note =
      existingNote ??
      (await insertNote(transaction, { text, capturedAt, isLocalOnly }));
    const utterance = {
      id: createId(),
      noteId: note.id,
      text,
      source,
      capturedAt,
      isLocalOnly,
      isListAddition:
        existingNote !== null && (await hasChecklist(transaction, note.id)),
    };
    const parsedRows = parseRows(dependencies, utterance);

    await utteranceRepository.insert(transaction, {
      ...utterance,
      ...parsedRows.utteranceColumns,
    });
    await insertParsedRows(transaction, utterance, parsedRows);
    await writeNote(transaction, note.id, {
      isUserEdited: existingNote !== null,
      updatedAt: dependencies.clock.now(),
    });
    if (draftId) {
      await draftRepository.deleteById(transaction, draftId);
    }
    return { noteId: note.id, utteranceId: utterance.id };
  });
}

async function findNoteWithRoom(transaction, noteId) {
  const note = await noteRepository.findFollowingMerge(transaction, noteId);
  if (!note) {
    return null;
  }
  const utterances = await utteranceRepository.listByNote(transaction, note.id);
  return utterances.length < MAX_UTTERANCES_PER_NOTE ? note : null;
}

async function insertNote(transaction, { text, capturedAt, isLocalOnly }) {
  const note = {
    ...createNoteRow({ text, capturedAt }),
    aiStatus: isLocalOnly ? 'skipped' : 'pending',
  };
  await noteRepository.insert(transaction, note);
  return note;
}
