import { INBOX_NOTEBOOK_ID } from '../../constants/notebooks';
import { formatDueDay, quoteText } from './phrasing';
import { parseInstruction } from './titleWording';

function formatInstruction({ title }) {
  return parseInstruction(title) ?? `Take care of ${quoteText(title)}`;
}

function describeOverdueStep(
  note,
  { openTodos, overdueCount, now },
  topic,
  formatter,
) {
  const instruction = formatInstruction(note);
  if (overdueCount === 0) {
    // It fell due after the period, so the Overdue section has not named it.
    return `${instruction} first. It was due on ${formatter.formatDate(note.dueAt, now)}.`;
  }
  const isTopicWaiting =
    topic &&
    !topic.noteIds.has(note.id) &&
    openTodos.some(({ id }) => topic.noteIds.has(id));
  return isTopicWaiting
    ? `${instruction} before you go back to ${topic.name}.`
    : `${instruction} before anything else.`;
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
      ? describeOverdueStep(dueNote, stats, topic, formatter)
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
