import type { Group, ListedGroup } from '@kelok/core';
import type { QueryClient } from '@tanstack/react-query';

import { removeCachedItem, replaceCachedItem, updateCachedPages } from '@/api/pagedQueries';
import { notificationQueryKeys } from '@/lib/notifications/notificationQueryKeys';
import type { RealtimeClient } from '@/lib/realtime/RealtimeClient';

import { groupQueryKeys } from './groupQueryKeys';

/** A group and a membership also show in the feed, the chats, events and notifications. */
function refreshAllQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries();
}

/** Writes to the cache directly, so that the result stays on screen if the signal drops again. */
export function cacheGroup(queryClient: QueryClient, group: Group): void {
  queryClient.setQueryData(groupQueryKeys.group(group.id), group);
  replaceCachedItem(queryClient, groupQueryKeys.lists, group);
  updateCachedPages<ListedGroup>(queryClient, groupQueryKeys.own, (groups) => {
    if (!group.membership) return groups.filter(({ id }) => id !== group.id);
    return groups.some(({ id }) => id === group.id) ? groups : [group, ...groups];
  });
  refreshAllQueries(queryClient);
}

export function removeCachedGroup(queryClient: QueryClient, groupId: string): void {
  removeCachedItem(queryClient, groupQueryKeys.lists, groupId);
  refreshAllQueries(queryClient);
}

export function refreshMemberQueries(queryClient: QueryClient, groupId: string): void {
  const { group, riders, lists } = groupQueryKeys;
  for (const queryKey of [group(groupId), riders(groupId), lists, notificationQueryKeys.all]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function subscribeToGroupEvents(realtime: RealtimeClient, queryClient: QueryClient): void {
  realtime.subscribe('group_changed', () => refreshAllQueries(queryClient));
  realtime.subscribe('group_members_changed', ({ groupId }) =>
    refreshMemberQueries(queryClient, groupId),
  );
}
