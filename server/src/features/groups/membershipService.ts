import {
  applyMemberAction,
  type GroupFields,
  type MemberAction,
  type MembershipState,
} from '@kelok/core';

import type { ServerContext } from '../../context';
import { hasRows } from '../../db/hasRows';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { assertRiderVisible } from '../visibility/riderVisibility';
import {
  assertGroupAdmin,
  createRemovedError,
  findMembership,
  type GroupMemberKey,
} from './groupAccess';
import { notifyAboutGroup } from './groupNotifications';
import { buildOtherAdminsQuery } from './groupQueries';
import { runWithGroupLock } from './runWithGroupLock';
import { transitionMembership } from './transitionMembership';

/** Without a code or an invitation, joining a private group is a request. */
export function joinGroup(
  context: ServerContext,
  rider: GroupMemberKey,
  { hasInviteCode = false } = {},
): Promise<void> {
  const { groupId, userId } = rider;
  return runWithGroupLock(context.db, groupId, async (transaction) => {
    const group = await transaction('groups')
      .where({ id: groupId })
      .first<Pick<GroupFields, 'visibility'> | undefined>('visibility');
    if (!group) throw createNotFoundError('group', groupId);
    const currentState = (await findMembership(transaction, rider))?.state;
    if (currentState === 'active') return;
    if (currentState === 'removed') throw createRemovedError(groupId);

    const isAdmitted = hasInviteCode || currentState === 'invited' || group.visibility === 'public';
    const state = isAdmitted ? 'active' : 'requested';
    await transitionMembership(context, transaction, rider, { state, role: 'member' });
    if (isAdmitted) return;
    await notifyAboutGroup(context, transaction, {
      type: 'group_request',
      groupId,
      actorId: userId,
      recipientIds: await buildOtherAdminsQuery(transaction, rider).pluck<string[]>('userId'),
    });
  });
}

/** Ends the rider's own membership if its state is one of `states`. */
export function deleteOwnMembership(
  context: ServerContext,
  rider: GroupMemberKey,
  states: readonly MembershipState[],
): Promise<void> {
  return runWithGroupLock(context.db, rider.groupId, async (transaction) => {
    const membership = await findMembership(transaction, rider);
    if (membership && states.includes(membership.state)) {
      await transitionMembership(context, transaction, rider, null);
    }
  });
}

export async function changeMember(
  context: ServerContext,
  adminId: string,
  rider: GroupMemberKey,
  action: MemberAction,
): Promise<void> {
  const { groupId, userId } = rider;
  if (action === 'remove' && userId === adminId) {
    throw new ApiError('forbidden', 'an admin cannot apply the action remove to their own account');
  }
  await runWithGroupLock(context.db, groupId, async (transaction) => {
    await assertGroupAdmin(transaction, { groupId, userId: adminId });
    const isKnownUser = await hasRows(transaction('users').where({ id: userId }));
    if (!isKnownUser) throw createNotFoundError('rider', userId);
    if (action === 'invite') await assertRiderVisible(transaction, adminId, userId);

    const current = (await findMembership(transaction, rider)) ?? null;
    const next = applyMemberAction(current, action);
    if (!(await transitionMembership(context, transaction, rider, next))) return;

    const event = { groupId, recipientIds: [userId] };
    if (next?.state === 'invited') {
      const type = 'group_invite';
      await notifyAboutGroup(context, transaction, { ...event, type, actorId: adminId });
    } else if (current?.state === 'requested' && next?.state === 'active') {
      const type = 'group_approved';
      await notifyAboutGroup(context, transaction, { ...event, type, actorId: null });
    }
  });
}
