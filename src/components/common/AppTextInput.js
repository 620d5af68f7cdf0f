import { TextInput } from 'react-native';
import { useAppTheme } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { getMaxFontScale, typography } from '../../theme/typography';

/** A borderless input in the app's type scale and colors. */
export function AppTextInput({ variant = 'bodyLarge', style, ...inputProps }) {
  const styles = useStyles(buildStyles);
  const { colors } = useAppTheme();
  // On iOS a line height pushes the text of a single-line input off center.
  const { lineHeight, ...font } = typography[variant];
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.input,
        font,
        inputProps.multiline && [styles.multiline, { lineHeight }],
        style,
      ]}
      {...inputProps}
    />
  );
}

const buildStyles = ({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
});
