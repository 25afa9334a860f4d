import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertHistoryRow } from '@/components/safety/AlertHistoryRow';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { PageHeader } from '@/components/ui/PageHeader';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAlertHistoryQuery } from '@/hooks/queries/useAlerts';

export default function AlertHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useAlertHistoryQuery();
  return (
    <Page>
      <PageHeader eyebrow={t('safety.title')} title={t('safety.history.title')} />
      <OfflineNotice />
      <PagedList
        items={query.data ?? []}
        query={query}
        renderItem={({ item }) => <AlertHistoryRow alert={item} />}
        skeleton={<SkeletonRows pictureSize={44} />}
        emptyState={
          <StatusMessage
            icon="shield"
            title={t('safety.history.emptyTitle')}
            message={t('safety.history.emptyMessage')}
            action={{
              label: t('safety.rehearsal.start'),
              onPress: () => router.push('/safety/rehearsal'),
            }}
          />
        }
      />
    </Page>
  );
}
