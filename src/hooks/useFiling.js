import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/**
 * Follows a captured utterance through organizing.
 *
 * @param {?string} utteranceId
 * @returns {?import('../services/capture/loadFiling').Filing} Null until loaded, and after deletion.
 */
export function useFiling(utteranceId) {
  const { capture } = useServices();
  const { data } = useQuery({
    queryKey: ['filing', utteranceId],
    queryFn: () => capture.getFiling(utteranceId),
    enabled: utteranceId !== null,
  });
  return data ?? null;
}
