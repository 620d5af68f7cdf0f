import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { IconBadge } from '../../components/common/IconBadge';
import { StaticWaveform } from '../../components/common/StaticWaveform';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';

const LEFT_BAR_HEIGHTS = [4, 6, 10, 8, 16, 24, 14, 22, 38, 26, 48, 32, 20];
const RIGHT_BAR_HEIGHTS = [24, 40, 28, 50, 26, 36, 18, 12, 22, 14, 8, 6, 4];
const SILENT_BAR_HEIGHTS = LEFT_BAR_HEIGHTS.map(() => 4);

/** A picture of speech becoming a filed note. With `isMuted`, a silent microphone. */
export function CaptureIllustration({ isMuted }) {
  const styles = useStyles(buildStyles);
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.microphoneRow}>
        <Waveform heights={LEFT_BAR_HEIGHTS} isMuted={isMuted} />
        <View style={[styles.ring, isMuted && styles.mutedRing]}>
          <View style={[styles.disc, isMuted ? styles.mutedDisc : styles.glow]}>
            <Icon
              icon={isMuted ? MicOff : Mic}
              color={isMuted ? 'textSecondary' : 'onPrimary'}
              size={32}
            />
          </View>
        </View>
        <Waveform heights={RIGHT_BAR_HEIGHTS} isMuted={isMuted} />
      </View>
      {!isMuted && (
        <Card style={styles.note}>
          <IconBadge icon={Wrench} hue="slate" />
          <View style={styles.noteText}>
            <AppText variant="cardTitle">Call the plumber</AppText>
            <AppText variant="footnote" color="textSecondary">
              Repairs · Today, 3:00 PM
            </AppText>
          </View>
          <Icon icon={Check} color="success" strokeWidth={2.5} />
        </Card>
      )}
    </View>
  );
}

function Waveform({ heights, isMuted }) {
  return (
    <StaticWaveform
      heights={isMuted ? SILENT_BAR_HEIGHTS : heights}
      color={isMuted ? 'border' : 'accent'}
      barWidth={4}
      gap={4}
    />
  );
}

const buildStyles = ({ colors, shadows }) => ({
  illustration: { alignItems: 'center', gap: 16, marginTop: 32 },
  microphoneRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  ring: {
    padding: 10,
    borderRadius: radii.capsule,
    backgroundColor: colors.primaryTint,
  },
  mutedRing: { backgroundColor: colors.surfaceMuted },
  disc: { padding: 22, borderRadius: radii.capsule },
  glow: { backgroundColor: colors.accent, boxShadow: shadows.accent },
  mutedDisc: { backgroundColor: colors.border },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    width: '100%',
    maxWidth: 302,
    padding: 12,
    paddingRight: 16,
  },
  noteText: { flex: 1 },
});
