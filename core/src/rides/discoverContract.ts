import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import {
  createPageSchema,
  createUrlNumberSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
} from '../contract/primitives';
import { riderSummarySchema } from '../riders/riderContract';
import { TWISTINESS_LEVELS } from './curvature';
import { DIFFICULTIES, rideSummarySchema, TERRAINS } from './rideContract';

export const MAX_DISCOVER_RADIUS_KM = 500;

export const DISTANCE_BANDS = ['short', 'medium', 'long', 'tour'] as const;
export type DistanceBand = (typeof DISTANCE_BANDS)[number];

/** A band includes its minimum and excludes its maximum. */
export const DISTANCE_RANGES_KM: Record<DistanceBand, { min: number; max: number }> = {
  short: { min: 0, max: 25 },
  medium: { min: 25, max: 75 },
  long: { min: 75, max: 200 },
  tour: { min: 200, max: Infinity },
};

const discoverFiltersSchema = z.object({
  distanceBand: z.enum(DISTANCE_BANDS).optional(),
  difficulty: z.enum(DIFFICULTIES).optional(),
  terrain: z.enum(TERRAINS).optional(),
  twistiness: z.enum(TWISTINESS_LEVELS).optional(),
});
export type DiscoverFilters = z.infer<typeof discoverFiltersSchema>;

const discoverSearchSchema = discoverFiltersSchema.extend({
  lat: createUrlNumberSchema(latitudeSchema),
  lng: createUrlNumberSchema(longitudeSchema),
  radiusKm: createUrlNumberSchema(z.number().min(1).max(MAX_DISCOVER_RADIUS_KM)),
});
export type DiscoverSearch = z.infer<typeof discoverSearchSchema>;

const discoveredRideSchema = rideSummarySchema.extend({
  rider: riderSummarySchema,
  startLat: z.number(),
  startLng: z.number(),
  /** From the centre of the search to the start of the trimmed line. */
  startDistanceM: z.int(),
});
export type DiscoveredRide = z.infer<typeof discoveredRideSchema>;

export const discoverEndpoints = {
  list: {
    method: 'get',
    path: '/rides',
    summary: 'List the public rides of other riders that start within a radius, nearest first',
    query: discoverSearchSchema.extend(pageQuerySchema.shape),
    response: createPageSchema(discoveredRideSchema),
  },
} satisfies Record<string, Endpoint>;
