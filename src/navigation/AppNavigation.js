import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useState } from 'react';
import { OverlayHost } from '../components/common/Overlay';
import { useAppTheme } from '../context/AppearanceContext';
import { RootStack } from './RootStack';
import { useNotificationNavigation } from './useNotificationNavigation';
import { useShortcutLinks } from './useShortcutLinks';

export function AppNavigation() {
  const { isDark, colors } = useAppTheme();
  const [isReady, setIsReady] = useState(false);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <OverlayHost>
        <RootStack />
      </OverlayHost>
      {isReady && <ExternalNavigation />}
    </NavigationContainer>
  );
}

/** Opens the screens that shortcuts and notifications ask for. */
function ExternalNavigation() {
  useShortcutLinks();
  useNotificationNavigation();
  return null;
}
