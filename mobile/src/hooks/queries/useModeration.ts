import {
  moderationEndpoints,
  type LoggedModerationAction,
  type ModerationDecision,
  type ReportCase,
} from '@kelok/core';
import {
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { removeCachedItem } from '@/api/pagedQueries';
import { useAccountRuntime } from '@/hooks/useAccount';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { moderationQueryKeys } from '@/lib/moderation/moderationQueryKeys';

/** Reported content includes private messages, so it is never stored on a moderator's phone. */
const LIST_OPTIONS = { staleTime: 0, meta: { isTransient: true } };

export function useReportQueueQuery(): UseInfiniteQueryResult<ReportCase[]> {
  const { api } = useAccountRuntime();
  return usePagedQuery({
    ...LIST_OPTIONS,
    queryKey: moderationQueryKeys.queue,
    queryFn: ({ pageParam }) =>
      api.call(moderationEndpoints.listQueue, { query: { cursor: pageParam } }),
  });
}

export function useActionLogQuery(): UseInfiniteQueryResult<LoggedModerationAction[]> {
  const { api } = useAccountRuntime();
  return usePagedQuery({
    ...LIST_OPTIONS,
    queryKey: moderationQueryKeys.actions,
    queryFn: ({ pageParam }) =>
      api.call(moderationEndpoints.listActions, { query: { cursor: pageParam } }),
  });
}

export function useDecisionMutation(): UseMutationResult<
  void,
  Error,
  { caseId: string; decision: ModerationDecision }
> {
  const { api, queryClient } = useAccountRuntime();
  return useMutation({
    async mutationFn({ caseId, decision }) {
      await api.call(moderationEndpoints.decide, { params: { caseId }, body: decision });
      removeCachedItem(queryClient, moderationQueryKeys.queue, caseId);
    },
    // A decision changes what every feature shows, and a refusal means that the queue is outdated.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

export function useLiftMutation(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useAccountRuntime();
  return useMutation({
    mutationFn: (actionId) => api.call(moderationEndpoints.lift, { params: { actionId } }),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
