import { MAX_REMARK_LENGTH } from '../../api/organizerResult';
import { describeNotebookShare } from '../../organizer/review/describeFocus';
import { countCharacters } from '../../utils/text';
import { hasFigure } from './hasFigure';

const SENTENCE_ENDING = /[.!?…]["”]?$/;

/** False for a placeholder such as "None", and for a remark that the length limit cut short. */
function isSentence(remark) {
  return remark.includes(' ') && countCharacters(remark) < MAX_REMARK_LENGTH;
}

/**
 * Builds a Server-mode review: the phone's sentences hold every figure, and the
 * server's `remarks` follow them. A remark is dropped when it states a figure or
 * is about something that was not in `digest`, so no section depends on the server.
 *
 * @param {object} parts
 * @param {object} parts.phoneText The on-device review.
 * @param {object} parts.stats What `phoneText` was written from.
 */
export function combineWithRemarks(
  { phoneText, stats, remarks, digest },
  formatter,
) {
  function getRemark(section, hasSubject) {
    const remark = remarks[section];
    if (!hasSubject || !isSentence(remark) || hasFigure(remark, digest.notes)) {
      return null;
    }
    return SENTENCE_ENDING.test(remark) ? remark : `${remark}.`;
  }

  const hasNotes = digest.notes.length > 0;
  const focus = getRemark('focus', hasNotes);
  const overdue = getRemark(
    'overdue',
    stats.overdueCount > 0 &&
      digest.notes.some(note => note.dueState === 'overdue'),
  );
  const spending = getRemark(
    'spending',
    hasNotes && digest.moneyTotals.length > 0,
  );
  return {
    // The remark takes the place of the phone's topic.
    focus: focus
      ? `${describeNotebookShare(stats, formatter)}. ${focus}`
      : phoneText.focus,
    overdue: overdue ? `${phoneText.overdue} ${overdue}` : phoneText.overdue,
    spending: spending
      ? `${phoneText.spending} ${spending}`
      : phoneText.spending,
    nextStep: getRemark('nextStep', hasNotes) ?? phoneText.nextStep,
  };
}
