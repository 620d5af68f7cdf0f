import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { FormSheet } from '../common/FormSheet';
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
  const hasChanges =
    input.dueAt !== initialInput.dueAt ||
    input.frequency !== initialInput.frequency;

  async function saveReminder() {
    if (!reminder) {
      await reminders.addReminder(noteId, input);
    } else if (hasChanges) {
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
    <FormSheet
      title={reminder ? 'Edit' : 'Add'}
      accent="reminder"
      hasChanges={hasChanges}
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
    </FormSheet>
  );
}
