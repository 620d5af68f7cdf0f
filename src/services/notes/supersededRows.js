import { isUnfinishedReminder } from '../../utils/reminderState';

/** Checklist items with equal keys are the same item. */
export function getChecklistItemKey(item) {
  return item.text.toLowerCase().replace(/s$/, '');
}

/** Reminders with equal keys are the same reminder. */
export function getReminderKey({ repeatRule, originalDueAt }) {
  return repeatRule ? JSON.stringify(repeatRule) : originalDueAt;
}

/**
 * Keeps the last of the rows that share a key. The last one wins so that saying
 * something again revives it after the earlier row was ticked or removed.
 */
function removeDuplicates(rows, getKey) {
  const lastRowByKey = new Map(rows.map(row => [getKey(row), row]));
  return rows.filter(row => lastRowByKey.get(getKey(row)) === row);
}

/** Of the unfinished reminders from other utterances, a new time replaces the nearest. */
function findReplacedReminder(earlierReminders, replacement) {
  const getDistance = reminder =>
    Math.abs(reminder.originalDueAt - replacement.originalDueAt);
  return earlierReminders
    .filter(isUnfinishedReminder)
    .filter(reminder => reminder.utteranceId !== replacement.utteranceId)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

function selectCurrentReminders(reminders) {
  let current = [];
  for (const reminder of reminders) {
    const replaced =
      reminder.isReschedule && findReplacedReminder(current, reminder);
    const remaining = current.filter(earlier => earlier !== replaced);
    current = removeDuplicates([...remaining, reminder], getReminderKey);
  }
  return current;
}

/**
 * Decides which of a note's reminders and checklist items a later one repeats or
 * replaces. It ignores the stored flags, so any merge or split can be reversed.
 *
 * @param {{reminders: object[], checklistItems: object[]}} rows Oldest first.
 * @returns {Set<string>} Ids of the superseded rows.
 */
export function findSupersededIds({ reminders, checklistItems }) {
  const currentRows = new Set([
    ...selectCurrentReminders(reminders),
    ...removeDuplicates(checklistItems, getChecklistItemKey),
  ]);
  const supersededRows = [...reminders, ...checklistItems].filter(
    row => !currentRows.has(row),
  );
  return new Set(supersededRows.map(row => row.id));
}
