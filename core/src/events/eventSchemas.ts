import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../contract/primitives';
import { groupRoleSchema } from '../groups/groupSchemas';
import { riderSummarySchema } from '../riders/riderContract';

export const MAX_PARTICIPANT_COUNT = 100;
/** A ride ends this long after an admin starts it; any other event, this long after `startsAt`. */
export const MAX_EVENT_DURATION_MS = 12 * millisecondsInHour;

export const EVENT_PERIODS = ['upcoming', 'past'] as const;
export type EventPeriod = (typeof EVENT_PERIODS)[number];

export const RIDE_SIGNALS = ['fuel', 'break', 'breakdown'] as const;
export type RideSignal = (typeof RIDE_SIGNALS)[number];

export const eventStateSchema = z.enum(['planned', 'live', 'ended', 'cancelled']);
export type EventState = z.infer<typeof eventStateSchema>;
export type SettableEventState = Exclude<EventState, 'planned'>;

export function isOpenEvent({ state }: { state: EventState }): boolean {
  return state === 'planned' || state === 'live';
}

export const eventFieldsSchema = z.object({
  title: createTextSchema(1, 80),
  startsAt: timestampSchema.refine((timestamp) => timestamp < '3000', 'is after the year 2999'),
  meetLat: latitudeSchema,
  meetLng: longitudeSchema,
  meetText: createTextSchema(1, 300),
  isGroupRide: z.boolean(),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const eventSummarySchema = eventFieldsSchema.extend({
  id: idSchema,
  groupId: idSchema,
  groupName: z.string(),
  state: eventStateSchema,
  /** Counts only the riders whom the viewer may see. */
  participantCount: z.int(),
  isParticipant: z.boolean(),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

export const groupEventSchema = eventSummarySchema.extend({
  /** The viewer's role in the group; null for a visitor to a public group. */
  viewerRole: groupRoleSchema.nullable(),
  /** The viewer has chosen to share their position. */
  isSharing: z.boolean(),
  participants: z.array(riderSummarySchema),
});
export type GroupEvent = z.infer<typeof groupEventSchema>;

/** An age and not a time, because a phone's clock can be wrong. */
export const agedPositionSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  ageMs: z.number(),
});
export type AgedPosition = z.infer<typeof agedPositionSchema>;

/** Inside a privacy zone a rider is hidden, or shown at the meeting point if the zone contains it. */
export const positionPrecisionSchema = z.enum(['exact', 'approximate', 'meeting_point', 'hidden']);
export type PositionPrecision = z.infer<typeof positionPrecisionSchema>;

export const liveRiderSchema = riderSummarySchema.extend({
  isSharing: z.boolean(),
  precision: positionPrecisionSchema,
  position: agedPositionSchema.nullable(),
  signal: z.enum(RIDE_SIGNALS).nullable(),
  alert: z
    .object({ kind: z.enum(['crash', 'sos']), position: agedPositionSchema.nullable() })
    .nullable(),
});
export type LiveRider = z.infer<typeof liveRiderSchema>;
