import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { radii, SCREEN_MARGIN } from '../../theme/layout';
import { Divider } from './Divider';

/** One row of a card in a virtualized list, where the rows cannot share a parent. */
export function CardSegment({ isFirst, isLast, dividerInset, children }) {
  const styles = useStyles(buildStyles);
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  segment: {
    marginHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    // Equal row heights: FlashList ignores a difference of 1, which leaves gaps between rows.
    marginBottom: -1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
