import { backupRepository } from '../../../database/repositories/backupRepository';
import { notebookRepository } from '../../../database/repositories/notebookRepository';

/**
 * What the phone already holds.
 *
 * @typedef {object} Inventory
 * @property {object[]} notebooks In display order.
 * @property {object[]} reviews
 * @property {Map<string, {id: string, updatedAt: number, utteranceCount: number, photoCount: number}>} noteById
 * @property {Map<string, object>} noteByUtteranceId The same objects as in `noteById`.
 * @property {Set<string>} childIds Ids of the rows of `NOTE_CHILD_TABLES`.
 */

/** @returns {Promise<Inventory>} */
export async function loadInventory(connection) {
  const notes = await backupRepository.listNoteStates(connection);
  const utterances = await backupRepository.listUtteranceIds(connection);
  const noteById = new Map(notes.map(note => [note.id, note]));
  return {
    notebooks: await notebookRepository.listAll(connection),
    reviews: await backupRepository.listReviews(connection),
    noteById,
    noteByUtteranceId: new Map(
      utterances.map(({ id, noteId }) => [id, noteById.get(noteId)]),
    ),
    childIds: new Set(await backupRepository.listChildIds(connection)),
  };
}
