import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/ui/PickerField';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { useSettingsStore } from '@/store/settingsStore';

import { LanguageSheet } from './LanguageSheet';

/** Changes the app's language at once. */
export function LanguageField(): ReactNode {
  const { t } = useTranslation();
  const language = useSettingsStore((settings) => settings.language);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('settings.language')}
        icon="globe"
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
