import type { Message, Page, PageQuery, StoredPhoto } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { createPageTemplate, mapPage, type SortOrder } from '../../db/pagination';
import { signPhotoUrl } from '../media/photoUrls';
import {
  selectRiderSummary,
  serializeRiderSummary,
  type RiderSummaryRow,
} from '../riders/riderSummaries';
import { isVisibleContent } from '../visibility/visibilityConditions';
import type { MemberKey } from './memberQueries';

export type MessageRow = Omit<Message, 'sender' | 'photoUrl' | 'sentAt'> & {
  sender: RiderSummaryRow;
  photo: StoredPhoto | null;
  /** A string when the row is nested in another as JSON. */
  sentAt: Date | string;
};

type NewMessageRow = Omit<MessageRow, 'sender' | 'sequence' | 'revision' | 'hidden'>;

const NEWEST_FIRST: SortOrder<MessageRow> = {
  columns: ['messages.sequence', 'messages.id'],
  direction: 'desc',
  valueType: 'int32',
  getCursorValues: (row) => [row.sequence, row.id],
};

export function serializeMessage(context: ServerContext, row: MessageRow): Message {
  return {
    id: row.id,
    threadId: row.threadId,
    sequence: row.sequence,
    revision: row.revision,
    senderId: row.senderId,
    sender: serializeRiderSummary(context, row.sender),
    body: row.body,
    photoUrl: signPhotoUrl(context, row.photo),
    offer: row.offer,
    hidden: row.hidden,
    sentAt: new Date(row.sentAt).toISOString(),
  };
}

export function listMessageColumns(db: Knex): (string | Knex.Raw)[] {
  const names = [
    'id',
    'threadId',
    'sequence',
    'revision',
    'senderId',
    'body',
    'photo',
    'offer',
    'hidden',
    'sentAt',
  ];
  return [
    ...names.map((name) => `messages.${name}`),
    selectRiderSummary(db, 'messages.senderId', 'sender'),
  ];
}

/** The caller checks that `viewerId` is a member. `threadId` can be a column of an outer query. */
export function buildVisibleMessagesQuery(
  db: Knex,
  viewerId: string,
  threadId: string | Knex.Raw,
): Knex.QueryBuilder {
  return db('messages')
    .where('messages.threadId', threadId)
    .where(isVisibleContent(viewerId, 'messages.senderId', 'messages.hidden'));
}

function buildMessageHistoryQuery(db: Knex, { threadId, userId }: MemberKey): Knex.QueryBuilder {
  return buildVisibleMessagesQuery(db, userId, threadId).select(listMessageColumns(db));
}

const fetchMessageRowPage = createPageTemplate<MemberKey, MessageRow>(
  NEWEST_FIRST,
  buildMessageHistoryQuery,
);

export async function fetchMessagePage(
  context: ServerContext,
  viewer: MemberKey,
  pageQuery: PageQuery,
): Promise<Page<Message>> {
  const page = await fetchMessageRowPage(context.db, viewer, pageQuery);
  return mapPage(page, (row) => serializeMessage(context, row));
}

export async function listChangedMessages(
  context: ServerContext,
  viewer: MemberKey,
  afterRevision: number,
): Promise<Message[]> {
  const rows: MessageRow[] = await buildMessageHistoryQuery(context.db, viewer)
    .where('revision', '>', afterRevision)
    .orderBy('revision');
  return rows.map((row) => serializeMessage(context, row)).sort((a, b) => b.sequence - a.sequence);
}

export async function listRemovedMessageIds(
  db: Knex,
  { threadId, userId }: MemberKey,
  afterRevision: number,
): Promise<string[]> {
  return db('messages')
    .where({ threadId, hidden: true })
    .where('revision', '>', afterRevision)
    .whereNot({ senderId: userId })
    .pluck<string[]>('id');
}

/** Applies no visibility rule. */
export async function findMessage(db: Knex, id: string): Promise<MessageRow | undefined> {
  return db('messages').where({ id }).first<MessageRow | undefined>(listMessageColumns(db));
}

/** The thread's row stays locked until commit, which makes revision order the commit order. */
async function incrementRevision(transaction: Knex, threadId: string): Promise<number> {
  const [{ revision }] = await transaction('threads')
    .where({ id: threadId })
    .increment('revision')
    .returning('revision');
  return revision;
}

export async function insertMessage(
  transaction: Knex,
  message: NewMessageRow,
): Promise<MessageRow> {
  const revision = await incrementRevision(transaction, message.threadId);
  const [row] = await transaction('messages')
    .insert({ ...message, revision, sequence: revision })
    .returning(listMessageColumns(transaction));
  return row;
}

export async function updateMessage(
  transaction: Knex,
  { id, threadId }: Pick<MessageRow, 'id' | 'threadId'>,
  changes: Partial<Pick<MessageRow, 'offer' | 'hidden'>>,
): Promise<MessageRow> {
  const revision = await incrementRevision(transaction, threadId);
  const [row] = await transaction('messages')
    .where({ id })
    .update({ ...changes, revision })
    .returning(listMessageColumns(transaction));
  return row;
}
