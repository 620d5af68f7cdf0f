import { INBOX_NOTEBOOK_ID } from '../../constants/notebooks';
import { createId } from '../../utils/createId';
import { createFallbackHeading, getUtteranceHeading } from './noteHeading';

/** Builds an unorganized Inbox note for an utterance. */
export function createNoteRow({ text, capturedAt }) {
  return {
    id: createId(),
    notebookId: INBOX_NOTEBOOK_ID,
    ...createFallbackHeading(text),
    kind: 'note',
    aiStatus: 'skipped',
    aiAttemptCount: 0,
    lastCapturedAt: capturedAt,
    createdAt: capturedAt,
    updatedAt: capturedAt,
  };
}

/** Builds the note of an utterance that leaves another, with the heading that an organizer gave it. */
export function createSplitNoteRow(utterance, { notebookId, isDone }) {
  return {
    ...createNoteRow(utterance),
    ...getUtteranceHeading(utterance),
    aiStatus: utterance.suggestedTitle === null ? 'skipped' : 'done',
    notebookId,
    isDone,
  };
}
