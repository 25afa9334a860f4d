import { z } from 'zod';

import { idSchema } from '../contract/primitives';
import { agedPositionSchema, MAX_EVENT_DURATION_MS } from './eventSchemas';

const positionEventSchema = agedPositionSchema.extend({
  type: z.literal('position'),
  eventId: idSchema,
  ageMs: z.number().min(0).max(MAX_EVENT_DURATION_MS),
});

export const groupRideClientEventSchemas = [positionEventSchema] as const;

export const groupRideServerEventSchemas = [
  positionEventSchema.extend({ userId: idSchema }),
  // The event's fields, state or participants changed. It also answers a refused `position`.
  z.object({ type: z.literal('event_changed'), eventId: idSchema }),
  // A rider of the live ride stopped sharing, or their signal or alert changed.
  z.object({ type: z.literal('riders_changed'), eventId: idSchema }),
] as const;
