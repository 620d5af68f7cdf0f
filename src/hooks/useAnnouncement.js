import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/** Has the screen reader say `message`, if there is one, each time that it changes. */
export function useAnnouncement(message) {
  const { screenReader } = useServices();

  useEffect(() => {
    if (message) {
      screenReader.announce(message);
    }
  }, [screenReader, message]);
}
