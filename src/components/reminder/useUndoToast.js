import { useServices } from '../../context/ServicesContext';
import { showToast } from '../common/Toast';

/** Returns the function that confirms a change of `reminder`, and offers to put it back as it is now. */
export function useUndoToast(reminder) {
  const { reminders, errors } = useServices();

  const undoChange = () =>
    errors.runInBackground(
      () => reminders.restoreReminder(reminder),
      'That couldn’t be undone.',
    );

  return (message, icon) =>
    showToast(message, {
      icon,
      action: { label: 'Undo', onPress: undoChange },
    });
}
