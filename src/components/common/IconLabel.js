import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A caption with a small icon before it, both in the color token `color`. */
export function IconLabel({
  icon,
  label,
  color = 'textSecondary',
  accessibilityLabel,
}) {
  return (
    <View style={styles.row}>
      <Icon icon={icon} color={color} size={13} />
      <AppText
        variant="caption"
        color={color}
        accessibilityLabel={accessibilityLabel}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
