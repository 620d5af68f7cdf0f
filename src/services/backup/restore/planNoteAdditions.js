import { MAX_UTTERANCES_PER_NOTE } from '../../../constants/limits';
import { groupBy } from '../../../utils/collections';
import { createSplitNoteRow } from '../../notes/createNoteRow';
import { getUtteranceHeading, isTitledAfter } from '../../notes/noteHeading';
import { NOTE_CHILD_TABLES } from '../../notes/noteChildTables';
import { listChildRows } from '../noteRows';

/**
 * The rows that a restore adds to one note, under `utterances` and the keys of `NOTE_CHILD_TABLES`.
 *
 * @typedef {object} Addition
 * @property {string} noteId
 * @property {?object} newNote The note's own row, or null when the phone has the note.
 * @property {boolean} isWholeNote It is the backup's note unchanged, so its computed columns hold.
 */

function createAddition(
  note,
  { noteId, newNote = null, utterances = [], includesRow },
) {
  const addition = { noteId, newNote, utterances };
  for (const { key } of NOTE_CHILD_TABLES) {
    addition[key] = note[key].filter(includesRow);
  }
  addition.isWholeNote =
    newNote === note &&
    utterances.length === note.utterances.length &&
    NOTE_CHILD_TABLES.every(
      ({ key }) => addition[key].length === note[key].length,
    );
  return addition;
}

/** As in a split, the note gives up a title that came from an utterance that is now elsewhere. */
function retitleNote(note, utterances) {
  const hasLostTitle = note.utterances.some(
    utterance =>
      !utterances.includes(utterance) && isTitledAfter(note, utterance),
  );
  return hasLostTitle
    ? { ...note, ...getUtteranceHeading(utterances[0]) }
    : note;
}

/** Returns the row of the note that takes `utterances`, or null when they join `storedNote`. */
function selectNewNote(note, storedNote, utterances) {
  if (!storedNote) {
    return retitleNote(note, utterances);
  }
  const canJoin =
    storedNote.updatedAt < note.updatedAt &&
    storedNote.utteranceCount + utterances.length <= MAX_UTTERANCES_PER_NOTE;
  return canJoin
    ? null
    : { ...createSplitNoteRow(utterances[0], note), updatedAt: note.updatedAt };
}

/** The stored note that a row of `note` belongs in, or undefined when it comes with a missing utterance. */
function findStoredParent(row, note, { noteById, noteByUtteranceId }) {
  if (row.utteranceId !== null) {
    return noteByUtteranceId.get(row.utteranceId);
  }
  if (noteById.has(note.id)) {
    return noteById.get(note.id);
  }
  const wasMerged = note.utterances.every(({ id }) =>
    noteByUtteranceId.has(id),
  );
  return wasMerged ? noteByUtteranceId.get(note.utterances[0].id) : undefined;
}

/** Adds the utterances that the phone lacks, with their rows. */
function planMissingUtterances(note, inventory) {
  const utterances = note.utterances.filter(
    ({ id }) => !inventory.noteByUtteranceId.has(id),
  );
  if (utterances.length === 0) {
    return [];
  }
  const newNote = selectNewNote(
    note,
    inventory.noteById.get(note.id),
    utterances,
  );
  // As in a split, an edited heading may quote an utterance that no server may receive.
  const hasLocalOnlyHeading =
    newNote?.isTextEdited &&
    note.utterances.some(
      utterance => utterance.isLocalOnly && !utterances.includes(utterance),
    );
  return [
    createAddition(note, {
      noteId: (newNote ?? note).id,
      newNote,
      utterances: hasLocalOnlyHeading
        ? utterances.map(utterance => ({ ...utterance, isLocalOnly: true }))
        : utterances,
      includesRow: row =>
        !inventory.childIds.has(row.id) &&
        !findStoredParent(row, note, inventory),
    }),
  ];
}

/**
 * Adds the missing rows that were created after their stored note last changed.
 * Deleting a row changes its note, so none of these can be one that the user deleted.
 */
function planLaterRows(note, inventory) {
  const findParent = row => findStoredParent(row, note, inventory);
  const missingRows = listChildRows(note).filter(
    row => !inventory.childIds.has(row.id),
  );
  const laterRows = missingRows
    .filter(findParent)
    .filter(row => (row.createdAt ?? row.addedAt) > findParent(row).updatedAt);
  return Array.from(groupBy(laterRows, findParent), ([parent, rows]) =>
    createAddition(note, {
      noteId: parent.id,
      includesRow: row => rows.includes(row),
    }),
  );
}

/**
 * Decides what the phone gains from one note of a backup.
 *
 * @param {import('./loadInventory').Inventory} inventory
 * @returns {Addition[]}
 */
export function planNoteAdditions(note, inventory) {
  return [
    ...planMissingUtterances(note, inventory),
    ...planLaterRows(note, inventory),
  ];
}
