import { useEffect } from 'react';
import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createTiming, durationsMs } from '../../theme/motion';

const RISE_POINTS = 24;

/** An animated style that rises and fades in on mount, or only fades with Reduce Motion. */
export function useBannerEntrance() {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    const durationMs = isMotionReduced
      ? durationsMs.reducedMotionFade
      : durationsMs.banner;
    progress.set(
      withTiming(1, {
        ...createTiming(durationMs),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, isMotionReduced]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateY: isMotionReduced ? 0 : (1 - progress.get()) * RISE_POINTS },
    ],
  }));
}
