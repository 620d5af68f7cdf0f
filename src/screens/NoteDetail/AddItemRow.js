import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppTextInput } from '../../components/common/AppTextInput';
import { ErrorText } from '../../components/common/ErrorText';
import { Icon } from '../../components/common/Icon';
import { useAppTheme } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { fontFamilies } from '../../theme/typography';

/**
 * The input at the end of a checklist, with `children` at its right. Return adds the item
 * and keeps the keyboard open; leaving the input or the screen adds it too, so that no text is lost.
 */
export function AddItemRow({ noteId, autoFocus, children }) {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { checklists } = useServices();
  const [text, setText] = useState('');
  const add = useAction(
    async () => {
      if (text.trim() !== '') {
        await checklists.addItem(noteId, text);
      }
      setText('');
    },
    { isInline: true },
  );

  useEffect(
    () => navigation.addListener('beforeRemove', add.run),
    [navigation, add.run],
  );

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.icon}>
          <Icon icon={Plus} color="primary" />
        </View>
        <AppTextInput
          variant="body"
          accessibilityLabel="Add item"
          placeholder="Add item"
          placeholderTextColor={colors.primary}
          returnKeyType="next"
          submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
          autoFocus={autoFocus}
          value={text}
          onChangeText={setText}
          onSubmitEditing={add.run}
          onBlur={add.run}
          style={styles.input}
        />
        {children}
      </View>
      <ErrorText message={add.errorMessage} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The input extends below the icon, so that a tap on the icon focuses it.
  icon: { position: 'absolute', left: 15, pointerEvents: 'none' },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 48,
    fontFamily: fontFamilies.medium,
  },
  error: { paddingLeft: 48, paddingRight: 14, paddingBottom: 10 },
});
