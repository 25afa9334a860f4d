import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { languageSchema } from '../account/language';
import type { Endpoint } from '../contract/endpoint';
import {
  createPageSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from '../contract/primitives';

export const COUNTDOWN_DURATION_MS = 120_000;
export const MAX_ALERT_AGE_MS = 365 * millisecondsInDay;

/** Times travel as ages, so that a phone with a wrong clock cannot move the server's deadline. */
const ageSchema = z.number().min(0).max(MAX_ALERT_AGE_MS);

/** All that the phone knows of an alert. Requests can repeat and arrive in any order. */
export const alertRequestSchema = z.object({
  id: idSchema,
  kind: z.enum(['crash', 'sos']),
  /** A test is listed in the history and reaches no contact. */
  test: z.boolean().default(false),
  /** `cancelled` is final. After texts have left, it tells the contacts that the rider is fine. */
  state: z.enum(['counting', 'sending', 'cancelled']),
  ageMs: ageSchema,
  position: z.object({ lat: latitudeSchema, lng: longitudeSchema, ageMs: ageSchema }).nullable(),
  utcOffsetMinutes: utcOffsetMinutesSchema,
});
export type AlertRequest = z.infer<typeof alertRequestSchema>;

/** `queued`: the gateway holds the text but has no link to the carrier. `sent`: it accepted it. */
const smsStateSchema = z.enum(['pending', 'queued', 'sent', 'delivered', 'failed']);
export type SmsState = z.infer<typeof smsStateSchema>;

export function isSmsSent(state: SmsState): boolean {
  return state === 'sent' || state === 'delivered';
}

const alertDeliverySchema = z.object({
  name: z.string(),
  phoneE164: z.string(),
  language: languageSchema,
  state: smsStateSchema,
});
export type AlertDelivery = z.infer<typeof alertDeliverySchema>;

export const safetyAlertSchema = z.object({
  id: idSchema,
  kind: z.enum(['crash', 'sos', 'overdue']),
  test: z.boolean(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  /** `sent` means that the gateway accepted the text for at least one contact. */
  state: z.enum(['counting', 'cancelled', 'sending', 'sent', 'failed']),
  /** Why no text was attempted. */
  failureReason: z.enum(['no_contacts', 'daily_limit']).nullable(),
  createdAt: timestampSchema,
  /** When the rider reported being fine, after texts had been attempted. */
  resolvedAt: timestampSchema.nullable(),
  deliveries: z.array(alertDeliverySchema),
  resolutionDeliveries: z.array(alertDeliverySchema),
});
export type SafetyAlert = z.infer<typeof safetyAlertSchema>;

export const alertEndpoints = {
  submit: {
    method: 'post',
    path: '/alerts',
    summary: 'Create, send or cancel an alert, and get its delivery results',
    body: alertRequestSchema,
    response: safetyAlertSchema,
  },
  list: {
    method: 'get',
    path: '/alerts',
    summary: 'List own alerts, newest first',
    query: pageQuerySchema,
    response: createPageSchema(safetyAlertSchema),
  },
} satisfies Record<string, Endpoint>;
