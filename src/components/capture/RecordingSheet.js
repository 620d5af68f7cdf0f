import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../context/ServicesContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRecordingPhase } from '../../hooks/useSpeechState';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { durationsMs } from '../../theme/motion';
import { AppText } from '../common/AppText';
import { Overlay } from '../common/Overlay';
import { useOverlayState } from '../common/OverlayLayer';
import { Scrim } from '../common/Scrim';
import { LiveTranscript } from './LiveTranscript';
import { LiveWaveform } from './LiveWaveform';
import { RecordingControls } from './RecordingControls';
import { MAX_HINT_FONT_SCALE } from './RecordingHints';
import { RecordingTimer } from './RecordingTimer';

/** Without the bottom inset. */
const SHEET_HEIGHT = 550;
const RISE_POINTS = 120;
const NEWEST_WORD_COUNT = 2;

/**
 * Shows the speech session while it is not idle.
 *
 * @param {object} props
 * @param {object} props.drag The shared value that `HoldToTalk` fills.
 * @param {string} props.actionLabel What ending the recording does: "Save" or "Search".
 * @param {string} props.prompt Shown until the first words arrive.
 * @param {boolean} [props.isNearBottom] The button sits just above the bottom inset, so its caption goes beside it.
 */
export function RecordingSheet(props) {
  const { speech } = useServices();
  const phase = useRecordingPhase();
  if (phase === 'idle') {
    return null;
  }

  // Dismissing keeps what was said; only Cancel discards it. A palm on the scrim does not end a hold.
  function dismissSheet() {
    if (!speech.isHeld()) {
      speech.stop();
    }
  }

  return (
    <Overlay durationMs={durationsMs.layout}>
      <Scrim onDismiss={dismissSheet} />
      <RecordingPanel phase={phase} onDismiss={dismissSheet} {...props} />
    </Overlay>
  );
}

function RecordingPanel({ prompt, onDismiss, ...controlProps }) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { progress } = useOverlayState();
  const risePoints = useReducedMotion() ? 0 : RISE_POINTS;
  const isFinishing = controlProps.phase === 'finishing';

  // Only the surface and the text rise, so that the button stays under the thumb.
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * risePoints }],
  }));

  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <Animated.View
        onAccessibilityEscape={onDismiss}
        style={[
          styles.panel,
          {
            height: SHEET_HEIGHT + insets.bottom,
            paddingBottom: insets.bottom,
          },
          fadeStyle,
        ]}
      >
        <Animated.View style={[styles.surface, riseStyle]}>
          <View style={styles.header}>
            <View style={[styles.dot, isFinishing && styles.finishingDot]} />
            <AppText
              variant="overline"
              maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
              style={styles.status}
            >
              {isFinishing ? 'Finishing' : 'Listening'}
            </AppText>
            <RecordingTimer
              variant="headline"
              maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
            />
          </View>
          <LiveTranscript
            variant="title1"
            weight="bold"
            lineCount={isLargeText ? 2 : 3}
            placeholder={isFinishing ? 'Writing it down…' : prompt}
            coloredWordCount={isFinishing ? 0 : NEWEST_WORD_COUNT}
          />
          <LiveWaveform color={isFinishing ? 'border' : 'accent'} />
        </Animated.View>
        <RecordingControls {...controlProps} />
      </Animated.View>
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1 },
  surface: {
    position: 'absolute',
    inset: 0,
    gap: 22,
    paddingTop: 23,
    paddingHorizontal: 24,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.capsule,
    backgroundColor: colors.danger,
  },
  finishingDot: { backgroundColor: colors.accent },
  status: { flex: 1 },
});
