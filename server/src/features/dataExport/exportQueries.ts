import type { Knex } from 'knex';

import { buildMemberThreadsQuery } from '../chat/memberQueries';
import { buildVisibleNotificationsQuery } from '../notifications/notificationQueries';
import {
  isActiveRider,
  isVisibleContent,
  isVisibleRider,
  type Condition,
} from '../visibility/visibilityConditions';

type ExportQuery = (db: Knex, userId: string) => Knex.QueryBuilder;

function selectUsername(db: Knex, riderColumn: string, alias: string): Knex.Raw {
  return db.raw('(select username from users named where named.id = ??) as ??', [
    riderColumn,
    alias,
  ]);
}

/** The visibility conditions hide a banned rider even from themselves. */
function isOwnerOr(userId: string, riderColumn: string, isVisible: Condition): Condition {
  return (query) => query.where(riderColumn, userId).orWhere(isVisible);
}

function selectFollows(db: Knex, tableName: string, userId: string): Knex.QueryBuilder {
  return db({ pair: tableName })
    .where((pair) => pair.where({ followerId: userId }).orWhere({ followeeId: userId }))
    .where(isOwnerOr(userId, 'pair.followerId', isVisibleRider(userId, 'pair.followerId')))
    .where(isOwnerOr(userId, 'pair.followeeId', isVisibleRider(userId, 'pair.followeeId')))
    .select(selectUsername(db, 'pair.followerId', 'follower'))
    .select(selectUsername(db, 'pair.followeeId', 'followee'), 'createdAt');
}

function selectServiceRows(db: Knex, tableName: string, userId: string): Knex.QueryBuilder {
  return db(tableName)
    .whereIn('motorcycleId', db('motorcycles').where({ userId }).select('id'))
    .select('motorcycleId', 'kind', 'description', db.raw('date::text'), 'odometerKm');
}

/** The rider's own messages, and those that they can read in their one-to-one threads. */
function selectMessages(db: Knex, userId: string): Knex.QueryBuilder {
  const pairThreadIds = buildMemberThreadsQuery(db, userId)
    .whereNot('threads.kind', 'group')
    .select('threads.id');
  const messageIds = db('messages')
    .where({ senderId: userId })
    .select('id')
    .union(db('messages').whereIn('threadId', pairThreadIds).select('id'));
  const isReadable = isVisibleContent(userId, 'messages.senderId', 'messages.hidden');
  return db('messages')
    .whereIn('id', messageIds)
    .where(isOwnerOr(userId, 'messages.senderId', isReadable))
    .select('threadId', selectUsername(db, 'messages.senderId', 'sender'))
    .select('body', 'photo', 'offer', 'sentAt')
    .orderBy(['threadId', 'sequence']);
}

/**
 * The archive's JSON files, by table name. Each query names its columns, so that a secret in a new
 * column is not exported by default.
 */
export const EXPORT_QUERIES: Record<string, ExportQuery> = {
  users: (db, id) =>
    db('users')
      .where({ id })
      .select('id', 'authId', 'email', 'username', 'usernameChangedAt', db.raw('"birthDate"::text'))
      .select('bio', 'locationText', 'avatar', 'language', 'privacy', 'notifPrefs', 'role')
      .select('status', 'suspendedUntil', 'legalAcceptedAt', 'createdAt'),
  sessions: (db, userId) => db('sessions').where({ userId }).select('createdAt'),
  achievements: (db, userId) => db('achievements').where({ userId }).select('code', 'earnedAt'),
  follows: (db, userId) => selectFollows(db, 'follows', userId),
  follow_requests: (db, userId) => selectFollows(db, 'follow_requests', userId),
  blocks: (db, blockerId) =>
    db('blocks')
      .where({ blockerId })
      .where(isActiveRider('blocks.blockedId'))
      .select(selectUsername(db, 'blocks.blockedId', 'blocked'), 'createdAt'),
  rides: (db, userId) =>
    db('rides')
      .where({ userId })
      .select('id', 'title', 'startedAt', 'endedAt', 'distanceM', 'movingTimeS', 'maxSpeedKmh')
      .select('avgSpeedKmh', 'elevGainM', 'bendCount', 'difficulty', 'terrain', 'visibility')
      .select('motorcycleId', 'groupRideId')
      .orderBy('startedAt'),
  privacy_zones: (db, userId) =>
    db('privacy_zones').where({ userId }).select('name', 'lat', 'lng', 'createdAt'),
  motorcycles: (db, userId) =>
    db('motorcycles')
      .where({ userId })
      .select('id', 'make', 'model', 'year', 'photo', 'odometerReadingKm', 'createdAt'),
  service_entries: (db, userId) =>
    selectServiceRows(db, 'service_entries', userId).select(
      db.raw('"costMinor"::float8'),
      'currency',
    ),
  service_reminders: (db, userId) =>
    selectServiceRows(db, 'service_reminders', userId).select('intervalKm', 'intervalMonths'),
  emergency_contacts: (db, userId) =>
    db('emergency_contacts').where({ userId }).select('name', 'phoneE164', 'language', 'createdAt'),
  safety_alerts: (db, userId) =>
    db('safety_alerts')
      .where({ userId })
      .select('id', 'kind', 'test', 'state', 'lat', 'lng', 'locatedAt', 'createdAt', 'resolvedAt'),
  alert_messages: (db, userId) =>
    db('alert_messages')
      .whereIn('alertId', db('safety_alerts').where({ userId }).select('id'))
      .select('alertId', 'name', 'phoneE164', 'purpose', 'state'),
  check_ins: (db, userId) =>
    db('check_ins').where({ userId }).select('state', 'arriveBy', 'alertId'),
  tracking_links: (db, userId) =>
    db('tracking_links').where({ userId }).select('country', 'createdAt', 'expiresAt', 'arrivedAt'),
  tracked_rides: (db, userId) =>
    db('tracked_rides')
      .where({ userId })
      .select('rideState', 'batteryPercent', 'trail', 'reportedAt'),
  posts: (db, authorId) =>
    db('posts')
      .where({ authorId })
      .select('id', 'text', 'photos', 'rideId', 'groupId', 'hidden', 'createdAt')
      .orderBy('createdAt'),
  comments: (db, authorId) =>
    db('comments')
      .where({ authorId })
      .select('id', 'postId', 'text', 'hidden', 'createdAt')
      .orderBy('createdAt'),
  likes: (db, userId) => db('likes').where({ userId }).select('postId'),
  listings: (db, sellerId) =>
    db('listings')
      .where({ sellerId })
      .select('id', 'title', 'description', 'category', 'condition', db.raw('"priceMinor"::float8'))
      .select('currency', 'photos', 'lat', 'lng', 'placeName', 'state', 'hidden', 'createdAt'),
  saved_listings: (db, userId) =>
    db('saved_listings').where({ userId }).select('listingId', 'savedAt'),
  threads: (db, userId) =>
    buildMemberThreadsQuery(db, userId)
      .select('threads.id', 'threads.kind', 'threads.listingId', 'threads.groupId')
      .select(selectUsername(db, 'peer.id', 'peer'), 'member.isMuted'),
  messages: selectMessages,
  group_members: (db, userId) =>
    db('group_members')
      .join('groups', 'groups.id', 'group_members.groupId')
      .where({ userId })
      .whereNot({ state: 'removed' })
      .select('groupId', 'groups.name', 'role', 'state', 'stateChangedAt'),
  participants: (db, userId) =>
    db('participants')
      .join('events', 'events.id', 'participants.eventId')
      .where({ userId })
      .select('eventId', 'groupId', 'title', 'startsAt', 'joinedAt')
      .select('lastLat', 'lastLng', 'lastSeenAt'),
  // `detail` is another rider's text, or the position of their alert.
  notifications: (db, userId) =>
    buildVisibleNotificationsQuery(db, userId)
      .select('type', selectUsername(db, 'notifications.actorId', 'actor'))
      .select('refId', 'read', 'createdAt')
      .orderBy('createdAt'),
  reports: (db, reporterId) =>
    db('reports')
      .join('report_cases', 'report_cases.id', 'reports.caseId')
      .where({ reporterId })
      .select('targetType', 'targetId', 'reason', 'reports.createdAt'),
  moderation_actions: (db, userId) =>
    db('moderation_actions')
      .where({ userId })
      .whereNot({ type: 'dismiss' })
      .select('type', 'reason', 'createdAt', 'expiresAt', 'liftedAt'),
  support_requests: (db, userId) =>
    db('support_requests')
      .where({ userId })
      .select('topic', 'message', 'clientDescription', 'createdAt'),
};
