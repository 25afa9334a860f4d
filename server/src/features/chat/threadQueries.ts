import {
  MAX_UNREAD_MESSAGE_COUNT,
  type Page,
  type PageQuery,
  type StoredPhoto,
  type Thread,
  type ThreadListing,
} from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { createPageTemplate, mapPage, type SortOrder } from '../../db/pagination';
import { createNotFoundError } from '../../http/ApiError';
import { selectGroupSummary, serializeGroup, type GroupSummaryRow } from '../groups/groupSummaries';
import { buildVisibleListingsQuery } from '../market/listingQueries';
import { signPhotoUrl } from '../media/photoUrls';
import {
  selectRiderSummary,
  serializeRiderSummary,
  type RiderSummaryRow,
} from '../riders/riderSummaries';
import { buildMemberThreadsQuery, type MemberKey } from './memberQueries';
import {
  buildVisibleMessagesQuery,
  listMessageColumns,
  serializeMessage,
  type MessageRow,
} from './messageQueries';

type ListingRow = Omit<ThreadListing, 'photoUrl'> & { photo: StoredPhoto | null };

type ThreadRow = Pick<
  Thread,
  'id' | 'kind' | 'listingId' | 'memberIds' | 'unreadCount' | 'isMuted'
> & {
  peer: RiderSummaryRow | null;
  listing: ListingRow | null;
  group: GroupSummaryRow | null;
  lastMessage: MessageRow | null;
  lastMessageAt: Date | null;
};

const NEWEST_FIRST: SortOrder<ThreadRow & { lastMessageAt: Date }> = {
  columns: ['member.lastMessageAt', 'member.threadId'],
  direction: 'desc',
  valueType: 'timestamp',
  getCursorValues: (row) => [row.lastMessageAt, row.id],
};

function serializeListing(context: ServerContext, { photo, ...fields }: ListingRow): ThreadListing {
  return { photoUrl: signPhotoUrl(context, photo), ...fields };
}

function serializeThread(context: ServerContext, row: ThreadRow): Thread {
  return {
    ...row,
    peer: row.peer && serializeRiderSummary(context, row.peer),
    listing: row.listing && serializeListing(context, row.listing),
    group: row.group && serializeGroup(context, row.group),
    lastMessage: row.lastMessage && serializeMessage(context, row.lastMessage),
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
  };
}

function buildUnreadMessagesQuery(db: Knex, userId: string): Knex.QueryBuilder {
  return buildVisibleMessagesQuery(db, userId, db.ref('member.threadId'))
    .where('messages.sequence', '>', db.ref('member.readSequence'))
    .where('messages.sequence', '<=', db.ref('member.receivedSequence'))
    .whereNot('messages.senderId', userId)
    .select('messages.id');
}

function buildThreadsQuery(db: Knex, userId: string): Knex.QueryBuilder {
  const listing = buildVisibleListingsQuery(db, userId)
    .where('listings.id', db.ref('threads.listingId'))
    .select('listings.id', 'sellerId', 'title', 'priceMinor', 'currency', 'state')
    .select(db.raw('photos -> 0 as photo'));
  const lastMessage = buildVisibleMessagesQuery(db, userId, db.ref('member.threadId'))
    .select(listMessageColumns(db))
    .orderBy('messages.sequence', 'desc')
    .limit(1);
  const unreadMessages = buildUnreadMessagesQuery(db, userId).limit(MAX_UNREAD_MESSAGE_COUNT);
  return buildMemberThreadsQuery(db, userId).select(
    'threads.id',
    'threads.kind',
    'threads.listingId',
    db.raw(`case when peer.id is not null then array[member."userId", peer.id] end as "memberIds"`),
    'member.isMuted',
    'member.lastMessageAt',
    selectRiderSummary(db, 'peer.id', 'peer'),
    selectGroupSummary(db, 'threads.groupId'),
    db.raw('(select to_json(listing) from ? as listing) as listing', [listing]),
    db.raw('(select to_json(message) from ? as message) as "lastMessage"', [lastMessage]),
    db.raw('(select count(*)::int from ? as unread) as "unreadCount"', [unreadMessages]),
  );
}

const fetchThreadRowPage = createPageTemplate(NEWEST_FIRST, (db, { userId }: { userId: string }) =>
  buildThreadsQuery(db, userId).whereNotNull('member.lastMessageAt'),
);

export async function fetchThreadPage(
  context: ServerContext,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Thread>> {
  const page = await fetchThreadRowPage(context.db, { userId }, pageQuery);
  return mapPage(page, (row) => serializeThread(context, row));
}

export async function getThread(
  context: ServerContext,
  { threadId, userId }: MemberKey,
): Promise<Thread> {
  const row = await buildThreadsQuery(context.db, userId)
    .where('member.threadId', threadId)
    .first<ThreadRow | undefined>();
  if (!row) throw createNotFoundError('thread', threadId);
  return serializeThread(context, row);
}

export async function countUnreadThreads(
  db: Knex,
  userId: string,
): Promise<{ threadCount: number }> {
  const unreadThreads = buildMemberThreadsQuery(db, userId)
    .whereRaw('member."receivedSequence" > member."readSequence" and not member."isMuted"')
    .whereExists(buildUnreadMessagesQuery(db, userId))
    .limit(MAX_UNREAD_MESSAGE_COUNT)
    .select('threads.id');
  return db(unreadThreads.as('unread')).first<{ threadCount: number }>(
    db.raw('count(*)::int as "threadCount"'),
  );
}
