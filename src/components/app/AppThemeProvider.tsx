import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../../platform/services';
import { usePreferencesStore } from '../../store/preferencesStore';
import { ThemeContext, themes } from '../../theme';

/** Resolves the appearance preference to a theme, and applies it to the system's own views too. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemAppearance } = useServices();
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => {
    systemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, systemAppearance]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.screenBackground);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
