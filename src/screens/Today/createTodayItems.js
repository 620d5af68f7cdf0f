import { endOfDay } from 'date-fns/endOfDay';
import { groupBy } from '../../utils/collections';

function createSectionItems(section, reminders) {
  const rows = reminders.map((reminder, index) => ({
    type: 'reminder',
    key: reminder.id,
    section,
    reminder,
    isFirst: index === 0,
    isLast: index === reminders.length - 1,
  }));
  return rows.length > 0
    ? [{ type: 'label', key: section, section }, ...rows]
    : [];
}

/**
 * Lays out `reminders`, earliest first, as the items of one virtualized list. An
 * item's `type` is 'label', 'reminder' or, when all are upcoming, 'nothingDue'.
 */
export function createTodayItems(reminders, now) {
  const endOfToday = endOfDay(now).getTime();
  const sections = groupBy(reminders, ({ dueAt }) => {
    if (dueAt < now) {
      return 'overdue';
    }
    return dueAt <= endOfToday ? 'today' : 'upcoming';
  });
  const items = [...sections].flatMap(([section, sectionReminders]) =>
    createSectionItems(section, sectionReminders),
  );
  return items[0]?.section === 'upcoming'
    ? [{ type: 'nothingDue', key: 'nothingDue' }, ...items]
    : items;
}
