import type { ListedRider, Page, PageQuery } from '@kelok/core';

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

interface RiderListRequest extends PageQuery {
  viewerId: string;
  /** Whose list it is; the viewer's unless given. */
  ownerId?: string;
}

export async function listRelatedRiders(
  context: ServerContext,
  relationship: keyof typeof RELATIONSHIPS,
  { viewerId, ownerId = viewerId, ...pageQuery }: RiderListRequest,
): Promise<Page<ListedRider>> {
  if (ownerId !== viewerId) await assertRiderVisible(context.db, viewerId, ownerId);
  const { table, ownerColumn, riderColumn } = RELATIONSHIPS[relationship];
  const query = selectListedRiders(context.db, viewerId)
    .select('relationship.createdAt')
    .join({ relationship: table }, `relationship.${riderColumn}`, 'users.id')
    .where(`relationship.${ownerColumn}`, ownerId)
    .where(
      relationship === 'blocked' ? isActiveRider('users.id') : isVisibleRider(viewerId, 'users.id'),
    );
  const newestFirst: SortOrder<ListedRiderRow & { createdAt: Date }> = {
    columns: ['relationship.createdAt', `relationship.${riderColumn}`],
    direction: 'desc',
    valueType: 'timestamp',
    getCursorValues: (row) => [row.createdAt, row.id],
  };
  return serializeRiderPage(context, await fetchPage(query, newestFirst, pageQuery));
}
