import { BUILT_IN_NOTEBOOKS } from '../../../constants/notebooks';
import { listChildRows } from '../noteRows';
import { createDamageRefusal } from './refusals';

const collectIds = rows => new Set(rows.map(row => row.id));

function checkUniqueIds(rows) {
  const ids = new Set();
  for (const { id } of rows) {
    if (ids.has(id)) {
      throw createDamageRefusal(`the id ${id} is used twice`);
    }
    ids.add(id);
  }
}

function checkNoteReferences(note, notebookIds) {
  function checkTargets(references, targetIds, noun) {
    if (references.some(id => id !== null && !targetIds.has(id))) {
      throw createDamageRefusal(
        `the note “${note.title}” refers to a missing ${noun}`,
      );
    }
  }

  const suggestedNotebookIds = note.utterances.map(
    utterance => utterance.suggestedNotebookId,
  );
  checkTargets(
    [note.notebookId, ...suggestedNotebookIds],
    notebookIds,
    'notebook',
  );
  checkTargets(
    listChildRows(note).map(row => row.utteranceId),
    collectIds(note.utterances),
    'sentence',
  );
}

/** Throws unless every id of a parsed backup is unique and every reference has its target. */
export function checkReferences({ notebooks, reviews, notes }) {
  const noteRows = notes.flatMap(note => [
    note,
    ...note.utterances,
    ...listChildRows(note),
  ]);
  checkUniqueIds([...notebooks, ...reviews, ...noteRows]);

  const notebookIds = collectIds([...BUILT_IN_NOTEBOOKS, ...notebooks]);
  for (const note of notes) {
    checkNoteReferences(note, notebookIds);
  }
}
