import { inviteCodeEndpoints, type Group } from '@kelok/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccountRuntime } from '@/hooks/useAccount';
import { cacheGroup } from '@/lib/groups/groupCache';
import { groupQueryKeys } from '@/lib/groups/groupQueryKeys';

export function useInvitingGroupQuery(code: string): UseQueryResult<Group> {
  const { api } = useAccountRuntime();
  return useQuery({
    queryKey: groupQueryKeys.byInviteCode(code),
    queryFn: () => api.call(inviteCodeEndpoints.findGroup, { params: { code } }),
    // The server counts each request as a guess.
    refetchOnWindowFocus: false,
    retry: false,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

// The rider waits for the answer to these two, so they do not go through the outbox.

export function useJoinByCodeMutation(): UseMutationResult<Group, Error, { code: string }> {
  const { api, queryClient } = useAccountRuntime();
  return useMutation({
    mutationFn: (body) => api.call(inviteCodeEndpoints.join, { body }),
    onSuccess: (group) => cacheGroup(queryClient, group),
  });
}

export function useRegenerateCodeMutation(groupId: string): UseMutationResult<Group, Error, void> {
  const { api, queryClient } = useAccountRuntime();
  return useMutation({
    mutationFn: () => api.call(inviteCodeEndpoints.regenerate, { params: { groupId } }),
    onSuccess: (group) => cacheGroup(queryClient, group),
  });
}
