import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './RequestError';

const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // A query that is collected also leaves the stored cache, and with it the offline content.
        gcTime: 24 * 60 * 60_000,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // By default a mutation waits silently while offline; a form must fail and offer Retry.
      mutations: { networkMode: 'always' },
    },
  });
}
