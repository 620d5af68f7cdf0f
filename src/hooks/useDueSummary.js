import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { startOfDay } from 'date-fns/startOfDay';
import { useNow } from '../context/NowContext';
import { useServices } from '../context/ServicesContext';

const EMPTY_SUMMARY = { count: 0, reminders: [] };

/** The `count` of reminders that are overdue or due today, and the first few `reminders`. Reloads at midnight. */
export function useDueSummary() {
  const { reminders } = useServices();
  const today = startOfDay(useNow()).getTime();
  const { data } = useQuery({
    queryKey: ['dueSummary', today],
    queryFn: reminders.getDueSummary,
    placeholderData: keepPreviousData,
  });
  return data ?? EMPTY_SUMMARY;
}
