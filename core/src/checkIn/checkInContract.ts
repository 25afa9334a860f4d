import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { idSchema, timestampSchema, utcOffsetMinutesSchema } from '../contract/primitives';
import { safetyAlertSchema } from '../safety/alertContract';
import { MAX_CHECK_IN_DURATION_MS } from './arrivalTime';

export const checkInSchema = z.object({
  id: idSchema,
  /** `arrived` and `cancelled` are final. */
  state: z.enum(['armed', 'arrived', 'cancelled']),
  /** Rises with each change, so that a repeated or overtaken request moves no deadline. */
  revision: z.int32().min(1),
  /** By the clock of the rider's phone, and for display only. */
  arriveBy: timestampSchema,
  /** Null until the rider is overdue. */
  alert: safetyAlertSchema.nullable(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

const checkInRequestSchema = checkInSchema.omit({ alert: true }).extend({
  /** The time until `arriveBy`. It sets the deadline, which a wrong clock therefore cannot move. */
  remainingMs: z.number().min(-MAX_CHECK_IN_DURATION_MS).max(MAX_CHECK_IN_DURATION_MS),
  utcOffsetMinutes: utcOffsetMinutesSchema,
});
export type CheckInRequest = z.infer<typeof checkInRequestSchema>;

export const checkInEndpoints = {
  submit: {
    method: 'post',
    path: '/check-ins',
    summary: 'Arm, extend or end a check-in',
    body: checkInRequestSchema,
    response: checkInSchema,
  },
} satisfies Record<string, Endpoint>;
