import { useDueSummary } from './useDueSummary';

/** The number on the Today tab. */
export function useDueReminderCount() {
  return useDueSummary().count;
}
