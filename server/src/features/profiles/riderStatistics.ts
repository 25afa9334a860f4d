import { STATISTICS_MONTH_COUNT, type MonthlyTotals, type RiderMetrics } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { selectSharedFields } from '../rides/rideColumns';
import { assertRiderVisible } from '../visibility/riderVisibility';
import { isVisibleRide } from '../visibility/visibilityConditions';

export interface ProfileKey {
  viewerId: string;
  userId: string;
}

const RIDE_FIELDS = [
  'visibility',
  'startedAt',
  'startLng',
  'distanceM',
  'movingTimeS',
  'elevGainM',
  'groupRideId',
];

/**
 * A ride has no time zone, so its local time is the sun's: 4 minutes per degree of longitude. Whole
 * degrees reveal nothing of where it started.
 */
const SOLAR_TIME_SQL = `("startedAt" at time zone 'UTC') + round("startLng") * interval '4 minutes'`;

/** Consecutive weeks have the same difference between their start and their rank. */
const METRICS_SQL = `
  count(*)::int as "rideCount",
  coalesce(sum("distanceM"), 0) as "distanceM",
  coalesce(sum("movingTimeS"), 0)::float8 as "movingTimeS",
  coalesce(max("distanceM"), 0) as "longestRideM",
  coalesce(sum("elevGainM"), 0) as "elevGainM",
  coalesce(max("elevGainM"), 0) as "largestElevGainM",
  count(*) filter (where extract(hour from "solarTime") between 3 and 5)::int as "earlyStartCount",
  count(distinct "groupRideId")::int as "groupRideCount",
  (select coalesce(max("weekCount"), 0)::int from (
    select count(*) as "weekCount" from (
      select week - row_number() over (order by week) * interval '1 week' as streak
      from (select distinct date_trunc('week', "solarTime") as week from visible_rides) weeks
    ) ranked_weeks group by streak
  ) streaks) as "longestStreakWeeks"`;

/**
 * Every statistic starts here, so that none reveals a ride that the viewer may not see. Others get
 * the trimmed figures: the difference from the whole ones is the distance to the rider's door.
 */
function buildVisibleRidesQuery(db: Knex, { viewerId, userId }: ProfileKey): Knex.QueryBuilder {
  // With userId as a constant, PostgreSQL checks the owner's settings once and not for each ride.
  const ownerRides = db('rides')
    .where({ userId })
    .select(viewerId === userId ? RIDE_FIELDS : selectSharedFields(RIDE_FIELDS))
    .select(db.raw('?::uuid as "userId"', [userId]));
  return db(ownerRides.as('rides'))
    .where(isVisibleRide(viewerId))
    .select('*', db.raw(`${SOLAR_TIME_SQL} as "solarTime"`));
}

export async function calculateRiderMetrics(db: Knex, key: ProfileKey): Promise<RiderMetrics> {
  return db
    .with('visible_rides', buildVisibleRidesQuery(db, key))
    .from('visible_rides')
    .first<RiderMetrics>(db.raw(METRICS_SQL));
}

export async function listMonthlyTotals(
  { db, clock }: ServerContext,
  key: ProfileKey,
  utcOffsetMinutes: number,
): Promise<MonthlyTotals[]> {
  await assertRiderVisible(db, key.viewerId, key.userId);
  const truncateToMonth = (time: Date | Knex.Raw): Knex.Raw =>
    db.raw(`date_trunc('month', ?::timestamptz at time zone make_interval(mins => ?))`, [
      time,
      utcOffsetMinutes,
    ]);
  const { rows } = await db.raw<{ rows: MonthlyTotals[] }>(
    `select to_char(months.start, 'YYYY-MM') as month,
      count("startedAt")::int as "rideCount", coalesce(sum("distanceM"), 0) as "distanceM"
    from (select :currentMonth - age * interval '1 month' as start
      from generate_series(0, :maxAge) as age) months
    left join :rides rides on :rideMonth = months.start
    group by months.start order by months.start`,
    {
      currentMonth: truncateToMonth(clock.now()),
      maxAge: STATISTICS_MONTH_COUNT - 1,
      rides: buildVisibleRidesQuery(db, key),
      rideMonth: truncateToMonth(db.ref('startedAt')),
    },
  );
  return rows;
}
