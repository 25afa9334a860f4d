import {
  extendTrail,
  getAmbulanceNumber,
  isInsidePrivacyZone,
  type AlertPosition,
  type LatLng,
} from '@kelok/core';
import { subHours, subMinutes } from 'date-fns';

import type { ServerContext } from '../../context';
import { getUser } from '../account/userQueries';
import { listZoneCenters } from '../rides/privacyZoneQueries';
import { getAlertPosition, listOpenAlerts, type SafetyAlertRow } from '../safety/alertQueries';
import { findArmedCheckIn, type CheckInRow } from './checkInQueries';
import { findTrackedRide, type TrackedRideRow } from './trackedRideQueries';
import { findLinkByToken, type TrackingLinkRow } from './trackingLinkQueries';

const REPORT_TIMEOUT_MINUTES = 5;
/** A rider may send an SOS first and share a link afterwards. */
const EARLIER_ALERT_WINDOW_HOURS = 1;

export type RiderState =
  'waiting' | 'riding' | 'stopped' | 'silent' | 'arrived' | 'ended' | 'overdue' | 'alert';

export interface TrackingDetails {
  /** Null also while the rider is inside a privacy zone. */
  position: LatLng | null;
  /** Null until there is a position, shown or not. */
  positionAgeMs: number | null;
  trail: readonly AlertPosition[];
  batteryPercent: number | null;
  checkIn: Pick<CheckInRow, 'arriveBy' | 'utcOffsetMinutes'> | null;
  ambulanceNumber: string;
}

/** All that the holder of a link may see. */
export interface TrackingView {
  username: string;
  state: RiderState;
  /** Null once the rider has arrived or ended the ride. */
  details: TrackingDetails | null;
}

function deriveRiderState(
  link: TrackingLinkRow,
  ride: TrackedRideRow | undefined,
  alerts: readonly SafetyAlertRow[],
  now: Date,
): RiderState {
  if (alerts.length > 0)
    return alerts.every(({ kind }) => kind === 'overdue') ? 'overdue' : 'alert';
  if (link.arrivedAt) return 'arrived';
  if (!ride) return 'waiting';
  const isSilent = ride.reportedAt < subMinutes(now, REPORT_TIMEOUT_MINUTES);
  return isSilent && ride.rideState !== 'ended' ? 'silent' : ride.rideState;
}

async function getLiveView(
  { db, clock }: ServerContext,
  link: TrackingLinkRow,
): Promise<Omit<TrackingView, 'username'>> {
  const now = clock.now();
  const { userId, createdAt } = link;
  const lastRide = await findTrackedRide(db, userId);
  // An armed check-in keeps the positions of a ride that ended before this link was made.
  const isEarlierRide = lastRide?.rideState === 'ended' && lastRide.reportedAt < createdAt;
  const ride = isEarlierRide ? undefined : lastRide;
  const alerts = await listOpenAlerts(db, userId, subHours(createdAt, EARLIER_ALERT_WINDOW_HOURS));
  const state = deriveRiderState(link, ride, alerts, now);
  if (state === 'arrived' || state === 'ended') return { state, details: null };

  const zoneCenters = alerts.length > 0 ? [] : await listZoneCenters(db, userId);
  const isVisible = (position: LatLng): boolean => !isInsidePrivacyZone(position, zoneCenters);
  const trail = alerts.map(getAlertPosition).reduce(extendTrail, ride?.trail ?? []);
  const position = trail.at(-1) ?? null;
  return {
    state,
    details: {
      position: position && isVisible(position) ? position : null,
      positionAgeMs: position && now.getTime() - position.locatedAtMs,
      trail: trail.filter(isVisible),
      batteryPercent: ride?.batteryPercent ?? null,
      checkIn: (await findArmedCheckIn(db, userId)) ?? null,
      ambulanceNumber: getAmbulanceNumber(link.country, position),
    },
  };
}

/** Returns null alike for a token that is unknown, revoked or expired. */
export async function findTrackingView(
  context: ServerContext,
  token: string,
): Promise<TrackingView | null> {
  const now = context.clock.now();
  const link = await findLinkByToken(context.db, token, now);
  if (!link) return null;
  const { username, status } = await getUser(context.db, link.userId);
  // A banned rider can no longer revoke the link.
  if (status === 'banned' || username === null) return null;
  if (link.expiresAt > now) return { username, ...(await getLiveView(context, link)) };
  return link.arrivedAt && { username, state: 'arrived', details: null };
}
