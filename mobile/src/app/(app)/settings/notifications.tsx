import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PreferenceSwitches } from '@/components/notifications/PreferenceSwitches';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useNotificationPreferences } from '@/hooks/queries/useNotifications';

export default function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { preferences, query } = useNotificationPreferences();
  return (
    <SettingsPage title={t('notifications.title')}>
      <PushPermissionNotice />
      {preferences ? (
        <PreferenceSwitches preferences={preferences} />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows pictureSize={32} />} />
      )}
    </SettingsPage>
  );
}
