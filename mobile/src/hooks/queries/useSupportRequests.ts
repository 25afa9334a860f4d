import type { SupportRequest } from '@kelok/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { useAccountRuntime } from '@/hooks/useAccount';
import { createSupportRequestOperation } from '@/lib/support/supportOperations';

import { version } from '../../../package.json';

type SupportFields = Pick<SupportRequest, 'topic' | 'message'>;

export function useSupportRequestMutation(): UseMutationResult<void, Error, SupportFields> {
  const { outbox } = useAccountRuntime();
  return useMutation({
    mutationFn(fields) {
      const id = randomUUID();
      const clientDescription = `Kelok ${version} on ${Platform.OS} ${Platform.Version}`;
      return outbox.enqueue(createSupportRequestOperation, id, {
        ...fields,
        id,
        clientDescription,
      });
    },
  });
}
