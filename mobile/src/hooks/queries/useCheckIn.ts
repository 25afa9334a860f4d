import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import {
  getCheckInStatus,
  type CheckInStatus,
  type LocalCheckIn,
} from '@/lib/checkIn/localCheckIn';
import type { LocalLink } from '@/lib/checkIn/TrackingLinkManager';

const STATUS_INTERVAL_MS = 10_000;

export interface CurrentCheckIn extends LocalCheckIn {
  status: CheckInStatus;
}

export function useCheckIn(): CurrentCheckIn | null {
  const { value } = useStore(useAccountRuntime().tracking.checkIn.store);
  const nowMs = useNow(STATUS_INTERVAL_MS);
  return value && { ...value, status: getCheckInStatus(value, nowMs) };
}

export function useTrackingLink(): LocalLink | null {
  return useStore(useAccountRuntime().tracking.link.store).value;
}

/** Loads what other phones changed, and each contact's result once the rider is overdue. */
export function useTrackingSync(): void {
  const { tracking } = useAccountRuntime();
  const isOverdue = useCheckIn()?.status === 'overdue';
  useQuery({
    queryKey: ['tracking', { isOverdue }],
    meta: { isTransient: true },
    refetchInterval: isOverdue && STATUS_INTERVAL_MS,
    queryFn: ({ signal }) => tracking.loadServerState(signal).then(() => null),
  });
}

export function useShareLinkMutation(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { tracking, services } = useAccountRuntime();
  return useMutation({
    async mutationFn() {
      const url = tracking.link.getValue()?.url ?? (await tracking.link.createLink());
      await services.shareSheet.shareText(`${t('checkIn.link.shareText')}\n${url}`);
    },
  });
}
