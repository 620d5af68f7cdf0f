import { isOpenReminder } from '../../utils/reminderState';
import { sortCheckedLast } from '../../utils/sortCheckedLast';
import { isSameSentence } from '../../utils/text';

/** A note's detail as plain text. Dates are absolute, because the text may be read on another day. */
export function formatNoteText(note, { formatter, now }) {
  const { formatWeekdayDate, formatTime, formatSignedMoney } = formatter;
  const formatItem = ({ isChecked, text }) =>
    `${isChecked ? '☑' : '☐'} ${text}`;
  const formatReminder = ({ dueAt }) =>
    `Reminder: ${formatWeekdayDate(dueAt, now)}, ${formatTime(dueAt)}`;
  const formatEntry = ({ sign, amountMinor, currency, label }) =>
    `${formatSignedMoney(sign * amountMinor, currency)} ${label}`;
  const differsFromTitle = text => !isSameSentence(text, note.title);

  const paragraphs = [
    [note.title, note.summary],
    sortCheckedLast(note.checklistItems).map(formatItem),
    note.reminders.filter(isOpenReminder).map(formatReminder),
    note.moneyEntries.map(formatEntry),
    note.utterances.map(({ text }) => text).filter(differsFromTitle),
  ];
  return paragraphs
    .map(lines => lines.join('\n').trim())
    .filter(Boolean)
    .join('\n\n');
}
