import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { buildCardStyle } from '../../components/common/Card';
import { Overlay } from '../../components/common/Overlay';
import { useOverlayState } from '../../components/common/OverlayLayer';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { HEADING_MARGIN } from '../../theme/layout';
import { durationsMs } from '../../theme/motion';

const ANCHOR_GAP = 6;

/** A small card at the screen's right edge, below or above the view `anchorRef`, whichever has more room. Open while mounted. */
export function Popover(props) {
  return (
    <Overlay durationMs={durationsMs.dialog}>
      <PopoverPanel {...props} />
    </Overlay>
  );
}

function measureView(view) {
  return new Promise(resolve =>
    view.measureInWindow((x, y, width, height) => resolve({ y, height })),
  );
}

function PopoverPanel({ anchorRef, onClose, children }) {
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const { isOpen, progress } = useOverlayState();
  const containerRef = useRef(null);
  const [position, setPosition] = useState(styles.unmeasured);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackButton(onClose, isOpen);

  async function updatePosition() {
    const [container, anchor] = await Promise.all(
      [containerRef.current, anchorRef.current].map(measureView),
    );
    const anchorTop = anchor.y - container.y;
    const anchorBottom = anchorTop + anchor.height;
    setPosition(
      anchorBottom > container.height / 2
        ? { bottom: container.height - anchorTop + ANCHOR_GAP }
        : { top: anchorBottom + ANCHOR_GAP },
    );
  }

  return (
    <View
      ref={containerRef}
      onLayout={isOpen ? updatePosition : undefined}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        accessibilityLabel="Close"
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          styles.panel,
          isLargeText && styles.fullWidth,
          position,
          fadeStyle,
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const buildStyles = theme => ({
  panel: {
    ...buildCardStyle(theme),
    position: 'absolute',
    right: HEADING_MARGIN,
    minWidth: 256,
    maxWidth: '90%',
    boxShadow: theme.shadows.overlay,
  },
  fullWidth: { left: HEADING_MARGIN },
  unmeasured: { top: '100%' },
});
