import { INBOX_NOTEBOOK_NAME } from '../constants/notebooks';
import { analyzeNote } from './analyzeNote';
import { loadFilingModel } from './classifier/loadFilingModel';
import { chooseNotebook } from './filing/chooseNotebook';
import { createMergeMatcher } from './merging/createMergeMatcher';
import { createHeading } from './titles/createHeading';

/** Creates the `Organizer` that files, titles and merges notes with no network. */
export function createOnDeviceOrganizer() {
  const findMergeTarget = createMergeMatcher();
  let model;

  function loadModel() {
    model ??= loadFilingModel();
  }

  async function organize(text, notebookNames, recentNotes, { capturedAt }) {
    loadModel();
    const note = analyzeNote(text, capturedAt);
    const notebook = chooseNotebook(note, model);
    return {
      notebook: notebookNames.includes(notebook)
        ? notebook
        : INBOX_NOTEBOOK_NAME,
      ...createHeading(note),
      mergeIntoNoteId: findMergeTarget(note, recentNotes)?.id ?? null,
      reminderAt: null,
      money: [],
      places: [],
    };
  }

  return { loadModel, organize };
}
