import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { revokeAppleTokens } from '../auth/appleTokens';
import { releaseReservation } from '../chat/offerService';
import { leaveAllGroups } from '../groups/adminSuccession';
import { withdrawNotificationsWhere } from '../notifications/notificationService';
import { isActiveRider } from '../visibility/visibilityConditions';

/** Their rows send texts, reveal a position or count on other riders' content. */
const IMMEDIATELY_DELETED_TABLES = [
  'emergency_contacts',
  'check_ins',
  'safety_alerts',
  'tracking_links',
  'tracked_rides',
  'likes',
];

function selectThreadIds(db: Knex, userId: string): Knex.QueryBuilder {
  return db('thread_members').where({ userId }).select('threadId');
}

async function releaseHeldReservations(
  context: ServerContext,
  transaction: Knex,
  buyerId: string,
): Promise<void> {
  const listings = await transaction('listings')
    .join('threads', 'threads.listingId', 'listings.id')
    .join('messages', 'messages.threadId', 'threads.id')
    .whereIn('threads.id', selectThreadIds(transaction, buyerId))
    .whereRaw(`messages.offer is not null and messages.offer ->> 'state' = 'accepted'`)
    .where('listings.state', 'reserved')
    .whereNot('listings.sellerId', buyerId)
    .select<{ id: string; sellerId: string }[]>('listings.id', 'listings.sellerId');
  for (const { id, sellerId } of listings) {
    await releaseReservation({ ...context, db: transaction }, sellerId, id);
  }
}

async function publishThreadChanges(
  { realtime }: ServerContext,
  transaction: Knex,
  userId: string,
): Promise<void> {
  const peers = await transaction('thread_members')
    .join('threads', 'threads.id', 'thread_members.threadId')
    .whereIn('threadId', selectThreadIds(transaction, userId))
    .whereNot({ kind: 'group' })
    .whereNot({ userId })
    .select<{ threadId: string; peerId: string }[]>('threadId', 'userId as peerId');
  for (const { threadId, peerId } of peers) {
    realtime.publish(transaction, [peerId], { type: 'thread_changed', threadId });
  }
}

/** A group outlives the rider, so an open case about it passes to the admin who now answers for it. */
async function reassignGroupCases(transaction: Knex, authorId: string): Promise<void> {
  const firstAdminId = transaction('group_members')
    .where({ groupId: transaction.ref('report_cases.targetId'), role: 'admin' })
    .where(isActiveRider('group_members.userId'))
    .orderBy('stateChangedAt')
    .limit(1)
    .select('userId');
  await transaction('report_cases')
    .where({ authorId, targetType: 'group', state: 'open' })
    .whereExists(firstAdminId)
    .update({ authorId: firstAdminId });
}

/** Removes the effects of a deleted rider that the visibility conditions do not hide. Repeatable. */
export async function detachRider(
  context: ServerContext,
  transaction: Knex.Transaction,
  userId: string,
): Promise<void> {
  for (const tableName of IMMEDIATELY_DELETED_TABLES) {
    await transaction(tableName).where({ userId }).delete();
  }
  await revokeAppleTokens(context, transaction, userId);
  await releaseHeldReservations(context, transaction, userId);
  await publishThreadChanges(context, transaction, userId);
  await leaveAllGroups(context, transaction, userId);
  await reassignGroupCases(transaction, userId);
  // These come from third riders, as for a mention in a comment under one of the posts.
  await withdrawNotificationsWhere(context, transaction, (query) =>
    query.whereIn('refId', transaction('posts').where({ authorId: userId }).select('id')),
  );
}
