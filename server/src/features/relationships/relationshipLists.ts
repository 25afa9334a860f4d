import type { ListedRider, Page, PageQuery } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { fetchPage, type SortOrder } from '../../db/pagination';
import {
  selectListedRiders,
  serializeRiderPage,
  type ListedRiderRow,
} from '../riders/listedRiders';
import { assertRiderVisible } from '../visibility/riderVisibility';
import { isActiveRider, isVisibleRider } from '../visibility/visibilityConditions';

const RELATIONSHIPS = {
  followers: { table: 'follows', ownerColumn: 'followeeId', riderColumn: 'followerId' },
  following: { table: 'follows', ownerColumn: 'followerId', riderColumn: 'followeeId' },
  requests: { table: 'follow_requests', ownerColumn: 'followeeId', riderColumn: 'followerId' },
  blocked: { table: 'blocks', ownerColumn: 'blockerId', riderColumn: 'blockedId' },
};
export type Relationship = keyof typeof RELATIONSHIPS;

const NEWEST_FIRST: SortOrder<ListedRiderRow & { createdAt: Date }> = {
  columns: ['related.createdAt', 'related.riderId'],
  direction: 'desc',
  valueType: 'timestamp',
  getCursorValues: (row) => [row.createdAt, row.id],
};

/** The rows of `ownerId`'s list that the viewer may see. A list and its count share it. */
export function buildRelationshipQuery(
  db: Knex,
  relationship: Relationship,
  { viewerId, ownerId }: { viewerId: string; ownerId: string },
): Knex.QueryBuilder {
  const { table, ownerColumn, riderColumn } = RELATIONSHIPS[relationship];
  const rider = `${table}.${riderColumn}`;
  return db(table)
    .where(ownerColumn, ownerId)
    .where(relationship === 'blocked' ? isActiveRider(rider) : isVisibleRider(viewerId, rider));
}

/** The list is the viewer's own unless `ownerId` is given. */
export async function listRelatedRiders(
  context: ServerContext,
  relationship: Relationship,
  {
    viewerId,
    ownerId = viewerId,
    ...pageQuery
  }: PageQuery & { viewerId: string; ownerId?: string },
): Promise<Page<ListedRider>> {
  const { db } = context;
  if (ownerId !== viewerId) await assertRiderVisible(db, viewerId, ownerId);
  const related = buildRelationshipQuery(db, relationship, { viewerId, ownerId }).select(
    'createdAt',
    {
      riderId: RELATIONSHIPS[relationship].riderColumn,
    },
  );
  const query = selectListedRiders(db, viewerId)
    .join(related.as('related'), 'related.riderId', 'users.id')
    .select('related.createdAt');
  return serializeRiderPage(context, await fetchPage(query, NEWEST_FIRST, pageQuery));
}
