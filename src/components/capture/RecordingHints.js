import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CANCEL_DRAG_POINTS, LOCK_DRAG_POINTS } from './HoldToTalk';

/** The sheet cannot scroll during a hold, so its labels must fit a small phone. */
export const MAX_HINT_FONT_SCALE = 1.3;

/** The lock above the button. It fills as the finger nears it. */
export function LockHint({ drag }) {
  const styles = useStyles(buildStyles);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: drag.get().up / LOCK_DRAG_POINTS }],
  }));
  return (
    <View style={styles.lockHint}>
      <HintText>Slide up to lock</HintText>
      <View style={styles.lockTrack}>
        <Animated.View style={[styles.lockFill, fillStyle]} />
        <Icon icon={LockOpen} size={18} />
        <Icon icon={ChevronUp} color="textSecondary" size={16} />
      </View>
    </View>
  );
}

export function LockedHint() {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.lockedHint}>
      <Icon icon={Lock} color="textSecondary" size={16} />
      <HintText>Locked. Keep talking.</HintText>
    </View>
  );
}

/** The hint left of the button. It fades as the finger slides over it. */
export function CancelHint({ drag }) {
  const styles = useStyles(buildStyles);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: 1 - drag.get().left / CANCEL_DRAG_POINTS,
  }));
  return (
    <Animated.View style={[styles.cancelHint, fadeStyle]}>
      <Icon icon={ChevronLeft} color="textSecondary" size={16} />
      <HintText>Slide to cancel</HintText>
    </Animated.View>
  );
}

function HintText({ children }) {
  const styles = useStyles(buildStyles);
  return (
    <AppText
      variant="footnote"
      weight="semibold"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
      style={styles.text}
    >
      {children}
    </AppText>
  );
}

const buildStyles = ({ colors }) => ({
  lockHint: { alignItems: 'center', gap: 8 },
  lockTrack: {
    width: 44,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: radii.capsule,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  lockFill: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: 'bottom',
    backgroundColor: colors.accent,
    opacity: 0.3,
  },
  lockedHint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: 10,
  },
  cancelHint: { flexDirection: 'row', alignItems: 'center', marginLeft: -4 },
  text: { flexShrink: 1 },
});
