import { StyleSheet, useColorScheme } from 'react-native';

import { useSettingsStore } from '@/store/settingsStore';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = { scheme: 'light', colors: LIGHT_COLORS };
const DARK_THEME: Theme = { scheme: 'dark', colors: DARK_COLORS };

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const preference = useSettingsStore((settings) => settings.themePreference);
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet once per scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(defineStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
