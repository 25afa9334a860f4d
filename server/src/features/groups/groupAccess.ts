import type { GroupMembership } from '@kelok/core';
import type { Knex } from 'knex';

import { hasRows } from '../../db/hasRows';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { isReadableGroup } from '../visibility/groupVisibility';

export interface GroupMemberKey {
  groupId: string;
  userId: string;
}

export function createRemovedError(groupId: string): ApiError {
  return new ApiError('removed_from_group', `the rider was removed from group ${groupId}`);
}

export async function findMembership(
  db: Knex,
  { groupId, userId }: GroupMemberKey,
): Promise<GroupMembership | undefined> {
  return db('group_members').where({ groupId, userId }).first<GroupMembership>('role', 'state');
}

export async function assertActiveMember(db: Knex, member: GroupMemberKey): Promise<void> {
  const membership = await findMembership(db, member);
  if (membership?.state !== 'active') {
    throw new ApiError('not_group_member', `the rider is not active in group ${member.groupId}`);
  }
}

export async function assertGroupAdmin(db: Knex, member: GroupMemberKey): Promise<void> {
  const membership = await findMembership(db, member);
  if (membership?.role !== 'admin') {
    throw new ApiError('not_group_admin', `the rider is not an admin of group ${member.groupId}`);
  }
}

/** Throws `not_found` unless the group is public or the rider is an active member. */
export async function assertGroupReadable(
  db: Knex,
  { groupId, userId }: GroupMemberKey,
): Promise<void> {
  const isReadable = await hasRows(
    db('groups').where({ id: groupId }).where(isReadableGroup(userId, 'groups.id')),
  );
  if (!isReadable) throw createNotFoundError('group', groupId);
}

/** A removed member can still read a public group, but can add no text to its posts. */
export async function assertNotRemovedFromPostGroup(
  db: Knex,
  userId: string,
  postId: string,
): Promise<void> {
  const [groupId] = await db('group_members')
    .where({ userId, state: 'removed' })
    .whereIn('groupId', db('posts').where({ id: postId }).select('groupId'))
    .pluck<string[]>('groupId');
  if (groupId) throw createRemovedError(groupId);
}
