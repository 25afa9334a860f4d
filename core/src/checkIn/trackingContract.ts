import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { idSchema, latitudeSchema, longitudeSchema } from '../contract/primitives';
import { SUPPORTED_COUNTRIES } from '../geo/countries';
import { alertRequestSchema } from '../safety/alertContract';
import { checkInSchema } from './checkInContract';

/** By the phone's time zone. It selects the ambulance number. */
const countrySchema = z.enum(SUPPORTED_COUNTRIES).nullable();

const trackingLinkSchema = z.object({ id: idSchema, url: z.string(), remainingMs: z.number() });
export type TrackingLink = z.infer<typeof trackingLinkSchema>;

export const linkEndReasonSchema = z.enum(['revoked', 'rideEnded']);
export type LinkEndReason = z.infer<typeof linkEndReasonSchema>;

const trackingReportSchema = z.object({
  /** `ended` lasts from Stop until the ride is saved, discarded or resumed. */
  rideState: z.enum(['riding', 'stopped', 'ended']),
  position: alertRequestSchema.shape.position,
  /** A possible home near `position`, such as the recording's start. It gets a privacy zone. */
  sensitivePosition: z.object({ lat: latitudeSchema, lng: longitudeSchema }).optional(),
  batteryPercent: z.int().min(0).max(100).nullable(),
  country: countrySchema,
});
export type TrackingReport = z.infer<typeof trackingReportSchema>;

export const trackingEndpoints = {
  getCurrent: {
    method: 'get',
    path: '/tracking',
    summary: 'Get the own armed check-in and live tracking link',
    response: z.object({ checkIn: checkInSchema.nullable(), link: trackingLinkSchema.nullable() }),
  },
  report: {
    method: 'post',
    path: '/tracking/reports',
    summary: 'Report position and battery; ignored without a check-in or a tracking link',
    body: trackingReportSchema,
  },
  createLink: {
    method: 'post',
    path: '/tracking/links',
    summary: 'Create a tracking link, or get the one that is live',
    body: z.object({ country: countrySchema }),
    response: trackingLinkSchema,
  },
  endLink: {
    method: 'post',
    path: '/tracking/links/:linkId/end',
    summary: 'End a tracking link',
    params: z.object({ linkId: idSchema }),
    body: z.object({ reason: linkEndReasonSchema }),
  },
} satisfies Record<string, Endpoint>;
