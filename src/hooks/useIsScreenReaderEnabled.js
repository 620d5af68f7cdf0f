import { useContext } from 'react';
import { ScreenReaderContext } from '../context/ScreenReaderContext';

export function useIsScreenReaderEnabled() {
  return useContext(ScreenReaderContext);
}
