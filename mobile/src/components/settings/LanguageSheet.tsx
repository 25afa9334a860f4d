import { LANGUAGES } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { useSettingsStore } from '@/store/settingsStore';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const currentLanguage = useSettingsStore((settings) => settings.language);
  const items = LANGUAGES.map((language) => ({
    label: LANGUAGE_NAMES[language],
    isSelected: language === currentLanguage,
    onPress: () => useSettingsStore.setState({ language }),
  }));
  return <MenuSheet title={t('settings.language')} items={items} onClose={onClose} />;
}
