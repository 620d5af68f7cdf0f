import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Announces a filing and confirms it with a haptic, unless a recording would pick either up. */
export function useFilingFeedback(status, { title, quote, details }) {
  const { haptics, screenReader, speech } = useServices();
  const announcement = [title, quote, ...details].filter(Boolean).join('. ');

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
