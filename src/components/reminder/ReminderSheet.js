import BellOff from 'lucide-react-native/icons/bell-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { DateTimeFields } from './DateTimeFields';
import { getInitialDueAt } from './getInitialDueAt';
import { RepeatOptions } from './RepeatOptions';
import { useUndoToast } from './useUndoToast';

/** Adds a reminder to the note `noteId`, or edits or removes `reminder`. */
export function ReminderSheet({ noteId, reminder, onClose }) {
  const { reminders, clock, haptics } = useServices();
  const { defaultReminderHour } = useSettings();
  const showUndoToast = useUndoToast(reminder);
  const [initialInput] = useState(() => ({
    dueAt: getInitialDueAt(reminder, { now: clock.now(), defaultReminderHour }),
    frequency: reminder?.repeatRule?.frequency ?? null,
  }));
  const [input, setInput] = useState(initialInput);

  async function saveReminder() {
    if (!reminder) {
      await reminders.addReminder(noteId, input);
    } else if (input !== initialInput) {
      await reminders.updateReminder(reminder.id, input);
    }
    onClose();
  }

  async function removeReminder() {
    await reminders.removeReminder(reminder.id);
    haptics.trigger('warning');
    showUndoToast('Reminder removed', BellOff);
    onClose();
  }

  const saveAction = useAction(saveReminder, { isInline: true });
  const removeAction = useAction(removeReminder);

  function updateInput(changes) {
    saveAction.clearError();
    setInput(current => ({ ...current, ...changes }));
  }

  return (
    <Sheet
      title={reminder ? 'Edit' : 'Add'}
      accent="reminder"
      onClose={onClose}
      headerAction={
        reminder && (
          <IconButton
            icon={Trash2}
            iconSize={20}
            color="danger"
            isFilled
            accessibilityLabel="Remove reminder"
            onPress={removeAction.run}
          />
        )
      }
      footer={
        <>
          <ErrorText message={saveAction.errorMessage} />
          <Button label="Save" onPress={saveAction.run} />
        </>
      }
    >
      <DateTimeFields
        value={input.dueAt}
        onChange={dueAt => updateInput({ dueAt })}
      />
      <RepeatOptions
        dueAt={input.dueAt}
        previousRule={reminder?.repeatRule}
        value={input.frequency}
        onChange={frequency => updateInput({ frequency })}
      />
    </Sheet>
  );
}
