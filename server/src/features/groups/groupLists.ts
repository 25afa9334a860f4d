import { MAX_GROUP_COUNT, type ListedGroup, type Page, type PageQuery } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { fetchPage, mapPage, type SortOrder } from '../../db/pagination';
import { filterBySearchText } from '../../db/textSearch';
import { isActiveMember } from '../visibility/groupVisibility';
import { assertRiderVisible } from '../visibility/riderVisibility';
import { buildListedGroupsQuery, type ListedGroupRow } from './groupQueries';
import { serializeGroup } from './groupSummaries';

/** Room for invitations and requests beside the groups of a rider who is at the limit. */
const MIN_PENDING_COUNT = 20;

const LARGEST_FIRST: SortOrder<ListedGroupRow> = {
  columns: ['groups.memberCount', 'groups.id'],
  direction: 'desc',
  valueType: 'int32',
  getCursorValues: (group) => [group.memberCount, group.id],
};

async function fetchGroupPage(
  context: ServerContext,
  query: Knex.QueryBuilder,
  pageQuery: PageQuery,
): Promise<Page<ListedGroup>> {
  const page = await fetchPage(query, LARGEST_FIRST, pageQuery);
  return mapPage(page, (row) => serializeGroup(context, row));
}

export function searchGroups(
  context: ServerContext,
  viewerId: string,
  { text, ...pageQuery }: PageQuery & { text: string },
): Promise<Page<ListedGroup>> {
  const query = buildListedGroupsQuery(context.db, viewerId)
    .where('groups.hidden', false)
    .modify(filterBySearchText, 'searchText', text);
  return fetchGroupPage(context, query, pageQuery);
}

export async function listRiderGroups(
  context: ServerContext,
  viewerId: string,
  riderId: string,
  pageQuery: PageQuery,
): Promise<Page<ListedGroup>> {
  await assertRiderVisible(context.db, viewerId, riderId);
  const query = buildListedGroupsQuery(context.db, viewerId);
  query.where(isActiveMember(riderId, 'groups.id'));
  if (viewerId !== riderId) query.where({ 'groups.visibility': 'public', 'groups.hidden': false });
  return fetchGroupPage(context, query, pageQuery);
}

export async function listOwnGroups(
  context: ServerContext,
  userId: string,
): Promise<Page<ListedGroup>> {
  const rows: ListedGroupRow[] = await buildListedGroupsQuery(context.db, userId)
    .join('group_members as own', 'own.groupId', 'groups.id')
    .where('own.userId', userId)
    .whereNot('own.state', 'removed')
    .orderByRaw(`own.state = 'active' desc, own."stateChangedAt" desc, groups.id`)
    .limit(MAX_GROUP_COUNT + MIN_PENDING_COUNT);
  return { items: rows.map((row) => serializeGroup(context, row)), nextCursor: null };
}
