import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { View } from 'react-native';
import { useDueSummary } from '../hooks/useDueSummary';
import { useIsReviewDue } from '../hooks/useIsReviewDue';
import { useStyles } from '../hooks/useStyles';
import { TabButton } from './TabButton';

const TAB_ICONS = {
  Home: House,
  Notebooks: LibraryBig,
  Today: CalendarCheck,
  Review: ChartNoAxesColumn,
};
const MAX_BADGE_COUNT = 99;

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles(buildStyles);
  const dueCount = useDueSummary().count;
  const isReviewDue = useIsReviewDue();
  const badges = {
    Today: dueCount > 0 && {
      text:
        dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(dueCount),
      description: `${dueCount} to do`,
    },
    Review: isReviewDue && { description: 'ready to generate' },
  };

  function openTab(route) {
    // A list scrolls to its top on this event when its tab is already open.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          label={route.name}
          icon={TAB_ICONS[route.name]}
          badge={badges[route.name]}
          isSelected={index === state.index}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
