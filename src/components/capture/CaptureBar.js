import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useVoiceUnavailableReason } from '../../hooks/useSpeechState';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { HoldToTalk, NO_DRAG } from './HoldToTalk';
import { MicrophoneHint } from './MicrophoneHint';
import { RECORD_RING_SIZE, RecordButton } from './RecordButton';
import { RecordingSheet } from './RecordingSheet';
import { showOutcomeToast } from './showOutcomeToast';
import { UnsavedNoteSheet } from './UnsavedNoteSheet';

const CAPSULE_HEIGHT = 56;
/** Beyond this, the labels do not fit beside the button. */
const MAX_LABEL_FONT_SCALE = 1.15;

/**
 * The record button with the Type button beside it. It saves what is said as a
 * new note, or as a further sentence of the note `noteId`.
 *
 * @param {object} props
 * @param {string} [props.noteId]
 * @param {boolean} [props.isTapToTalk] One tap starts a locked recording.
 * @param {(saved: {noteId: string, utteranceId: string}) => void} props.onCaptured
 * @param {() => void} props.onOpenKeyboard Also called by the record button while voice is unavailable.
 */
export function CaptureBar({
  noteId,
  isTapToTalk = false,
  onCaptured,
  onOpenKeyboard,
}) {
  const styles = useStyles(buildStyles);
  const { speech } = useServices();
  const isMicrophoneDenied = useVoiceUnavailableReason() === 'microphoneDenied';
  const locksOnTap = useIsScreenReaderEnabled() || isTapToTalk;
  const unsavedNote = useStore(
    speech.unsavedNotesStore,
    state => state.notes[0],
  );
  const drag = useSharedValue(NO_DRAG);
  const talkLabel = `${locksOnTap ? 'Tap' : 'Hold'} to ${noteId ? 'add' : 'talk'}`;

  async function dictateNote() {
    const { outcome, saved } = await speech.dictateNote({ noteId, locksOnTap });
    if (saved) {
      onCaptured(saved);
    }
    if (outcome === 'modelNotReady' || outcome === 'microphoneDenied') {
      onOpenKeyboard();
    }
    // The hint and the sheet below show these two.
    if (outcome !== 'microphoneDenied' && outcome !== 'saveFailed') {
      showOutcomeToast(outcome);
    }
  }

  return (
    <View style={styles.container}>
      {isMicrophoneDenied && <MicrophoneHint />}
      <View style={styles.bar}>
        <View style={styles.capsule} />
        <HoldToTalk
          accessibilityLabel="Record a note"
          accessibilityHint={
            isMicrophoneDenied
              ? 'The microphone is off, so this opens the keyboard'
              : 'Activate again to save'
          }
          drag={drag}
          onStart={dictateNote}
          style={styles.talk}
        >
          <AppText
            variant="label"
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.talkLabel}
          >
            {isMicrophoneDenied ? 'Tap to type' : talkLabel}
          </AppText>
          <RecordButton icon={isMicrophoneDenied ? KeyboardIcon : Mic} />
        </HoldToTalk>
        <Touchable
          accessibilityLabel="Type a note"
          onPress={() => onOpenKeyboard()}
          style={styles.type}
        >
          <Icon icon={KeyboardIcon} size={22} />
          <AppText variant="label" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            Type
          </AppText>
        </Touchable>
      </View>
      <RecordingSheet
        drag={drag}
        actionLabel="Save"
        prompt={noteId ? 'Add to this note…' : 'Start talking…'}
        isNearBottom={noteId !== undefined}
      />
      {unsavedNote && (
        <UnsavedNoteSheet
          key={unsavedNote.draftId}
          note={unsavedNote}
          onCaptured={onCaptured}
        />
      )}
    </View>
  );
}

const buildStyles = ({ colors, shadows }) => ({
  container: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 328,
  },
  capsule: {
    position: 'absolute',
    width: '100%',
    height: CAPSULE_HEIGHT,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  // The two sides share equally what the button leaves, which centers it.
  talk: {
    flexGrow: 1,
    flexBasis: RECORD_RING_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  talkLabel: { flex: 1, paddingLeft: 8 },
  type: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    height: CAPSULE_HEIGHT,
    paddingRight: 8,
  },
});
