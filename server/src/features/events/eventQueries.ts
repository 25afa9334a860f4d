import {
  eventFieldsSchema,
  type EventFields,
  type EventPeriod,
  type EventState,
  type EventSummary,
  type GroupEvent,
  type Page,
  type PageQuery,
} from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { fetchPage, mapPage, type SortOrder } from '../../db/pagination';
import { createNotFoundError } from '../../http/ApiError';
import { assertGroupReadable, findMembership, type GroupMemberKey } from '../groups/groupAccess';
import { serializeRiderSummary } from '../riders/riderSummaries';
import { isReadableGroup } from '../visibility/groupVisibility';
import { isVisibleRider, type Condition } from '../visibility/visibilityConditions';
import {
  buildVisibleParticipantsQuery,
  type ParticipantKey,
  type ParticipantRow,
} from './participantQueries';

const MAX_OWN_EVENT_COUNT = 20;
const SUMMARY_FIELDS = ['id', 'groupId', 'state', ...Object.keys(eventFieldsSchema.shape)];

export interface EventRow extends Omit<EventFields, 'startsAt'> {
  id: string;
  groupId: string;
  state: EventState;
  startsAt: Date;
  /** Null when no reminder is still to be sent. */
  remindAt: Date | null;
  /** When an admin started the ride. */
  startedAt: Date | null;
  /** When the event ends by itself. */
  endsAt: Date;
}

type SummaryRow = Omit<EventSummary, 'startsAt'> & { startsAt: Date };

/** The literal repeats the predicate of the partial indexes. */
export const hasOpenState: Condition = (query) =>
  query.whereRaw("events.state in ('planned', 'live')");

/** False from `endsAt` on, even before the job that ends the ride has run. */
export function isLiveRide(now: Date): Condition {
  return (query) => query.where('events.state', 'live').where('events.endsAt', '>', now);
}

/** Every change to an event, and every join, holds this lock. */
export async function lockReadableEvent(
  transaction: Knex.Transaction,
  { eventId, userId }: ParticipantKey,
): Promise<EventRow> {
  const event = await transaction<EventRow>('events')
    .where({ id: eventId })
    .where(isReadableGroup(userId, 'events.groupId'))
    .forNoKeyUpdate()
    .first();
  if (!event) throw createNotFoundError('event', eventId);
  return event;
}

function buildSummaryQuery(db: Knex, viewerId: string): Knex.QueryBuilder {
  const selectParticipants = (): Knex.QueryBuilder =>
    db('participants').where('participants.eventId', db.ref('events.id'));
  return db('events')
    .join('groups', 'groups.id', 'events.groupId')
    .select(
      ...SUMMARY_FIELDS.map((field) => `events.${field}`),
      'groups.name as groupName',
      db.raw('?::int as "participantCount"', [
        selectParticipants().where(isVisibleRider(viewerId, 'participants.userId')).count(),
      ]),
      db.raw('exists ? as "isParticipant"', [
        selectParticipants().where('participants.userId', viewerId),
      ]),
    );
}

function serializeSummary(row: SummaryRow): EventSummary {
  return { ...row, startsAt: row.startsAt.toISOString() };
}

export async function getEvent(context: ServerContext, key: ParticipantKey): Promise<GroupEvent> {
  const { db } = context;
  const { eventId, userId } = key;
  const row = await buildSummaryQuery(db, userId)
    .where('events.id', eventId)
    .where(isReadableGroup(userId, 'events.groupId'))
    .first<SummaryRow | undefined>();
  if (!row) throw createNotFoundError('event', eventId);

  const membership = await findMembership(db, { groupId: row.groupId, userId });
  const participants: ParticipantRow[] = await buildVisibleParticipantsQuery(db, key);
  return {
    ...serializeSummary(row),
    viewerRole: membership?.state === 'active' ? membership.role : null,
    isSharing: participants.some(({ rider, isSharing }) => rider.id === userId && isSharing),
    participants: participants.map(({ rider }) => serializeRiderSummary(context, rider)),
  };
}

export async function listGroupEvents(
  db: Knex,
  member: GroupMemberKey,
  { period, ...pageQuery }: PageQuery & { period: EventPeriod },
): Promise<Page<EventSummary>> {
  await assertGroupReadable(db, member);
  const query = buildSummaryQuery(db, member.userId).where('events.groupId', member.groupId);
  if (period === 'upcoming') query.where(hasOpenState);
  else query.whereNot(hasOpenState);
  const order: SortOrder<SummaryRow> = {
    columns: ['events.startsAt', 'events.id'],
    direction: period === 'upcoming' ? 'asc' : 'desc',
    valueType: 'timestamp',
    getCursorValues: (event) => [event.startsAt, event.id],
  };
  const page = await fetchPage(query, order, pageQuery);
  return mapPage(page, serializeSummary);
}

export async function listOwnEvents(db: Knex, userId: string): Promise<{ items: EventSummary[] }> {
  const rows: SummaryRow[] = await buildSummaryQuery(db, userId)
    .whereIn('events.id', db('participants').where({ userId }).select('eventId'))
    .where(hasOpenState)
    .orderByRaw(`events.state = 'live' desc, events."startsAt", events.id`)
    .limit(MAX_OWN_EVENT_COUNT);
  return { items: rows.map(serializeSummary) };
}
