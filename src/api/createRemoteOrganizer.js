import { createOrganizePrompt } from './createOrganizePrompt';
import { createReviewPrompt } from './createReviewPrompt';
import {
  organizeResultSchema,
  reviewResultSchema,
  validateOrganizerResult,
} from './organizerResult';

/**
 * A UUID costs about 20 tokens and is easily miscopied. Numbering starts at the
 * oldest note, so that a new note leaves the earlier ids unchanged.
 */
function assignShortIds(recentNotes) {
  return [...recentNotes]
    .reverse()
    .map(({ id, title }, index) => ({ id, title, shortId: `n${index + 1}` }));
}

/**
 * Creates the `Organizer` that asks a language model server.
 *
 * @param {(prompt: import('./requestCompletion').Prompt, signal?: AbortSignal) => Promise<unknown>} sendPrompt
 */
export function createRemoteOrganizer(sendPrompt) {
  async function organize(
    text,
    notebookNames,
    recentNotes,
    { capturedAt, signal },
  ) {
    const notes = assignShortIds(recentNotes);
    const titlesById = Object.fromEntries(
      notes.map(({ shortId, title }) => [shortId, title]),
    );
    const reply = await sendPrompt(
      createOrganizePrompt({ text, capturedAt, notebookNames, titlesById }),
      signal,
    );
    const result = validateOrganizerResult(organizeResultSchema, reply);
    const target = notes.find(
      ({ shortId }) => shortId === result.mergeIntoNoteId,
    );
    return { ...result, mergeIntoNoteId: target?.id ?? null };
  }

  /** Resolves with one remark for each section. The figures are the phone's to add. */
  async function review(digest, { signal }) {
    const reply = await sendPrompt(createReviewPrompt(digest), signal);
    return validateOrganizerResult(reviewResultSchema, reply);
  }

  return { organize, review };
}
