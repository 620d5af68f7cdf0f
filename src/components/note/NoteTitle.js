import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';

/** A note's title in a card or row, struck through once the note is done. */
export function NoteTitle({ isDone, children }) {
  return (
    <AppText
      variant="cardTitle"
      color={isDone ? 'textSecondary' : 'textPrimary'}
      numberOfLines={2}
      style={isDone && styles.done}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  done: { textDecorationLine: 'line-through' },
});
