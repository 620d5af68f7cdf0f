import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** An input with a search icon and a Clear button. `label` is also its placeholder. */
export function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const styles = useStyles(buildStyles);
  const inputRef = useRef(null);

  function clearText() {
    onChangeText('');
    inputRef.current.focus();
  }

  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} color="textSecondary" />
      <AppTextInput
        ref={inputRef}
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          color="textSecondary"
          accessibilityLabel="Clear search"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 2,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: 50, paddingHorizontal: 8 },
});
