import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

export function useIsScreenReaderEnabled() {
  const { screenReader, errors } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    screenReader.isEnabled().then(setIsEnabled, errors.logError);
    return screenReader.onChange(setIsEnabled);
  }, [screenReader, errors]);

  return isEnabled;
}
