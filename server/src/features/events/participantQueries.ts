import type { PositionPrecision, RideSignal } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { selectRiderSummary, type RiderSummaryRow } from '../riders/riderSummaries';
import { isVisibleRider } from '../visibility/visibilityConditions';

export interface ParticipantKey {
  eventId: string;
  userId: string;
}

interface SharingColumns {
  isSharing: boolean;
  precision: PositionPrecision;
  lastLat: number | null;
  lastLng: number | null;
  lastSeenAt: Date | null;
  reportedPoint: string | null;
  stopLat: number | null;
  stopLng: number | null;
  stoppedAt: Date | null;
  signal: RideSignal | null;
  signalledAt: Date | null;
}

export interface ParticipantRow extends SharingColumns {
  rider: RiderSummaryRow;
}

export const NOT_SHARING: SharingColumns = {
  isSharing: false,
  precision: 'exact',
  lastLat: null,
  lastLng: null,
  lastSeenAt: null,
  reportedPoint: null,
  stopLat: null,
  stopLng: null,
  stoppedAt: null,
  signal: null,
  signalledAt: null,
};

export async function listParticipantIds(db: Knex, eventId: string): Promise<string[]> {
  return db('participants').where({ eventId }).pluck('userId');
}

/** Gives the `ParticipantRow` of each rider whom `userId` may see, in the order in which they joined. */
export function buildVisibleParticipantsQuery(
  db: Knex,
  { eventId, userId }: ParticipantKey,
): Knex.QueryBuilder {
  return db('participants')
    .where({ eventId })
    .where(isVisibleRider(userId, 'participants.userId'))
    .orderBy(['joinedAt', 'userId'])
    .select(...Object.keys(NOT_SHARING), selectRiderSummary(db, 'participants.userId', 'rider'));
}

export async function publishToParticipants(
  { realtime }: ServerContext,
  db: Knex,
  type: 'event_changed' | 'riders_changed',
  eventId: string,
): Promise<void> {
  realtime.publish(db, await listParticipantIds(db, eventId), { type, eventId });
}
