import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { getFollowingOccurrence } from '../../services/reminders/occurrences';
import { useUndoToast } from './useUndoToast';

/** How long the filled checkbox shows before its row leaves. */
const CHECKED_DISPLAY_MS = 600;

/** Resolves early when the app leaves the foreground, where Android pauses timers. */
function waitInForeground(appState, durationMs) {
  return new Promise(resolve => {
    const timer = setTimeout(finishWaiting, durationMs);
    const unsubscribe = appState.onBackground(finishWaiting);
    function finishWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** The Done checkbox of `reminder`: `toggleDone` fills it, then completes the reminder and offers Undo. */
export function useReminderCompletion(reminder) {
  const { reminders, haptics, appState, clock } = useServices();
  const { formatDayAndTime } = useFormatter();
  const showUndoToast = useUndoToast(reminder);
  const isDone = reminder.state === 'done';

  // The box stays filled until the query reloads with the reminder done or at its next occurrence.
  const occurrenceKey = `${reminder.id} ${reminder.dueAt} ${isDone}`;
  const [checkedKey, setCheckedKey] = useState(null);
  if (checkedKey !== null && checkedKey !== occurrenceKey) {
    setCheckedKey(null);
  }

  function describeCompletion() {
    if (!reminder.repeatRule) {
      // In a list the row leaves, so the toast names it.
      return reminder.title ? `Done: ${reminder.title}` : 'Marked done';
    }
    const now = clock.now();
    const nextDueAt = getFollowingOccurrence(reminder, now);
    return `Done. Next: ${formatDayAndTime(nextDueAt, now)}`;
  }

  async function completeReminder() {
    setCheckedKey(occurrenceKey);
    haptics.trigger('light');
    await waitInForeground(appState, CHECKED_DISPLAY_MS);
    await reminders.completeReminder(reminder.id).catch(error => {
      setCheckedKey(null);
      throw error;
    });
    showUndoToast(describeCompletion(), Check);
  }

  const reopenReminder = () =>
    reminders.restoreReminder({ ...reminder, state: 'scheduled' });

  const { run } = useAction(isDone ? reopenReminder : completeReminder);
  return { isChecked: isDone || checkedKey !== null, toggleDone: () => run() };
}
