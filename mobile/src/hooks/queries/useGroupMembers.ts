import {
  membershipEndpoints,
  type GroupRider,
  type MemberAction,
  type MembershipState,
} from '@kelok/core';
import { keepPreviousData, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';
import { useFirstOutboxEntry, useOutboxEntries } from '@/hooks/useOutboxEntries';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { changeMemberOperation } from '@/lib/groups/groupOperations';
import { groupQueryKeys } from '@/lib/groups/groupQueryKeys';
import { applyPendingMemberChanges } from '@/lib/groups/pendingGroups';
import type { OutboxEntry } from '@/lib/outbox/outboxEntry';

/** `riders` includes the actions that are still in the outbox. */
interface GroupRiderListState {
  riders: GroupRider[];
  query: UseInfiniteQueryResult;
}

export function useGroupMembers(groupId: string, state: MembershipState): GroupRiderListState {
  const { api } = useAccountRuntime();
  const query = usePagedQuery({
    queryKey: groupQueryKeys.members(groupId, state),
    queryFn: ({ pageParam: cursor }) =>
      api.call(membershipEndpoints.listMembers, { params: { groupId }, query: { state, cursor } }),
    staleTime: 0,
  });
  const riders = applyPendingMemberChanges(groupId, query.data ?? [], useOutboxEntries());
  return { riders: riders.filter(({ membership }) => membership?.state === state), query };
}

/** Empty `text` gives the followed riders. */
export function useInviteeSearch(groupId: string, text: string): GroupRiderListState {
  const { api } = useAccountRuntime();
  const query = usePagedQuery({
    queryKey: groupQueryKeys.invitees(groupId, text),
    queryFn: () =>
      api.call(membershipEndpoints.searchInvitees, { params: { groupId }, query: { text } }),
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { isTransient: text !== '' },
  });
  const riders = applyPendingMemberChanges(groupId, query.data ?? [], useOutboxEntries());
  return { riders, query };
}

/** `entry` is the unsent or refused action on the rider, if there is one. */
export function useMemberChange(
  groupId: string,
  userId: string,
): { entry: OutboxEntry | undefined; changeMember: (action: MemberAction) => void } {
  const resourceId = `member:${groupId}:${userId}`;
  const { outbox } = useAccountRuntime();
  const showError = useErrorToast();
  return {
    entry: useFirstOutboxEntry(resourceId),
    // A mutation would take the resource of the row's current rider, which recycling can change.
    changeMember: (action) =>
      outbox
        .enqueue(changeMemberOperation, resourceId, { groupId, userId, action })
        .catch(showError),
  };
}
