import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createTiming, durationsMs } from '../../theme/motion';

const OverlayStateContext = createContext(null);

/**
 * The state of the surrounding overlay.
 *
 * @returns {{isOpen: boolean, isTopmost: boolean, transitionMs: number, progress: object}}
 *   `progress` is a shared value, 0 closed and 1 open.
 */
export function useOverlayState() {
  return useContext(OverlayStateContext);
}

/** Animates one overlay in and out, then calls `onClosed`. */
export function OverlayLayer({
  isOpen,
  isTopmost,
  durationMs,
  onClosed,
  children,
}) {
  const progress = useSharedValue(0);
  const transitionMs = useReducedMotion()
    ? durationsMs.reducedMotionFade
    : durationMs;
  const notifyClosed = useEffectEvent(() => onClosed());

  useEffect(() => {
    // With Reduce Motion the content fades instead of moving, so the timing still runs.
    progress.set(
      withTiming(isOpen ? 1 : 0, {
        ...createTiming(transitionMs),
        reduceMotion: ReduceMotion.Never,
      }),
    );
    if (isOpen) {
      return undefined;
    }
    const timer = setTimeout(() => notifyClosed(), transitionMs);
    return () => clearTimeout(timer);
  }, [isOpen, progress, transitionMs]);

  return (
    <View
      collapsable={false}
      aria-hidden={!isTopmost}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <OverlayStateContext
        value={{ isOpen, isTopmost, transitionMs, progress }}
      >
        {children}
      </OverlayStateContext>
      {/* Takes the second tap of a double tap, which would reach a control in the overlay or behind it. */}
      {!isOpen && (
        <View
          testID="touch-blocker"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
});
