import { INBOX_NOTEBOOK_NAME } from '../constants/notebooks';
import { analyzeNote } from './analyzeNote';
import { loadFilingModel } from './classifier/loadFilingModel';
import { createNotebookChooser } from './filing/createNotebookChooser';
import { createMergeMatcher } from './merging/createMergeMatcher';
import { writeReview } from './review/writeReview';
import { createHeading } from './titles/createHeading';

/** Creates the `Organizer` that files, titles, merges and reviews notes with no network. */
export function createOnDeviceOrganizer() {
  const findMergeTarget = createMergeMatcher();
  let model;
  let chooseNotebook;

  /** Loads the classifier once. `organize` calls it if the app has not. */
  function loadModel() {
    model ??= loadFilingModel();
    chooseNotebook ??= createNotebookChooser(model);
  }

  /**
   * @param {string} text
   * @param {string[]} notebookNames
   * @param {{id, title, summary?, notebook?, hasOpenList?, updatedAt?}[]} recentNotes Newest first.
   * @param {{capturedAt: number, filingExamples?: {text, notebook}[]}} context
   *   `filingExamples` holds the notes that the user moved, newest first.
   * @returns The `Organizer` result. The app parses times, money and places itself.
   */
  async function organize(
    text,
    notebookNames,
    recentNotes,
    { capturedAt, filingExamples = [] },
  ) {
    loadModel();
    const analysis = analyzeNote(text, { notebookNames, capturedAt, model });
    const notebook = chooseNotebook(analysis, notebookNames, filingExamples);
    const note = { ...analysis, notebook };
    return {
      notebook: notebookNames.includes(notebook)
        ? notebook
        : INBOX_NOTEBOOK_NAME,
      ...createHeading(note),
      mergeIntoNoteId:
        findMergeTarget(note, recentNotes, capturedAt)?.id ?? null,
      reminderAt: null,
      money: [],
      places: [],
    };
  }

  return { loadModel, organize, review: writeReview };
}
