import type { GroupReference, ReadReceipt, SendRestriction } from '@kelok/core';
import type { Knex } from 'knex';

import { createQueryTemplate } from '../../db/createQueryTemplate';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { selectGroupReference } from '../groups/groupSummaries';
import {
  acceptsMessagesFrom,
  isActiveRider,
  isVisibleRider,
} from '../visibility/visibilityConditions';

const MAX_READ_RECEIPT_COUNT = 20;

export interface MemberKey {
  threadId: string;
  userId: string;
}

export interface Membership {
  listingId: string | null;
  group: GroupReference | null;
  revision: number;
  sendRestriction: SendRestriction | null;
}

export interface Recipient {
  userId: string;
  isMuted: boolean;
}

/**
 * The threads that `userId` may open, as `member`, `threads` and `peer`. A thread with a blocked
 * rider is among them; one with a banned or deleted rider is not.
 */
export function buildMemberThreadsQuery(db: Knex, userId: string): Knex.QueryBuilder {
  return db('thread_members as member')
    .join('threads', 'threads.id', 'member.threadId')
    .joinRaw(
      `cross join lateral (select case when threads."firstUserId" = member."userId"
        then threads."secondUserId" else threads."firstUserId" end as id) as peer`,
    )
    .where('member.userId', userId)
    .where(isActiveRider('peer.id'));
}

/** A block always restricts; `messagesFrom` restricts only a direct thread. */
function selectSendRestriction(db: Knex, userId: string): Knex.Raw {
  return db.raw(
    `case when peer.id is null or exists :accepting then null
      when exists :blocking then 'blocked_by_viewer'
      when not exists :visible then 'unavailable'
      when threads.kind = 'direct' then 'followers_only' end as "sendRestriction"`,
    {
      accepting: db.select('peer.id').where(acceptsMessagesFrom(userId, 'peer.id')),
      blocking: db('blocks').where({ blockerId: userId, blockedId: db.ref('peer.id') }),
      visible: db.select('peer.id').where(isVisibleRider(userId, 'peer.id')),
    },
  );
}

export async function getMembership(
  db: Knex,
  { threadId, userId }: MemberKey,
): Promise<Membership> {
  const membership = await buildMemberThreadsQuery(db, userId)
    .where('member.threadId', threadId)
    .first<Membership | undefined>(
      'listingId',
      'revision',
      selectGroupReference(db, 'threads.groupId'),
      selectSendRestriction(db, userId),
    );
  if (!membership) throw createNotFoundError('thread', threadId);
  return membership;
}

const fetchRevisions = createQueryTemplate<MemberKey, { revision: number }>(
  (db, { threadId, userId }) =>
    buildMemberThreadsQuery(db, userId).where('member.threadId', threadId).select('revision'),
);

/** Like `getMembership`, for a reader, who needs none of the rules for sending. */
export async function getThreadRevision(db: Knex, member: MemberKey): Promise<number> {
  const [thread] = await fetchRevisions(db, member);
  if (!thread) throw createNotFoundError('thread', member.threadId);
  return thread.revision;
}

export function assertCanSend({ sendRestriction }: Membership): void {
  if (sendRestriction) {
    throw new ApiError('sending_disabled', `sendRestriction is ${sendRestriction}`);
  }
}

/** The members who can see `actor`, the actor included. */
function buildAudienceQuery(db: Knex, actor: MemberKey): Knex.QueryBuilder {
  return db('thread_members')
    .where({ threadId: actor.threadId })
    .where(isVisibleRider(actor.userId, 'thread_members.userId'));
}

/** Read for each event, so that a block, a ban or a removal applies to open sockets at once. */
export async function listRecipients(db: Knex, actor: MemberKey): Promise<Recipient[]> {
  return buildAudienceQuery(db, actor).select<Recipient[]>('userId', 'isMuted');
}

export function getUserIds(recipients: readonly Recipient[]): string[] {
  return recipients.map(({ userId }) => userId);
}

export function getUnmutedUserIds(recipients: readonly Recipient[]): string[] {
  return getUserIds(recipients.filter(({ isMuted }) => !isMuted));
}

/** Moves the thread to the top of the list of each member who can see `sender`, and returns them. */
export async function recordDelivery(
  db: Knex,
  sender: MemberKey,
  { sequence, sentAt }: { sequence: number; sentAt: Date },
): Promise<Recipient[]> {
  const receivedSequence = db.raw('case when "userId" = ? then "receivedSequence" else ? end', [
    sender.userId,
    sequence,
  ]);
  return buildAudienceQuery(db, sender)
    .update({ receivedSequence, lastMessageAt: sentAt })
    .returning<Recipient[]>(['userId', 'isMuted']);
}

const fetchReadReceipts = createQueryTemplate<MemberKey, { receipts: ReadReceipt[] }>(
  (db, viewer) => {
    const receipts = buildAudienceQuery(db, viewer)
      .where('readSequence', '>', 0)
      .orderByRaw('"userId" = ? desc, "readSequence" desc, "userId"', [viewer.userId])
      .limit(MAX_READ_RECEIPT_COUNT)
      .select('userId', 'readSequence as sequence');
    return buildMemberThreadsQuery(db, viewer.userId)
      .where('member.threadId', viewer.threadId)
      .select(db.raw('to_json(array(select receipt from ? as receipt)) as receipts', [receipts]));
  },
);

/** Throws `not_found` unless `viewer` may open the thread. */
export async function getReadReceipts(db: Knex, viewer: MemberKey): Promise<ReadReceipt[]> {
  const [thread] = await fetchReadReceipts(db, viewer);
  if (!thread) throw createNotFoundError('thread', viewer.threadId);
  return thread.receipts;
}

/** Returns false when the member had already read that far. */
export async function advanceReadSequence(
  db: Knex,
  member: MemberKey,
  sequence: number,
): Promise<boolean> {
  const rowCount = await db('thread_members')
    .where(member)
    .where('readSequence', '<', sequence)
    .update({ readSequence: sequence });
  return rowCount > 0;
}

export async function setThreadMuted(db: Knex, member: MemberKey, isMuted: boolean): Promise<void> {
  await db('thread_members').where(member).update({ isMuted });
}
