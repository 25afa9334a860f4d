import type { GroupMembership, GroupRole } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { withdrawNotifications } from '../notifications/notificationService';
import { findMembership, type GroupMemberKey } from './groupAccess';
import { notifyAboutGroup, withdrawPendingNotifications } from './groupNotifications';
import { buildOtherAdminsQuery } from './groupQueries';
import { endMembership, setMembershipState, startMembership } from './membershipChanges';

/** Leaves `stateChangedAt` alone, because it orders members by how long they have belonged. */
async function changeRole(
  context: ServerContext,
  transaction: Knex,
  { groupId, userId }: GroupMemberKey,
  role: GroupRole,
): Promise<void> {
  await transaction('group_members').where({ groupId, userId }).update({ role });
  if (role === 'member') {
    return withdrawNotifications(context, transaction, { refId: groupId, userId });
  }
  await notifyAboutGroup(context, transaction, {
    type: 'group_promoted',
    groupId,
    actorId: null,
    recipientIds: [userId],
  });
}

/**
 * Gives the rider the membership `next`, with all that follows from it. Returns false when they
 * already had it. The caller holds the group's lock.
 */
export async function transitionMembership(
  context: ServerContext,
  transaction: Knex,
  rider: GroupMemberKey,
  next: GroupMembership | null,
): Promise<boolean> {
  const { groupId, userId } = rider;
  const current = await findMembership(transaction, rider);
  if (current?.state === next?.state && current?.role === next?.role) return false;

  const adminIds = await buildOtherAdminsQuery(transaction, rider).pluck<string[]>('userId');
  if (current?.role === 'admin' && adminIds.length === 0) {
    throw new ApiError('last_group_admin', `rider ${userId} is the last admin of group ${groupId}`);
  }

  if (current?.state === 'active' && next?.state === 'active') {
    await changeRole(context, transaction, rider, next.role);
  } else if (current?.state === 'active') {
    await endMembership(context, transaction, rider, next ? 'removed' : 'left');
  } else if (next?.state === 'active') {
    await startMembership(context, transaction, rider);
  } else if (next) {
    await setMembershipState(context, transaction, rider, next.state);
  } else {
    await transaction('group_members').where({ groupId, userId }).delete();
  }
  await withdrawPendingNotifications(context, transaction, rider);
  context.realtime.publish(transaction, [userId], { type: 'group_changed', groupId });
  context.realtime.publish(transaction, adminIds, { type: 'group_members_changed', groupId });
  return true;
}
