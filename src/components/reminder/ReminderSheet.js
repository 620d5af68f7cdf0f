import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { Sheet } from '../common/Sheet';
import { DateTimeFields } from './DateTimeFields';
import { getInitialDueAt } from './getInitialDueAt';
import { RemoveReminderButton } from './RemoveReminderButton';
import { RepeatOptions } from './RepeatOptions';

/** Adds a reminder to the note `noteId`, or edits or removes `reminder`. */
export function ReminderSheet({ noteId, reminder, onClose }) {
  const { reminders, clock } = useServices();
  const { defaultReminderHour } = useSettings();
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

  const saveAction = useAction(saveReminder, { isInline: true });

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
          <RemoveReminderButton reminder={reminder} onRemoved={onClose} />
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
