import { noteTermRepository } from '../../database/repositories/noteTermRepository';
import { extractTerms } from './extractTerms';

const FIELD_WEIGHTS = { body: 2, summary: 3, title: 4 };

/** The texts of a note's checklist items and money entries, which the user may have written by hand. */
export function listRowTexts({ checklistItems, moneyEntries }) {
  return [
    ...checklistItems.map(item => item.text),
    ...moneyEntries.map(entry => entry.label),
  ];
}

/** Maps each of the note's terms to the weight of the highest field that holds it. */
export function computeTermWeights(note) {
  const { title, summary, utterances } = note;
  const bodyTexts = [
    ...utterances.map(({ text }) => text),
    ...listRowTexts(note),
  ];
  // In ascending weight, so that a higher field overwrites a lower one.
  const fields = [
    ...bodyTexts.map(text => [text, FIELD_WEIGHTS.body]),
    [summary, FIELD_WEIGHTS.summary],
    [title, FIELD_WEIGHTS.title],
  ];
  return new Map(
    fields.flatMap(([text, weight]) =>
      extractTerms(text).map(({ term }) => [term, weight]),
    ),
  );
}

/**
 * Makes the term table match a note's text, writing only the terms that changed.
 *
 * @param {object} note With its `utterances`, `checklistItems` and `moneyEntries`.
 */
export async function indexNote(transaction, note) {
  const weights = computeTermWeights(note);
  const storedRows = await noteTermRepository.listByNote(transaction, note.id);
  const storedWeights = new Map(
    storedRows.map(({ term, weight }) => [term, weight]),
  );
  const isChanged = term => weights.get(term) !== storedWeights.get(term);

  await noteTermRepository.deleteTerms(
    transaction,
    note.id,
    [...storedWeights.keys()].filter(isChanged),
  );
  await noteTermRepository.insertAll(
    transaction,
    [...weights.keys()]
      .filter(isChanged)
      .map(term => ({ term, noteId: note.id, weight: weights.get(term) })),
  );
}
