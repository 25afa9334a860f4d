import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme/useTheme';

/** Gives navigator backgrounds and the status bar our colours. */
export function NavigationThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { scheme, colors } = useTheme();
  const isDark = scheme === 'dark';
  return (
    <ThemeProvider
      value={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
