import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RiderList } from '@/components/riders/RiderList';
import { RiderRow } from '@/components/riders/RiderRow';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useFollowRequests, useRelationshipMutation } from '@/hooks/queries/useRelationships';
import { setFollowerOperation } from '@/lib/riders/relationshipOperations';

export default function FollowRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const { riders, query } = useFollowRequests();
  const { mutate: answerRequest } = useRelationshipMutation(setFollowerOperation);
  return (
    <Page>
      <PageHeader eyebrow={t('riders.followers.title')} title={t('riders.requests.title')} />
      <OfflineNotice />
      <RiderList
        query={query}
        riders={riders}
        renderRider={(rider) => (
          <RiderRow rider={rider}>
            <IconButton
              icon="x"
              label={`${t('common.decline')} ${rider.username}`}
              onPress={() => answerRequest({ userId: rider.id, isFollower: false })}
            />
            <IconButton
              icon="check"
              appearance="filled"
              label={`${t('common.approve')} ${rider.username}`}
              onPress={() => answerRequest({ userId: rider.id, isFollower: true })}
            />
          </RiderRow>
        )}
        emptyState={
          <StatusMessage
            icon="user-check"
            title={t('riders.requests.emptyTitle')}
            message={t('riders.requests.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
