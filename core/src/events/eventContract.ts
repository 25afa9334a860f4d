import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { createPageSchema, idSchema, pageQuerySchema } from '../contract/primitives';
import { groupParamsSchema } from '../groups/groupSchemas';
import {
  EVENT_PERIODS,
  eventFieldsSchema,
  eventStateSchema,
  eventSummarySchema,
  groupEventSchema,
  liveRiderSchema,
  RIDE_SIGNALS,
} from './eventSchemas';

const params = z.object({ eventId: idSchema });

const newEventSchema = eventFieldsSchema.extend({ id: idSchema, groupId: idSchema });
export type NewEvent = z.infer<typeof newEventSchema>;

export const eventEndpoints = {
  create: {
    method: 'post',
    path: '/events',
    summary: 'Plan an event as a group admin and join it; a repeated id returns the stored event',
    body: newEventSchema,
    response: groupEventSchema,
  },
  listByGroup: {
    method: 'get',
    path: '/groups/:groupId/events',
    summary:
      "List a group's planned and live events, earliest first, or its past ones, latest first",
    params: groupParamsSchema,
    query: pageQuerySchema.extend({ period: z.enum(EVENT_PERIODS).default('upcoming') }),
    response: createPageSchema(eventSummarySchema),
  },
  listOwn: {
    method: 'get',
    path: '/me/events',
    summary: 'List the next events that the viewer has joined, live rides first',
    response: z.object({ items: z.array(eventSummarySchema) }),
  },
  get: {
    method: 'get',
    path: '/events/:eventId',
    summary: 'Get an event with its participants, but not their positions',
    params,
    response: groupEventSchema,
  },
  update: {
    method: 'put',
    path: '/events/:eventId',
    summary: 'Edit a planned event as a group admin',
    params,
    body: eventFieldsSchema,
    response: groupEventSchema,
  },
  setState: {
    method: 'put',
    path: '/events/:eventId/state',
    summary: 'As a group admin, cancel a planned event, or start or end a group ride',
    params,
    body: z.object({ state: eventStateSchema.exclude(['planned']) }),
    response: groupEventSchema,
  },
  join: {
    method: 'put',
    path: '/events/:eventId/participation',
    summary: 'Join a planned or live event of an own group',
    params,
  },
  leave: {
    method: 'delete',
    path: '/events/:eventId/participation',
    summary: 'Leave an event; succeeds when the viewer is not a participant',
    params,
  },
  listLiveRiders: {
    method: 'get',
    path: '/events/:eventId/riders',
    summary:
      'As a participant of a live ride, list the positions, signals and alerts of its riders',
    params,
    response: z.object({ items: z.array(liveRiderSchema) }),
  },
  startSharing: {
    method: 'put',
    path: '/events/:eventId/sharing',
    summary: "Let the viewer's position events reach the other participants of a live ride",
    params,
  },
  stopSharing: {
    method: 'delete',
    path: '/events/:eventId/sharing',
    summary: "Stop sharing, and erase the viewer's last position and signal",
    params,
  },
  setSignal: {
    method: 'put',
    path: '/events/:eventId/signal',
    summary: 'While sharing, raise a signal, or clear it with null',
    params,
    body: z.object({ signal: z.enum(RIDE_SIGNALS).nullable() }),
  },
} satisfies Record<string, Endpoint>;
