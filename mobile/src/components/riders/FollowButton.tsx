import type { ListedRider } from '@kelok/core';
import type { ReactNode } from 'react';

import { useAccount } from '@/hooks/useAccount';

import { RiderRowButton } from './RiderRowButton';
import { useFollowAction } from './useFollowAction';

/** Renders nothing for the signed-in rider. */
export function FollowButton({ rider }: { rider: ListedRider }): ReactNode {
  const action = useFollowAction(rider);
  const isOwn = useAccount().id === rider.id;
  return isOwn ? null : <RiderRowButton {...action} />;
}
