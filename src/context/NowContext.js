import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, useContext, useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

const NowContext = createContext(0);

/** Provides the current time, updated as each minute starts and on return to the foreground. */
export function NowProvider({ children }) {
  const { clock, appState } = useServices();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    let timer;
    function updateNow() {
      const time = clock.now();
      setNow(time);
      clearTimeout(timer);
      timer = setTimeout(
        updateNow,
        millisecondsInMinute - (time % millisecondsInMinute),
      );
    }
    updateNow();
    const unsubscribe = appState.onForeground(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, appState]);

  return <NowContext value={now}>{children}</NowContext>;
}

/** Epoch milliseconds, at most a minute old. */
export function useNow() {
  return useContext(NowContext);
}
