import MicOff from 'lucide-react-native/icons/mic-off';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { MAX_HINT_FONT_SCALE } from './RecordingHints';

/** Says that the microphone permission is denied, and leads to where it is turned on. */
export function MicrophoneHint() {
  const styles = useStyles(buildStyles);
  const { speech } = useServices();
  const restoreAccess = useAction(speech.microphoneAccess.restoreAccess, {
    failureMessage: 'Turn on the microphone in your phone’s settings.',
  });

  return (
    <Touchable
      accessibilityLabel="Microphone is off. Turn on"
      onPress={restoreAccess.run}
      style={styles.hint}
    >
      <Icon icon={MicOff} color="warning" size={16} />
      <AppText
        variant="footnote"
        color="warning"
        maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
        style={styles.message}
      >
        Microphone is off
      </AppText>
      <AppText
        variant="footnote"
        weight="bold"
        color="warning"
        maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
      >
        Turn on
      </AppText>
    </Touchable>
  );
}

const buildStyles = ({ colors }) => ({
  hint: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 16,
    borderRadius: radii.capsule,
    backgroundColor: colors.warningTint,
  },
  message: { flexShrink: 1 },
});
