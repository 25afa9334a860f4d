import {
  relationshipEndpoints,
  type FollowState,
  type ListedRider,
  type RiderSummary,
} from '@kelok/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { selectEntries, type OutboxOperation } from '@/lib/outbox/outboxEntry';
import {
  setBlockedOperation,
  setFollowerOperation,
  setFollowingOperation,
} from '@/lib/riders/relationshipOperations';
import { riderQueryKeys } from '@/lib/riders/riderQueryKeys';

import type { RiderListQuery } from './useRiders';

export const FOLLOW_LISTS = ['followers', 'following'] as const;

/** Queues a change to the relationship with one rider. The rider's id is the outbox resource. */
export function useRelationshipMutation<Payload extends { userId: string }>(
  operation: OutboxOperation<Payload>,
): UseMutationResult<void, Error, Payload> {
  const { outbox } = useAccountRuntime();
  const showError = useErrorToast();
  return useMutation<void, Error, Payload>({
    async mutationFn(payload) {
      // A refused change would hold up this one, and a block must never wait.
      const refusedEntry = outbox.listEntries(payload.userId).find(({ failure }) => failure);
      if (refusedEntry) await outbox.discardEntry(refusedEntry);
      await outbox.enqueue(operation, payload.userId, payload);
    },
    onError: showError,
  });
}

/** The last unsent change for each rider. A refused change is left out, which rolls it back. */
export function usePendingRelationships<Payload extends { userId: string }>(
  operation: OutboxOperation<Payload>,
): Map<string, Payload> {
  const entries = selectEntries(useOutboxEntries(), operation).filter(({ failure }) => !failure);
  return new Map(entries.map(({ payload }) => [payload.userId, payload]));
}

export function useFollowState(rider: ListedRider): FollowState {
  const pending = usePendingRelationships(setFollowingOperation).get(rider.id);
  if (!pending) return rider.followState;
  if (!pending.isFollowing) return 'none';
  return rider.approveFollowers ? 'requested' : 'following';
}

export function useFollowListQuery(
  userId: string,
  list: (typeof FOLLOW_LISTS)[number],
): RiderListQuery {
  const { api } = useAccountRuntime();
  const { listFollowers, listFollowing } = relationshipEndpoints;
  const endpoint = list === 'followers' ? listFollowers : listFollowing;
  return usePagedQuery({
    queryKey: riderQueryKeys[list](userId),
    queryFn: ({ pageParam }) =>
      api.call(endpoint, { params: { userId }, query: { cursor: pageParam } }),
    staleTime: 0,
  });
}

function useOwnRiderListQuery(list: 'requests' | 'blocked'): RiderListQuery {
  const { api } = useAccountRuntime();
  const { listRequests, listBlocked } = relationshipEndpoints;
  const endpoint = list === 'requests' ? listRequests : listBlocked;
  return usePagedQuery({
    queryKey: riderQueryKeys[list],
    queryFn: ({ pageParam }) => api.call(endpoint, { query: { cursor: pageParam } }),
    staleTime: 0,
  });
}

/** It leaves out the requests whose answer is still in the outbox. */
export function useFollowRequests(): { riders: RiderSummary[]; query: RiderListQuery } {
  const query = useOwnRiderListQuery('requests');
  const answers = usePendingRelationships(setFollowerOperation);
  return { riders: (query.data ?? []).filter(({ id }) => !answers.has(id)), query };
}

/** It includes the changes that are still in the outbox. */
export function useBlockedRiders(): { riders: RiderSummary[]; query: RiderListQuery } {
  const query = useOwnRiderListQuery('blocked');
  const changes = usePendingRelationships(setBlockedOperation);
  const pendingRiders = [...changes.values()]
    .flatMap((change) => (change.isBlocked ? change.rider : []))
    .reverse();
  const storedRiders = (query.data ?? []).filter(({ id }) => !changes.has(id));
  return { riders: [...pendingRiders, ...storedRiders], query };
}
