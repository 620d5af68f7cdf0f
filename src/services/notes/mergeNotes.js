import {
  MAX_PHOTOS_PER_NOTE,
  MAX_UTTERANCES_PER_NOTE,
} from '../../constants/limits';
import { checklistItemRepository } from '../../database/repositories/checklistItemRepository';
import { draftRepository } from '../../database/repositories/draftRepository';
import { noteRepository } from '../../database/repositories/noteRepository';
import { photoRepository } from '../../database/repositories/photoRepository';
import { utteranceRepository } from '../../database/repositories/utteranceRepository';
import { parseListAddition } from '../../parsing/lists/parseListAddition';
import { UserFacingError } from '../../utils/errors';
import { editNote } from './editNote';
import { NOTE_CHILD_TABLES } from './noteChildTables';
import { insertParsedRows } from './parsedRows';
import { requireRow } from './requireRow';

const MERGE_LIMITS = [
  {
    repository: utteranceRepository,
    maxCount: MAX_UTTERANCES_PER_NOTE,
    noun: 'sentences',
  },
  {
    repository: photoRepository,
    maxCount: MAX_PHOTOS_PER_NOTE,
    noun: 'photos',
  },
];

/** Returns the limit that the two notes would exceed as one, or null. */
export async function findExceededMergeLimit(
  connection,
  sourceNoteId,
  targetNoteId,
) {
  for (const limit of MERGE_LIMITS) {
    const sourceRows = await limit.repository.listByNote(
      connection,
      sourceNoteId,
    );
    const targetRows = await limit.repository.listByNote(
      connection,
      targetNoteId,
    );
    if (sourceRows.length + targetRows.length > limit.maxCount) {
      return limit;
    }
  }
  return null;
}

export async function hasChecklist(connection, noteId) {
  const items = await checklistItemRepository.listByNote(connection, noteId);
  return items.length > 0;
}

/** Moves everything in the source note to the target and deletes the source. Follow it with `writeNote`. */
export async function moveNoteContents(
  transaction,
  sourceNoteId,
  targetNoteId,
) {
  const [firstUtterance] = await utteranceRepository.listByNote(
    transaction,
    sourceNoteId,
  );
  const isListAddition =
    (await hasChecklist(transaction, targetNoteId)) &&
    !(await hasChecklist(transaction, sourceNoteId));
  if (isListAddition) {
    await insertListAddition(transaction, firstUtterance);
  }
  await photoRepository.attachToUtterance(transaction, firstUtterance);
  await utteranceRepository.mergeIntoNote(
    transaction,
    sourceNoteId,
    targetNoteId,
  );
  for (const { repository } of NOTE_CHILD_TABLES) {
    await repository.moveNoteRows(transaction, sourceNoteId, targetNoteId);
  }
  await draftRepository.moveNoteRows(transaction, sourceNoteId, targetNoteId);
  await noteRepository.deleteById(transaction, sourceNoteId);
}

async function insertListAddition(transaction, utterance) {
  const checklistItems = parseListAddition(utterance.text).map(text => ({
    text,
  }));
  await insertParsedRows(transaction, utterance, { checklistItems });
  await utteranceRepository.update(transaction, utterance.id, {
    isListAddition: true,
  });
}

/** Merges one note into another at the user's request. The target keeps its title and summary. */
export function mergeNotes(dependencies, sourceNoteId, targetNoteId) {
  return editNote(dependencies, targetNoteId, async (transaction, target) => {
    if (sourceNoteId === targetNoteId) {
      throw new Error(
        `sourceNoteId and targetNoteId are both "${sourceNoteId}"`,
      );
    }
    const source = await requireRow(transaction, noteRepository, sourceNoteId);
    const limit = await findExceededMergeLimit(
      transaction,
      sourceNoteId,
      targetNoteId,
    );
    if (limit) {
      throw new UserFacingError(
        `These notes are too big to merge. A note holds up to ${limit.maxCount} ${limit.noun}.`,
      );
    }
    await moveNoteContents(transaction, sourceNoteId, targetNoteId);
    return { isDone: source.isDone && target.isDone };
  });
}
