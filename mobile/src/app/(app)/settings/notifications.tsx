import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PreferenceSwitches } from '@/components/notifications/PreferenceSwitches';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { SettingsSkeleton } from '@/components/settings/SettingsSkeleton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useNotificationPreferences } from '@/hooks/queries/useNotifications';

export default function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { preferences, query } = useNotificationPreferences();
  return (
    <SettingsPage title={t('notifications.title')}>
      <OfflineNotice />
      <PushPermissionNotice />
      {preferences ? (
        <PreferenceSwitches preferences={preferences} />
      ) : (
        <QueryFallback query={query} skeleton={<SettingsSkeleton />} />
      )}
    </SettingsPage>
  );
}
