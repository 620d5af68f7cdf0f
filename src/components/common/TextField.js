import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { CharacterCounter } from './CharacterCounter';
import { ErrorText } from './ErrorText';

/**
 * A labelled input with its error below it.
 *
 * @param {object} props
 * @param {number} [props.characterLimit] Shows a counter. Longer text is kept, not cut.
 * @param {import('react').ReactNode} [props.leading] Shown left of the input.
 */
export function TextField({
  label,
  characterLimit,
  errorMessage,
  leading,
  style,
  ...inputProps
}) {
  const styles = useStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText variant="overline" color="textSecondary" aria-hidden>
          {label}
        </AppText>
        {characterLimit && (
          <CharacterCounter text={inputProps.value} limit={characterLimit} />
        )}
      </View>
      <View style={styles.inputRow}>
        {leading}
        <AppTextInput
          accessibilityLabel={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isFocused && styles.focused,
            errorMessage && styles.invalid,
          ]}
          {...inputProps}
        />
      </View>
      <ErrorText message={errorMessage} style={styles.error} />
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  field: { gap: 8 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
  },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  input: {
    flex: 1,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 100, maxHeight: 196 },
  // The padding shrinks as the border grows, so that the text stays still.
  focused: {
    borderWidth: 2,
    borderColor: colors.accent,
    paddingHorizontal: 13,
    paddingVertical: 11,
  },
  invalid: { borderColor: colors.danger },
  error: { paddingHorizontal: 4 },
});
