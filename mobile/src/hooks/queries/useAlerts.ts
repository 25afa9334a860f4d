import { alertEndpoints, type SafetyAlert } from '@kelok/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccountRuntime } from '@/hooks/useAccount';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { LocalAlert } from '@/lib/safety/localAlert';
import { safetyQueryKeys } from '@/lib/safety/safetyQueryKeys';

export function useOpenAlerts(): LocalAlert[] {
  return useStore(useAccountRuntime().safety.alerts.store).value;
}

export function useAlertHistoryQuery(): UseInfiniteQueryResult<SafetyAlert[]> {
  const { api } = useAccountRuntime();
  return usePagedQuery({
    queryKey: safetyQueryKeys.alerts,
    queryFn: ({ pageParam }) => api.call(alertEndpoints.list, { query: { cursor: pageParam } }),
  });
}
