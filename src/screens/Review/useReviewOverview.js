import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useNow } from '../../context/NowContext';
import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { getReviewRange } from '../../services/review/reviewRange';

/** The query for the week or month that is `offset` periods after the current one. */
export function useReviewOverview({ period, offset }) {
  const { review } = useServices();
  const { weekStartsOn } = useFormatter();
  const now = useNow();
  const range = getReviewRange({ period, offset, now, weekStartsOn });
  return useQuery({
    // A reminder becomes overdue with no commit, so the time is part of the key.
    queryKey: ['reviewOverview', range, now],
    queryFn: () => review.getOverview(range),
    placeholderData: keepPreviousData,
    // The tab stays mounted, and would otherwise reload after every capture.
    enabled: useIsFocused(),
  });
}
