import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii } from '../../theme/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button with only an icon. `isFilled` gives it a muted background. */
export function IconButton({
  icon,
  color,
  iconSize = 22,
  isFilled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      style={[styles.button, isFilled && styles.filled, style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const buildStyles = ({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.surfaceMuted },
});
