import { utteranceRepository } from '../../database/repositories/utteranceRepository';
import { isOpenReminder } from '../../utils/reminderState';
import { loadNoteDetail } from '../notes/loadNoteDetail';

/**
 * What became of a captured utterance, for the banner and Driving mode.
 *
 * @typedef {object} Filing
 * @property {'organizing'|'filed'|'merged'|'skipped'|'failed'} status
 * @property {import('../../database/repositories/utteranceRepository').Utterance} utterance
 * @property {object} note The detail of the note that holds the utterance now.
 * @property {?object} reminder The utterance's first open reminder.
 * @property {?object} moneyEntry The utterance's first money entry.
 * @property {boolean} hasPastTime It set no reminder because its time had passed. Journal entries are exempt.
 */

const STATUS_BY_AI_STATUS = {
  pending: 'organizing',
  done: 'filed',
  skipped: 'skipped',
  failed: 'failed',
};

/** @returns {Promise<?Filing>} Null once the utterance has been deleted. */
export async function loadFiling(connection, utteranceId) {
  const utterance = await utteranceRepository.findById(connection, utteranceId);
  if (!utterance) {
    return null;
  }
  const note = await loadNoteDetail(connection, utterance.noteId);
  const selectOwnRows = rows =>
    rows.filter(row => row.utteranceId === utteranceId);
  const reminder = selectOwnRows(note.reminders).find(isOpenReminder) ?? null;
  return {
    status: utterance.mergedFromNoteId
      ? 'merged'
      : STATUS_BY_AI_STATUS[note.aiStatus],
    utterance,
    note,
    reminder,
    moneyEntry: selectOwnRows(note.moneyEntries)[0] ?? null,
    hasPastTime:
      reminder === null &&
      note.kind !== 'log' &&
      selectOwnRows(note.entities).some(entity => entity.isPast),
  };
}
