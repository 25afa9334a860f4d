import { rideSummarySchema, rideTrackSchema, type RideView } from '@kelok/core';
import type { Knex } from 'knex';

interface RideTimes {
  startedAt: Date;
  endedAt: Date;
}
export type RowOf<Response> = Omit<Response, keyof RideTimes> & RideTimes;

export const SUMMARY_FIELDS = Object.keys(rideSummarySchema.shape);
export const TRACK_FIELDS = Object.keys(rideTrackSchema.shape);
export const START_FIELDS = ['startLat', 'startLng'];

/** The column of `rides` from which other riders get each field that derives from the line. */
const SHARED_COLUMNS = new Map<string, string>(
  Object.entries({
    startedAt: 'sharedStartedAt',
    endedAt: 'sharedEndedAt',
    distanceM: 'sharedDistanceM',
    movingTimeS: 'sharedMovingTimeS',
    avgSpeedKmh: 'sharedAvgSpeedKmh',
    elevGainM: 'sharedElevGainM',
    curvatureScore: 'sharedCurvatureScore',
    bendCount: 'sharedBendCount',
    outline: 'sharedOutline',
    startLat: 'sharedStartLat',
    startLng: 'sharedStartLng',
  } satisfies Partial<Record<keyof RideView, string>>),
);

export const SHARED_FIELDS = [...SHARED_COLUMNS.keys()];

export function createSharedColumnValues(view: RideView): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(view).flatMap(([field, value]) => {
      const column = SHARED_COLUMNS.get(field);
      return column ? [[column, value]] : [];
    }),
  );
}

/** A select list of `fields` as other riders get them. */
export function selectSharedFields(fields: readonly string[]): string[] {
  return fields.map((field) => `rides.${SHARED_COLUMNS.get(field) ?? field} as ${field}`);
}

/** A select list of `fields`: whole for the viewer's own rides, and trimmed for all others. */
export function selectFieldsForViewer(
  db: Knex,
  viewerId: string,
  fields: readonly string[],
): (string | Knex.Raw)[] {
  return fields.map((field) => {
    const sharedColumn = SHARED_COLUMNS.get(field);
    if (!sharedColumn) return `rides.${field}`;
    return selectByOwnership(db, viewerId, field, `rides.${field}`, `rides.${sharedColumn}`);
  });
}

/** Like `selectFieldsForViewer`, for a query that joins both track tables. */
export function selectTrackForViewer(db: Knex, viewerId: string): Knex.Raw[] {
  return TRACK_FIELDS.map((field) =>
    selectByOwnership(db, viewerId, field, `ride_tracks.${field}`, `shared_ride_tracks.${field}`),
  );
}

function selectByOwnership(
  db: Knex,
  viewerId: string,
  alias: string,
  ownColumn: string,
  sharedColumn: string,
): Knex.Raw {
  const bindings = [viewerId, ownColumn, sharedColumn, alias];
  return db.raw('case when rides."userId" = ? then ?? else ?? end as ??', bindings);
}

export function serializeRideTimes<Row extends RideTimes>(
  row: Row,
): Omit<Row, keyof RideTimes> & Record<keyof RideTimes, string> {
  return { ...row, startedAt: row.startedAt.toISOString(), endedAt: row.endedAt.toISOString() };
}
