import { createContext, useContext, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { darkTheme, lightTheme } from '../theme/themes';
import { useServices } from './ServicesContext';

const AppearanceContext = createContext(lightTheme);

/** Provides the theme that the appearance setting selects. */
export function AppearanceProvider({ children }) {
  const { settings, systemAppearance } = useServices();
  const appearance = useStore(settings.store, state => state.appearance);
  const systemScheme = useColorScheme();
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
