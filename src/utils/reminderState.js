const UNFINISHED_STATES = ['scheduled', 'fired', 'snoozed'];

/** True when the reminder is neither done nor cancelled. It may be superseded. */
export function isUnfinishedReminder(reminder) {
  return UNFINISHED_STATES.includes(reminder.state);
}

/** True when the reminder belongs in Today and in the notification schedule. */
export function isOpenReminder(reminder) {
  return isUnfinishedReminder(reminder) && !reminder.isSuperseded;
}
