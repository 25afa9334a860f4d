import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestButtons } from '@/components/riders/RequestButtons';
import { RiderList } from '@/components/riders/RiderList';
import { RiderRow } from '@/components/riders/RiderRow';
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
            <RequestButtons
              username={rider.username}
              onAnswer={(isFollower) => answerRequest({ userId: rider.id, isFollower })}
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
