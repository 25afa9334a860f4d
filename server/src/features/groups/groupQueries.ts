import { buildEndpointPath, inviteCodeEndpoints, type Group, type ListedGroup } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../http/ApiError';
import { isActiveRider, isVisibleRider } from '../visibility/visibilityConditions';
import type { GroupMemberKey } from './groupAccess';
import { GROUP_SUMMARY_COLUMNS, serializeGroup, type GroupSummaryRow } from './groupSummaries';

export type ListedGroupRow = GroupSummaryRow & Pick<ListedGroup, 'description' | 'membership'>;

interface GroupRow extends ListedGroupRow {
  inviteCode: string;
  threadId: string;
  requestCount: number;
  hasOtherAdmin: boolean;
  hidden: boolean;
}

/** A select-list item named `membership` that gives a `GroupMembership` or null. */
export function selectMembership(
  db: Knex,
  groupId: string | Knex.Raw,
  userId: string | Knex.Raw,
): Knex.Raw {
  return db.raw(
    `(select json_build_object('role', selected.role, 'state', selected.state)
      from group_members selected where selected."groupId" = ? and selected."userId" = ?) as membership`,
    [groupId, userId],
  );
}

/** Gives `ListedGroupRow`s. */
export function buildListedGroupsQuery(db: Knex, viewerId: string): Knex.QueryBuilder {
  return db('groups')
    .select(GROUP_SUMMARY_COLUMNS)
    .select('groups.description', selectMembership(db, db.ref('groups.id'), viewerId));
}

/** A banned or deleted rider does not count as an admin. */
export function buildOtherAdminsQuery(
  db: Knex,
  { groupId, userId }: GroupMemberKey,
): Knex.QueryBuilder {
  return db('group_members')
    .where({ groupId, role: 'admin' })
    .whereNot({ userId })
    .where(isActiveRider('group_members.userId'));
}

export async function getGroup(context: ServerContext, viewer: GroupMemberKey): Promise<Group> {
  const { db, config } = context;
  const { groupId, userId } = viewer;
  const requestCount = db('group_members')
    .where({ groupId, state: 'requested' })
    .where(isVisibleRider(userId, 'group_members.userId'))
    .count();
  const row = await buildListedGroupsQuery(db, userId)
    .join('threads', 'threads.groupId', 'groups.id')
    .where('groups.id', groupId)
    .first<GroupRow | undefined>(
      'inviteCode',
      'groups.hidden',
      'threads.id as threadId',
      db.raw('?::int as "requestCount"', [requestCount]),
      db.raw('exists ? as "hasOtherAdmin"', [buildOtherAdminsQuery(db, viewer)]),
    );
  if (!row) throw createNotFoundError('group', groupId);

  const { inviteCode: code, hasOtherAdmin, ...group } = serializeGroup(context, row);
  const isMember = group.membership?.state === 'active';
  const isAdmin = group.membership?.role === 'admin';
  // The code of a private group bypasses approval.
  const canInvite = isAdmin || (isMember && group.visibility === 'public');
  const url = config.PUBLIC_URL + buildEndpointPath(inviteCodeEndpoints.openPage, { code });
  return {
    ...group,
    ...(group.hidden && !isMember && { description: '', coverUrl: null }),
    threadId: isMember ? group.threadId : null,
    invite: canInvite ? { code, url } : null,
    requestCount: isAdmin ? group.requestCount : 0,
    isLastAdmin: isAdmin && !hasOtherAdmin,
  };
}
