import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useErrorToast } from './useErrorText';

/** Returns a list's refresh props. `onRefresh` reloads whatever else the list shows. */
export function usePullToRefresh(
  query: Pick<UseQueryResult, 'isPaused' | 'refetch'>,
  onRefresh?: () => void,
): { refreshing: boolean; onRefresh: () => void } {
  const showError = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    onRefresh?.();
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showError(error);
  }

  return { refreshing: isRefreshing && !query.isPaused, onRefresh: refreshList };
}
