import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { TouchableRow } from '../../components/common/TouchableRow';

/**
 * A preference and its current `value`, which wraps below the label when both do not fit.
 * A press opens the sheet that `renderSheet(closeSheet)` returns.
 */
export function PreferenceRow({ icon, label, value, renderSheet }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TouchableRow
        accessibilityLabel={`${label}, ${value}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <Icon icon={icon} color="primary" />
        <View style={styles.text}>
          <AppText weight="medium">{label}</AppText>
          <AppText color="textSecondary">{value}</AppText>
        </View>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </TouchableRow>
      {isSheetOpen && renderSheet(() => setIsSheetOpen(false))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 4,
    minHeight: 52,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 8,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginLeft: 8,
  },
});
