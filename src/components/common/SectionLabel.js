import { StyleSheet, View } from 'react-native';
import { HEADING_MARGIN } from '../../theme/layout';
import { AppText } from './AppText';

/** The uppercase label above a card, with an optional `detail` at the right. It has its own margins. */
export function SectionLabel({
  label,
  detail,
  color = 'textSecondary',
  style,
}) {
  return (
    <View style={[styles.row, style]}>
      <AppText variant="overline" color={color} role="heading">
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary" isTabular>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: HEADING_MARGIN,
    paddingTop: 20,
    paddingBottom: 8,
  },
});
