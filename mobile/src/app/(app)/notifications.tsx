import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationList } from '@/components/notifications/NotificationList';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader
        eyebrow={t('notifications.channels.activity')}
        title={t('notifications.title')}
        actions={
          <IconButton
            icon="settings"
            label={t('notifications.settings')}
            onPress={() => router.push('/settings/notifications')}
          />
        }
      />
      <OfflineNotice />
      <NotificationList />
    </Page>
  );
}
