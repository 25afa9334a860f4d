import { profileEndpoints, type MonthlyTotals, type Profile } from '@kelok/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getAvailableData } from '@/api/getAvailableData';
import { useAccountRuntime } from '@/hooks/useAccount';
import { getUtcOffsetMinutes } from '@/lib/calendarDates';
import { setBlockedOperation } from '@/lib/riders/relationshipOperations';
import { riderQueryKeys } from '@/lib/riders/riderQueryKeys';

import { usePendingRelationships } from './useRelationships';

export function useProfile(userId: string): {
  profile: Profile | undefined;
  query: UseQueryResult;
} {
  const { api } = useAccountRuntime();
  const isBlocked = usePendingRelationships(setBlockedOperation).get(userId)?.isBlocked;
  const query = useQuery({
    queryKey: riderQueryKeys.profile(userId),
    queryFn: () => api.call(profileEndpoints.get, { params: { userId } }),
    // A notification leads here to show what has just changed, such as a follow request.
    staleTime: 0,
  });
  return { profile: isBlocked ? undefined : getAvailableData(query), query };
}

export function useMonthlyTotalsQuery(userId: string): UseQueryResult<MonthlyTotals[]> {
  const { api, services } = useAccountRuntime();
  return useQuery({
    queryKey: riderQueryKeys.monthlyTotals(userId),
    queryFn: () =>
      api.call(profileEndpoints.listMonthlyTotals, {
        params: { userId },
        query: { utcOffsetMinutes: getUtcOffsetMinutes(services.clock.now()) },
      }),
  });
}
