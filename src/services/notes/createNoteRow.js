import { INBOX_NOTEBOOK_ID } from '../../constants/notebooks';
import { createId } from '../../utils/createId';
import { createFallbackHeading } from './noteHeading';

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
