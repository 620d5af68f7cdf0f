import { formatDueDay } from './phrasing';
import { formatTaskName } from './titleWording';

export function describeOverdue(
  { range, now, overdueCount, overdueNotes },
  formatter,
) {
  if (overdueCount === 0) {
    return now < range.end
      ? 'Nothing is overdue. You’re up to date.'
      : `Nothing due that ${range.period} is still open.`;
  }
  const [oldest, second] = overdueNotes;
  const name = formatTaskName(oldest.title);
  const weekStart = range.period === 'week' ? range.start : null;
  const day = formatDueDay(oldest.dueAt, { weekStart, now }, formatter);
  if (overdueCount === 1) {
    return `One thing slipped: ${name}, due on ${day}.`;
  }
  if (overdueCount === 2 && second.title !== oldest.title) {
    return `Two things slipped: ${name} and ${formatTaskName(second.title)}.`;
  }
  return `${formatter.formatNumber(overdueCount)} reminders slipped. The oldest is ${name}, due on ${day}.`;
}
