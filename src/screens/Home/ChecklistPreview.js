import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Checkbox } from '../../components/common/Checkbox';
import { sortCheckedLast } from '../../utils/sortCheckedLast';

const MAX_VISIBLE_ITEM_COUNT = 3;
const CHECKBOX_SIZE = 14;
const CHECKBOX_GAP = 8;

export function ChecklistPreview({ items }) {
  const visibleItems = sortCheckedLast(items).slice(0, MAX_VISIBLE_ITEM_COUNT);
  const hiddenCount = items.length - visibleItems.length;
  return (
    <View style={styles.list}>
      {visibleItems.map(item => (
        <View key={item.id} style={styles.item}>
          <Checkbox isChecked={item.isChecked} size={CHECKBOX_SIZE} />
          <AppText
            variant="footnote"
            color={item.isChecked ? 'textSecondary' : 'textPrimary'}
            numberOfLines={1}
            style={[styles.text, item.isChecked && styles.checkedText]}
          >
            {item.text}
          </AppText>
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText
          variant="footnote"
          color="textSecondary"
          style={styles.hiddenCount}
        >
          {`+${hiddenCount} more`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4, marginTop: 3 },
  item: { flexDirection: 'row', alignItems: 'center', gap: CHECKBOX_GAP },
  text: { flex: 1 },
  checkedText: { textDecorationLine: 'line-through' },
  hiddenCount: { marginLeft: CHECKBOX_SIZE + CHECKBOX_GAP },
});
