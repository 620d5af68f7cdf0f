import Bell from 'lucide-react-native/icons/bell';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { IconLabel } from '../common/IconLabel';
import { preventBreakInTime } from './lineBreaks';

/** A bell and a due time for a card or row, in red once it is overdue. */
export function ReminderLabel({ dueAt }) {
  const now = useNow();
  const { formatDayAndTime } = useFormatter();
  return (
    <IconLabel
      icon={Bell}
      label={preventBreakInTime(formatDayAndTime(dueAt, now))}
      color={dueAt < now ? 'danger' : 'primary'}
    />
  );
}
