import { randomUUID } from 'node:crypto';

import type { GroupFields, GroupRole, NewGroup } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { insertGroup } from '@kelok/server/features/groups/groupService';
import { startMembership } from '@kelok/server/features/groups/membershipChanges';

import type { Rider } from './users';

export interface TestGroup extends GroupFields {
  id: string;
  inviteCode: string;
  threadId: string;
}

export function addGroupMember(
  context: ServerContext,
  group: { id: string },
  rider: Rider,
  role: GroupRole = 'member',
): Promise<void> {
  return startMembership(context, context.db, { groupId: group.id, userId: rider.id }, role);
}

/** Creates a public group whose admin is `founder`, with `members` as its other active members. */
export async function createGroup(
  context: ServerContext,
  founder: Rider,
  { members = [], ...overrides }: Partial<NewGroup> & { members?: readonly Rider[] } = {},
): Promise<TestGroup> {
  const group: NewGroup = {
    id: randomUUID(),
    name: 'Sunday Riders',
    description: 'Easy pace, early start.',
    locationText: 'Bandung',
    visibility: 'public',
    coverId: null,
    ...overrides,
  };
  await insertGroup(context, founder.id, group);
  for (const member of members) await addGroupMember(context, group, member);
  const generatedFields = await context
    .db('groups')
    .join('threads', 'threads.groupId', 'groups.id')
    .where('groups.id', group.id)
    .first<Pick<TestGroup, 'inviteCode' | 'threadId'>>('inviteCode', 'threads.id as threadId');
  return { ...group, ...generatedFields };
}
