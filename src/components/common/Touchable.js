import { Pressable } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DISABLED_OPACITY } from '../../theme/layout';
import { createTiming, durationsMs } from '../../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.75;

/** The base of every button: it requires a label, and shrinks and dims while pressed. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  if (!accessibilityLabel) {
    throw new Error('Touchable requires accessibilityLabel');
  }
  const pressProgress = useSharedValue(0);
  const restingOpacity = isDisabled ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      pressProgress.get(),
      [0, 1],
      [restingOpacity, PRESSED_OPACITY],
    ),
    transform: [
      { scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) },
    ],
  }));
  const animatePress = value =>
    pressProgress.set(withTiming(value, createTiming(durationsMs.press)));

  return (
    <AnimatedPressable
      role={role}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
