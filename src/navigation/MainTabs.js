import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { NotebooksScreen } from '../screens/Notebooks/NotebooksScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };
const renderTabBar = props => <TabBar {...props} />;

export function MainTabs() {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Notebooks" component={NotebooksScreen} />
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Review" component={ReviewScreen} />
    </Tabs.Navigator>
  );
}
