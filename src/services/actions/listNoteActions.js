import { removeDuplicates } from '../../parsing/removeDuplicates';
import { isOpenReminder } from '../../utils/reminderState';

/**
 * @typedef {object} NoteAction
 * @property {'call'|'text'|'navigate'|'openLink'|'addToCalendar'} type
 * @property {{label: string, value: string|number}[]} targets
 *   At least one. `value` is an entity's value or, for the calendar, a timestamp.
 */

/** Reminders follow edits and rescheduling, so the spoken times count only in a note that has none. */
function listEventTimes({ reminders, entities }, now) {
  if (reminders.length > 0) {
    return reminders.filter(isOpenReminder).map(reminder => reminder.dueAt);
  }
  return entities
    .filter(entity => entity.type === 'datetime')
    .map(entity => Date.parse(entity.value))
    .filter(timestamp => timestamp > now);
}

/** @returns {NoteAction[]} The actions that the contents of a note's detail allow. */
export function listNoteActions(note, { formatter, now }) {
  const listEntityTargets = type =>
    note.entities
      .filter(entity => entity.type === type)
      .map(({ raw, value }) => ({ label: raw, value }));
  const timeTargets = listEventTimes(note, now).map(value => ({
    label: formatter.formatDayAndTime(value, now),
    value,
  }));

  return [
    createAction('call', listEntityTargets('phone')),
    createAction('text', listEntityTargets('phone')),
    createAction('navigate', listEntityTargets('place')),
    createAction('openLink', listEntityTargets('link')),
    createAction('addToCalendar', timeTargets),
  ].filter(action => action.targets.length > 0);
}

function createAction(type, targets) {
  return { type, targets: removeDuplicates(targets, target => target.value) };
}
