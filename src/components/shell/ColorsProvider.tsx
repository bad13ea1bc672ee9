import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import { ColorsContext } from '@/hooks/useColors';
import { usePreferences } from '@/store/preferences';

/** Applies the Appearance setting to the app, the navigators and the system's own views. */
export function ColorsProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
        {children}
      </ThemeProvider>
    </ColorsContext>
  );
}
