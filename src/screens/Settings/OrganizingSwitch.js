import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/common/AppText';
import { IconBadge } from '../../components/common/IconBadge';
import { TouchableRow } from '../../components/common/TouchableRow';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { createTiming, durationsMs } from '../../theme/motion';

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;
const THUMB_TIMING = createTiming(durationsMs.check);

/** The whole row is the switch. */
export function OrganizingSwitch({ isOn, onChange }) {
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) },
    ],
  }));
  return (
    <TouchableRow
      role="switch"
      accessibilityLabel="AI organizing"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {!isLargeText && <IconBadge icon={Sparkles} />}
      <View style={styles.text}>
        <AppText variant="label">AI organizing</AppText>
        <AppText variant="footnote" color="textSecondary">
          Files, titles and merges notes
        </AppText>
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </TouchableRow>
  );
}

const buildStyles = ({ colors, shadows }) => ({
  row: { padding: 14 },
  text: { flex: 1 },
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radii.capsule,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.onPrimary,
    boxShadow: shadows.card,
  },
});
