import type { FollowState, ListedRider } from '@kelok/core';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useFollowState, useRelationshipMutation } from '@/hooks/queries/useRelationships';
import { setFollowingOperation } from '@/lib/riders/relationshipOperations';
import { requestConfirmation } from '@/store/confirmationStore';

import type { RiderAction } from './RiderRowButton';

const ICONS: Record<FollowState, IconName> = {
  none: 'user-plus',
  requested: 'clock',
  following: 'user-check',
};

export function useFollowAction(rider: ListedRider): RiderAction {
  const { t } = useTranslation();
  const followState = useFollowState(rider);
  const mutation = useRelationshipMutation(setFollowingOperation);

  async function toggleFollowing(): Promise<void> {
    if (followState === 'following' && rider.approveFollowers) {
      const isConfirmed = await requestConfirmation({
        title: t('riders.unfollowTitle', { username: rider.username }),
        message: t('riders.unfollowMessage'),
        confirmLabel: t('riders.unfollow'),
      });
      if (!isConfirmed) return;
    }
    mutation.mutate({ userId: rider.id, isFollowing: followState === 'none' });
  }

  return {
    label: t(`riders.followStates.${followState}`),
    icon: ICONS[followState],
    appearance: followState === 'none' ? 'filled' : 'outlined',
    onPress: toggleFollowing,
  };
}
