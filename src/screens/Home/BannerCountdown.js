import { useEffect, useEffectEvent } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from '../../hooks/useStyles';

const BANNER_DURATION_MS = 6000;
// The bar shows the time left, so it also runs with Reduce Motion.
const COUNTDOWN_TIMING = {
  duration: BANNER_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** The bar along the bottom of the banner. It calls `onFinish` when it runs out. */
export function BannerCountdown({ onFinish }) {
  const styles = useStyles(buildStyles);
  const remainingFraction = useSharedValue(1);
  const widthStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.get() }],
  }));
  const notifyFinished = useEffectEvent(() => onFinish());

  useEffect(() => {
    remainingFraction.set(withTiming(0, COUNTDOWN_TIMING));
    const timer = setTimeout(() => notifyFinished(), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [remainingFraction]);

  return <Animated.View style={[styles.bar, widthStyle]} />;
}

const buildStyles = ({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.accent,
  },
});
