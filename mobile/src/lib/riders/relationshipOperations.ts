import {
  relationshipEndpoints,
  type FollowState,
  type ListedRider,
  type Profile,
} from '@kelok/core';
import { matchQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { updateCachedPages } from '@/api/pagedQueries';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

import { riderQueryKeys } from './riderQueryKeys';

function updateCachedProfile(
  queryClient: QueryClient,
  userId: string,
  changes: Partial<Profile>,
): void {
  queryClient.setQueryData<Profile>(
    riderQueryKeys.profile(userId),
    (profile) => profile && { ...profile, ...changes },
  );
}

function removeCachedRider(queryClient: QueryClient, listKey: QueryKey, userId: string): void {
  updateCachedPages<ListedRider>(queryClient, listKey, (riders) =>
    riders.filter(({ id }) => id !== userId),
  );
}

function cacheFollowState(
  queryClient: QueryClient,
  userId: string,
  followState: FollowState,
): void {
  updateCachedPages<ListedRider>(queryClient, riderQueryKeys.lists, (riders) =>
    riders.map((rider) => (rider.id === userId ? { ...rider, followState } : rider)),
  );
  updateCachedProfile(queryClient, userId, { followState });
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

/** Approves or declines a request, or removes a follower. */
export const setFollowerOperation: OutboxOperation<{ userId: string; isFollower: boolean }> = {
  type: 'rider.setFollower',
  async send({ userId, isFollower }, { accountId, api, queryClient }) {
    const { approveFollower, removeFollower } = relationshipEndpoints;
    await api.call(isFollower ? approveFollower : removeFollower, { params: { userId } });
    updateCachedProfile(queryClient, userId, { followerState: isFollower ? 'following' : 'none' });
    removeCachedRider(queryClient, riderQueryKeys.requests, userId);
    if (!isFollower) removeCachedRider(queryClient, riderQueryKeys.followers(accountId), userId);
    void queryClient.invalidateQueries({ queryKey: riderQueryKeys.lists });
    void queryClient.invalidateQueries({ queryKey: riderQueryKeys.profiles });
  },
};

export const setBlockedOperation: OutboxOperation<{ userId: string; isBlocked: boolean }> = {
  type: 'rider.setBlocked',
  async send({ userId, isBlocked }, { api, queryClient }) {
    const { block, unblock } = relationshipEndpoints;
    await api.call(isBlocked ? block : unblock, { params: { userId } });
    if (!isBlocked) removeCachedRider(queryClient, riderQueryKeys.blocked, userId);
    void queryClient.invalidateQueries();
  },
};

export const relationshipOperations = [
  setFollowingOperation,
  setFollowerOperation,
  setBlockedOperation,
];
