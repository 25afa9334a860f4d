import {
  moderationEndpoints,
  type LoggedModerationAction,
  type ModerationDecision,
  type ReportCase,
} from '@kelok/core';
import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { CURSOR_PAGINATION, flattenPages, updateCachedPages } from '@/api/pagedQueries';
import { useAccountRuntime } from '@/hooks/useAccount';
import { moderationQueryKeys } from '@/lib/moderation/moderationQueryKeys';

/** Reported content includes private messages, so it is never stored on a moderator's phone. */
const LIST_OPTIONS = { ...CURSOR_PAGINATION, staleTime: 0, meta: { isTransient: true } };

export function useReportQueueQuery(): UseInfiniteQueryResult<ReportCase[]> {
  const { api } = useAccountRuntime();
  return useInfiniteQuery({
    ...LIST_OPTIONS,
    queryKey: moderationQueryKeys.queue,
    queryFn: ({ pageParam }) =>
      api.call(moderationEndpoints.listQueue, { query: { cursor: pageParam } }),
    select: flattenPages<ReportCase>,
  });
}

export function useActionLogQuery(): UseInfiniteQueryResult<LoggedModerationAction[]> {
  const { api } = useAccountRuntime();
  return useInfiniteQuery({
    ...LIST_OPTIONS,
    queryKey: moderationQueryKeys.actions,
    queryFn: ({ pageParam }) =>
      api.call(moderationEndpoints.listActions, { query: { cursor: pageParam } }),
    select: flattenPages<LoggedModerationAction>,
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
      updateCachedPages<ReportCase>(queryClient, moderationQueryKeys.queue, (cases) =>
        cases.filter(({ id }) => id !== caseId),
      );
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
