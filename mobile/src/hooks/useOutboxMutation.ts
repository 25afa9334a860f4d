import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

import { useAccountRuntime } from './useAccount';
import { useErrorToast } from './useErrorText';

/** Stores a write in the outbox, and shows a toast if the phone cannot store it. */
export function useOutboxMutation<Payload>(
  operation: OutboxOperation<Payload>,
  resourceId: string,
): UseMutationResult<void, Error, Payload> {
  const { outbox } = useAccountRuntime();
  const showError = useErrorToast();
  return useMutation<void, Error, Payload>({
    mutationFn: (payload) => outbox.enqueue(operation, resourceId, payload),
    onError: showError,
  });
}
