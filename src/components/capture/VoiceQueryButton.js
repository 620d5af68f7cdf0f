import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useServices } from '../../context/ServicesContext';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useVoiceUnavailableReason } from '../../hooks/useSpeechState';
import { AppText } from '../common/AppText';
import { HoldToTalk, NO_DRAG } from './HoldToTalk';
import { MicrophoneHint } from './MicrophoneHint';
import { RecordButton } from './RecordButton';
import { RecordingSheet } from './RecordingSheet';
import { showOutcomeToast } from './showOutcomeToast';

/** "Hold to speak" for a search. It passes the words to `onText` and saves nothing. */
export function VoiceQueryButton({ onText }) {
  const { speech } = useServices();
  const unavailableReason = useVoiceUnavailableReason();
  const locksOnTap = useIsScreenReaderEnabled();
  const drag = useSharedValue(NO_DRAG);

  async function listenForQuery() {
    const { outcome, text } = await speech.listen({ locksOnTap });
    if (text === '') {
      showOutcomeToast(outcome);
    } else {
      // The engine ends even a single word with a full stop.
      onText(text.replace(/\.+$/, ''));
    }
  }

  return (
    <View style={styles.column}>
      <HoldToTalk
        accessibilityLabel="Search by voice"
        drag={drag}
        onStart={listenForQuery}
      >
        <RecordButton
          icon={unavailableReason ? MicOff : Mic}
          isMuted={unavailableReason !== null}
        />
      </HoldToTalk>
      <View style={styles.caption}>
        {unavailableReason === 'microphoneDenied' && <MicrophoneHint />}
        {unavailableReason === 'modelNotReady' && (
          <AppText variant="label" color="textSecondary" align="center">
            Voice search isn’t ready yet
          </AppText>
        )}
        {!unavailableReason && (
          <AppText variant="label" aria-hidden>
            {locksOnTap ? 'Tap to speak' : 'Hold to speak'}
          </AppText>
        )}
      </View>
      <RecordingSheet
        drag={drag}
        actionLabel="Search"
        prompt="What are you looking for?"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', pointerEvents: 'box-none' },
  caption: {
    minHeight: 66,
    justifyContent: 'center',
    paddingTop: 10,
    pointerEvents: 'box-none',
  },
});
