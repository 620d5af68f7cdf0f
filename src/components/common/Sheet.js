import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';
import { HEADING_MARGIN, radii, SCREEN_MARGIN } from '../../theme/layout';
import { createTiming, durationsMs } from '../../theme/motion';
import { AccentTitle } from './AccentTitle';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useOverlayState } from './OverlayLayer';
import { Scrim } from './Scrim';

const DISMISS_DRAG_POINTS = 80;

/**
 * A bottom sheet, open while it is mounted. It stays above the keyboard, and its
 * `children` scroll when they overflow.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.accent The colored last word of the title.
 * @param {() => void} props.onClose Called by Close, the scrim, a drag down and Android's Back.
 * @param {import('react').ReactNode} [props.headerAction]
 * @param {import('react').ReactNode} [props.footer] Stays visible below the scrolling content.
 * @param {boolean} [props.hasOwnList] Fills the screen and leaves scrolling to a list in `children`.
 */
export function Sheet(props) {
  return (
    <Overlay durationMs={durationsMs.sheet}>
      <Scrim onDismiss={props.onClose} />
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  accent,
  onClose,
  headerAction,
  footer,
  hasOwnList = false,
  children,
}) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { dragGesture, motionStyle } = useSheetMotion(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + 12 }]}
    >
      <Animated.View
        onAccessibilityEscape={() => onClose()}
        style={[
          styles.panel,
          hasOwnList && styles.fullHeight,
          { paddingBottom: insets.bottom },
          motionStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AccentTitle
                variant="title2"
                title={title}
                accent={accent}
                style={styles.title}
              />
              {headerAction}
              <IconButton
                icon={X}
                iconSize={20}
                isFilled
                accessibilityLabel="Close"
                onPress={() => onClose()}
              />
            </View>
          </View>
        </GestureDetector>
        {hasOwnList ? (
          children
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function useSheetMotion(onClose) {
  const { progress } = useOverlayState();
  const isMotionReduced = useReducedMotion();
  const dragPoints = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(event => dragPoints.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      dragPoints.set(withTiming(0, createTiming(durationsMs.sheet)));
      if (event.translationY > DISMISS_DRAG_POINTS) {
        onClose();
      }
    });

  const motionStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? progress.get() : 1,
    transform: [
      { translateY: isMotionReduced ? 0 : `${(1 - progress.get()) * 100}%` },
      { translateY: dragPoints.get() },
    ],
  }));

  return { dragGesture, motionStyle };
}

const buildStyles = ({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 8,
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: HEADING_MARGIN,
    paddingRight: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  content: {
    gap: 16,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 12,
  },
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 12,
  },
});
