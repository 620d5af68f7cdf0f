import { Text } from 'react-native';
import { useAppTheme } from '../../context/AppearanceContext';
import {
  fontFamilies,
  getMaxFontScale,
  typography,
} from '../../theme/typography';

const TABULAR_NUMBERS = { fontVariant: ['tabular-nums'] };

/**
 * Text in the app's type scale.
 *
 * @param {object} props
 * @param {keyof typography} [props.variant]
 * @param {string} [props.color] A color token.
 * @param {keyof fontFamilies} [props.weight] Overrides the variant's weight.
 * @param {number} [props.fontSize] Overrides the variant's size, but not its line height.
 * @param {boolean} [props.isTabular] Gives digits equal widths.
 */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular,
  fontSize,
  maxFontSizeMultiplier = getMaxFontScale(variant),
  style,
  ...textProps
}) {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        fontSize && { fontSize },
        isTabular && TABULAR_NUMBERS,
        style,
      ]}
      {...textProps}
    />
  );
}
