import { INBOX_NOTEBOOK_ID } from '../../constants/notebooks';
import { ORGANIZER_FAILURE_MESSAGES } from '../../constants/organizerFailures';
import { collapseWhitespace, truncateText } from '../../utils/text';

const MAX_QUOTE_LENGTH = 80;

/**
 * Words a filing for the banner.
 *
 * @param {import('../../services/capture/loadFiling').Filing} filing
 * @returns {{title: string, quote?: string, details: string[]}} `quote` is the sentence that was merged.
 */
export function describeFiling(filing, { formatter, now }) {
  const { title, quote, detail } = describeStatus(filing);
  return {
    title,
    quote,
    details: [detail, describeFinding(filing, { formatter, now })].filter(
      Boolean,
    ),
  };
}

function describeStatus({ status, note, utterance }) {
  const savedTitle = `Saved to ${note.notebook.name}`;
  switch (status) {
    case 'organizing':
      return { title: 'Organizing…' };
    case 'merged':
      return {
        title: `Merged into ‘${note.title}’`,
        quote: `“${truncateText(collapseWhitespace(utterance.text), MAX_QUOTE_LENGTH)}”`,
      };
    case 'skipped':
      return { title: savedTitle, detail: 'AI organizing is off' };
    case 'failed':
      return {
        title: savedTitle,
        detail: ORGANIZER_FAILURE_MESSAGES[note.aiFailureCode],
      };
    default:
      return {
        title:
          note.notebookId === INBOX_NOTEBOOK_ID
            ? savedTitle
            : `Filed to ${note.notebook.name}`,
      };
  }
}

function describeFinding(
  { reminder, moneyEntry, hasPastTime, utterance },
  { formatter, now },
) {
  if (reminder) {
    return `Reminder · ${formatter.formatDayAndTime(reminder.dueAt, now)}`;
  }
  if (moneyEntry) {
    const { sign, amountMinor, currency } = moneyEntry;
    return `${sign > 0 ? 'Income' : 'Expense'} · ${formatter.formatSignedMoney(sign * amountMinor, currency)}`;
  }
  if (utterance.outOfRangeAmount) {
    return 'That amount is too large or too small to count.';
  }
  return hasPastTime ? 'That time has passed, so no reminder was set.' : null;
}
