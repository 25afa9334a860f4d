import type { GroupRider, MembershipState, Page, PageQuery } from '@kelok/core';

import type { ServerContext } from '../../context';
import { fetchPage, mapPage, type SortOrder } from '../../db/pagination';
import { buildRiderSearchQuery } from '../riders/riderSearch';
import { serializeRiderSummary, type RiderSummaryRow } from '../riders/riderSummaries';
import { isActiveRider, isVisibleRider } from '../visibility/visibilityConditions';
import {
  assertGroupAdmin,
  assertGroupReadable,
  findMembership,
  type GroupMemberKey,
} from './groupAccess';
import { selectMembership } from './groupQueries';

type GroupRiderRow = RiderSummaryRow & Pick<GroupRider, 'locationText' | 'membership'>;

const OLDEST_FIRST: SortOrder<GroupRiderRow & { stateChangedAt: Date }> = {
  columns: ['group_members.stateChangedAt', 'group_members.userId'],
  direction: 'asc',
  valueType: 'timestamp',
  getCursorValues: (row) => [row.stateChangedAt, row.id],
};

function serializeGroupRider(context: ServerContext, row: GroupRiderRow): GroupRider {
  const { locationText, membership } = row;
  return { ...serializeRiderSummary(context, row), locationText, membership };
}

export async function listMembers(
  context: ServerContext,
  viewer: GroupMemberKey,
  { state, ...pageQuery }: PageQuery & { state: MembershipState },
): Promise<Page<GroupRider>> {
  const { db } = context;
  await (state === 'active' ? assertGroupReadable(db, viewer) : assertGroupAdmin(db, viewer));
  const isAdmin = (await findMembership(db, viewer))?.role === 'admin';
  // Otherwise a member could avoid removal by blocking the admins.
  const ignoresBlocks = isAdmin && state !== 'requested';

  const query = db('group_members')
    .join('users', 'users.id', 'group_members.userId')
    .where({ groupId: viewer.groupId, state })
    .where(ignoresBlocks ? isActiveRider('users.id') : isVisibleRider(viewer.userId, 'users.id'))
    .select('users.id', 'username', 'avatar', 'locationText', 'stateChangedAt')
    .select(selectMembership(db, viewer.groupId, db.ref('users.id')));
  const page = await fetchPage(query, OLDEST_FIRST, pageQuery);
  return mapPage(page, (row) => serializeGroupRider(context, row));
}

export async function searchInvitees(
  context: ServerContext,
  admin: GroupMemberKey,
  text: string,
): Promise<Page<GroupRider>> {
  const { db } = context;
  await assertGroupAdmin(db, admin);
  const rows: GroupRiderRow[] = await buildRiderSearchQuery(db, admin.userId, text).select(
    selectMembership(db, admin.groupId, db.ref('users.id')),
  );
  return { items: rows.map((row) => serializeGroupRider(context, row)), nextCursor: null };
}
