// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fil.js';
import '@formatjs/intl-pluralrules/locale-data/id.js';
import '@formatjs/intl-pluralrules/locale-data/ms.js';
import '@formatjs/intl-pluralrules/locale-data/th.js';
import '@formatjs/intl-pluralrules/locale-data/vi.js';

import { LANGUAGES } from '@kelok/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { useSettingsStore } from '@/store/settingsStore';

import { createTranslation, type Translation } from './createTranslation';
import { getFormatter } from './Formatter';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: createTranslation(language) }]),
  ),
  lng: useSettingsStore.getState().language,
  fallbackLng: 'en',
  initAsync: false,
  // React renders values as text; HTML escaping would show entities to the rider.
  interpolation: { escapeValue: false },
});

// For `{{count, number}}`. The built-in format constructs an Intl.NumberFormat for each new value.
i18n.services.formatter?.add('number', (value: number) =>
  getFormatter(useSettingsStore.getState().language).formatNumber(value),
);

useSettingsStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
