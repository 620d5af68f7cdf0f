import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createActivationProps } from '../../components/capture/createActivationProps';
import { Icon } from '../../components/common/Icon';
import { useAppTheme } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { radii } from '../../theme/layout';
import { createTiming, durationsMs } from '../../theme/motion';
import { DrivingText } from './DrivingText';

const EXIT_HOLD_MS = 1000;
/** A finger does not keep still in a moving car. */
const MAX_DRIFT_POINTS = 60;
// The fill shows the time left, so it also runs with Reduce Motion.
const FILL_TIMING = {
  duration: EXIT_HOLD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Calls `onExit` after a long press, during which it fills. `color` is a color token. */
export function ExitButton({ color, onExit }) {
  const { colors } = useAppTheme();
  const { haptics, speech } = useServices();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: progress.get() }],
  }));

  function exitMode() {
    speech.stop();
    haptics.trigger('heavy');
    onExit();
  }

  const gesture = Gesture.LongPress()
    .withTestId('Exit Driving mode')
    .runOnJS(true)
    .minDuration(EXIT_HOLD_MS)
    .maxDistance(MAX_DRIFT_POINTS)
    .shouldCancelWhenOutside(false)
    .onBegin(() => progress.set(withTiming(1, FILL_TIMING)))
    .onStart(exitMode)
    .onFinalize(() =>
      progress.set(withTiming(0, createTiming(durationsMs.press))),
    );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        accessibilityLabel="Exit Driving mode"
        {...createActivationProps(exitMode)}
        style={[styles.button, { borderColor: colors[color] }]}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.fill,
            { backgroundColor: colors[color] },
            fillStyle,
          ]}
        />
        <Icon icon={X} color={color} size={22} strokeWidth={2.5} />
        <DrivingText variant="headline" color={color}>
          Hold to exit
        </DrivingText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 56,
    paddingHorizontal: 18,
    borderWidth: 2,
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
  fill: { opacity: 0.3, transformOrigin: 'left' },
});
