import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { INBOX_NOTEBOOK_ID } from '../../constants/notebooks';
import { SIGN_NAMES } from '../money/validateEntry';

/**
 * Words a filing to be heard: "Filed to Car. Reminder tomorrow at 8 AM."
 *
 * @param {import('../capture/loadFiling').Filing} filing
 */
export function formatSpokenFiling(filing, { formatter, now }) {
  const { reminder, moneyEntry, hasPastTime } = filing;
  return [
    formatDestination(filing),
    reminder &&
      `Reminder ${formatDay(reminder.dueAt, { formatter, now })} at ${formatTime(reminder.dueAt, formatter)}.`,
    moneyEntry && formatAmount(moneyEntry, formatter),
    hasPastTime &&
      !moneyEntry &&
      'That time has passed, so no reminder was set.',
  ]
    .filter(Boolean)
    .join(' ');
}

function formatDestination({ status, note }) {
  if (status === 'merged') {
    return `Merged into ${note.title}, in ${note.notebook.name}.`;
  }
  const verb = note.notebookId === INBOX_NOTEBOOK_ID ? 'Saved' : 'Filed';
  return `${verb} to ${note.notebook.name}.`;
}

/** Names are written in full, because a voice reads "Sat" and "Jan" as words. */
function formatDay(timestamp, { formatter, now }) {
  const dayCount = differenceInCalendarDays(timestamp, now);
  if (dayCount <= 1) {
    return formatter.formatDay(timestamp, now).toLowerCase();
  }
  if (dayCount < daysInWeek) {
    return `on ${formatter.formatLongWeekday(timestamp)}`;
  }
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    month: 'long',
    day: 'numeric',
  });
  return `on ${dateFormat.format(timestamp)}`;
}

function formatTime(timestamp, formatter) {
  return formatter.formatTime(timestamp).replace(':00 ', ' ');
}

function formatAmount({ sign, amountMinor, currency }, formatter) {
  return `${SIGN_NAMES[sign]} of ${formatter.formatMoney(amountMinor, currency)}.`;
}
