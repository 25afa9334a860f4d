import { alertEndpoints, type SafetyAlert } from '@kelok/core';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { CURSOR_PAGINATION, flattenPages } from '@/api/pagedQueries';
import { useAccountRuntime } from '@/hooks/useAccount';
import type { LocalAlert } from '@/lib/safety/localAlert';
import { safetyQueryKeys } from '@/lib/safety/safetyQueryKeys';

export function useOpenAlerts(): LocalAlert[] {
  return useStore(useAccountRuntime().safety.alerts.store, ({ alerts }) => alerts);
}

export function useAlertHistoryQuery(): UseInfiniteQueryResult<SafetyAlert[]> {
  const { api } = useAccountRuntime();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: safetyQueryKeys.alerts,
    queryFn: ({ pageParam }) => api.call(alertEndpoints.list, { query: { cursor: pageParam } }),
    select: flattenPages<SafetyAlert>,
  });
}
