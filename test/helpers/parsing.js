import { format } from 'date-fns/format';
import { parseUtterance } from '../../src/parsing/parseUtterance';

/** A Wednesday. */
export const NOW = Date.parse('2027-01-13T10:00');

/** `parseUtterance` at `NOW`, in dollars, with a default reminder hour of 9. */
export function parseText(text, options) {
  return parseUtterance(text, {
    now: NOW,
    defaultReminderHour: 9,
    currency: 'USD',
    ...options,
  });
}

export function formatTime(timestamp) {
  return format(timestamp, 'yyyy-MM-dd HH:mm');
}

export function getDueTimes(text, options) {
  return parseText(text, options).reminders.map(({ dueAt }) =>
    formatTime(dueAt),
  );
}

/** Returns the money entries of `text` in major units, negative for expenses. */
export function getSignedAmounts(text) {
  return parseText(text).money.map(
    ({ sign, amountMinor }) => (sign * amountMinor) / 100,
  );
}
