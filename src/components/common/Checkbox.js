import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from '../../hooks/useStyles';
import { createTiming, durationsMs } from '../../theme/motion';
import { Icon } from './Icon';

const FILL_TIMING = createTiming(durationsMs.check);
const SQUARE_RADIUS_RATIO = 7 / 22;

/** The mark of a checkbox. The control around it has the role, state and touch target. */
export function Checkbox({ isChecked, isRound = false, size = 22 }) {
  const styles = useStyles(buildStyles);
  const shape = {
    borderRadius: isRound ? size / 2 : size * SQUARE_RADIUS_RATIO,
  };
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, FILL_TIMING),
  }));
  return (
    <View style={{ width: size, height: size }}>
      <View style={[StyleSheet.absoluteFill, styles.outline, shape]} />
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.fill, shape, fillStyle]}
      >
        <Icon
          icon={Check}
          color="onPrimary"
          size={size * 0.64}
          strokeWidth={3.5}
        />
      </Animated.View>
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  outline: { borderWidth: 1.5, borderColor: colors.controlBorder },
  fill: {
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
