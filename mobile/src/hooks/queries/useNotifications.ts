import {
  NOTIFICATION_TYPES,
  notificationEndpoints,
  type NotificationPreferences,
  type RiderNotification,
} from '@kelok/core';
import {
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { useOutboxMutation } from '@/hooks/useOutboxMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { logError } from '@/lib/logError';
import {
  markNotificationsReadOperation,
  updatePreferencesOperation,
} from '@/lib/notifications/notificationOperations';
import { notificationQueryKeys } from '@/lib/notifications/notificationQueryKeys';
import { selectEntries } from '@/lib/outbox/outboxEntry';

const READ_STATE_RESOURCE_ID = 'notification-read-state';
const PREFERENCES_RESOURCE_ID = 'notification-preferences';

/** Fetches again each time the screen gains focus. */
export function useNotificationList(): {
  notifications: RiderNotification[];
  query: UseInfiniteQueryResult;
} {
  const { api } = useAccountRuntime();
  const query = usePagedQuery({
    queryKey: notificationQueryKeys.list,
    queryFn: ({ pageParam }) =>
      api.call(notificationEndpoints.list, { query: { cursor: pageParam } }),
    staleTime: 0,
  });
  const { data = [], refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  useMarkAsReadWhileVisible(data.find(({ read }) => !read)?.createdAt);
  // A newer server can send types that this release has no text for.
  return { notifications: data.filter(({ type }) => NOTIFICATION_TYPES.includes(type)), query };
}

function useMarkAsReadWhileVisible(until: string | undefined): void {
  const { outbox, queryClient, services } = useAccountRuntime();
  const isForeground = useStore(services.status, (status) => status.isForeground);
  useFocusEffect(
    useCallback(() => {
      if (!until || !isForeground) return;
      queryClient.setQueryData(notificationQueryKeys.unreadCount, { unreadCount: 0 });
      outbox
        .enqueueReplacement(markNotificationsReadOperation, READ_STATE_RESOURCE_ID, { until })
        .catch((error: unknown) => logError('cannot store the read state', error));
    }, [outbox, queryClient, until, isForeground]),
  );
}

export function useUnreadNotificationCount(): number {
  const { api } = useAccountRuntime();
  const { data } = useQuery({
    queryKey: notificationQueryKeys.unreadCount,
    queryFn: () => api.call(notificationEndpoints.countUnread, {}),
    refetchOnWindowFocus: 'always',
  });
  return data?.unreadCount ?? 0;
}

/** `preferences` includes the changes that are still in the outbox, unless they were refused. */
export function useNotificationPreferences(): {
  preferences: NotificationPreferences | undefined;
  query: UseQueryResult;
} {
  const { api } = useAccountRuntime();
  const pendingChanges = selectEntries(useOutboxEntries(), updatePreferencesOperation)
    .filter(({ failure }) => !failure)
    .map(({ payload }) => payload);
  const query = useQuery({
    queryKey: notificationQueryKeys.preferences,
    queryFn: () => api.call(notificationEndpoints.getPreferences, {}),
  });
  const preferences =
    query.data &&
    pendingChanges.reduce<NotificationPreferences>(
      (merged, changes) => ({ ...merged, ...changes }),
      query.data,
    );
  return { preferences, query };
}

export function useUpdatePreferencesMutation(): UseMutationResult<
  void,
  Error,
  Partial<NotificationPreferences>
> {
  return useOutboxMutation(updatePreferencesOperation, PREFERENCES_RESOURCE_ID);
}
