import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../components/common/Icon';
import { useServices } from '../../context/ServicesContext';
import { useVoiceUnavailableReason } from '../../hooks/useSpeechState';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { DrivingText } from './DrivingText';

const UNAVAILABLE_TEXTS = {
  microphoneDenied: {
    title: 'Microphone is off',
    detail: 'When you’ve parked, turn it on from Home.',
  },
  modelNotReady: {
    title: 'Voice isn’t ready',
    detail: 'The voice model has to download first.',
  },
};
const DIAMETERS = { ring: 220, disc: 184, icon: 92 };

/** The content of the driving button between recordings. */
export function IdlePanel({ layout }) {
  const styles = useStyles(buildStyles);
  const { message, canSpeak } = useStore(useServices().driving.store);
  const unavailableReason = useVoiceUnavailableReason();
  const { title, detail } = UNAVAILABLE_TEXTS[unavailableReason] ?? {
    title: 'Hold to talk',
    detail: message ?? 'Or tap once, then speak',
  };
  const scale = layout.microphoneScale;

  return (
    <View style={styles.panel}>
      <View style={[styles.circle, { width: DIAMETERS.ring * scale }]}>
        <View style={[styles.circle, styles.ring]} />
        <View
          style={[
            styles.circle,
            styles.disc,
            { width: DIAMETERS.disc * scale },
          ]}
        >
          <Icon
            icon={unavailableReason ? MicOff : Mic}
            color="drivingFill"
            size={DIAMETERS.icon * scale}
            strokeWidth={1.8}
          />
        </View>
      </View>
      <View style={styles.text}>
        <DrivingText
          variant={layout.titleVariant}
          color="onPrimary"
          align="center"
        >
          {title}
        </DrivingText>
        <DrivingText
          variant={message ? layout.messageVariant : 'headline'}
          weight="semibold"
          color="onPrimary"
          align="center"
        >
          {detail}
        </DrivingText>
      </View>
      {!canSpeak && (
        <View style={styles.notice}>
          <Icon icon={VolumeX} color="onPrimary" />
          <DrivingText
            variant="label"
            color="onPrimary"
            style={styles.noticeText}
          >
            This phone can’t read results aloud right now
          </DrivingText>
        </View>
      )}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  panel: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 22 },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  ring: {
    position: 'absolute',
    width: '100%',
    backgroundColor: colors.onPrimary,
    opacity: 0.15,
  },
  disc: { backgroundColor: colors.onPrimary },
  text: { gap: 8 },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 210,
  },
  noticeText: { flexShrink: 1 },
});
