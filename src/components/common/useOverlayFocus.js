import { useLayoutEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useOverlayState } from './OverlayLayer';

/** A ref for the view that takes the screen reader's focus whenever its overlay becomes the topmost. */
export function useOverlayFocus() {
  const { screenReader } = useServices();
  const { isTopmost, transitionMs } = useOverlayState();
  const viewRef = useRef(null);

  useLayoutEffect(() => {
    if (!isTopmost) {
      return undefined;
    }
    // During the transition the view is transparent or off screen, and cannot take focus.
    const timer = setTimeout(
      () => screenReader.focus(viewRef.current),
      transitionMs,
    );
    return () => clearTimeout(timer);
  }, [screenReader, isTopmost, transitionMs]);

  return viewRef;
}
