import { moderationEndpoints, type OwnSanction } from '@kelok/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount, useAccountRuntime } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { acknowledgeSanctionOperation } from '@/lib/moderation/moderationOperations';
import { moderationQueryKeys } from '@/lib/moderation/moderationQueryKeys';
import { selectEntries } from '@/lib/outbox/outboxEntry';

interface OwnSanctions {
  query: UseQueryResult<OwnSanction[]>;
  /** The sanctions that the rider has not been shown. */
  unacknowledgedIds: string[];
}

export function useOwnSanctions(): OwnSanctions {
  const { api } = useAccountRuntime();
  const acknowledgements = selectEntries(useOutboxEntries(), acknowledgeSanctionOperation);
  const query = useQuery({
    queryKey: moderationQueryKeys.ownSanctions,
    queryFn: async () => (await api.call(moderationEndpoints.listOwnSanctions, {})).items,
    staleTime: 0,
    // A stored copy could show a warning again after it was acknowledged.
    meta: { isTransient: true },
  });
  const unacknowledgedIds = (query.data ?? [])
    .filter(({ isAcknowledged }) => !isAcknowledged)
    .map(({ id }) => id)
    .filter((id) => !acknowledgements.some(({ payload }) => payload.actionId === id));
  return { query, unacknowledgedIds };
}

/** Returns the end of the current suspension, or null without one. It also ends while offline. */
export function useSuspensionEnd(): string | null {
  const { suspendedUntil } = useAccount();
  const nowMs = useNow(60_000);
  return suspendedUntil && Date.parse(suspendedUntil) > nowMs ? suspendedUntil : null;
}
