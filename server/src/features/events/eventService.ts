import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  MAX_EVENT_DURATION_MS,
  type EventFields,
  type EventState,
  type GroupEvent,
  type NewEvent,
  type NotificationType,
  type SettableEventState,
} from '@kelok/core';
import { addMilliseconds, isEqual, subHours } from 'date-fns';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { insertOnce } from '../../db/insertOnce';
import { ApiError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { assertGroupAdmin } from '../groups/groupAccess';
import { notifyRiders, withdrawNotifications } from '../notifications/notificationService';
import { getEvent, lockReadableEvent, type EventRow } from './eventQueries';
import {
  listParticipantIds,
  NOT_SHARING,
  publishToParticipants,
  type ParticipantKey,
} from './participantQueries';

const REMINDER_LEAD_HOURS = 1;
/** Each new or changed event is pushed to other riders. */
const SAVE_LIMIT: RateLimit = { name: 'event-save', maxCount: 30, windowS: 3600 };

const PREVIOUS_STATES: Record<SettableEventState, EventState> = {
  live: 'planned',
  cancelled: 'planned',
  ended: 'live',
};

function createSchedule(
  timestamp: string,
  now: Date,
): Pick<EventRow, 'startsAt' | 'remindAt' | 'endsAt'> {
  const startsAt = new Date(timestamp);
  const remindAt = subHours(startsAt, REMINDER_LEAD_HOURS);
  return {
    startsAt,
    remindAt: remindAt > now ? remindAt : null,
    endsAt: addMilliseconds(startsAt, MAX_EVENT_DURATION_MS),
  };
}

/** A start that has just passed is accepted, because the request may have waited in the outbox. */
function assertNotOver({ endsAt }: Pick<EventRow, 'endsAt'>, now: Date): void {
  if (endsAt <= now)
    throw new ApiError('event_in_past', `the event would have ended at ${endsAt.toISOString()}`);
}

function assertEventState({ state }: EventRow, expectedState: EventState): void {
  if (state !== expectedState) {
    throw new ApiError(
      'event_state_conflict',
      `state is ${state}; the change requires ${expectedState}`,
    );
  }
}

/**
 * Replaces the previous notification of `type`, for all but the admin who made the change. It names
 * no actor, so that a rider who has blocked that admin is told too.
 */
export async function notifyParticipants(
  context: ServerContext,
  transaction: Knex,
  type: NotificationType,
  { id, title }: Pick<EventRow, 'id' | 'title'>,
  adminId?: string,
): Promise<void> {
  const participantIds = await listParticipantIds(transaction, id);
  await withdrawNotifications(context, transaction, { refId: id, type });
  await notifyRiders(context, transaction, {
    type,
    actorId: null,
    refId: id,
    sourceId: randomUUID(),
    recipientIds: participantIds.filter((userId) => userId !== adminId),
    detail: title,
  });
}

export async function createEvent(
  context: ServerContext,
  userId: string,
  event: NewEvent,
): Promise<GroupEvent> {
  await context.rateLimiter.consume(SAVE_LIMIT, userId);
  const now = context.clock.now();
  const { id: eventId, groupId } = event;
  const row = { ...event, ...createSchedule(event.startsAt, now), state: 'planned' };
  await context.db.transaction(async (transaction) => {
    await assertGroupAdmin(transaction, { groupId, userId });
    if (!(await insertOnce(transaction, 'events', row, 'groupId'))) return;
    assertNotOver(row, now);
    await transaction('participants').insert({ eventId, userId, joinedAt: now });
    await notifyRiders(context, transaction, {
      type: 'event_planned',
      actorId: userId,
      refId: eventId,
      recipientIds: await transaction('group_members')
        .where({ groupId, state: 'active' })
        .pluck<string[]>('userId'),
      detail: event.title,
    });
  });
  return getEvent(context, { eventId, userId });
}

async function changeEventAsAdmin(
  context: ServerContext,
  key: ParticipantKey,
  applyChange: (transaction: Knex.Transaction, event: EventRow) => Promise<void>,
): Promise<GroupEvent> {
  await context.db.transaction(async (transaction) => {
    const event = await lockReadableEvent(transaction, key);
    await assertGroupAdmin(transaction, { groupId: event.groupId, userId: key.userId });
    await applyChange(transaction, event);
    await publishToParticipants(context, transaction, 'event_changed', event.id);
  });
  return getEvent(context, key);
}

export async function updateEvent(
  context: ServerContext,
  key: ParticipantKey,
  { startsAt, ...fields }: EventFields,
): Promise<GroupEvent> {
  await context.rateLimiter.consume(SAVE_LIMIT, key.userId);
  const now = context.clock.now();
  return changeEventAsAdmin(context, key, async (transaction, event) => {
    const isRescheduled = !isEqual(startsAt, event.startsAt);
    const updated = { ...event, ...fields, ...(isRescheduled && createSchedule(startsAt, now)) };
    if (isDeepStrictEqual(updated, event)) return;
    assertEventState(event, 'planned');
    assertNotOver(updated, now);
    await transaction('events').where({ id: event.id }).update(updated);
    await notifyParticipants(context, transaction, 'event_changed', updated, key.userId);
  });
}

/** Erases every position, those in the notifications of alerts included. */
export async function closeEvent(
  context: ServerContext,
  transaction: Knex.Transaction,
  eventId: string,
  state: 'ended' | 'cancelled',
): Promise<void> {
  await transaction('events').where({ id: eventId }).update({ state, remindAt: null });
  await transaction('participants').where({ eventId, isSharing: true }).update(NOT_SHARING);
  await withdrawNotifications(context, transaction, { refId: eventId });
}

export function setEventState(
  context: ServerContext,
  key: ParticipantKey,
  state: SettableEventState,
): Promise<GroupEvent> {
  const now = context.clock.now();
  return changeEventAsAdmin(context, key, async (transaction, event) => {
    if (event.state === state) return;
    assertEventState(event, PREVIOUS_STATES[state]);
    if (state === 'live') {
      if (!event.isGroupRide)
        throw new ApiError('event_state_conflict', 'isGroupRide is false; only a ride can be live');
      await transaction('events')
        .where({ id: event.id })
        .update({
          state,
          remindAt: null,
          startedAt: now,
          endsAt: addMilliseconds(now, MAX_EVENT_DURATION_MS),
        });
      return notifyParticipants(context, transaction, 'ride_started', event, key.userId);
    }
    await closeEvent(context, transaction, event.id, state);
    if (state === 'cancelled')
      await notifyParticipants(context, transaction, 'event_cancelled', event, key.userId);
  });
}
