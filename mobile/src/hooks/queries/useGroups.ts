import { groupEndpoints, type GroupPostFilter, type ListedGroup, type Page } from '@kelok/core';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getAvailableData } from '@/api/getAvailableData';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { groupQueryKeys } from '@/lib/groups/groupQueryKeys';
import {
  applyPendingGroupChanges,
  listPendingGroups,
  type GroupDetail,
  type GroupItem,
} from '@/lib/groups/pendingGroups';

import { usePostList, type PostListState } from './usePostLists';

/** `groups` includes the writes that are still in the outbox. */
interface GroupListState {
  groups: GroupItem[];
  query: UseInfiniteQueryResult<ListedGroup[]>;
}

function useGroupList(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<ListedGroup>>,
  meta = { isTransient: false },
): GroupListState {
  const query = usePagedQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta,
  });
  const groups = applyPendingGroupChanges<GroupItem>(query.data ?? [], useOutboxEntries());
  return { groups, query };
}

/** Also lists the groups that have invited the rider, and those that they have asked to join. */
export function useOwnGroups(): GroupListState {
  const { api } = useAccountRuntime();
  const entries = useOutboxEntries();
  const { groups, query } = useGroupList(groupQueryKeys.own, () =>
    api.call(groupEndpoints.listOwn, {}),
  );
  const allGroups = applyPendingGroupChanges([...listPendingGroups(entries), ...groups], entries);
  return { groups: allGroups, query };
}

/** Empty `text` gives the largest groups. The previous results stay while the next ones load. */
export function useGroupSearch(text: string): GroupListState {
  const { api } = useAccountRuntime();
  return useGroupList(
    groupQueryKeys.search(text),
    (cursor) => api.call(groupEndpoints.search, { query: { text, cursor } }),
    { isTransient: text !== '' },
  );
}

export function useRiderGroups(userId: string): GroupListState {
  const { api } = useAccountRuntime();
  return useGroupList(groupQueryKeys.byRider(userId), (cursor) =>
    api.call(groupEndpoints.listByRider, { params: { userId }, query: { cursor } }),
  );
}

interface GroupState {
  group: GroupDetail | undefined;
  /** The group's creation is still in the outbox. */
  isUnsent: boolean;
  query: UseQueryResult;
}

export function useGroup(groupId: string): GroupState {
  const { api } = useAccountRuntime();
  const entries = useOutboxEntries();
  const unsentGroup = listPendingGroups(entries).find(({ id }) => id === groupId);
  const query = useQuery({
    queryKey: groupQueryKeys.group(groupId),
    queryFn: () => api.call(groupEndpoints.get, { params: { groupId } }),
    enabled: !unsentGroup,
    staleTime: 0,
  });
  const group = unsentGroup ?? getAvailableData(query);
  return {
    group: group && applyPendingGroupChanges([group], entries)[0],
    isUnsent: unsentGroup !== undefined,
    query,
  };
}

export function useGroupPosts(groupId: string, filter: GroupPostFilter): PostListState {
  const { api } = useAccountRuntime();
  return usePostList(
    groupQueryKeys.posts(groupId, filter),
    ({ cursor }) =>
      api.call(groupEndpoints.listPosts, { params: { groupId }, query: { cursor, filter } }),
    ({ group, draft }) => group?.id === groupId && (filter === 'all' || !!draft?.photos.length),
  );
}
