import { INBOX_NOTEBOOK_ID } from '../../constants/notebooks';
import { formatDueDay, quoteText } from './phrasing';
import { parseInstruction } from './titleWording';

function formatInstruction({ title }) {
  return parseInstruction(title) ?? `Take care of ${quoteText(title)}`;
}

function describeOverdueStep(note, { openTodos }, topic) {
  const isTopicWaiting =
    topic &&
    !topic.noteIds.has(note.id) &&
    openTodos.some(({ id }) => topic.noteIds.has(id));
  return isTopicWaiting
    ? `${formatInstruction(note)} before you go back to ${topic.name}.`
    : `${formatInstruction(note)} first, since it’s overdue.`;
}

function describeUpcomingStep(note, { now }, formatter) {
  const day = formatDueDay(note.dueAt, { weekStart: now, now }, formatter);
  const instruction =
    parseInstruction(note.title) ?? `Get ready for ${quoteText(note.title)}`;
  return `${instruction} on ${day} at ${formatter.formatTime(note.dueAt)}.`;
}

/** Chooses the most pressing of: an overdue reminder, one due soon, an undated to-do, and the newest note. */
export function chooseNextStep(stats, topic, formatter) {
  const [dueNote] = stats.nextDueNotes;
  if (dueNote) {
    return dueNote.dueAt < stats.now
      ? describeOverdueStep(dueNote, stats, topic)
      : describeUpcomingStep(dueNote, stats, formatter);
  }
  const undatedTodo = stats.openTodos.find(({ dueAt }) => dueAt === null);
  if (undatedTodo) {
    return `${formatInstruction(undatedTodo)}, or set a reminder for it.`;
  }
  const newestTitle = quoteText(stats.focusNotes[0].title);
  return stats.notebooks[0].id === INBOX_NOTEBOOK_ID
    ? `Move ${newestTitle} from Inbox to a notebook.`
    : `Open ${newestTitle} and add what comes next.`;
}
