import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useBackButton } from '../../hooks/useBackButton';
import { useStyles } from '../../hooks/useStyles';
import { useOverlayState } from './OverlayLayer';

/** Dims the app behind an overlay. A tap on it, or Android's Back, calls `onDismiss`. */
export function Scrim({ onDismiss }) {
  const styles = useStyles(buildStyles);
  const { isOpen, progress } = useOverlayState();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackButton(onDismiss, isOpen);

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={styles.scrim}
      />
    </Animated.View>
  );
}

const buildStyles = ({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
