import type { RiderSummary } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRelationshipMutation } from '@/hooks/queries/useRelationships';
import { setFollowerOperation } from '@/lib/riders/relationshipOperations';
import { requestConfirmation } from '@/store/confirmationStore';

import { RiderRowButton } from './RiderRowButton';

export function RemoveFollowerButton({ rider }: { rider: RiderSummary }): ReactNode {
  const { t } = useTranslation();
  const mutation = useRelationshipMutation(setFollowerOperation);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('riders.removeTitle', { username: rider.username }),
      message: t('riders.removeMessage'),
      confirmLabel: t('riders.remove'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ userId: rider.id, isFollower: false });
  }

  return (
    <RiderRowButton
      label={t('riders.remove')}
      appearance="outlined"
      icon="user-x"
      onPress={confirmRemoval}
    />
  );
}
