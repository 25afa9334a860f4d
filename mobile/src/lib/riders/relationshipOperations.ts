import { relationshipEndpoints, type FollowState, type ListedRider } from '@kelok/core';
import { matchQuery, type QueryClient } from '@tanstack/react-query';

import { updateCachedPages } from '@/api/pagedQueries';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

import { riderQueryKeys } from './riderQueryKeys';

function cacheFollowState(
  queryClient: QueryClient,
  userId: string,
  followState: FollowState,
): void {
  updateCachedPages<ListedRider>(queryClient, riderQueryKeys.lists, (riders) =>
    riders.map((rider) => (rider.id === userId ? { ...rider, followState } : rider)),
  );
  queryClient.setQueryData<ListedRider>(
    riderQueryKeys.profile(userId),
    (profile) => profile && { ...profile, followState },
  );
  // A follow changes what every feature shows. An open list of riders keeps its rows, for undoing.
  const riderLists = { queryKey: riderQueryKeys.lists };
  void queryClient.invalidateQueries({ ...riderLists, refetchType: 'none' });
  void queryClient.invalidateQueries({ predicate: (query) => !matchQuery(riderLists, query) });
}

export const setFollowingOperation: OutboxOperation<{ userId: string; isFollowing: boolean }> = {
  type: 'rider.setFollowing',
  async send({ userId, isFollowing }, { api, queryClient }) {
    const input = { params: { userId } };
    if (isFollowing) {
      const { followState } = await api.call(relationshipEndpoints.follow, input);
      cacheFollowState(queryClient, userId, followState);
    } else {
      await api.call(relationshipEndpoints.unfollow, input);
      cacheFollowState(queryClient, userId, 'none');
    }
  },
};

export const setBlockedOperation: OutboxOperation<{ userId: string; isBlocked: boolean }> = {
  type: 'rider.setBlocked',
  async send({ userId, isBlocked }, { api, queryClient }) {
    const { block, unblock } = relationshipEndpoints;
    await api.call(isBlocked ? block : unblock, { params: { userId } });
    void queryClient.invalidateQueries();
  },
};

export const relationshipOperations = [setFollowingOperation, setBlockedOperation];
