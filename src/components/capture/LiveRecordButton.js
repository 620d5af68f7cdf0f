import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAppTheme } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { createTiming, durationsMs } from '../../theme/motion';
import { Icon } from '../common/Icon';
import { useOverlayState } from '../common/OverlayLayer';
import { RECORD_DISC_SIZE } from './RecordButton';

const RING_SIZE = 120;
const DISC_SIZE = 92;
/** The ring's scale in silence and at the full input level. */
const RING_SCALES = [0.96, 1.1];
/** The button lags behind the finger, so that it never covers the hints. */
const DRAG_FOLLOW_RATIO = 0.3;

/** The face of the record button in the recording sheet. It follows `drag`, and its ring the input level. */
export function LiveRecordButton({ phase, drag }) {
  const styles = useStyles(buildStyles);
  const { colors } = useAppTheme();
  const { progress } = useOverlayState();
  const isMotionReduced = useReducedMotion();
  const level = useInputLevel();

  const buttonStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -drag.get().left * DRAG_FOLLOW_RATIO },
      { translateY: -drag.get().up * DRAG_FOLLOW_RATIO },
      {
        scale: isMotionReduced
          ? 1
          : interpolate(
              progress.get(),
              [0, 1],
              [RECORD_DISC_SIZE / DISC_SIZE, 1],
            ),
      },
    ],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: isMotionReduced
          ? 1
          : interpolate(level.get(), [0, 1], RING_SCALES),
      },
    ],
  }));

  return (
    <Animated.View style={[styles.button, buttonStyle]}>
      <Animated.View style={[styles.ring, ringStyle]} />
      <View style={styles.disc}>
        {phase === 'finishing' ? (
          <ActivityIndicator size="large" color={colors.onPrimary} />
        ) : (
          <Icon
            icon={phase === 'locked' ? Check : Mic}
            color="onPrimary"
            size={38}
          />
        )}
      </View>
    </Animated.View>
  );
}

/** The input level as a shared value, which changes without a render. */
function useInputLevel() {
  const { speech } = useServices();
  const level = useSharedValue(0);
  useEffect(
    () =>
      speech.store.subscribe(({ levels }) =>
        level.set(withTiming(levels.at(-1), createTiming(durationsMs.press))),
      ),
    [speech, level],
  );
  return level;
}

const buildStyles = ({ colors, shadows }) => ({
  button: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
    opacity: 0.16,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
    boxShadow: shadows.accent,
  },
});
