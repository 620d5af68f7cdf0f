import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { Touchable } from '../common/Touchable';
import { HasBadgesContext } from './NoteDetailCard';

/**
 * A row of a `NoteDetailCard`. `badge` and the lines of text in `children` form one
 * button, which takes the remaining props; `control` is a second button beside it.
 */
export function NoteDetailRow({ badge, control, children, ...touchableProps }) {
  const isLargeText = useIsLargeText();
  const hasBadge = useContext(HasBadgesContext);
  return (
    <View style={[styles.row, !isLargeText && styles.sideBySide]}>
      <Touchable style={styles.summary} {...touchableProps}>
        {hasBadge && badge}
        <View style={styles.text}>{children}</View>
      </Touchable>
      <View style={styles.control}>{control}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, minHeight: 68, padding: 12, paddingLeft: 14 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1 },
  control: { minWidth: '34%' },
});
