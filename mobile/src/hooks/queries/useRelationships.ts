import type { FollowState, ListedRider } from '@kelok/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { selectEntries, type OutboxOperation } from '@/lib/outbox/outboxEntry';
import { setFollowingOperation } from '@/lib/riders/relationshipOperations';

/** Queues a change to the relationship with one rider. The rider's id is the outbox resource. */
export function useRelationshipMutation<Payload extends { userId: string }>(
  operation: OutboxOperation<Payload>,
): UseMutationResult<void, Error, Payload> {
  const { outbox } = useAccountRuntime();
  const showError = useErrorToast();
  return useMutation({
    async mutationFn(payload) {
      // A refused change would hold up this one, and a block must never wait.
      const refusedEntry = outbox.store
        .getState()
        .entries.find(({ resourceId, failure }) => resourceId === payload.userId && failure);
      if (refusedEntry) await outbox.discardEntry(refusedEntry);
      await outbox.enqueue(operation, payload.userId, payload);
    },
    onError: (error) => showError(error),
  });
}

/** Includes a follow or an unfollow that is still in the outbox, unless it was refused. */
export function useFollowState(rider: ListedRider): FollowState {
  const pendingEntry = selectEntries(useOutboxEntries(), setFollowingOperation)
    .filter(({ payload, failure }) => payload.userId === rider.id && !failure)
    .at(-1);
  if (!pendingEntry) return rider.followState;
  if (!pendingEntry.payload.isFollowing) return 'none';
  return rider.approveFollowers ? 'requested' : 'following';
}
