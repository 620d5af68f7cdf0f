import { millisecondsInDay } from 'date-fns/constants';
import { getNextOccurrence } from '../../utils/repeatRule';
import { createNotificationId } from './notificationId';

/** Notifee allows 50 triggers on Android and 64 on iOS. */
export const MAX_SCHEDULED_COUNT = 50;

/** Reaches a yearly rule's second occurrence without scheduling decades of them. */
const REPEAT_HORIZON_MS = 370 * millisecondsInDay;

const DEFAULT_BODY = 'Reminder';
const LAST_NOTIFICATION_BODY = 'Open Saykeep to keep your reminders coming.';

/** What a notification says about a note. */
export function getNotificationText({ title, summary }) {
  return { title, body: summary || DEFAULT_BODY };
}

const compareDueTimes = (first, second) => first.dueAt - second.dueAt;

const getNextRepeat = occurrence => ({
  ...occurrence,
  dueAt: getNextOccurrence(occurrence.repeatRule, occurrence.dueAt),
});

/** Gives each reminder's next occurrence a slot, earliest first, and later repeats the rest. */
function selectOccurrences(nextOccurrences, slotCount) {
  const sorted = [...nextOccurrences].sort(compareDueTimes);
  const selected = sorted.slice(0, slotCount);
  const repeats = selected
    .filter(occurrence => occurrence.repeatRule)
    .map(getNextRepeat)
    .sort(compareDueTimes);

  while (
    selected.length < slotCount &&
    repeats.length > 0 &&
    repeats[0].dueAt < sorted[0].dueAt + REPEAT_HORIZON_MS
  ) {
    selected.push(repeats[0]);
    repeats[0] = getNextRepeat(repeats[0]);
    repeats.sort(compareDueTimes);
  }

  const omitted = [...sorted.slice(slotCount), ...repeats];
  return {
    selected: selected.sort(compareDueTimes),
    firstOmitted: omitted.sort(compareDueTimes)[0],
  };
}

/**
 * Decides which notifications the system should hold, earliest first.
 *
 * @param {import('./loadNextOccurrences').Occurrence[]} nextOccurrences
 * @param {{slotCount: number, canRunOut: boolean}} options With `canRunOut`, the last
 *   notification before the first omitted occurrence asks the user to open the app.
 * @returns {{id: string, dueAt: number, title: string, body: string}[]}
 */
export function planNotifications(nextOccurrences, { slotCount, canRunOut }) {
  const { selected, firstOmitted } = selectOccurrences(
    nextOccurrences,
    slotCount,
  );
  const lastOccurrence =
    canRunOut && firstOmitted
      ? selected.filter(({ dueAt }) => dueAt <= firstOmitted.dueAt).at(-1)
      : null;

  return selected.map(occurrence => ({
    id: createNotificationId(occurrence.reminderId, occurrence.dueAt),
    dueAt: occurrence.dueAt,
    ...getNotificationText(occurrence),
    ...(occurrence === lastOccurrence && { body: LAST_NOTIFICATION_BODY }),
  }));
}
