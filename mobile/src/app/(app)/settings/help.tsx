import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsPage } from '@/components/settings/SettingsPage';
import { ContactSupportCard } from '@/components/support/ContactSupportCard';
import { HelpAnswers } from '@/components/support/HelpAnswers';

export default function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('support.title')}>
      <HelpAnswers />
      <ContactSupportCard />
    </SettingsPage>
  );
}
