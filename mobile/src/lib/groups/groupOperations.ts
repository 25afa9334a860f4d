import {
  applyMemberAction,
  groupEndpoints,
  groupFieldsSchema,
  membershipEndpoints,
  type GroupRider,
  type MemberAction,
} from '@kelok/core';
import { z } from 'zod';

import { updateCachedPages } from '@/api/pagedQueries';
import { hasErrorCode } from '@/api/RequestError';
import { refreshFeedQueries, removeCachedPost } from '@/lib/feed/postCache';
import { photoSchema } from '@/lib/media/photo';
import { discardPhotos, sendWithPhotos } from '@/lib/media/sendWithPhotos';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

import { cacheGroup, refreshMemberQueries, removeCachedGroup } from './groupCache';
import { groupQueryKeys } from './groupQueryKeys';

/** `photos` holds the cover, if there is one. */
export const groupDraftSchema = groupFieldsSchema.extend({ photos: z.array(photoSchema) });
export type GroupDraft = z.infer<typeof groupDraftSchema>;

interface GroupPayload {
  groupId: string;
  draft: GroupDraft;
}

export const createGroupOperation: OutboxOperation<GroupPayload> = {
  type: 'group.create',
  async send({ groupId, draft: { photos, ...fields } }, context) {
    const group = await sendWithPhotos(context, photos, ([coverId = null]) =>
      context.api.call(groupEndpoints.create, { body: { ...fields, id: groupId, coverId } }),
    );
    cacheGroup(context.queryClient, group);
  },
  discard: ({ draft }, context) => discardPhotos(context, draft.photos),
};

export const updateGroupOperation: OutboxOperation<GroupPayload> = {
  type: 'group.update',
  async send({ groupId, draft: { photos, ...fields } }, context) {
    const group = await sendWithPhotos(context, photos, ([coverId = null]) =>
      context.api.call(groupEndpoints.update, {
        params: { groupId },
        body: { ...fields, coverId },
      }),
    );
    cacheGroup(context.queryClient, group);
  },
  discard: ({ draft }, context) => discardPhotos(context, draft.photos),
};

export const deleteGroupOperation: OutboxOperation<{ groupId: string }> = {
  type: 'group.delete',
  async send({ groupId }, { api, queryClient }) {
    await api.call(groupEndpoints.delete, { params: { groupId } });
    removeCachedGroup(queryClient, groupId);
  },
};

export const changeMembershipOperation: OutboxOperation<{
  groupId: string;
  action: 'join' | 'withdraw' | 'leave';
}> = {
  type: 'group.changeMembership',
  async send({ groupId, action }, { api, queryClient }) {
    try {
      cacheGroup(queryClient, await api.call(membershipEndpoints[action], { params: { groupId } }));
    } catch (error) {
      // A deleted group has no screen on which to offer Retry.
      if (!hasErrorCode(error, 'not_found')) throw error;
      removeCachedGroup(queryClient, groupId);
    }
  },
};

export const changeMemberOperation: OutboxOperation<{
  groupId: string;
  userId: string;
  action: MemberAction;
}> = {
  type: 'group.changeMember',
  async send({ action, ...params }, { api, queryClient }) {
    await api.call(membershipEndpoints.changeMember, { params, body: { action } });
    updateCachedPages<GroupRider>(queryClient, groupQueryKeys.riders(params.groupId), (riders) =>
      riders.map((rider) =>
        rider.id === params.userId
          ? { ...rider, membership: applyMemberAction(rider.membership, action) }
          : rider,
      ),
    );
    refreshMemberQueries(queryClient, params.groupId);
  },
};

export const removeGroupPostOperation: OutboxOperation<{ groupId: string; postId: string }> = {
  type: 'group.removePost',
  async send(params, { api, queryClient }) {
    await api.call(groupEndpoints.removePost, { params });
    removeCachedPost(queryClient, params.postId);
    refreshFeedQueries(queryClient);
  },
};

export const groupOperations = [
  createGroupOperation,
  updateGroupOperation,
  deleteGroupOperation,
  changeMembershipOperation,
  changeMemberOperation,
  removeGroupPostOperation,
];
