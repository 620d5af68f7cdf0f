import { StyleSheet, View } from 'react-native';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SCREEN_MARGIN } from '../../theme/layout';

const PERIOD_OPTIONS = [
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
];

/** "Your month" and its margin. With less room than this, the switch wraps below the title. */
const TITLE_WIDTH = 180;

export function ReviewHeader({ period, onChangePeriod }) {
  return (
    <View style={styles.header}>
      <ScreenHeader
        overline="Review"
        title="Your"
        accent={period}
        style={styles.title}
      />
      <SegmentedControl
        options={PERIOD_OPTIONS}
        value={period}
        onChange={onChangePeriod}
        style={styles.periodSwitch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  // Beside the title the switch keeps its size; below it, the switch fills the line.
  title: {
    flexGrow: 100,
    flexBasis: TITLE_WIDTH,
    marginLeft: -SCREEN_MARGIN,
    paddingRight: 0,
  },
  periodSwitch: { flexGrow: 1, flexShrink: 1, marginVertical: 4 },
});
