import { formatGpx, type RideTrack } from '@kelok/core';

import type { ServerContext } from '../../context';
import { iterateRows } from '../../db/iterateRows';
import { getObjectKey } from '../media/mediaService';
import { TRACK_FIELDS } from '../rides/rideColumns';
import type { ZipEntry } from './createZipStream';
import { EXPORT_QUERIES } from './exportQueries';
import { runWithRetries } from './runWithRetries';

type ArchiveContext = Pick<ServerContext, 'db' | 'mediaStorage'>;
type TrackRow = RideTrack & { title: string; startedAt: Date };

async function* formatJsonArray(rows: AsyncIterable<unknown>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const row of rows) {
    yield `${separator}\n${JSON.stringify(row, null, 2)}`;
    separator = ',';
  }
  yield '\n]\n';
}

async function* iterateRideFiles({ db }: ArchiveContext, userId: string): AsyncGenerator<ZipEntry> {
  // A cursor would time out while a slow storage takes the files of one batch of rows.
  for (const id of await db('rides').where({ userId }).pluck<string[]>('id')) {
    const ride = await db('rides')
      .join('ride_tracks', 'ride_tracks.rideId', 'rides.id')
      .where({ id, userId })
      .first<TrackRow | undefined>('title', 'startedAt', ...TRACK_FIELDS);
    if (!ride) continue;
    const startedAt = ride.startedAt.toISOString();
    yield {
      path: `rides/${startedAt.slice(0, 10)}-${id}.gpx`,
      content: formatGpx(ride.title, ride, startedAt),
    };
  }
}

async function* iteratePhotoFiles(
  { db, mediaStorage }: ArchiveContext,
  userId: string,
): AsyncGenerator<ZipEntry> {
  for (const id of await db('media').where({ userId }).pluck<string[]>('id')) {
    // Null for an upload that is unfinished, or was purged since the query.
    const content = await runWithRetries(() => mediaStorage.readObject(getObjectKey(id, 'full')));
    if (content) yield { path: `photos/${id}.webp`, content };
  }
}

export async function* iterateArchiveEntries(
  context: ArchiveContext,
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
