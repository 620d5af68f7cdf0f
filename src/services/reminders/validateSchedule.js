import { UserFacingError } from '../../utils/errors';
import { isOpenReminder } from '../../utils/reminderState';
import { createRepeatRule } from '../../utils/repeatRule';
import { getScheduleKey } from '../notes/supersededRows';
import { getFirstOccurrence, isOccurrence } from './occurrences';

/**
 * The rule for a time that the user picked, or null without a `frequency`. It keeps
 * the day of `previousRule` where that still fits: "the 31st" is 28 February too.
 */
export function resolveRepeatRule({ dueAt, frequency }, previousRule) {
  if (!frequency) {
    return null;
  }
  const rule = createRepeatRule(frequency, dueAt);
  if (previousRule?.frequency !== frequency) {
    return rule;
  }
  const retimedRule = { ...previousRule, hour: rule.hour, minute: rule.minute };
  return isOccurrence(retimedRule, dueAt) ? retimedRule : rule;
}

/**
 * Turns the user's input into column values. Refuses a past time, and one that
 * `otherReminders` of the note already cover.
 *
 * @param {{dueAt: number, frequency?: ?string}} input
 * @param {{now: number, otherReminders: object[], previousRule?: ?object}} context
 */
export function validateSchedule(input, { now, otherReminders, previousRule }) {
  if (input.dueAt <= now) {
    throw new UserFacingError(
      'That time has already passed. Choose a later one.',
      { code: 'pastTime' },
    );
  }
  const repeatRule = resolveRepeatRule(input, previousRule);
  const dueAt = repeatRule
    ? getFirstOccurrence(repeatRule, input.dueAt)
    : input.dueAt;
  const otherKeys = otherReminders.filter(isOpenReminder).map(getScheduleKey);
  if (otherKeys.includes(getScheduleKey({ dueAt, repeatRule }))) {
    throw new UserFacingError(
      'This note already has a reminder at that time.',
      { code: 'duplicateReminder' },
    );
  }
  return { dueAt, repeatRule, state: 'scheduled', isUserEdited: true };
}
