import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useIsSlow } from '../../hooks/useIsSlow';

/**
 * Follows a captured utterance through organizing, and skips an 'organizing' state
 * that is too brief to read.
 *
 * @param {?string} utteranceId
 * @returns {?import('../../services/capture/loadFiling').Filing} Null until loaded, and after deletion.
 */
export function useVisibleFiling(utteranceId) {
  const { capture } = useServices();
  const { data: filing = null } = useQuery({
    queryKey: ['filing', utteranceId],
    queryFn: () => capture.getFiling(utteranceId),
    enabled: utteranceId !== null,
  });
  const isOrganizing = filing?.status === 'organizing';
  const isSlow = useIsSlow(isOrganizing);
  const [visibleFiling, setVisibleFiling] = useState(null);

  if (filing !== visibleFiling && (!isOrganizing || isSlow)) {
    setVisibleFiling(filing);
  }
  return visibleFiling;
}
