import { LANGUAGES } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuField } from '@/components/ui/MenuField';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { useLanguage, useSettingsStore } from '@/store/settingsStore';

/** Changes the app's language at once. */
export function LanguageField(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const items = LANGUAGES.map((option) => ({
    label: LANGUAGE_NAMES[option],
    isSelected: option === language,
    onPress: () => useSettingsStore.setState({ language: option }),
  }));
  return (
    <MenuField
      label={t('settings.language')}
      icon="globe"
      value={LANGUAGE_NAMES[language]}
      items={items}
    />
  );
}
