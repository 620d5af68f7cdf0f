import { View } from 'react-native';
import { useAppTheme } from '../../context/AppearanceContext';

/** A decorative Lucide `icon` in the color token `color`. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 20,
  strokeWidth = 2,
}) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
