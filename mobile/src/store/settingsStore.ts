import { resolveLanguage, type Language, type Visibility } from '@kelok/core';
import { getLocales } from 'expo-localization';

import { createPersistedStore } from './createPersistedStore';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

interface Settings {
  language: Language;
  themePreference: (typeof THEME_PREFERENCES)[number];
  hasOfferedPushes: boolean;
  /** Names its account, so that one rider's choice of Public never becomes another's default. */
  lastRideVisibility: { accountId: string; visibility: Visibility } | null;
}

export const useSettingsStore = createPersistedStore<Settings>('settings', {
  language: resolveLanguage(getLocales().map(({ languageTag }) => languageTag)),
  themePreference: 'system',
  hasOfferedPushes: false,
  lastRideVisibility: null,
});

export function useLanguage(): Language {
  return useSettingsStore((settings) => settings.language);
}
