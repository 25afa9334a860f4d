import { randomUUID } from 'node:crypto';

import type { EventFields, GroupEvent, NewEvent } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { createEvent, setEventState } from '@kelok/server/features/events/eventService';
import { startSharing } from '@kelok/server/features/events/liveRideService';
import { joinEvent } from '@kelok/server/features/events/participantService';
import { addDays } from 'date-fns';

import { createGroup } from './groups';
import type { Rider } from './users';

type EventOptions = Partial<NewEvent> & { participants?: readonly Rider[] };

/** A group ride over the Hai Van Pass, a day from now. */
export function createEventFields(
  { clock }: Pick<ServerContext, 'clock'>,
  overrides: Partial<EventFields> = {},
): EventFields {
  return {
    title: 'Hai Van Pass at sunrise',
    startsAt: addDays(clock.now(), 1).toISOString(),
    meetLat: 16.128,
    meetLng: 108.121,
    meetText: 'Petrol station at Nam O bridge, with a full tank',
    isGroupRide: true,
    ...overrides,
  };
}

/** Without a `groupId`, it first creates a public group of `admin` and the `participants`. */
export async function createPlannedEvent(
  context: ServerContext,
  admin: Rider,
  { participants = [], ...overrides }: EventOptions = {},
): Promise<GroupEvent> {
  const groupId =
    overrides.groupId ?? (await createGroup(context, admin, { members: participants })).id;
  const event = await createEvent(context, admin.id, {
    id: randomUUID(),
    groupId,
    ...createEventFields(context, overrides),
  });
  for (const { id: userId } of participants)
    await joinEvent(context, { eventId: event.id, userId });
  return event;
}

/** The `participants` are sharing their positions; `admin` is not. */
export async function createLiveRide(
  context: ServerContext,
  admin: Rider,
  options: EventOptions = {},
): Promise<GroupEvent> {
  const startsAt = context.clock.now().toISOString();
  const { id: eventId } = await createPlannedEvent(context, admin, { startsAt, ...options });
  const ride = await setEventState(context, { eventId, userId: admin.id }, 'live');
  for (const { id: userId } of options.participants ?? [])
    await startSharing(context, { eventId, userId });
  return ride;
}
