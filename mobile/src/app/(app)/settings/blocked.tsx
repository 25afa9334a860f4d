import type { RiderSummary } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RiderList } from '@/components/riders/RiderList';
import { RiderRow } from '@/components/riders/RiderRow';
import { RiderRowButton } from '@/components/riders/RiderRowButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useBlockedRiders, useRelationshipMutation } from '@/hooks/queries/useRelationships';
import { setBlockedOperation } from '@/lib/riders/relationshipOperations';
import { requestConfirmation } from '@/store/confirmationStore';

export default function BlockedRidersScreen(): ReactNode {
  const { t } = useTranslation();
  const { riders, query } = useBlockedRiders();
  const { mutate: setBlocked } = useRelationshipMutation(setBlockedOperation);

  async function confirmUnblock({ id, username }: RiderSummary): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('riders.unblockTitle', { username }),
      message: t('riders.unblockMessage'),
      confirmLabel: t('riders.unblock'),
    });
    if (isConfirmed) setBlocked({ userId: id, isBlocked: false });
  }

  return (
    <Page>
      <PageHeader eyebrow={t('profile.privacy.title')} title={t('riders.blocked.title')} />
      <OfflineNotice />
      <RiderList
        query={query}
        riders={riders}
        renderRider={(rider) => (
          <RiderRow rider={rider} onPress={() => confirmUnblock(rider)}>
            <RiderRowButton
              label={t('riders.unblock')}
              appearance="outlined"
              icon="unlock"
              onPress={() => confirmUnblock(rider)}
            />
          </RiderRow>
        )}
        emptyState={
          <StatusMessage
            icon="slash"
            title={t('riders.blocked.emptyTitle')}
            message={t('riders.blocked.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
