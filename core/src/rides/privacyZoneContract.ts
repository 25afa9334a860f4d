import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../contract/primitives';

export const MAX_NAMED_ZONE_COUNT = 20;
export const MAX_LISTED_ZONE_COUNT = 100;

export const privacyZoneFieldsSchema = z.object({ name: createTextSchema(1, 40) });

const newPrivacyZoneSchema = privacyZoneFieldsSchema.extend({
  id: idSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type NewPrivacyZone = z.infer<typeof newPrivacyZoneSchema>;

/** `lat` and `lng` are the protected place. The zone's centre never leaves the server. */
const privacyZoneSchema = newPrivacyZoneSchema.extend({
  /** Null for a zone that the server created at the end of a ride. */
  name: z.string().nullable(),
  createdAt: timestampSchema,
});
export type PrivacyZone = z.infer<typeof privacyZoneSchema>;

export const privacyZoneEndpoints = {
  list: {
    method: 'get',
    path: '/me/privacy-zones',
    summary: `List up to ${MAX_LISTED_ZONE_COUNT} own privacy zones: named ones first, then the newest`,
    response: z.object({ items: z.array(privacyZoneSchema) }),
  },
  create: {
    method: 'post',
    path: '/me/privacy-zones',
    summary: 'Add a named privacy zone, and trim past rides with it',
    body: newPrivacyZoneSchema,
  },
  delete: {
    method: 'delete',
    path: '/me/privacy-zones/:zoneId',
    summary: 'Remove a named privacy zone; one that hides the end of a ride becomes automatic',
    params: z.object({ zoneId: idSchema }),
  },
} satisfies Record<string, Endpoint>;
