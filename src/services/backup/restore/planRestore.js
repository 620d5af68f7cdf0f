import { MAX_PHOTOS_PER_NOTE } from '../../../constants/limits';
import { findNotebookByName } from '../../notebooks/findNotebookByName';
import { countPhotos } from '../noteRows';
import { planNoteAdditions } from './planNoteAdditions';

/** Matches each notebook by name or, after a rename, by id. The others go to the end of the list. */
function matchNotebooks(backupNotebooks, storedNotebooks) {
  const notebooks = [...storedNotebooks];
  const matchedIds = new Map();
  for (const notebook of backupNotebooks) {
    const match =
      findNotebookByName(notebooks, notebook.name) ??
      notebooks.find(({ id }) => id === notebook.id);
    if (match) {
      matchedIds.set(notebook.id, match.id);
    } else {
      const sortOrder = Math.max(
        notebook.sortOrder,
        notebooks.at(-1).sortOrder + 1,
      );
      notebooks.push({ ...notebook, sortOrder });
    }
  }
  return { newNotebooks: notebooks.slice(storedNotebooks.length), matchedIds };
}

function replaceNotebookIds(note, matchedIds) {
  const resolveId = id => matchedIds.get(id) ?? id;
  return {
    ...note,
    notebookId: resolveId(note.notebookId),
    utterances: note.utterances.map(utterance => ({
      ...utterance,
      suggestedNotebookId: resolveId(utterance.suggestedNotebookId),
    })),
  };
}

/** A period has one review, and the phone's wins. */
function selectNewReviews(backupReviews, storedReviews) {
  const reviews = [...storedReviews];
  for (const review of backupReviews) {
    const isSameReview = ({ id, period, startDate }) =>
      id === review.id ||
      (period === review.period && startDate === review.startDate);
    if (!reviews.some(isSameReview)) {
      reviews.push(review);
    }
  }
  return reviews.slice(storedReviews.length);
}

/** Leaves out the photos that would take a note past its limit. */
function limitPhotos(additions, noteById) {
  const photoCounts = new Map();
  return additions.map(addition => {
    const { noteId } = addition;
    const photoCount =
      photoCounts.get(noteId) ?? noteById.get(noteId)?.photoCount ?? 0;
    const photos = addition.photos.slice(0, MAX_PHOTOS_PER_NOTE - photoCount);
    photoCounts.set(noteId, photoCount + photos.length);
    return { ...addition, photos };
  });
}

/**
 * Decides which rows of a validated backup the phone lacks, and where each goes.
 *
 * @param {import('./loadInventory').Inventory} inventory
 * @returns {{notebooks: object[], reviews: object[], additions: import('./planNoteAdditions').Addition[],
 *   skippedPhotoCount: number}}
 */
export function planRestore(backup, inventory) {
  const { newNotebooks, matchedIds } = matchNotebooks(
    backup.notebooks,
    inventory.notebooks,
  );
  const allAdditions = backup.notes.flatMap(note =>
    planNoteAdditions(replaceNotebookIds(note, matchedIds), inventory),
  );
  const additions = limitPhotos(allAdditions, inventory.noteById);
  return {
    notebooks: newNotebooks,
    reviews: selectNewReviews(backup.reviews, inventory.reviews),
    additions,
    skippedPhotoCount: countPhotos(allAdditions) - countPhotos(additions),
  };
}
