import BellOff from 'lucide-react-native/icons/bell-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { IconButton } from '../common/IconButton';
import { useUndoToast } from './useUndoToast';

/** Removes `reminder` at once, and offers Undo. */
export function RemoveReminderButton({ reminder, onRemoved }) {
  const { reminders, haptics } = useServices();
  const showUndoToast = useUndoToast(reminder);

  const { run } = useAction(async () => {
    await reminders.removeReminder(reminder.id);
    haptics.trigger('warning');
    showUndoToast('Reminder removed', BellOff);
    onRemoved();
  });

  return (
    <IconButton
      icon={Trash2}
      iconSize={20}
      color="danger"
      isFilled
      accessibilityLabel="Remove reminder"
      onPress={run}
    />
  );
}
