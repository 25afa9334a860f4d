import {
  relationshipEndpoints,
  type FollowState,
  type ListedRider,
  type Profile,
  type RiderSummary,
} from '@kelok/core';
import { matchQuery, type QueryClient } from '@tanstack/react-query';

import { prependCachedItem, removeCachedItem, updateCachedPages } from '@/api/pagedQueries';
import { removeCachedAuthor } from '@/lib/feed/postCache';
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
    removeCachedItem(queryClient, riderQueryKeys.requests, userId);
    if (!isFollower) removeCachedItem(queryClient, riderQueryKeys.followers(accountId), userId);
    void queryClient.invalidateQueries({ queryKey: riderQueryKeys.lists });
    void queryClient.invalidateQueries({ queryKey: riderQueryKeys.profiles });
  },
};

/** Without this the rider would reappear from the time the entry leaves the outbox until a refetch. */
function cacheBlock(queryClient: QueryClient, rider: RiderSummary): void {
  prependCachedItem(queryClient, riderQueryKeys.blocked, rider);
  removeCachedAuthor(queryClient, rider.id);
  void queryClient.resetQueries({ queryKey: riderQueryKeys.profile(rider.id) });
}

type BlockChange =
  { userId: string; isBlocked: true; rider: RiderSummary } | { userId: string; isBlocked: false };

export const setBlockedOperation: OutboxOperation<BlockChange> = {
  type: 'rider.setBlocked',
  async send(change, { api, queryClient }) {
    const { userId, isBlocked } = change;
    const { block, unblock } = relationshipEndpoints;
    await api.call(isBlocked ? block : unblock, { params: { userId } });
    removeCachedItem(queryClient, riderQueryKeys.lists, userId);
    if (change.isBlocked) cacheBlock(queryClient, change.rider);
    void queryClient.invalidateQueries();
  },
};

export const relationshipOperations = [
  setFollowingOperation,
  setFollowerOperation,
  setBlockedOperation,
];
