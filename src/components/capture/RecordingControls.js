import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SCREEN_MARGIN } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { useOverlayFocus } from '../common/useOverlayFocus';
import { LiveRecordButton } from './LiveRecordButton';
import {
  CancelHint,
  LockedHint,
  LockHint,
  MAX_HINT_FONT_SCALE,
} from './RecordingHints';

const LABELED_CANCEL_WIDTH = 102;

/** The lower half of the recording sheet: the button, with hints while it is held and taps once it is locked. */
export function RecordingControls({ phase, drag, actionLabel, isNearBottom }) {
  const verb = actionLabel.toLowerCase();
  const captions = {
    held: `Release to ${verb}`,
    locked: `Tap to ${verb}`,
    finishing: 'One moment…',
  };
  const caption = (
    <AppText
      variant={isNearBottom ? 'footnote' : 'label'}
      weight="semibold"
      align="center"
      maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
    >
      {captions[phase]}
    </AppText>
  );

  return (
    <>
      <View style={styles.above}>
        {phase === 'held' && <LockHint drag={drag} />}
        {phase === 'locked' && <LockedHint />}
      </View>
      <View style={styles.row}>
        <View style={styles.side}>
          {phase === 'held' && <CancelHint drag={drag} />}
          {phase === 'locked' && <CancelButton />}
        </View>
        <StopButton label={actionLabel}>
          <LiveRecordButton phase={phase} drag={drag} />
        </StopButton>
        <View style={styles.side}>
          {isNearBottom && <View style={styles.sideCaption}>{caption}</View>}
        </View>
      </View>
      {!isNearBottom && <View style={styles.below}>{caption}</View>}
    </>
  );
}

/** Takes the screen reader's focus, so that a second activation ends the recording. */
function StopButton({ label, children }) {
  const { speech } = useServices();
  const buttonRef = useOverlayFocus();
  return (
    <Touchable
      ref={buttonRef}
      accessibilityLabel={label}
      onPress={() => speech.stop()}
    >
      {children}
    </Touchable>
  );
}

/** Shows its label where the space beside the record button has room for it. */
function CancelButton() {
  const { speech } = useServices();
  const [width, setWidth] = useState(Infinity);
  const hasRoom = !useIsLargeText() && width >= LABELED_CANCEL_WIDTH;
  const buttonProps = {
    icon: X,
    accessibilityLabel: 'Cancel',
    onPress: () => speech.cancel(),
  };
  return (
    <View
      style={styles.cancel}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {hasRoom ? (
        <Button label="Cancel" variant="muted" size="small" {...buttonProps} />
      ) : (
        <IconButton isFilled {...buttonProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  above: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 14,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  // This height keeps the button's center where the button at rest has it.
  below: { height: 50, paddingTop: 12 },
  side: { flex: 1 },
  sideCaption: { paddingLeft: 12 },
  cancel: { alignItems: 'flex-start' },
});
