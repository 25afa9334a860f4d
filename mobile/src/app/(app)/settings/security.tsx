import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SecuritySections } from '@/components/settings/SecuritySections';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { SettingsSkeleton } from '@/components/settings/SettingsSkeleton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useSecuritySummaryQuery } from '@/hooks/queries/useSecurity';

export default function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSecuritySummaryQuery();
  return (
    <SettingsPage title={t('settings.security.title')}>
      <OfflineNotice />
      {query.data ? (
        <SecuritySections {...query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<SettingsSkeleton />} />
      )}
    </SettingsPage>
  );
}
