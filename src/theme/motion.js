import { Easing, FadeOut, LinearTransition } from 'react-native-reanimated';

export const durationsMs = {
  press: 100,
  reducedMotionFade: 120,
  check: 150,
  dialog: 160,
  layout: 200,
  banner: 220,
  sheet: 260,
};

const EASING = Easing.out(Easing.cubic);

/** Options for `withTiming`, with the app's easing. */
export function createTiming(durationMs) {
  return { duration: durationMs, easing: EASING };
}

/** For the `layout` prop of rows that move. */
export const layoutTransition = LinearTransition.duration(durationsMs.layout);

/** For the `exiting` prop of rows that are deleted. */
export const exitTransition = FadeOut.duration(durationsMs.layout);
