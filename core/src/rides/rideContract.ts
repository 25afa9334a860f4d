import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../contract/primitives';
import { riderParamsSchema, riderSummarySchema } from '../riders/riderContract';
import { curvatureSchema } from './curvature';
import { findTrackError, rideTrackSchema } from './rideTrack';

export const MAX_RIDE_TITLE_LENGTH = 80;
export const DIFFICULTIES = ['easy', 'moderate', 'hard'] as const;
export const TERRAINS = ['paved', 'mixed', 'offroad'] as const;
/** Ordered from the strictest to the widest. */
export const VISIBILITIES = ['private', 'followers', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

/** What the rider enters on Stop, and can edit later. */
export const rideFieldsSchema = z.object({
  title: createTextSchema(1, MAX_RIDE_TITLE_LENGTH),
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

const rideFiguresSchema = rideStatsSchema.extend({
  startedAt: timestampSchema,
  endedAt: timestampSchema,
});

export const rideMeasurementsSchema = rideFiguresSchema.extend(rideTrackSchema.shape);
export type RideMeasurements = z.infer<typeof rideMeasurementsSchema>;

export const rideUploadSchema = z
  .object({
    id: idSchema,
    groupRideId: idSchema.nullish(),
    ...rideFieldsSchema.shape,
    ...rideMeasurementsSchema.shape,
  })
  .superRefine((ride, context) => {
    const message = findTrackError(ride);
    if (message) context.addIssue({ code: 'custom', path: ['polyline'], message });
    if (Date.parse(ride.endedAt) < Date.parse(ride.startedAt)) {
      context.addIssue({ code: 'custom', path: ['endedAt'], message: 'is before startedAt' });
    }
    if (ride.endedAt >= '3000') {
      context.addIssue({ code: 'custom', path: ['endedAt'], message: 'is after the year 2999' });
    }
  });
export type RideUpload = z.infer<typeof rideUploadSchema>;

/** One coarse encoded polyline per segment, for list rows. */
export const outlineSchema = z.array(z.string());

/** All that differs between the owner's whole ride and the trimmed one that others get. */
const rideViewSchema = rideMeasurementsSchema.extend({
  ...curvatureSchema.shape,
  outline: outlineSchema,
  /** Null when the track is empty. */
  startLat: z.number().nullable(),
  startLng: z.number().nullable(),
});
export type RideView = z.infer<typeof rideViewSchema>;

export const rideSummarySchema = z.object({
  id: idSchema,
  userId: idSchema,
  ...rideFieldsSchema.shape,
  ...rideFiguresSchema.shape,
  ...curvatureSchema.shape,
  outline: outlineSchema,
});
export type RideSummary = z.infer<typeof rideSummarySchema>;

const rideSchema = rideSummarySchema.extend({
  ...rideViewSchema.shape,
  rider: riderSummarySchema,
  /** For the owner, the ride as others get it; for others, null. */
  sharedView: rideViewSchema.nullable(),
  /** Only the owner gets it, because the group may be private. */
  groupRideId: idSchema.nullish(),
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
  listByRider: {
    method: 'get',
    path: '/riders/:userId/rides',
    summary: 'List the rides of a rider that the viewer may see, newest first',
    params: riderParamsSchema,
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
    summary: 'Get a ride with its track, trimmed unless the viewer owns it',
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
