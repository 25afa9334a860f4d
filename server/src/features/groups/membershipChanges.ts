import { MAX_GROUP_COUNT, type GroupRole, type MembershipState } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { leaveGroupEvents } from '../events/participantService';
import { withdrawNotifications } from '../notifications/notificationService';
import type { GroupMemberKey } from './groupAccess';
import { withdrawUnreadableNotifications } from './groupNotifications';

async function assertBelowGroupLimit(db: Knex, userId: string): Promise<void> {
  const groupIds = await db('group_members')
    .where({ userId, state: 'active' })
    .pluck<string[]>('groupId');
  if (groupIds.length >= MAX_GROUP_COUNT) {
    throw new ApiError('too_many_groups', `rider ${userId} is in ${MAX_GROUP_COUNT} groups`);
  }
}

export async function setMembershipState(
  { clock }: ServerContext,
  transaction: Knex,
  { groupId, userId }: GroupMemberKey,
  state: MembershipState,
  role: GroupRole = 'member',
): Promise<void> {
  await transaction('group_members')
    .insert({ groupId, userId, state, role, stateChangedAt: clock.now() })
    .onConflict(['groupId', 'userId'])
    .merge();
}

/** The one way into a group, and with it into the group's chat. */
export async function startMembership(
  context: ServerContext,
  transaction: Knex,
  member: GroupMemberKey,
  role: GroupRole = 'member',
): Promise<void> {
  await assertBelowGroupLimit(transaction, member.userId);
  await setMembershipState(context, transaction, member, 'active', role);
  // Earlier messages can be read, but are not unread.
  await transaction.raw(
    `insert into thread_members ("threadId", "userId", "readSequence", "lastMessageAt")
     select id, :userId, revision,
       (select "sentAt" from messages where "threadId" = threads.id order by sequence desc limit 1)
     from threads where "groupId" = :groupId
     on conflict do nothing`,
    { ...member },
  );
}

/** The one way out of a group, for a member who leaves, is removed or deletes their account. */
export async function endMembership(
  context: ServerContext,
  transaction: Knex,
  member: GroupMemberKey,
  reason: 'left' | 'removed',
): Promise<void> {
  const { groupId, userId } = member;
  if (reason === 'removed') await setMembershipState(context, transaction, member, 'removed');
  else await transaction('group_members').where({ groupId, userId }).delete();

  await leaveGroupEvents(context, transaction, member);
  await transaction('thread_members')
    .where({ userId })
    .whereIn('threadId', transaction('threads').where({ groupId }).select('id'))
    .delete();
  await withdrawNotifications(context, transaction, { refId: groupId, userId });
  await withdrawUnreadableNotifications(context, transaction, { groupId, userId });
}
