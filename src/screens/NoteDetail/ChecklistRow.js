import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '../../components/common/AppText';
import { Checkbox } from '../../components/common/Checkbox';
import { IconButton } from '../../components/common/IconButton';
import { TouchableRow } from '../../components/common/TouchableRow';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { exitTransition, layoutTransition } from '../../theme/motion';

function ChecklistRowContent({ item, isRemovable }) {
  const { checklists, haptics } = useServices();
  const toggle = useAction(async () => {
    await checklists.setItemChecked(item.id, !item.isChecked);
    haptics.trigger('light');
  });
  const remove = useAction(async () => {
    await checklists.removeItem(item.id);
    haptics.trigger('warning');
  });

  return (
    <Animated.View
      layout={layoutTransition}
      exiting={exitTransition}
      style={styles.row}
    >
      <TouchableRow
        role="checkbox"
        accessibilityLabel={item.text}
        aria-checked={item.isChecked}
        onPress={toggle.run}
        style={styles.item}
      >
        <Checkbox isChecked={item.isChecked} />
        <AppText
          weight={item.isChecked ? 'regular' : 'medium'}
          color={item.isChecked ? 'textSecondary' : 'textPrimary'}
          style={[styles.text, item.isChecked && styles.checkedText]}
        >
          {item.text}
        </AppText>
      </TouchableRow>
      {isRemovable && (
        <IconButton
          icon={CircleMinus}
          iconSize={20}
          color="danger"
          accessibilityLabel={`Remove ${item.text}`}
          onPress={remove.run}
          style={styles.remove}
        />
      )}
    </Animated.View>
  );
}

/** Memoized, so that ticking one item renders one row. */
export const ChecklistRow = memo(ChecklistRowContent);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  item: { flex: 1, paddingHorizontal: 14, paddingVertical: 8 },
  text: { flex: 1, minWidth: 0 },
  checkedText: { textDecorationLine: 'line-through' },
  remove: { marginRight: 8 },
});
