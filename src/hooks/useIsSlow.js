import { useEffect, useState } from 'react';

/** Most work on the phone finishes sooner, and its progress would only flicker. */
const SLOW_THRESHOLD_MS = 300;

/** True once `isPending` has lasted long enough for progress to be worth showing. */
export function useIsSlow(isPending) {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isPending]);

  return isSlow;
}
