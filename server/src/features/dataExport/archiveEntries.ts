import { formatGpx, type RideTrack } from '@kelok/core';

import type { ServerContext } from '../../context';
import { iterateRows } from '../../db/iterateRows';
import { getObjectKey } from '../media/mediaService';
import { TRACK_FIELDS } from '../rides/rideColumns';
import type { ZipEntry } from './createZipStream';
import { EXPORT_QUERIES } from './exportQueries';

type TrackRow = RideTrack & { id: string; title: string; startedAt: Date };

async function* formatJsonArray(rows: AsyncIterable<unknown>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const row of rows) {
    yield `${separator}\n${JSON.stringify(row, null, 2)}`;
    separator = ',';
  }
  yield '\n]\n';
}

async function* iterateRideFiles({ db }: ServerContext, userId: string): AsyncGenerator<ZipEntry> {
  const query = db('rides')
    .join('ride_tracks', 'ride_tracks.rideId', 'rides.id')
    .where({ userId })
    .select('id', 'title', 'startedAt', ...TRACK_FIELDS);
  for await (const ride of iterateRows<TrackRow>(db, query)) {
    const startedAt = ride.startedAt.toISOString();
    yield {
      path: `rides/${startedAt.slice(0, 10)}-${ride.id}.gpx`,
      content: formatGpx(ride.title, ride, startedAt),
    };
  }
}

async function* iteratePhotoFiles(
  { db, mediaStorage }: ServerContext,
  userId: string,
): AsyncGenerator<ZipEntry> {
  for (const id of await db('media').where({ userId }).pluck<string[]>('id')) {
    // Null for an upload that is unfinished, or was purged since the query.
    const content = await mediaStorage.readObject(getObjectKey(id, 'full'));
    if (content) yield { path: `photos/${id}.webp`, content };
  }
}

export async function* iterateArchiveEntries(
  context: ServerContext,
  userId: string,
): AsyncGenerator<ZipEntry> {
  const { db } = context;
  for (const [tableName, buildQuery] of Object.entries(EXPORT_QUERIES)) {
    const rows = iterateRows(db, buildQuery(db, userId));
    yield { path: `data/${tableName}.json`, content: formatJsonArray(rows) };
  }
  yield* iterateRideFiles(context, userId);
  yield* iteratePhotoFiles(context, userId);
}
