import { createContext, useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

export const ScreenReaderContext = createContext(false);

/** Provides whether a screen reader is on. It is read once here, so that components know it on first render. */
export function ScreenReaderProvider({ children }) {
  const { screenReader, errors } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    screenReader.isEnabled().then(setIsEnabled, errors.logError);
    return screenReader.onChange(setIsEnabled);
  }, [screenReader, errors]);

  return (
    <ScreenReaderContext value={isEnabled}>{children}</ScreenReaderContext>
  );
}
