import { groupBy } from '../../utils/collections';
import { isUnfinishedReminder } from '../../utils/reminderState';

/** Checklist items with equal keys are the same item. */
export function getChecklistItemKey(item) {
  return item.text.toLowerCase().replace(/s$/, '');
}

/** Reminders with equal keys alert at the same times. */
export function getScheduleKey({ repeatRule, dueAt }) {
  return JSON.stringify(repeatRule ?? dueAt);
}

/**
 * The state is part of the key, so that a done or removed reminder never hides an open one,
 * and so that a single reminder that is snoozed onto another can be moved back alone.
 */
function getDuplicateKey(reminder) {
  const { state, repeatRule } = reminder;
  const isOnSchedule =
    state === 'fired' || (state === 'snoozed' && repeatRule !== null);
  return `${isOnSchedule ? 'scheduled' : state} ${getScheduleKey(reminder)}`;
}

function canReplace(replacement, reminder) {
  const wereCompletedTogether =
    reminder.isDoneWithNote && replacement.isDoneWithNote;
  // "At 10 instead" is about one day, and must not end the daily pills.
  const wouldEndRepeat = reminder.repeatRule && !replacement.repeatRule;
  return (
    replacement.isReschedule &&
    !wouldEndRepeat &&
    replacement.utteranceId !== reminder.utteranceId &&
    (isUnfinishedReminder(reminder) || wereCompletedTogether)
  );
}

/** A new time replaces the nearest reminder. `originalDueAt` keeps a snooze or edit from changing which. */
function findReplacedGroup(groups, replacement) {
  const getDistance = group =>
    Math.abs(group.at(-1).originalDueAt - replacement.originalDueAt);
  return groups
    .filter(group => canReplace(replacement, group.at(-1)))
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/**
 * Groups a note's duplicate reminders, and leaves out those that a new time replaced.
 *
 * @param {object[]} reminders Oldest first.
 * @returns {object[][]} The last reminder of each group is the one that the user sees.
 */
export function groupCurrentReminders(reminders) {
  const groupsByKey = new Map();
  for (const reminder of reminders) {
    const replacedGroup = findReplacedGroup(
      [...groupsByKey.values()],
      reminder,
    );
    if (replacedGroup) {
      groupsByKey.delete(getDuplicateKey(replacedGroup[0]));
    }
    const key = getDuplicateKey(reminder);
    groupsByKey.set(key, [...(groupsByKey.get(key) ?? []), reminder]);
  }
  return [...groupsByKey.values()];
}

/** Returns the one of `earlierReminders` that `replacement` replaces, if any. */
export function findReplacedReminder(earlierReminders, replacement) {
  const groups = groupCurrentReminders(earlierReminders);
  return findReplacedGroup(groups, replacement)?.at(-1);
}

/**
 * Decides which of a note's reminders and checklist items a later one repeats or
 * replaces. It ignores the stored flags, so any merge or split can be reversed.
 *
 * @param {{reminders: object[], checklistItems: object[]}} rows Oldest first.
 * @returns {Set<string>} Ids of the superseded rows.
 */
export function findSupersededIds({ reminders, checklistItems }) {
  const groups = [
    ...groupCurrentReminders(reminders),
    ...groupBy(checklistItems, getChecklistItemKey).values(),
  ];
  // The last row wins, so that saying an item again unchecks it.
  const currentRows = new Set(groups.map(group => group.at(-1)));
  const supersededRows = [...reminders, ...checklistItems].filter(
    row => !currentRows.has(row),
  );
  return new Set(supersededRows.map(row => row.id));
}
