import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Announces a filing and confirms it with a haptic, unless a recording would pick either up. */
export function useFilingFeedback(status, announcement) {
  const { haptics, screenReader, speech } = useServices();

  useEffect(() => {
    if (speech.isIdle()) {
      screenReader.announce(announcement);
    }
  }, [screenReader, speech, announcement]);

  useEffect(() => {
    if (speech.isIdle() && (status === 'filed' || status === 'merged')) {
      haptics.trigger('success');
    }
  }, [haptics, speech, status]);
}
