import { ActivityIndicator } from 'react-native';
import { useAppTheme } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii } from '../../theme/layout';
import { MAX_BANNER_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `background` and `foreground` are color tokens. */
const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  muted: { background: 'surfaceMuted', foreground: 'textPrimary' },
  outline: {
    background: 'surface',
    foreground: 'textPrimary',
    hasBorder: true,
  },
  danger: { background: 'danger', foreground: 'onPrimary' },
  dangerOutline: {
    background: 'surface',
    foreground: 'danger',
    hasBorder: true,
  },
  banner: {
    background: 'bannerButton',
    foreground: 'onBanner',
    maxFontScale: MAX_BANNER_FONT_SCALE,
  },
};

/**
 * @param {object} props
 * @param {keyof VARIANTS} [props.variant]
 * @param {'large'|'small'|'capsule'} [props.size] 52 points high, or 44 for the other two.
 * @param {boolean} [props.isBusy] Shows a spinner in place of the icon.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(buildStyles);
  const { colors } = useAppTheme();
  const { background, foreground, hasBorder, maxFontScale } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[size],
        hasBorder && styles.border,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} size={18} />}
      <AppText
        variant={size === 'large' ? 'cardTitle' : 'label'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const buildStyles = ({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  large: { minHeight: 52, borderRadius: radii.control },
  small: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.smallButton },
  capsule: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.capsule },
  border: { borderWidth: 1, borderColor: colors.border },
  label: { flexShrink: 1 },
});
