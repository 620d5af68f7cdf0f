import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';
import { HEADING_MARGIN, radii, SCREEN_MARGIN } from '../../theme/layout';
import { durationsMs } from '../../theme/motion';
import { AccentTitle } from './AccentTitle';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { useOverlayFocus } from './useOverlayFocus';
import { useSheetMotion } from './useSheetMotion';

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
 * @param {boolean} [props.isScrollable] False for `children` that shrink to fit and scroll by themselves.
 * @param {object} [props.scrollRef] Receives the `ScrollView` around `children`.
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
  isScrollable = !hasOwnList,
  scrollRef,
  children,
}) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { dragGesture, motionStyle } = useSheetMotion(onClose);
  const titleRef = useOverlayFocus();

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
                ref={titleRef}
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
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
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
