import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsPage } from '@/components/settings/SettingsPage';

import { DeletionActions } from './DeletionActions';
import { DeletionEffects } from './DeletionEffects';

export function DeleteAccountPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('settings.deletion.title')}>
      <DeletionEffects />
      <DeletionActions />
    </SettingsPage>
  );
}
