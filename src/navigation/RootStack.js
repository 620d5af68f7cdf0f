import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSettings } from '../hooks/useSettings';
import { DrivingScreen } from '../screens/Driving/DrivingScreen';
import { FirstRunScreen } from '../screens/FirstRun/FirstRunScreen';
import { LedgerScreen } from '../screens/Ledger/LedgerScreen';
import { NotebookDetailScreen } from '../screens/NotebookDetail/NotebookDetailScreen';
import { NoteDetailScreen } from '../screens/NoteDetail/NoteDetailScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewer/PhotoViewerScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { ServerSettingsScreen } from '../screens/ServerSettings/ServerSettingsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, orientation: 'portrait_up' };
// A swipe to the previous photo must not close the viewer.
const PHOTO_VIEWER_OPTIONS = {
  animation: 'fade',
  fullScreenGestureEnabled: false,
};
// Only the long press leaves Driving mode, so that a stray swipe does not.
const DRIVING_OPTIONS = {
  animation: 'fade',
  gestureEnabled: false,
  orientation: 'default',
};

export function RootStack() {
  const { hasCompletedFirstRun } = useSettings();
  return (
    <Stack.Navigator
      initialRouteName={hasCompletedFirstRun ? 'Tabs' : 'FirstRun'}
      screenOptions={SCREEN_OPTIONS}
    >
      <Stack.Screen name="FirstRun" component={FirstRunScreen} />
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="NoteDetail" component={NoteDetailScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={PHOTO_VIEWER_OPTIONS}
      />
      <Stack.Screen name="NotebookDetail" component={NotebookDetailScreen} />
      <Stack.Screen name="Ledger" component={LedgerScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen
        name="Driving"
        component={DrivingScreen}
        options={DRIVING_OPTIONS}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ServerSettings" component={ServerSettingsScreen} />
    </Stack.Navigator>
  );
}
