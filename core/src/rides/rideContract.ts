import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../contract/primitives';
import { findTrackError, rideTrackSchema } from './rideTrack';

export const DIFFICULTIES = ['easy', 'moderate', 'hard'] as const;
export const TERRAINS = ['paved', 'mixed', 'offroad'] as const;
/** Ordered from the strictest to the widest. */
export const VISIBILITIES = ['private', 'followers', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

/** What the rider enters on Stop, and can edit later. */
export const rideFieldsSchema = z.object({
  title: createTextSchema(1, 80),
  difficulty: z.enum(DIFFICULTIES),
  terrain: z.enum(TERRAINS),
  visibility: z.enum(VISIBILITIES),
});
export type RideFields = z.infer<typeof rideFieldsSchema>;

// The limits are far above any real ride: a refused upload would strand the ride on the phone.
const rideStatsSchema = z.object({
  distanceM: z.number().min(0).max(100_000_000),
  movingTimeS: z.int().min(0).max(100_000_000),
  maxSpeedKmh: z.number().min(0).max(100_000),
  avgSpeedKmh: z.number().min(0).max(100_000),
  /** Null when no point had an altitude. */
  elevGainM: z.number().min(0).max(10_000_000).nullable(),
});
export type RideStats = z.infer<typeof rideStatsSchema>;

const rideHeaderSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  ...rideFieldsSchema.shape,
  ...rideStatsSchema.shape,
});

export const rideUploadSchema = rideHeaderSchema
  .extend(rideTrackSchema.shape)
  .superRefine((ride, context) => {
    const message = findTrackError(ride);
    if (message) context.addIssue({ code: 'custom', path: ['polyline'], message });
    if (Date.parse(ride.endedAt) < Date.parse(ride.startedAt)) {
      context.addIssue({ code: 'custom', path: ['endedAt'], message: 'is before startedAt' });
    }
  });
export type RideUpload = z.infer<typeof rideUploadSchema>;

export const rideSummarySchema = rideHeaderSchema.extend({
  userId: idSchema,
  /** One coarse encoded polyline per segment, for list rows. */
  outline: z.array(z.string()),
});
export type RideSummary = z.infer<typeof rideSummarySchema>;

export const rideSchema = rideSummarySchema.extend({
  ...rideTrackSchema.shape,
  /** Null when the track is empty. */
  startLat: z.number().nullable(),
  startLng: z.number().nullable(),
});
export type Ride = z.infer<typeof rideSchema>;

const rideTotalsSchema = z.object({
  rideCount: z.int(),
  distanceM: z.number(),
  movingTimeS: z.number(),
});
export type RideTotals = z.infer<typeof rideTotalsSchema>;

export const rideParamsSchema = z.object({ rideId: idSchema });

export const rideEndpoints = {
  create: {
    method: 'post',
    path: '/rides',
    summary: 'Upload a finished ride; a repeated id returns the stored ride',
    body: rideUploadSchema,
    response: rideSchema,
  },
  listOwn: {
    method: 'get',
    path: '/me/rides',
    summary: 'List own rides, newest first',
    query: pageQuerySchema,
    response: createPageSchema(rideSummarySchema),
  },
  getOwnTotals: {
    method: 'get',
    path: '/me/ride-totals',
    summary: 'Sum own rides that started at or after a time',
    query: z.object({ since: timestampSchema }),
    response: rideTotalsSchema,
  },
  get: {
    method: 'get',
    path: '/rides/:rideId',
    summary: 'Get a ride with its track',
    params: rideParamsSchema,
    response: rideSchema,
  },
  update: {
    method: 'patch',
    path: '/rides/:rideId',
    summary: 'Edit an own ride',
    params: rideParamsSchema,
    body: rideFieldsSchema.partial(),
    response: rideSchema,
  },
  delete: {
    method: 'delete',
    path: '/rides/:rideId',
    summary: 'Delete an own ride; succeeds when it is already gone',
    params: rideParamsSchema,
  },
} satisfies Record<string, Endpoint>;
