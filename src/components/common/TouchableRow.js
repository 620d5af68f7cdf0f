import { Pressable } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE } from '../../theme/layout';

/** A full-width row of a card or menu, highlighted while pressed. Its text is its default label. */
export function TouchableRow({ role = 'button', style, ...pressableProps }) {
  const styles = useStyles(buildStyles);
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const buildStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
});
