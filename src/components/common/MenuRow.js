import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchableRow } from './TouchableRow';

/**
 * One choice of a menu. With `isSelected` set, true or false, it is a radio button.
 *
 * @param {{label: string, icon?: object, detail?: string, isSelected?: boolean,
 *   isDestructive?: boolean, onPress: () => void}} props
 */
export function MenuRow({
  label,
  icon,
  detail,
  isSelected,
  isDestructive = false,
  onPress,
}) {
  return (
    <TouchableRow
      role={isSelected === undefined ? 'button' : 'radio'}
      accessibilityLabel={detail ? `${label}, ${detail}` : label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && (
        <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />
      )}
      <View style={styles.text}>
        <AppText
          variant="label"
          color={isDestructive ? 'danger' : 'textPrimary'}
        >
          {label}
        </AppText>
        {detail && (
          <AppText variant="footnote" weight="medium" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {isSelected && <Icon icon={Check} color="primary" strokeWidth={2.5} />}
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingHorizontal: 16, paddingVertical: 8 },
  // The detail moves below a label that leaves it no room.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
