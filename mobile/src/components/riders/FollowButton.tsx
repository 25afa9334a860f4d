import type { ListedRider } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { useFollowState, useRelationshipMutation } from '@/hooks/queries/useRelationships';
import { useAccount } from '@/hooks/useAccount';
import { setFollowingOperation } from '@/lib/riders/relationshipOperations';
import { requestConfirmation } from '@/store/confirmationStore';

interface FollowButtonProps {
  rider: ListedRider;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for the signed-in rider. */
export function FollowButton({ rider, style }: FollowButtonProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const followState = useFollowState(rider);
  const mutation = useRelationshipMutation(setFollowingOperation);
  if (rider.id === account.id) return null;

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

  return (
    <ActionButton
      label={t(`riders.followStates.${followState}`)}
      appearance={followState === 'none' ? 'filled' : 'outlined'}
      size="compact"
      onPress={toggleFollowing}
      style={style}
    />
  );
}
