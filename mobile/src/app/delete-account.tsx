import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionActions } from '@/components/accountData/DeletionActions';
import { DeletionEffects } from '@/components/accountData/DeletionEffects';
import { SettingsPage } from '@/components/settings/SettingsPage';

export default function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('settings.deletion.title')}>
      <DeletionEffects />
      <DeletionActions />
    </SettingsPage>
  );
}
