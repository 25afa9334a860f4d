import type { Privacy } from '@kelok/core';
import type { Knex } from 'knex';

/**
 * An argument for `where`, `orWhere` or `whereNot`:
 * `db('posts').where(isVisibleContent(viewer.id, 'posts.authorId', 'posts.hidden'))`.
 * Every column parameter must be qualified with its table, because the conditions are subqueries.
 */
export type Condition = (query: Knex.QueryBuilder) => void;

/** A user id, or `db.ref('table.column')` when each row has its own viewer, as recipients do. */
type ViewerId = string | Knex.Raw;

/** The rider has a username, and is neither banned nor deleted. */
export function isActiveRider(riderColumn: string): Condition {
  // The predicate repeats that of users_inactive_index, which stays small.
  return (query) =>
    query.whereRaw(
      `not exists (select from users inactive where inactive.id = ?? and
        (inactive.status = 'banned' or inactive."deletedAt" is not null or inactive.username is null))`,
      [riderColumn],
    );
}

/** The rider is active, and neither of the two has blocked the other. */
export function isVisibleRider(viewerId: ViewerId, riderColumn: string): Condition {
  // One hashed set of the viewer's blocks. As two joins, they take longer to plan than a page to read.
  return (query) =>
    query.modify(isActiveRider(riderColumn)).whereRaw(
      `?? in (select outgoing."blockedId" from blocks outgoing where outgoing."blockerId" = ?
        union all select incoming."blockerId" from blocks incoming where incoming."blockedId" = ?) is not true`,
      [riderColumn, viewerId, viewerId],
    );
}

/** The author is visible, and hidden content is visible to its author only. */
export function isVisibleContent(
  viewerId: ViewerId,
  authorColumn: string,
  hiddenColumn: string,
): Condition {
  return (query) =>
    query
      .modify(isVisibleRider(viewerId, authorColumn))
      .whereRaw('(not ?? or ?? = ?)', [hiddenColumn, authorColumn, viewerId]);
}

/** The viewer follows the rider. A pending request is not a follow. */
export function isFollowedBy(viewerId: ViewerId, riderColumn: string): Condition {
  return (query) =>
    query.whereRaw(
      'exists (select from follows follow where follow."followerId" = ? and follow."followeeId" = ??)',
      [viewerId, riderColumn],
    );
}

function hasPrivacySetting<Name extends 'ridesVisibility' | 'messagesFrom'>(
  riderColumn: string,
  name: Name,
  value: Privacy[Name],
): Condition {
  // A scalar subquery, because the planner has no statistics with which to join on a JSON field.
  return (query) =>
    query.whereRaw('(select owner.privacy ->> ? from users owner where owner.id = ??) = ?', [
      name,
      riderColumn,
      value,
    ]);
}

/** The rider is visible, and their `messagesFrom` setting includes the sender. */
export function acceptsMessagesFrom(senderId: ViewerId, riderColumn: string): Condition {
  return (query) =>
    query
      .where(isVisibleRider(senderId, riderColumn))
      .where((audience) =>
        audience
          .whereNot(hasPrivacySetting(riderColumn, 'messagesFrom', 'followers'))
          .orWhere(isFollowedBy(senderId, riderColumn)),
      );
}

/** The viewer owns the ride, or the stricter of its visibility and `ridesVisibility` includes them. */
export function isVisibleRide(viewerId: ViewerId): Condition {
  const ownerColumn = 'rides.userId';

  const isPublic: Condition = (query) =>
    query
      .where('rides.visibility', 'public')
      .where(hasPrivacySetting(ownerColumn, 'ridesVisibility', 'public'));
  const isSharedWithViewer: Condition = (query) =>
    query
      .whereNot('rides.visibility', 'private')
      .whereNot(hasPrivacySetting(ownerColumn, 'ridesVisibility', 'private'))
      .where(isVisibleRider(viewerId, ownerColumn))
      .where((audience) => audience.where(isPublic).orWhere(isFollowedBy(viewerId, ownerColumn)));
  return (query) => query.where(ownerColumn, viewerId).orWhere(isSharedWithViewer);
}
