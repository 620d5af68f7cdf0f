import { createContext, useContext, useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { darkTheme, lightTheme } from '../theme/themes';
import { useServices } from './ServicesContext';

const AppearanceContext = createContext(lightTheme);

/** After an override is removed, React Native reports 'unspecified' until the scheme really changes. */
function useSystemScheme() {
  const reportedScheme = useColorScheme();
  const [scheme, setScheme] = useState(reportedScheme);
  if (reportedScheme !== scheme && reportedScheme !== 'unspecified') {
    setScheme(reportedScheme);
  }
  return scheme;
}

/** Provides the theme that the appearance setting selects. */
export function AppearanceProvider({ children }) {
  const { settings, systemAppearance } = useServices();
  const appearance = useStore(settings.store, state => state.appearance);
  const systemScheme = useSystemScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  useEffect(
    () => systemAppearance.setAppearance(appearance),
    [systemAppearance, appearance],
  );

  return (
    <AppearanceContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </AppearanceContext>
  );
}

/** The active theme: `{isDark, colors, shadows, hues}`. */
export function useAppTheme() {
  return useContext(AppearanceContext);
}
