import { useQuery } from '@tanstack/react-query';

import { useAccountRuntime } from './useAccount';

/** Returns the URI of one of the account's files, for a native view. */
export function useFileUri(path: string): string | undefined {
  const { files } = useAccountRuntime();
  return useQuery({
    queryKey: ['fileUri', path],
    queryFn: () => files.getUri(path),
    networkMode: 'always',
    staleTime: Infinity,
    meta: { isTransient: true },
  }).data;
}
