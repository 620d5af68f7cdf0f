import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppearanceContext';
import { radii } from '../../theme/layout';

const DEFAULT_SIZE = 38;
const DEFAULT_ICON_SIZE = 20;

function getBadgeColors({ colors, hues }, hue) {
  const statusHues = {
    primary: { foreground: colors.primary, tint: colors.primaryTint },
    solid: { foreground: colors.onPrimary, tint: colors.primary },
    danger: { foreground: colors.danger, tint: colors.dangerTint },
    warning: { foreground: colors.warning, tint: colors.warningTint },
  };
  return hues[hue] ?? statusHues[hue];
}

/** An icon on a tinted square. `hue` is a notebook hue, or 'primary', 'solid', 'danger' or 'warning'. */
export function IconBadge({
  icon: Glyph,
  hue = 'primary',
  size = DEFAULT_SIZE,
  style,
}) {
  const { foreground, tint } = getBadgeColors(useAppTheme(), hue);
  const scale = size / DEFAULT_SIZE;
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: radii.badge * scale,
          backgroundColor: tint,
        },
        style,
      ]}
    >
      <Glyph color={foreground} size={Math.round(DEFAULT_ICON_SIZE * scale)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
