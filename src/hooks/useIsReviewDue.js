import { useQuery } from '@tanstack/react-query';
import { useNow } from '../context/NowContext';
import { useServices } from '../context/ServicesContext';
import { getReviewRange } from '../services/review/reviewRange';
import { useFormatter } from './useFormatter';
import { useSettings } from './useSettings';

/**
 * True when the last finished period of the review cadence has notes and no review.
 * With AI off it is false, because nothing could generate that review.
 */
export function useIsReviewDue() {
  const { review } = useServices();
  const { aiEnabled, reviewCadence } = useSettings();
  const { weekStartsOn } = useFormatter();
  const range = getReviewRange({
    period: reviewCadence,
    offset: -1,
    now: useNow(),
    weekStartsOn,
  });
  const { data: isDue = false } = useQuery({
    queryKey: ['isReviewDue', range],
    queryFn: () => review.isReviewDue(range),
  });
  return aiEnabled && isDue;
}
