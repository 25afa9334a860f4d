import { eventEndpoints as endpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { defineEventHandler } from '../../realtime/defineEventHandler';
import { protectPosition } from '../rides/liveZones';
import { getEvent, listGroupEvents, listOwnEvents } from './eventQueries';
import { createEvent, setEventState, updateEvent } from './eventService';
import { listLiveRiders, setSignal, startSharing, stopSharing } from './liveRideService';
import type { ParticipantKey } from './participantQueries';
import { joinEvent, leaveEvent } from './participantService';

function getParticipantKey(input: {
  viewer: { id: string };
  params: { eventId: string };
}): ParticipantKey {
  return { eventId: input.params.eventId, userId: input.viewer.id };
}

export const eventRoutes = [
  defineRoute(endpoints.create, 'contributor', (context, { viewer, body }) =>
    createEvent(context, viewer.id, body),
  ),
  defineRoute(endpoints.listByGroup, 'signedIn', ({ db }, { viewer, params, query }) =>
    listGroupEvents(db, { groupId: params.groupId, userId: viewer.id }, query),
  ),
  defineRoute(endpoints.listOwn, 'signedIn', ({ db }, { viewer }) => listOwnEvents(db, viewer.id)),
  defineRoute(endpoints.get, 'signedIn', (context, input) =>
    getEvent(context, getParticipantKey(input)),
  ),
  defineRoute(endpoints.update, 'contributor', (context, input) =>
    updateEvent(context, getParticipantKey(input), input.body),
  ),
  defineRoute(endpoints.setState, 'contributor', (context, input) =>
    setEventState(context, getParticipantKey(input), input.body.state),
  ),
  defineRoute(endpoints.join, 'contributor', (context, input) =>
    joinEvent(context, getParticipantKey(input)),
  ),
  defineRoute(endpoints.leave, 'signedIn', (context, input) =>
    leaveEvent(context, getParticipantKey(input)),
  ),
  defineRoute(endpoints.listLiveRiders, 'signedIn', (context, input) =>
    listLiveRiders(context, getParticipantKey(input)),
  ),
  defineRoute(endpoints.startSharing, 'contributor', (context, input) =>
    startSharing(context, getParticipantKey(input)),
  ),
  defineRoute(endpoints.stopSharing, 'signedIn', (context, input) =>
    stopSharing(context, getParticipantKey(input)),
  ),
  defineRoute(endpoints.setSignal, 'contributor', (context, input) =>
    setSignal(context, getParticipantKey(input), input.body.signal),
  ),
];

export const positionEventHandler = defineEventHandler(
  'position',
  'signedIn',
  async (context, { id: userId }, report) => {
    if (report.sensitivePosition) await protectPosition(context, userId, report.sensitivePosition);
    context.positionBatcher.addItem(userId, { ...report, userId });
  },
);
