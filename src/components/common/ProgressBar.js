import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';

/** @param {{fraction: number, accessibilityLabel: string}} props `fraction` is 0 to 1. */
export function ProgressBar({ fraction, accessibilityLabel }) {
  const styles = useStyles(buildStyles);
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  track: {
    height: 8,
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: {
    height: '100%',
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
});
