import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { Icon } from '../common/Icon';

export const RECORD_RING_SIZE = 88;
export const RECORD_DISC_SIZE = 76;

/** The face of the record button at rest. `HoldToTalk` makes it a control. */
export function RecordButton({ icon, isMuted = false }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.button}>
      {!isMuted && <View style={styles.ring} />}
      <View
        style={[styles.disc, isMuted ? styles.mutedDisc : styles.accentDisc]}
      >
        <Icon
          icon={icon}
          color={isMuted ? 'textSecondary' : 'onPrimary'}
          size={32}
        />
      </View>
    </View>
  );
}

const buildStyles = ({ colors, shadows }) => ({
  button: {
    width: RECORD_RING_SIZE,
    height: RECORD_RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    width: RECORD_RING_SIZE,
    height: RECORD_RING_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
    opacity: 0.16,
  },
  disc: {
    width: RECORD_DISC_SIZE,
    height: RECORD_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  accentDisc: { backgroundColor: colors.accent, boxShadow: shadows.accent },
  mutedDisc: { backgroundColor: colors.border },
});
