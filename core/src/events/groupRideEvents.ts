import { z } from 'zod';

import { idSchema } from '../contract/primitives';
import { agedPositionSchema, MAX_EVENT_DURATION_MS, positionPrecisionSchema } from './eventSchemas';

const positionEventSchema = agedPositionSchema.extend({
  type: z.literal('position'),
  eventId: idSchema,
  ageMs: z.number().min(0).max(MAX_EVENT_DURATION_MS),
});

const positionReportSchema = positionEventSchema.extend({
  /** A possible home near the rider, such as the recording's start. It gets a privacy zone. */
  sensitivePosition: agedPositionSchema.omit({ ageMs: true }).optional(),
  /** The rider has chosen to be shown at this place. */
  ignoresZones: z.boolean().optional(),
});
export type PositionReport = z.infer<typeof positionReportSchema> & { userId: string };

export const groupRideClientEventSchemas = [positionReportSchema] as const;

export const groupRideServerEventSchemas = [
  // A position with no `precision` is exact.
  positionEventSchema.extend({ userId: idSchema, precision: positionPrecisionSchema.optional() }),
  // The event's fields, state or participants changed. It also answers a refused `position`.
  z.object({ type: z.literal('event_changed'), eventId: idSchema }),
  // A rider of the live ride stopped sharing, or their precision, signal or alert changed.
  z.object({ type: z.literal('riders_changed'), eventId: idSchema }),
] as const;
