import { isOpenEvent, MAX_PARTICIPANT_COUNT } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { assertActiveMember, type GroupMemberKey } from '../groups/groupAccess';
import {
  withdrawNotifications,
  withdrawNotificationsWhere,
} from '../notifications/notificationService';
import { hasOpenState, lockReadableEvent } from './eventQueries';
import {
  listParticipantIds,
  publishToParticipants,
  type ParticipantKey,
} from './participantQueries';

/** Each join makes the phones of all participants fetch the event. */
const JOIN_LIMIT: RateLimit = { name: 'event-join', maxCount: 60, windowS: 3600 };

export async function joinEvent(context: ServerContext, key: ParticipantKey): Promise<void> {
  await context.rateLimiter.consume(JOIN_LIMIT, key.userId);
  await context.db.transaction(async (transaction) => {
    const event = await lockReadableEvent(transaction, key);
    const member = { groupId: event.groupId, userId: key.userId };
    // A concurrent removal from the group waits for this lock, and then sees the new participant.
    await transaction('group_members').where(member).forShare().select('state');
    await assertActiveMember(transaction, member);

    const participantIds = await listParticipantIds(transaction, event.id);
    if (participantIds.includes(key.userId)) return;
    if (!isOpenEvent(event)) {
      throw new ApiError(
        'event_state_conflict',
        `state is ${event.state}; joining requires planned or live`,
      );
    }
    if (participantIds.length >= MAX_PARTICIPANT_COUNT) {
      throw new ApiError('event_full', `an event allows ${MAX_PARTICIPANT_COUNT} participants`, {
        maximum: MAX_PARTICIPANT_COUNT,
      });
    }
    await transaction('participants').insert({ ...key, joinedAt: context.clock.now() });
    await publishToParticipants(context, transaction, 'event_changed', event.id);
  });
}

async function removeParticipant(
  context: ServerContext,
  transaction: Knex,
  { eventId, userId }: ParticipantKey,
): Promise<void> {
  const deletedCount = await transaction('participants').where({ eventId, userId }).delete();
  if (deletedCount === 0) return;
  // The notification of an alert holds a position.
  await withdrawNotifications(context, transaction, { refId: eventId, type: 'ride_alert', userId });
  await withdrawNotifications(context, transaction, {
    refId: eventId,
    type: 'ride_alert',
    actorId: userId,
  });
  const recipientIds = [userId, ...(await listParticipantIds(transaction, eventId))];
  context.realtime.publish(transaction, recipientIds, { type: 'event_changed', eventId });
}

export function leaveEvent(context: ServerContext, key: ParticipantKey): Promise<void> {
  return context.db.transaction((transaction) => removeParticipant(context, transaction, key));
}

/** Takes a former member out of the group's open events, and withdraws what they were told of any. */
export async function leaveGroupEvents(
  context: ServerContext,
  transaction: Knex,
  { groupId, userId }: GroupMemberKey,
): Promise<void> {
  const joinedEventIds = await transaction('participants')
    .join('events', 'events.id', 'participants.eventId')
    .where({ groupId, userId })
    .where(hasOpenState)
    .pluck<string[]>('eventId');
  for (const eventId of joinedEventIds)
    await removeParticipant(context, transaction, { eventId, userId });

  await withdrawNotificationsWhere(context, transaction, (query) =>
    query.where({ userId }).whereIn('refId', transaction('events').where({ groupId }).select('id')),
  );
}
