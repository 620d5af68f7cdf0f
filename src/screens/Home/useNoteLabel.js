import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { sumByCurrency } from '../../utils/sumByCurrency';
import { getNoteStatus } from './getNoteStatus';

/** Everything that a note's card shows, in words for a screen reader. */
export function useNoteLabel(note) {
  const now = useNow();
  const { formatSignedMoney, formatDayAndTime } = useFormatter();
  const items = note.checklistItems;
  const checkedCount = items.filter(item => item.isChecked).length;
  return [
    note.title,
    note.summary,
    ...sumByCurrency(note.moneyEntries).map(({ totalMinor, currency }) =>
      formatSignedMoney(totalMinor, currency),
    ),
    items.length > 0 && `${checkedCount} of ${items.length} checked`,
    note.nextReminderAt &&
      `Reminder ${formatDayAndTime(note.nextReminderAt, now)}`,
    getNoteStatus(note)?.label,
    note.utteranceCount > 1 && `${note.utteranceCount} merged`,
    note.photoPath && 'Has a photo',
    note.notebook.name,
  ]
    .filter(Boolean)
    .join(', ');
}
