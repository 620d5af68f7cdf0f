import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A small text button, such as "See all", with a full-size touch target. */
export function LinkButton({
  label,
  icon,
  trailingIcon,
  color = 'primary',
  isUnderlined = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={color} size={14} />}
      <AppText
        variant="footnote"
        weight="semibold"
        color={color}
        style={[styles.label, isUnderlined && styles.underlined]}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Icon icon={trailingIcon} color={color} size={14} strokeWidth={2.5} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
