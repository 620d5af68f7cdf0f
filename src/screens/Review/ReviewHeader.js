import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { REVIEW_PERIOD_OPTIONS } from '../../constants/reviewPeriods';
import { SCREEN_MARGIN } from '../../theme/layout';

/** "Your month", slightly reduced, and its margins. With less room than this, the switch wraps below the title. */
const MIN_TITLE_WIDTH_POINTS = 160;
/** At the default text size. Without a basis, Yoga gives the switch a whole line. */
const SWITCH_WIDTH_POINTS = 182;

export function ReviewHeader({ period, onChangePeriod }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = SWITCH_WIDTH_POINTS * Math.max(1, fontScale);
  return (
    <View style={styles.header}>
      <ScreenHeader
        overline="Review"
        title="Your"
        accent={period}
        style={styles.title}
      />
      <SegmentedControl
        options={REVIEW_PERIOD_OPTIONS}
        value={period}
        onChange={onChangePeriod}
        style={[styles.periodSwitch, { flexBasis }]}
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
    flexBasis: MIN_TITLE_WIDTH_POINTS,
    marginLeft: -SCREEN_MARGIN,
    paddingRight: 8,
  },
  periodSwitch: { flexGrow: 1, flexShrink: 1, marginVertical: 4 },
});
