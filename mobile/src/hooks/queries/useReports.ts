import type { ReportReason, ReportTarget } from '@kelok/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAccountRuntime } from '@/hooks/useAccount';
import { createReportOperation } from '@/lib/moderation/moderationOperations';

export function useReportMutation(
  target: ReportTarget,
): UseMutationResult<void, Error, ReportReason> {
  const { outbox } = useAccountRuntime();
  return useMutation({
    mutationFn(reason) {
      const id = randomUUID();
      return outbox.enqueue(createReportOperation, id, { ...target, id, reason });
    },
  });
}
