import type { GroupPostFilter, MembershipState } from '@kelok/core';

import { feedQueryKeys } from '@/lib/feed/feedQueryKeys';

export const groupQueryKeys = {
  /** Every query under this key holds pages of `ListedGroup`. */
  lists: ['groups', 'list'],
  own: ['groups', 'list', 'own'],
  search: (text: string) => ['groups', 'list', 'search', text],
  byRider: (userId: string) => ['groups', 'list', 'rider', userId],
  byInviteCode: (code: string) => ['groups', 'inviteCode', code],
  group: (groupId: string) => ['groups', 'group', groupId],
  /** Every query under this key holds pages of `GroupRider`. */
  riders: (groupId: string) => ['groups', 'riders', groupId],
  members: (groupId: string, state: MembershipState) => ['groups', 'riders', groupId, state],
  invitees: (groupId: string, text: string) => ['groups', 'riders', groupId, 'search', text],
  // Under the feed's key, so that likes, edits and deletions reach these lists too.
  posts: (groupId: string, filter: GroupPostFilter) => [
    ...feedQueryKeys.lists,
    'group',
    groupId,
    filter,
  ],
};
