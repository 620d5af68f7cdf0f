import { useState } from 'react';
import { TextInput } from 'react-native';
import { useAppTheme } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { getMaxFontScale, typography } from '../../theme/typography';

/** A borderless input in the app's type scale and colors. */
export function AppTextInput({
  variant = 'bodyLarge',
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const styles = useStyles(buildStyles);
  const { colors } = useAppTheme();
  const textProps = useImmediateText(value, onChangeText);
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
      {...textProps}
      {...inputProps}
    />
  );
}

/**
 * Shows typed text at once, and follows `value` when it changes. In an overlay, `value`
 * arrives one commit late, and `TextInput` would restore the previous text in between,
 * which moves the cursor and ends autocorrection and dictation.
 */
function useImmediateText(value, onChangeText) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return {
    value: text,
    onChangeText(newText) {
      setText(newText);
      onChangeText(newText);
    },
  };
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
