import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { radii, SCREEN_MARGIN } from '../../theme/layout';
import { durationsMs } from '../../theme/motion';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { Overlay } from './Overlay';
import { useOverlayState } from './OverlayLayer';
import { Scrim } from './Scrim';
import { useOverlayFocus } from './useOverlayFocus';

/**
 * A centered dialog, open while it is mounted. `children`, usually buttons, are stacked below the message.
 *
 * @param {{icon: object, hue?: string, title: string, message?: string, onClose: () => void}} props
 */
export function Dialog(props) {
  return (
    <Overlay durationMs={durationsMs.dialog}>
      <Scrim onDismiss={props.onClose} />
      <DialogPanel {...props} />
    </Overlay>
  );
}

function DialogPanel({ icon, hue, title, message, onClose, children }) {
  const styles = useStyles(buildStyles);
  const { top, bottom } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { progress } = useOverlayState();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const titleRef = useOverlayFocus();

  return (
    <View style={[styles.container, { marginTop: top, marginBottom: bottom }]}>
      <Animated.View
        onAccessibilityEscape={() => onClose()}
        style={[styles.panel, fadeStyle]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {!isLargeText && <IconBadge icon={icon} hue={hue} size={56} />}
          <AppText
            ref={titleRef}
            variant="title2"
            align="center"
            role="heading"
            style={styles.title}
          >
            {title}
          </AppText>
          {message && (
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          )}
          <View style={styles.actions}>{children}</View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const buildStyles = ({ colors, shadows }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 326,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  content: { alignItems: 'center', gap: 8, padding: 20, paddingTop: 28 },
  title: { marginTop: 8 },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 16 },
});
