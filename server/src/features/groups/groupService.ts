import type { GroupUpdate, NewGroup } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { hasRows } from '../../db/hasRows';
import { insertOnce } from '../../db/insertOnce';
import { ApiError } from '../../http/ApiError';
import { hasOpenState } from '../events/eventQueries';
import { publishToParticipants } from '../events/participantQueries';
import { claimPhoto } from '../media/claimPhotos';
import { findOpenCase } from '../moderation/reportQueries';
import { generateInviteCode } from './generateInviteCode';
import { assertGroupAdmin, type GroupMemberKey } from './groupAccess';
import {
  withdrawAllGroupNotifications,
  withdrawUnreadableNotifications,
} from './groupNotifications';
import type { ListedGroupRow } from './groupQueries';
import { startMembership } from './membershipChanges';
import { runWithGroupLock } from './runWithGroupLock';

const TEXT_FIELDS = ['name', 'description', 'locationText'] as const;

/** New content ends a moderator's removal of the old, but not a review that is still open. */
async function recordContentChange(
  transaction: Knex,
  { groupId, userId }: GroupMemberKey,
): Promise<void> {
  const openCase = await findOpenCase(transaction, { targetType: 'group', targetId: groupId });
  await transaction('groups')
    .where({ id: groupId })
    .update({ editorId: userId, ...(!openCase && { hidden: false }) });
}

async function publishDeletion(
  context: ServerContext,
  transaction: Knex,
  groupId: string,
): Promise<void> {
  const userIds = await transaction('group_members')
    .where({ groupId })
    .whereNot({ state: 'removed' })
    .pluck<string[]>('userId');
  context.realtime.publish(transaction, userIds, { type: 'group_changed', groupId });

  const eventIds = await transaction('events')
    .where({ groupId })
    .where(hasOpenState)
    .pluck<string[]>('id');
  for (const eventId of eventIds) {
    await publishToParticipants(context, transaction, 'event_changed', eventId);
  }
}

/** Stores the group with its chat, and makes its founder the first admin. */
export async function insertGroup(
  context: ServerContext,
  ownerId: string,
  { coverId, ...fields }: NewGroup,
): Promise<void> {
  const group = {
    ...fields,
    ownerId,
    editorId: ownerId,
    cover: await claimPhoto(context, ownerId, coverId),
    inviteCode: await generateInviteCode(context.db),
    createdAt: context.clock.now(),
  };
  await context.db.transaction(async (transaction) => {
    if (!(await insertOnce(transaction, 'groups', group, 'ownerId'))) return;
    await transaction('threads').insert({ kind: 'group', groupId: group.id });
    await startMembership(context, transaction, { groupId: group.id, userId: ownerId }, 'admin');
  });
}

export function updateGroup(
  context: ServerContext,
  admin: GroupMemberKey,
  { coverId, ...fields }: GroupUpdate,
): Promise<void> {
  const { groupId, userId } = admin;
  return runWithGroupLock(context.db, groupId, async (transaction) => {
    await assertGroupAdmin(transaction, admin);
    const group = await transaction('groups')
      .where({ id: groupId })
      .first<Omit<ListedGroupRow, 'membership'>>();
    // Members wrote its posts for one another only.
    if (group.visibility === 'private' && fields.visibility === 'public') {
      throw new ApiError('group_stays_private', 'visibility cannot change from private to public');
    }
    // The current cover can be the upload of another admin.
    const cover =
      coverId === group.cover?.id
        ? group.cover
        : await claimPhoto({ ...context, db: transaction }, userId, coverId);
    await transaction('groups')
      .where({ id: groupId })
      .update({ ...fields, cover });
    if (cover?.id !== group.cover?.id || TEXT_FIELDS.some((name) => fields[name] !== group[name])) {
      await recordContentChange(transaction, admin);
    }
    if (fields.visibility !== group.visibility) {
      await withdrawUnreadableNotifications(context, transaction, { groupId });
    }
  });
}

/** Applies no access rule. The group's posts, chat and events go with it. */
export async function eraseGroup(
  context: ServerContext,
  transaction: Knex,
  groupId: string,
): Promise<void> {
  await publishDeletion(context, transaction, groupId);
  await withdrawAllGroupNotifications(context, transaction, groupId);
  await transaction('groups').where({ id: groupId }).delete();
}

export function deleteGroup(context: ServerContext, admin: GroupMemberKey): Promise<void> {
  return runWithGroupLock(context.db, admin.groupId, async (transaction) => {
    if (!(await hasRows(transaction('groups').where({ id: admin.groupId })))) return;
    await assertGroupAdmin(transaction, admin);
    await eraseGroup(context, transaction, admin.groupId);
  });
}
