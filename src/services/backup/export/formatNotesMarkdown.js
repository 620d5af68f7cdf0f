import { lightFormat } from 'date-fns/lightFormat';
import { groupBy } from '../../../utils/collections';
import { isOpenReminder } from '../../../utils/reminderState';
import { formatCount } from '../../../utils/text';
import { escapeMarkdown } from './escapeMarkdown';

function formatNote(note, { formatTime, formatSignedMoney }) {
  // With the year, because an export is kept.
  const formatDateTime = timestamp =>
    `${lightFormat(timestamp, 'yyyy-MM-dd')} ${formatTime(timestamp)}`;

  const formatItem = ({ isChecked, text }) =>
    `- [${isChecked ? 'x' : ' '}] ${escapeMarkdown(text)}`;
  const formatReminder = ({ dueAt, repeatRule }) =>
    `Reminder: ${formatDateTime(dueAt)}${repeatRule ? `, repeats ${repeatRule.frequency}` : ''}`;
  const formatEntry = ({ sign, amountMinor, currency, label }) =>
    `Amount: ${formatSignedMoney(sign * amountMinor, currency)} ${label}`;
  const formatUtterance = ({ capturedAt, text }) =>
    `**${formatDateTime(capturedAt)}**\n\n${escapeMarkdown(text)}`;

  const details = [
    note.isDone && 'Done',
    ...note.reminders.filter(isOpenReminder).map(formatReminder),
    ...note.moneyEntries.map(formatEntry),
    note.photos.length > 0 &&
      `${formatCount(note.photos.length, 'photo')}, not in this file`,
  ].filter(Boolean);

  const blocks = [
    `## ${escapeMarkdown(note.title)}`,
    escapeMarkdown(note.summary),
    note.checklistItems
      .filter(item => !item.isSuperseded)
      .map(formatItem)
      .join('\n'),
    escapeMarkdown(details.join('\n')),
    ...note.utterances.map(formatUtterance),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n\n`;
}

/**
 * Formats notes under a heading for each notebook that has any.
 *
 * @returns {string[]} The document's consecutive parts: one for each heading and each note.
 */
export function formatNotesMarkdown({ notebooks, notes }, formatter) {
  const notesByNotebookId = groupBy(notes, note => note.notebookId);
  return notebooks
    .filter(({ id }) => notesByNotebookId.has(id))
    .flatMap(({ id, name }) => [
      `# ${escapeMarkdown(name)}\n\n`,
      ...notesByNotebookId.get(id).map(note => formatNote(note, formatter)),
    ]);
}
