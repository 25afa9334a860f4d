import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Fetches again after any request in flight, whose reply may predate the change. Cancelling that
 * request instead would let a stream of events keep a slow connection from ever loading.
 */
export async function refetchQuery(
  queryClient: QueryClient,
  { queryKey, state }: Query,
): Promise<void> {
  const joinOrStartFetch = (): Promise<void> =>
    queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false });
  if (state.fetchStatus !== 'idle') await joinOrStartFetch();
  await joinOrStartFetch();
}

export function refetchActiveQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey, type: 'active' })) {
    void refetchQuery(queryClient, query);
  }
}
