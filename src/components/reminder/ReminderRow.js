import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { Checkbox } from '../common/Checkbox';
import { Touchable } from '../common/Touchable';
import { useReminderCompletion } from './useReminderCompletion';

/** Where a row's text, and so its divider, starts. */
export const REMINDER_TEXT_INSET = 48;

/**
 * A reminder in a to-do list: its Done checkbox, then `children`, which open the note.
 *
 * @param {object} props
 * @param {string} props.dueText The due time, for a screen reader.
 * @param {import('react').ReactNode} [props.trailing] A control at the right.
 */
export function ReminderRow({
  reminder,
  dueText,
  trailing,
  contentStyle,
  children,
}) {
  const navigation = useNavigation();
  const { isChecked, toggleDone } = useReminderCompletion(reminder);
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        accessibilityLabel={`Done, ${reminder.title}`}
        aria-checked={isChecked}
        onPress={toggleDone}
        style={styles.checkbox}
      >
        <Checkbox isRound isChecked={isChecked} />
      </Touchable>
      <Touchable
        accessibilityLabel={`${reminder.title}, ${dueText}`}
        onPress={() =>
          navigation.navigate('NoteDetail', { noteId: reminder.noteId })
        }
        style={[styles.content, contentStyle]}
      >
        {children}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: REMINDER_TEXT_INSET,
    paddingLeft: 15,
  },
  content: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
