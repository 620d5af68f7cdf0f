import { periodRepository } from '../../database/repositories/periodRepository';
import { getOverdueRange } from './reviewRange';

// These two bound the size of a request, to about that of a filing request.
const MAX_OVERDUE_NOTE_COUNT = 10;
const MAX_PERIOD_NOTE_COUNT = 60;

function getDueState({ isDone, dueAt, kind }, now) {
  if (dueAt !== null) {
    return dueAt < now ? 'overdue' : 'upcoming';
  }
  if (isDone) {
    return 'done';
  }
  return kind === 'todo' ? 'open' : 'none';
}

/**
 * Loads all that a server receives for a review. Notes captured with AI off are left out.
 *
 * @returns {Promise<import('../../api/createReviewPrompt').ReviewDigest>}
 */
export async function loadReviewDigest(
  connection,
  { range, now, moneyTotals },
) {
  const overdueRange = getOverdueRange(range, now);
  const overdueNotes = await periodRepository.listDueNotes(
    connection,
    overdueRange,
    { includesLocalOnly: false, limit: MAX_OVERDUE_NOTE_COUNT },
  );
  const periodNotes = await periodRepository.listNotes(connection, range, {
    includesLocalOnly: false,
    limit: MAX_PERIOD_NOTE_COUNT,
  });
  const notesById = new Map(
    [...overdueNotes, ...periodNotes].map(note => [note.id, note]),
  );
  return {
    notes: [...notesById.values()].map(note => ({
      title: note.title,
      summary: note.summary,
      dueState: getDueState(note, now),
    })),
    moneyTotals,
  };
}
